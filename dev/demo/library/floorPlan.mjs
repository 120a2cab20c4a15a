import sum from 'lodash/sum.js';
import { drawLegend, drawNorthArrow, INK, label, sign } from './paper.mjs';
import { roomsOf } from './rooms.mjs';

const WALLS = { left: 62, right: 533, top: 128, bottom: 716 };
const CORRIDOR = 54;
const STAIRS = 44;
const DOOR = 18;
const METRES_PER_POINT = 0.075;

const SIGNS = {
  panel: { letters: 'FAP', color: INK.red, name: 'Fire alarm panel' },
  vent: { letters: 'SV', color: INK.orange, name: 'Smoke vent control' },
  riser: { letters: 'DR', color: INK.blue, name: 'Dry riser outlet' },
  gas: { letters: 'GAS', color: INK.yellow, name: 'Gas shut-off' },
};
const AREAS = [
  { color: INK.hazard, name: 'Special hazard' },
  { color: INK.stairs, name: 'Protected stairs' },
  { color: INK.escape, name: 'Escape route' },
  { color: INK.red, name: 'Fire wall' },
];

const box = (pdf, x, y, width, height, fill) =>
  pdf.rect(x, y, width, height).lineWidth(2).fillAndStroke(fill, INK.black);

/** A door in the corridor's wall at `x`, which opens toward `inward`. */
function drawDoor(pdf, x, y, inward) {
  const tip = x + inward * DOOR;
  pdf.rect(x - 1.5, y, 3, DOOR).fill(INK.escape);
  pdf
    .moveTo(x, y)
    .lineTo(tip, y)
    .quadraticCurveTo(tip, y + DOOR, x, y + DOOR)
    .lineWidth(0.4)
    .stroke(INK.black);
}

function drawRoom(pdf, { name, hazard, number, x, y, width, height, inward }) {
  const [midX, midY] = [x + width / 2, y + height / 2];
  const [doorX, windowX] = inward > 0 ? [x, x + width] : [x + width, x];
  const area = Math.round(width * height * METRES_PER_POINT ** 2);
  const doorY = y + (y === WALLS.top ? STAIRS : 0) + 6;
  drawDoor(pdf, doorX, doorY, inward);
  pdf
    .rect(windowX - 2, midY - height / 5, 4, height / 2.5)
    .lineWidth(0.5)
    .fillAndStroke(INK.white, INK.black);
  label(pdf, name, midX, midY - 3, { size: 13, bold: true });
  label(pdf, `Room ${number} · ${area} m²`, midX, midY + 11, { size: 6, color: INK.grey });
  label(pdf, hazard ? 'Door EI 90' : 'Door EI 30', doorX + inward * 11, doorY + DOOR + 4, {
    size: 2.6,
    color: INK.grey,
  });
  if (!hazard) return;
  pdf.polygon([midX, midY - 34], [midX + 11, midY - 15], [midX - 11, midY - 15]);
  pdf.lineWidth(1.2).fillAndStroke(INK.yellow, INK.black);
  pdf
    .rect(midX - 0.9, midY - 28, 1.8, 7)
    .rect(midX - 0.9, midY - 19.4, 1.8, 1.8)
    .fill(INK.black);
}

function drawStairs(pdf, x, y, name) {
  box(pdf, x, y, CORRIDOR, STAIRS, INK.stairs);
  for (let step = y + 20; step < y + STAIRS - 4; step += 6)
    pdf.moveTo(x + 5, step).lineTo(x + CORRIDOR - 5, step);
  pdf
    .moveTo(x + CORRIDOR / 2, y + 20)
    .lineTo(x + CORRIDOR / 2, y + STAIRS - 6)
    .lineWidth(0.5)
    .stroke(INK.black);
  label(pdf, name, x + CORRIDOR / 2, y + 11, { size: 8, bold: true });
}

/** `variety` gives each building rooms of its own sizes. The fire wall crosses both sides. */
function layOut(type, floor, variety) {
  const corridorX = 230 + ((variety * 37) % 80);
  const fireWallY = 370 + ((variety * 53) % 70);
  const rooms = roomsOf(type, floor).flatMap((side, east) => {
    const [x, right] = east ? [corridorX + CORRIDOR, WALLS.right] : [WALLS.left, corridorX];
    const compartments = [
      [side.slice(0, 2), WALLS.top, fireWallY],
      [side.slice(2), fireWallY, WALLS.bottom],
    ];
    return compartments.flatMap(([inside, top, bottom]) => {
      const shares = inside.map(({ name }) => 5 + ((name.length + variety) % 3));
      const unit = (bottom - top) / sum(shares);
      return inside.map((room, i) => ({
        ...room,
        x,
        y: top + unit * sum(shares.slice(0, i)),
        width: right - x,
        height: unit * shares[i],
        inward: east ? 1 : -1,
      }));
    });
  });
  return {
    corridorX,
    fireWallY,
    rooms: rooms.map((room, i) => ({
      ...room,
      number: `${floor}${String(i + 8).padStart(2, '0')}`,
    })),
  };
}

export function drawFloor(pdf, { type }, floor, variety) {
  const { left, right, top, bottom } = WALLS;
  const { corridorX, fireWallY, rooms } = layOut(type, floor, variety);
  const middle = corridorX + CORRIDOR / 2;

  box(pdf, corridorX, top, CORRIDOR, bottom - top, INK.escape);
  for (const { x, y, width, height, hazard } of rooms)
    box(pdf, x, y, width, height, hazard ? INK.hazard : INK.floor);
  drawStairs(pdf, corridorX, top, 'Stairs A');
  drawStairs(pdf, corridorX, bottom - STAIRS, 'Stairs B');
  pdf
    .rect(left, top, right - left, bottom - top)
    .lineWidth(4)
    .stroke(INK.black);
  pdf
    .moveTo(left - 8, fireWallY)
    .lineTo(middle - 12, fireWallY)
    .moveTo(middle + 12, fireWallY)
    .lineTo(right + 8, fireWallY);
  pdf.lineWidth(6).stroke(INK.red);
  for (const room of rooms) drawRoom(pdf, room);

  sign(pdf, middle, top + STAIRS + 14, SIGNS.riser);
  sign(pdf, middle, bottom - STAIRS - 14, floor ? SIGNS.vent : SIGNS.panel);
  if (floor === 0) {
    sign(pdf, right - 22, bottom - 16, SIGNS.gas);
    pdf
      .polygon([middle, bottom + 5], [middle + 10, bottom + 20], [middle - 10, bottom + 20])
      .fill(INK.green);
    label(pdf, 'Fire service entrance', middle, bottom + 29, { bold: true, color: INK.green });
  }
  drawNorthArrow(pdf, right + 28, top - 16);
  drawLegend(pdf, [...AREAS, ...Object.values(SIGNS)], 772);
}

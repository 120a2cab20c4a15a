/** Plans drawn from a seed, which know where each of their labels stands. */
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import sharp from 'sharp';
import { makePdf } from '../../dev/demo/library/paper.mjs';
import { photograph } from '../../dev/demo/library/scan.mjs';
import { boxAround, holds, middleOf, moveBox } from '../../domain/library/boxes.js';
import { hitsPath } from './documents.mjs';

const STARTS =
  'Lager Heiz Technik Lösch Pumpen Kessel Batterie Müll Linden Garten Bahnhof Schul'.split(' ');
const ENDS = 'raum halle keller zentrale straße gasse zugang schacht'.split(' ');
const ENGLISH = 'Boiler Acetylene Workshop Canteen Sprinkler Stairwell Solvent Kitchen'.split(' ');
const CELL = 140;
const COLUMNS = 6;
const EDGE = 30;

/** Sets `text` around a point, letter by letter if it has a `bend`. Returns its box. */
function setLabel(pdf, text, { x, y, size, angle, bend }) {
  const pieces = bend ? [...text] : [text];
  let along = -sumBy(pieces, (piece) => pdf.widthOfString(piece)) / 2;
  const boxes = pieces.map((piece) => {
    const half = pdf.widthOfString(piece) / 2;
    const s = (along += 2 * half) - half;
    const chord = bend ? (2 * Math.sin((s * bend) / 2)) / bend : s;
    const [towards, heading] = [angle + (s * bend) / 2, angle + s * bend];
    const [px, py] = [x + chord * Math.cos(towards), y + chord * Math.sin(towards)];
    const [cos, sin] = [Math.cos(heading), Math.sin(heading)];
    pdf.save().transform(cos, sin, -sin, cos, px, py);
    pdf.text(piece, -half, 0, { lineBreak: false, baseline: 'alphabetic' }).restore();
    const cell = [-half, -0.8 * size, half, 0.2 * size];
    return moveBox(cell, (u, v) => [px + u * cos - v * sin, py + u * sin + v * cos]);
  });
  return boxAround(boxes);
}

async function scan(bytes) {
  const page = await (await photograph(bytes, 200)).removeAlpha().greyscale().png().toBuffer();
  return sharp(page).linear(0.8, 30).blur(0.7).jpeg({ quality: 55 }).toBuffer();
}

/**
 * A PDF with a label in each of `count` rooms, and its `labels` as `{ query, box }`. Labels are
 * level, sideways or slanted, or all `curved`. The page is cropped, and shown after `turns`
 * quarter turns.
 */
export async function drawLabelledPlan({ seed, count, turns = 0, curved, scanned }) {
  let state = seed;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const below = (limit) => Math.floor(random() * limit);
  const names = [...ENGLISH, ...STARTS.flatMap((start) => ENDS.map((end) => start + end))];
  const [width, height] = [COLUMNS * CELL, Math.ceil(count / COLUMNS) * CELL];
  const paper = { size: [width + 3 * EDGE, height + 3 * EDGE], margin: 0 };

  function show(x, y) {
    let point = [(x - EDGE) / width, (y - EDGE) / height];
    times(turns, () => (point = [1 - point[1], point[0]]));
    return point;
  }
  const cropAndTurn = ({ page }) =>
    Object.assign(page.dictionary.data, {
      CropBox: [EDGE, 2 * EDGE, EDGE + width, 2 * EDGE + height],
      Rotate: 90 * turns,
    });

  function drawRoom(pdf, room) {
    const [left, top] = [room % COLUMNS, Math.floor(room / COLUMNS)].map((n) => EDGE + n * CELL);
    pdf.lineWidth(2).rect(left, top, CELL, CELL).stroke();
    pdf
      .lineWidth(0.6)
      .circle(left + 16, top + 16, 5)
      .stroke();
    pdf.path(`M ${left + CELL - 24} ${top} a 20 20 0 0 0 20 20 v -20`).stroke();
    const [group, number] = [11 + room, 1 + below(24)];
    const isDetector = !curved && room % 3 === 0;
    const query = isDetector ? `${group}/${number}` : names.splice(below(names.length), 1)[0];
    const size = 8 + below(6);
    pdf
      .font(['regular', 'bold'][below(2)])
      .fontSize(size)
      .fillColor(isDetector ? '#c00' : 'black');
    const box = setLabel(pdf, query.replace(/\/(\d)$/, '/0$1'), {
      x: left + CELL / 2 + below(20) - 10,
      y: top + CELL / 2 + below(20) - 10,
      size,
      angle: Math.PI * (curved ? 2 * random() : [0, 0, -0.5, 0.5, random() - 0.5][below(5)]),
      bend: curved ? (below(2) ? 1 : -1) / (50 + below(100)) : 0,
    });
    return { query, box: moveBox(box, show) };
  }

  let labels;
  const drawn = await makePdf((pdf) => {
    pdf.addPage(paper);
    labels = times(count, (room) => drawRoom(pdf, room));
    if (!scanned) cropAndTurn(pdf);
  });
  if (!scanned) return { bytes: drawn, labels };
  const jpeg = await scan(drawn);
  const place = { width: paper.size[0], height: paper.size[1] };
  const bytes = await makePdf((pdf) => cropAndTurn(pdf.addPage(paper).image(jpeg, 0, 0, place)));
  return { bytes, labels };
}

const areaOf = ([x0, y0, x1, y1]) => (x1 - x0) * (y1 - y0);

/** The only hit and the label hold each other's middle, and the hit is at most thrice as large. */
const isAtItsSpot = ({ box }, hits) =>
  hits.length === 1 &&
  holds(box, middleOf(hits[0].box)) &&
  holds(hits[0].box, middleOf(box)) &&
  areaOf(hits[0].box) <= 3 * areaOf(box);

/** The queries of the `labels` that the server does not find at their spot in `document`. */
export async function missedLabels(client, document, labels) {
  const missed = [];
  for (const label of labels) {
    const { hits } = (await client.get(hitsPath(document, label.query))).body;
    if (!isAtItsSpot(label, hits)) missed.push(label.query);
  }
  return missed;
}

import { addSheet, drawLegend, INK, makePdf, MARGIN, write } from './paper.mjs';

const PARTS = {
  airbag: { color: '#7fb5f0', name: 'Airbag' },
  inflator: { color: '#8e44ad', name: 'Stored gas inflator' },
  battery: { color: INK.yellow, name: '12 V battery' },
  reinforced: { color: '#26a69a', name: 'Reinforced pillar' },
  traction: { color: INK.orange, name: 'High-voltage battery' },
  fuel: { color: INK.red, name: 'Fuel tank' },
  gas: { color: INK.green, name: 'Gas cylinder' },
};

/** Each vehicle's energy stores as `[part, from, length]` along its body, and what to know first. */
// prettier-ignore
export const VEHICLES = {
  'Electric hatchback': [[['traction', 150, 190]], 'Silence does not mean that it is off. Chock the wheels, then cut the loop under the bonnet. Never cut orange cables or the floor.'],
  'Plug-in hybrid estate': [[['fuel', 290, 50], ['traction', 350, 80]], 'The engine can start by itself. Take the key 5 m away and disconnect the 12 V battery.'],
  'Natural gas van': [[['gas', 280, 38], ['gas', 324, 38]], 'The cylinders hold 200 bar. Close their valves by hand, and keep away from the relief vents underneath.'],
  'Hydrogen saloon': [[['gas', 270, 50], ['traction', 340, 50]], 'A hydrogen flame is almost invisible. Approach from the front, with a thermal camera.'],
  'Diesel taxi': [[['fuel', 290, 70]], 'A partition stands behind the front seats. Reach rear passengers through the side doors.'],
};

const SIDE = 'M8,128 Q0,96 22,86 L118,68 Q160,16 214,12 L350,12 Q410,20 446,70 Q468,84 462,128 Z';
const SIDE_WINDOWS =
  'M140,68 Q172,28 216,24 L254,24 L254,68 Z M268,24 L348,24 Q392,32 414,68 L268,68 Z';
const TOP_WINDOWS =
  'M126,22 Q104,95 126,168 L176,152 Q166,95 176,38 Z M432,30 Q446,95 432,160 L392,150 Q398,95 392,40 Z';

const part = (pdf, name, ...box) =>
  pdf
    .roundedRect(...box, 3)
    .lineWidth(0.7)
    .fillAndStroke(PARTS[name].color, INK.black);

function drawFromAbove(pdf, stores) {
  pdf.roundedRect(0, 0, 466, 190, 52).lineWidth(2).fillAndStroke('#f4f4f2', INK.black);
  pdf.path(TOP_WINDOWS).lineWidth(1).fillAndStroke('#e1edf5', INK.black);
  for (const [name, from, length] of stores) part(pdf, name, from, 44, length, 102);
  for (const y of [34, 104]) {
    pdf.roundedRect(196, y, 56, 52, 10).lineWidth(0.7).stroke(INK.grey);
    part(pdf, 'airbag', 132, y + 10, 14, 32);
  }
  for (const y of [8, 174]) {
    part(pdf, 'airbag', 170, y, 200, 8);
    part(pdf, 'inflator', 374, y, 30, 8);
  }
  part(pdf, 'battery', 46, 36, 30, 40);
}

function drawFromTheSide(pdf, stores) {
  pdf.path(SIDE).lineWidth(2).fillAndStroke('#f4f4f2', INK.black);
  pdf.path(SIDE_WINDOWS).lineWidth(1).fillAndStroke('#e1edf5', INK.black);
  for (const x of [92, 380])
    pdf.circle(x, 128, 32).fill(INK.black).circle(x, 128, 17).fill(INK.rule);
  part(pdf, 'reinforced', 255, 22, 12, 84);
  part(pdf, 'airbag', 204, 15, 150, 7);
  part(pdf, 'inflator', 362, 24, 28, 7);
  part(pdf, 'battery', 46, 84, 30, 16);
  for (const [name, from, length] of stores) part(pdf, name, from, 108, length, 17);
}

export const rescueSheet = (title, [stores, advice], index, town) =>
  makePdf((pdf) => {
    addSheet(pdf, {
      town,
      title,
      subtitle: 'Rescue sheet',
      kind: 'Sheet',
      code: `5/0${index + 1}`,
      color: INK.green,
    });
    for (const [draw, top] of [
      [drawFromAbove, 130],
      [drawFromTheSide, 370],
    ]) {
      draw(pdf.save().translate(64, top), stores);
      pdf.restore();
    }
    write(pdf, 'Before you cut', MARGIN, 640, { size: 17, bold: true, color: INK.red });
    write(pdf, advice, MARGIN, 668, { size: 15, width: 523 });
    const shown = new Set([
      'airbag',
      'inflator',
      'battery',
      'reinforced',
      ...stores.map(([name]) => name),
    ]);
    drawLegend(
      pdf,
      [...shown].map((name) => PARTS[name]),
      580,
    );
  });

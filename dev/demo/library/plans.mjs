import { drawFloor } from './floorPlan.mjs';
import { addSheet, drawNorthArrow, INK, label, makePdf, MARGIN, write } from './paper.mjs';
import { drawTown } from './townMap.mjs';

function markObject(pdf, name, [x, y], size) {
  const width = pdf.font('bold').fontSize(size).widthOfString(name) + size;
  pdf.polygon([x, y], [x - size / 2, y - size], [x + size / 2, y - size]).fill(INK.red);
  pdf.roundedRect(x - width / 2, y - size * 2.6, width, size * 1.7, size / 3).fill(INK.red);
  label(pdf, name, x, y - size * 1.75, { size, bold: true, color: INK.white });
}

function drawSite(pdf, object, town) {
  const frame = [MARGIN, 108, 523, 600];
  const place = drawTown(pdf, town, { center: object, metresPerPoint: 0.7, frame, textSize: 10 });
  markObject(pdf, object.name, place(object), 12);
  drawNorthArrow(pdf, 534, 132);
  write(pdf, 'On arrival', MARGIN, 726, { size: 13, bold: true, color: INK.red });
  write(pdf, object.notes, MARGIN, 746, { size: 12, width: 523 });
}

/** Two floors and the site, for the `index`th object. */
export const objectPlan = (object, index, town) =>
  makePdf((pdf) => {
    const code = `3/${String(index + 5).padStart(2, '0')}`;
    const pages = {
      'Ground floor': () => drawFloor(pdf, object, 0, index),
      'First floor': () => drawFloor(pdf, object, 1, index),
      'Site plan': () => drawSite(pdf, object, town),
    };
    for (const [name, draw] of Object.entries(pages)) {
      const subtitle = `${name} · ${object.address}`;
      addSheet(pdf, { town, kind: 'Plan', code, title: object.name, subtitle });
      pdf.outline.addItem(name);
      draw();
    }
  });

const SQUARE = 268;
const [COLUMNS, ROWS] = [8, 11];

/** An A0 sheet, whose labels can be read only from close up. */
export const hydrantMap = (town, objects) =>
  makePdf((pdf) => {
    pdf.addPage({ size: 'A0', margin: 0 });
    const [left, top] = [120, 310];
    const frame = [left, top, COLUMNS * SQUARE, ROWS * SQUARE];
    pdf.rect(0, 0, pdf.page.width, 230).fill(INK.blue);
    write(pdf, `Hydrant map · ${town.name}, center`, left, 40, {
      size: 84,
      bold: true,
      color: INK.white,
    });
    const key =
      'Each square is 200 m wide. Rings are underground hydrants. Invented for the demo. Streets and buildings © OpenStreetMap contributors.';
    write(pdf, key, left, 156, { size: 30, color: INK.white });

    const place = drawTown(pdf, town, {
      center: town.center,
      metresPerPoint: 200 / SQUARE,
      frame,
      textSize: 11,
    });
    for (let square = 0; square < COLUMNS * ROWS; square++) {
      const [column, row] = [square % COLUMNS, Math.floor(square / COLUMNS)];
      const [x, y] = [left + column * SQUARE, top + row * SQUARE];
      pdf.rect(x, y, SQUARE, SQUARE).lineWidth(0.5).stroke(INK.blue);
      if (row === 0)
        label(pdf, 'ABCDEFGH'[column], x + SQUARE / 2, top - 34, { size: 36, bold: true });
      if (column === 0)
        label(pdf, String(row + 1), left - 44, y + SQUARE / 2, { size: 36, bold: true });
    }
    for (const object of objects) {
      const [x, y] = place(object);
      if (x > left && x < left + frame[2] && y > top && y < top + frame[3])
        markObject(pdf, object.name, [x, y], 12);
    }
  });

export const waterSupplyMap = (object, town) =>
  makePdf((pdf) => {
    const frame = [0, 0, 420, 560];
    pdf.addPage({ size: frame.slice(2), margin: 0 });
    const place = drawTown(pdf, town, { center: object, metresPerPoint: 1, frame, textSize: 10 });
    markObject(pdf, object.name, place(object), 12);
  });

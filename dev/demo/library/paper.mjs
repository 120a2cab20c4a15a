import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const { resolve } = createRequire(import.meta.url);
const fontFile = (weight) => resolve(`@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`);

export const INK = {
  black: '#1f1f1f',
  grey: '#6b6760',
  rule: '#cfc9bf',
  floor: '#fdf8ea',
  red: '#d32f2f',
  hazard: '#f7b1a9',
  green: '#2e8540',
  escape: '#d9efd5',
  stairs: '#a9dba6',
  blue: '#1f6fd0',
  yellow: '#ffd23f',
  orange: '#f57c00',
  white: '#ffffff',
};

export const MARGIN = 36;

/** The bytes of the PDF that `draw(pdf)` makes. It adds its own pages. */
export function makePdf(draw, options) {
  const pdf = new PDFDocument({ autoFirstPage: false, ...options });
  pdf.registerFont('regular', fontFile('400Regular')).registerFont('bold', fontFile('700Bold'));
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export function write(pdf, text, x, y, { size = 9, bold, color = INK.black, ...layout } = {}) {
  pdf
    .font(bold ? 'bold' : 'regular')
    .fontSize(size)
    .fillColor(color);
  pdf.text(text, x, y, { lineBreak: 'width' in layout, ...layout });
}

/** One line with its middle at `x`, `y`. */
export function label(pdf, text, x, y, look = {}) {
  const { size = 9, bold } = look;
  const width = pdf
    .font(bold ? 'bold' : 'regular')
    .fontSize(size)
    .widthOfString(text);
  write(pdf, text, x - width / 2, y - size * 0.66, look);
}

/** A small sign with letters, such as "FAP" for the fire alarm panel. */
export function sign(pdf, x, y, { letters, color }) {
  pdf.roundedRect(x - 9, y - 6, 18, 12, 2).fill(color);
  label(pdf, letters, x, y, {
    size: 6,
    bold: true,
    color: color === INK.yellow ? INK.black : INK.white,
  });
}

/** Starts an A4 page with the department's head and foot. */
export function addSheet(pdf, { town, kind, title, subtitle, code, color = INK.red }) {
  pdf.addPage({ size: 'A4', margin: 0 });
  const { width, height } = pdf.page;
  const right = { width: width - 2 * MARGIN, align: 'right' };
  pdf.rect(0, 0, width, 84).fill(color);
  write(pdf, title, MARGIN, 18, { size: 22, bold: true, color: INK.white });
  write(pdf, subtitle, MARGIN, 50, { size: 12, color: INK.white });
  write(pdf, `${kind} ${code}`, MARGIN, 50, { size: 12, bold: true, color: INK.white, ...right });
  write(pdf, `${town.name} Fire Department`, MARGIN, height - 26, { size: 7, color: INK.grey });
  write(pdf, 'Invented for the demo. Not for use at an incident.', MARGIN, height - 26, {
    size: 7,
    color: INK.grey,
    ...right,
  });
}

/** Each entry is `{ name, color, letters }`; one without letters shows its colour alone. */
export function drawLegend(pdf, entries, top) {
  entries.forEach((entry, index) => {
    const [x, y] = [MARGIN + 9 + (index % 4) * 132, top + Math.floor(index / 4) * 18];
    sign(pdf, x, y, { letters: '', ...entry });
    write(pdf, entry.name, x + 15, y - 5.5, { size: 8 });
  });
}

export function drawNorthArrow(pdf, x, y) {
  pdf.circle(x, y, 15).lineWidth(0.7).fillAndStroke(INK.white, INK.black);
  pdf.polygon([x, y - 12], [x + 5, y + 2], [x, y - 1], [x - 5, y + 2]).fill(INK.black);
  label(pdf, 'N', x, y + 8, { size: 7, bold: true });
}

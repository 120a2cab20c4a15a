import { moveBox } from '../../../../../../domain/library/boxes.js';
import { numbersFrom, pdfium, textFrom } from './pdfium.js';

const STEPS_PER_POINT = 100;
const PROBE_PT = 1000;
const WIDGET = 20;
const BUTTONS = [1, 2, 3];

/** Returns `show(x, y)`, which takes a point of the PDF to the cropped and turned page. */
function viewOf({ handle, width, height }) {
  const size = [width, height].map((side) => Math.round(side * STEPS_PER_POINT));
  const probe = (x, y) =>
    numbersFrom('HEAP32', 2, (at) =>
      pdfium.FPDF_PageToDevice(handle, 0, 0, ...size, 0, x, y, at, at + 4),
    ).map((steps) => steps / STEPS_PER_POINT);
  const [e, f] = probe(0, 0);
  const slopeTo = ([x, y]) => [(x - e) / PROBE_PT, (y - f) / PROBE_PT];
  const [[a, b], [c, d]] = [probe(PROBE_PT, 0), probe(0, PROBE_PT)].map(slopeTo);
  return (x, y) => [a * x + c * y + e, b * x + d * y + f];
}

function placeOf(text, i, show) {
  const [x, y] = numbersFrom('HEAPF64', 2, (at) =>
    pdfium.FPDFText_GetCharOrigin(text, i, at, at + 8),
  );
  const [a, b] = numbersFrom('HEAPF32', 2, (at) => pdfium.FPDFText_GetMatrix(text, i, at));
  const cell = numbersFrom('HEAPF32', 4, (at) => pdfium.FPDFText_GetLooseCharBox(text, i, at));
  const fontSize = pdfium.FPDFText_GetFontSize(text, i);
  const stretch = Math.hypot(a, b) * Math.sign(fontSize);
  const [dx, dy] = [a / stretch, b / stretch];
  // However a glyph is turned, the middle of its cell lies halfway along it.
  const advance = (cell[0] + cell[2] - 2 * x) * dx + (cell[1] + cell[3] - 2 * y) * dy;
  const [start, ahead] = [show(x, y), show(x + dx, y + dy)];
  return {
    start,
    end: show(x + dx * advance, y + dy * advance),
    direction: [ahead[0] - start[0], ahead[1] - start[1]],
    size: fontSize * stretch,
    box: moveBox(cell, show),
  };
}

/**
 * The first `most` printed characters, each with its `box`, its `size`, and the `start`, `end` and
 * `direction` of its baseline. One is `unmapped` if its font does not say which letter it is.
 */
export function glyphsOf(page, most) {
  const show = viewOf(page);
  const text = pdfium.FPDFText_LoadPage(page.handle);
  const count = pdfium.FPDFText_CountChars(text);
  const glyphs = [];
  for (let i = 0; i < Math.min(count, most); i++) {
    // The spaces that PDFium guesses would tear words on a curve.
    if (pdfium.FPDFText_IsGenerated(text, i)) continue;
    const glyph = placeOf(text, i, show);
    const code = pdfium.FPDFText_GetUnicode(text, i);
    glyph.text = pdfium.FPDFText_IsHyphen(text, i) ? '-' : String.fromCodePoint(code);
    glyph.unmapped = pdfium.FPDFText_HasUnicodeMapError(text, i) === 1;
    if (glyph.size > 0) glyphs.push(glyph);
  }
  pdfium.FPDFText_ClosePage(text);
  return { glyphs, cut: count > most };
}

/** Form entries and notes, as `{ text, box }`. */
export function notesOf(page) {
  const { handle, form } = page;
  const show = viewOf(page);
  return Array.from({ length: pdfium.FPDFPage_GetAnnotCount(handle) }, (_, i) => {
    const note = pdfium.FPDFPage_GetAnnot(handle, i);
    const text = textFrom((at, length) => {
      if (pdfium.FPDFAnnot_GetSubtype(note) !== WIDGET) {
        return pdfium.FPDFAnnot_GetStringValue(note, 'Contents', at, length);
      }
      const isButton = BUTTONS.includes(pdfium.FPDFAnnot_GetFormFieldType(form, note));
      return isButton ? 0 : pdfium.FPDFAnnot_GetFormFieldValue(form, note, at, length);
    });
    const box = moveBox(
      numbersFrom('HEAPF32', 4, (at) => pdfium.FPDFAnnot_GetRect(note, at)),
      show,
    );
    pdfium.FPDFPage_CloseAnnot(note);
    return { text, box };
  });
}

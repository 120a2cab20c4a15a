import { memory, numbersFrom, pdfium } from './pdfium.js';

const OBJECT = { text: 1, path: 2, picture: 3, form: 5 };
const FORMAT_OF_CHANNELS = { 1: 1, 4: 4 };
const FLAG = { annotations: 0x01, rgb: 0x10, smallCache: 0x200 };
const WHITE = 0xffffffff;

/** Less than this shows no word. */
const LEAST = { pixels: 600, segments: 16 };
const SEGMENTS_OF_A_RECTANGLE = 5;

/** A `part` of the page at `scale`, as raw pixels of one channel or of four. */
export function draw({ handle, ...page }, scale, part, channels) {
  const { left = 0, top = 0, width, height } = part;
  const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FORMAT_OF_CHANNELS[channels], 0, 0);
  if (!bitmap) throw new Error('No memory to draw the page');
  const flags = FLAG.annotations | FLAG.smallCache | (channels > 1 ? FLAG.rgb : 0);
  const size = [page.width, page.height].map((side) => Math.ceil(side * scale));
  pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  pdfium.FPDF_RenderPageBitmap(bitmap, handle, -left, -top, ...size, 0, flags);

  const [first, stride] = [
    pdfium.FPDFBitmap_GetBuffer(bitmap),
    pdfium.FPDFBitmap_GetStride(bitmap),
  ];
  const row = width * channels;
  const data = Buffer.allocUnsafe(row * height);
  for (let y = 0; y < height; y++) {
    data.set(memory.HEAPU8.subarray(first + y * stride, first + y * stride + row), y * row);
  }
  pdfium.FPDFBitmap_Destroy(bitmap);
  return { data, width, height, channels };
}

function* objectsIn(parent, count = pdfium.FPDFPage_CountObjects, get = pdfium.FPDFPage_GetObject) {
  for (let i = 0, end = count(parent); i < end; i++) {
    const object = get(parent, i);
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type !== OBJECT.form) yield { object, type, parent };
    else yield* objectsIn(object, pdfium.FPDFFormObj_CountObjects, pdfium.FPDFFormObj_GetObject);
  }
}

function isLargePicture({ object, type }) {
  if (type !== OBJECT.picture) return false;
  const [width, height] = numbersFrom('HEAPU32', 2, (at) =>
    pdfium.FPDFImageObj_GetImagePixelSize(object, at, at + 4),
  );
  return width * height >= LEAST.pixels;
}

/** Whether a page may show words that its text lacks: in a picture, or as a CAD plan's shapes. */
export function mayHideWords({ handle }) {
  let segments = 0;
  for (const each of objectsIn(handle)) {
    const count = each.type === OBJECT.path ? pdfium.FPDFPath_CountSegments(each.object) : 0;
    segments += count > SEGMENTS_OF_A_RECTANGLE ? count : Math.sign(count);
    if (segments >= LEAST.segments || isLargePicture(each)) return true;
  }
  return false;
}

/**
 * Whether the page has `any` pictures, and a `damaged` one, which PDFium would leave out without a
 * word. `dpi` is the finest detail on it, which has no limit among shapes or in a scaled form.
 */
export function surveyPictures({ handle }) {
  const survey = { any: false, damaged: false, dpi: 0 };
  for (const each of objectsIn(handle)) {
    if (each.type === OBJECT.path || each.parent !== handle) survey.dpi = Infinity;
    if (!isLargePicture(each)) continue;
    const facts = Buffer.from(
      numbersFrom('HEAPU8', 20, (at) =>
        pdfium.FPDFImageObj_GetImageMetadata(each.object, handle, at),
      ),
    );
    const [across, down, bitsPerPixel] = [facts.readFloatLE(8), facts.readFloatLE(12), facts[16]];
    survey.any = true;
    survey.damaged ||= bitsPerPixel === 0;
    survey.dpi = Math.max(survey.dpi, Math.sqrt(across * down));
  }
  return survey;
}

/** Leaves the printed text out of what is drawn from now on. */
export function hideText({ handle }) {
  for (const { object, type } of objectsIn(handle)) {
    if (type === OBJECT.text) pdfium.FPDFPageObj_SetIsActive(object, false);
  }
}

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

// Its ES modules are for bundlers: they import each other without extensions.
const { ParseSpeeds, PDFDict, PDFDocument, PDFName, PDFObjectParser, PDFRawStream } = createRequire(
  import.meta.url,
)('@cantoo/pdf-lib');

const KEPT_OF_TRAILER = ['Root', 'Encrypt', 'Info', 'ID'];

const written = (entries) => entries.map(([name, value]) => `${name} ${value}`).join(' ');

function cornersOf(array) {
  const { x, y, width, height } = array.asRectangle();
  return [Math.min, Math.max].flatMap((pick) => [pick(x, x + width), pick(y, y + height)]);
}

function visibleBoxOf(node) {
  const media = cornersOf(node.MediaBox());
  const crop = node.CropBox() ? cornersOf(node.CropBox()) : media;
  const box = crop.map((edge, at) => (at < 2 ? Math.max : Math.min)(edge, media[at]));
  return box[0] < box[2] && box[1] < box[3] ? box : media;
}

const anchorOf = ({ ref, node }) => ({
  number: ref.objectNumber,
  generation: ref.generationNumber,
  entries: written(node.entries().filter(([name]) => name !== PDFName.Annots)),
  annots: node.Annots()?.asArray().join(' ') ?? '',
  box: visibleBoxOf(node),
  turns: Math.trunc((node.Rotate()?.asNumber() ?? 0) / 90) & 3,
});

/** The file's last cross-reference section, or null if it is not where the file says. */
function lastSection(bytes, context) {
  const mark = bytes.lastIndexOf('startxref');
  const offset = Number(bytes.toString('latin1', mark, mark + 40).match(/\d+/)?.[0]);
  const start = bytes.toString('latin1', offset, offset + 40).match(/^\s*(xref|\d+\s+\d+\s+obj)/);
  if (!start) return null;
  const word = start[1] === 'xref' ? 'trailer' : 'obj';
  const rest = bytes.subarray(bytes.indexOf(word, offset) + word.length);
  const found = PDFObjectParser.forBytes(rest, context).parseObject();
  const dict = found instanceof PDFRawStream ? found.dict : found;
  const usable = dict instanceof PDFDict && dict.has(PDFName.of('Root'));
  return usable
    ? { offset, stream: dict !== found, get: (key) => dict.get(PDFName.of(key)) }
    : null;
}

/** What `ringUpdate` needs of a PDF, or null if its pages are not the `pageCount` that were read. */
export async function anchorsOf(file, pageCount) {
  const whole = await readFile(file);
  // Offsets count from the header, whatever stands before it.
  const bytes = whole.subarray(whole.indexOf('%PDF-'));
  const options = { password: '', updateMetadata: false, parseSpeed: ParseSpeeds.Fastest };
  const pdf = await PDFDocument.load(bytes, options);
  if (pdf.getPageCount() !== pageCount) return null;

  const { largestObjectNumber, trailerInfo } = pdf.context;
  // Without a section to go back to, a viewer repairs the copy as it does the file itself.
  const last = lastSection(bytes, pdf.context);
  const kept = KEPT_OF_TRAILER.map((key) => [`/${key}`, last ? last.get(key) : trailerInfo[key]]);
  return {
    length: bytes.length,
    nextNumber: Math.max(largestObjectNumber + 1, last?.get('Size')?.asNumber() ?? 0),
    trailer: written([...kept, ['/Prev', last?.offset]].filter(([, value]) => value)),
    xrefStream: Boolean(last?.stream),
    pages: pdf.getPages().map(anchorOf),
  };
}

import { createRequire } from 'node:module';
import { withoutContents, withText } from './structure.js';

// Its ES modules are for bundlers: they import each other without extensions.
const { ParseSpeeds, PDFDict, PDFDocument, PDFName, PDFObjectParser } = createRequire(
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
function lastSection({ size, textOf, search }, header, objects, context) {
  const mark = objects.lastIndexOf('startxref');
  const offset = Number(objects.toString('latin1', mark, mark + 40).match(/\d+/)?.[0]);
  const at = header + offset;
  const start = at < size && textOf(at, at + 40).match(/^\s*(xref|\d+\s+\d+\s+obj)/);
  if (!start) return null;
  const stream = start[1] !== 'xref';
  const [opening, closing] = stream ? ['obj', 'stream'] : ['trailer', 'startxref'];
  const from = search(opening, at) + opening.length;
  const bytes = Buffer.from(textOf(from, search(closing, from)), 'latin1');
  const dict = bytes.length > 0 && PDFObjectParser.forBytes(bytes, context).parseObject();
  const usable = dict instanceof PDFDict && dict.has(PDFName.of('Root'));
  return usable ? { offset, stream, get: (key) => dict.get(PDFName.of(key)) } : null;
}

async function anchorsIn(text, pageCount) {
  const objects = withoutContents(text);
  const options = { password: '', updateMetadata: false, parseSpeed: ParseSpeeds.Fastest };
  const pdf = await PDFDocument.load(objects, options);
  if (pdf.getPageCount() !== pageCount) return null;

  const { largestObjectNumber, trailerInfo } = pdf.context;
  // Offsets count from the header, whatever stands before it.
  const header = text.search('%PDF-', 0);
  // Without a section to go back to, a viewer repairs the copy as it does the file itself.
  const last = lastSection(text, header, objects, pdf.context);
  const kept = KEPT_OF_TRAILER.map((key) => [`/${key}`, last ? last.get(key) : trailerInfo[key]]);
  return {
    length: text.size - header,
    nextNumber: Math.max(largestObjectNumber + 1, last?.get('Size')?.asNumber() ?? 0),
    trailer: written([...kept, ['/Prev', last?.offset]].filter(([, value]) => value)),
    xrefStream: Boolean(last?.stream),
    pages: pdf.getPages().map(anchorOf),
  };
}

/** What `ringUpdate` needs of a PDF, or null if its pages are not the `pageCount` that were read. */
export const anchorsOf = (file, pageCount) => withText(file, (text) => anchorsIn(text, pageCount));

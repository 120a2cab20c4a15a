/**
 * The phone's PDF view can draw nothing over a page but the file's own annotations. Rings are
 * therefore appended to a copy of the file, as an incremental update (ISO 32000, 7.5.6). The server
 * has noted the `anchors` that this needs, so a device reads no byte of the PDF.
 */
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { startsOf } from '../bisect.js';
import { ringAnnotations } from './ringAnnotations.js';

const padded = (number, digits) => String(number).padStart(digits, '0');

const bigEndian = (number, length) =>
  String.fromCharCode(
    ...Array.from({ length }, (_, i) => (number >>> (8 * (length - 1 - i))) & 255),
  );

const objectOf = ({ number, generation, body }) => `${number} ${generation} obj\n${body}\nendobj\n`;

function asTable(objects, trailer, { number: size }) {
  const rows = objects.map(
    ({ number, generation, offset }) =>
      `${number} 1\n${padded(offset, 10)} ${padded(generation, 5)} n \n`,
  );
  return `xref\n0 1\n0000000000 65535 f \n${rows.join('')}trailer\n<</Size ${size} ${trailer}>>\n`;
}

function asStream(objects, trailer, itself) {
  const all = [...objects, itself];
  const rows = all.map(
    ({ offset, generation }) => bigEndian(1, 1) + bigEndian(offset, 4) + bigEndian(generation, 2),
  );
  const data = rows.join('');
  const index = all.map(({ number }) => `${number} 1`).join(' ');
  const entries = `/Type/XRef/W[1 4 2]/Index[${index}]/Size ${itself.number + 1} ${trailer}`;
  const body = `<<${entries}/Length ${data.length}>>\nstream\n${data}\nendstream`;
  return objectOf({ ...itself, body });
}

/**
 * The bytes that ring `hits` of `{ page, box, number }` when they follow the PDF's own. They can
 * also follow an `earlier` copy of `{ length, ringedPages }`, whose rings they take away.
 */
export function ringUpdate(anchors, hits, earlier) {
  const { pages, nextNumber, trailer, xrefStream } = anchors;
  const { length, ringedPages = [] } = earlier ?? anchors;
  const objects = [];
  let free = nextNumber;
  // A viewer that repairs the file finds the earlier updates too, so their pages are written again.
  const cleared = Object.fromEntries(ringedPages.map((page) => [page, []]));
  for (const [page, onPage] of Object.entries({ ...cleared, ...groupBy(hits, 'page') })) {
    const { number, generation, entries, annots } = pages[page - 1];
    const refs = ringAnnotations(pages[page - 1], onPage).map((body) => {
      objects.push({ number: free, generation: 0, body });
      return `${free++} 0 R`;
    });
    objects.push({
      number,
      generation,
      body: `<<${entries} /Annots[${annots} ${refs.join(' ')}]>>`,
    });
  }

  const sorted = sortBy(objects, 'number');
  const written = sorted.map(objectOf);
  const offsets = startsOf(written, length + 1);
  const placed = sorted.map((object, at) => ({ ...object, offset: offsets[at] }));
  const end = { number: free, generation: 0, offset: offsets.at(-1) };
  // An update keeps to the file's own kind of cross-reference, since not every viewer takes a mix.
  const xref = (xrefStream ? asStream : asTable)(placed, trailer, end);
  const update = `\n${written.join('')}${xref}startxref\n${end.offset}\n%%EOF\n`;
  return new Uint8Array(update.length).map((_, at) => update.charCodeAt(at));
}

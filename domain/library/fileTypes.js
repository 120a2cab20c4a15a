import { Problem } from '../Problem.js';

const LIMIT_MB = 100;

/** Counted as Windows counts, so that no file that any system shows as 100 MB is refused. */
export const MAX_FILE_BYTES = LIMIT_MB * 1024 * 1024;

/** How much of a file's start `judgeFile` needs. */
export const HEAD_BYTES = 1024;

export const MIME = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
  geojson: 'application/geo+json',
  kml: 'application/vnd.google-earth.kml+xml',
  kmz: 'application/vnd.google-earth.kmz',
  gpx: 'application/gpx+xml',
  zip: 'application/zip',
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Files that can be a map layer or a list. A ZIP is one if it holds a shapefile. */
export const LAYER_TYPES = [MIME.geojson, MIME.kml, MIME.kmz, MIME.gpx, MIME.zip];
export const isLayer = (mime) => LAYER_TYPES.includes(mime);

/** A file that can only be a list. */
export const isTable = (mime) => mime === MIME.csv || mime === MIME.xlsx;

/** The short name of a type, which is also its file extension. */
export const typeOf = (mime) => Object.keys(MIME).find((type) => MIME[type] === mime);

const EXTENSION = /\.([a-z][a-z\d]{1,3}|geojson)$/i;
const BY_EXTENSION = new Map([
  ...Object.entries(MIME),
  ['jpeg', MIME.jpg],
  ['jfif', MIME.jpg],
  ['json', MIME.geojson],
  ['tsv', MIME.csv],
]);

const SIGNATURES = [
  ['%PDF-', MIME.pdf],
  ['\x89PNG\r\n\x1a\n', MIME.png],
  ['\xff\xd8\xff', MIME.jpg],
];
const JSON_OBJECT = /^(\xef\xbb\xbf)?\s*\{/;
const GEOJSON_WORD = /"(FeatureCollection|Feature|features|geometries|coordinates)"/;
const UTF_16 = /^(\xff\xfe|\xfe\xff)/;
const ZIP = 'PK\x03\x04';
const XML = /^(\xef\xbb\xbf)?\s*<(\?xml|!--|(\w+:)?(kml|gpx))/;

const startOf = (bytes) => String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));

export const isZip = (bytes) => startOf(bytes).startsWith(ZIP);

/** Tells CSV and GeoJSON from the formats whose readers are loaded on demand. */
export const isText = (bytes) => !isZip(bytes) && !XML.test(startOf(bytes));

function mimeOf(extension, start) {
  const named = BY_EXTENSION.get(extension);
  if (extension && !named) return null;
  const signed = SIGNATURES.find(([signature]) => start.startsWith(signature));
  if (signed) return signed[1];
  // Mail gateways and scanners put lines before a PDF's header, and readers accept that.
  if (named === MIME.pdf) return start.includes('%PDF-') && named;
  if (named === MIME.geojson)
    return JSON_OBJECT.test(start) && (extension !== 'json' || GEOJSON_WORD.test(start)) && named;
  if (named === MIME.kml || named === MIME.gpx) return XML.test(start) && named;
  if ([MIME.xlsx, MIME.kmz, MIME.zip].includes(named)) return start.startsWith(ZIP) && named;
  // UTF-16 passes, so that the list importer can say how to save the file.
  return named === MIME.csv && (UTF_16.test(start) || !start.includes('\0')) && named;
}

const tooLarge = () =>
  new Problem('file_too_large', `The file is larger than ${LIMIT_MB} MB`, { limitMb: LIMIT_MB });

export const unsupported = () => new Problem('unsupported_type', 'File type not supported');

/** Refuses a file by its size alone, before any of it is read. */
export function judgeSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_BYTES) throw tooLarge();
  if (sizeBytes === 0) throw new Problem('file_empty', 'The file is empty');
}

/**
 * The type of a file, from its name and its first `HEAD_BYTES`. Among the supported types the
 * bytes decide, since phones and scanners save PNGs as ".jpg" and PDFs with no extension.
 */
export function judgeFile({ name, sizeBytes, head }) {
  judgeSize(sizeBytes);
  const extension = EXTENSION.exec(name.trim())?.[1].toLowerCase();
  const mime = mimeOf(extension, startOf(head));
  if (!mime) throw unsupported();
  return mime;
}

/** The type of a picked file. One that is too large is refused before any of it is read. */
export async function judgePicked({ name, sizeBytes, read }) {
  judgeSize(sizeBytes);
  return judgeFile({ name, sizeBytes, head: await read({ offset: 0, length: HEAD_BYTES }) });
}

export function refuseUnlessList(mime) {
  if (!isTable(mime) && !isLayer(mime)) throw unsupported();
}

/** A file's name without its extension. */
export const stemOf = (name) => name.trim().replace(EXTENSION, '').trim() || name.trim();

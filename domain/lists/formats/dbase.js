import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { refusal } from '../messages.js';

// The dBASE readers in shapefile libraries need a TextDecoder that knows code pages, which a
// phone lacks, and they return rows that were deleted.

const FIELD_BYTES = 32;
const END_OF_FIELDS = 0x0d;
const DELETED = 0x2a;
const SPACE = 0x20;

/** The header's "language driver", which names the code page where no .cpg file does. */
const DRIVERS = { 0x03: '1252', 0x57: '1252', 0x58: '1252', 0xc8: '1250', 0xc9: '1251' };

function decoderFor(codePage = 'utf-8') {
  const label = codePage
    .replace(/^(ansi|cp|windows)?[ -]?(?=125\d$)/i, 'windows-')
    .replace(/^(iso)?[ -]?8859[ -]?/i, 'iso-8859-')
    .replace(/^65001$/, 'utf-8');
  let decoder;
  return (bytes) => {
    try {
      return (decoder ??= new TextDecoder(label, { fatal: true })).decode(bytes);
    } catch {
      throw refusal('shapefile_encoding');
    }
  };
}

const asNumber = (text) => (text && Number.isFinite(Number(text)) ? Number(text) : null);
const asDate = (text) => (Number(text) ? text.replace(/^(\d{4})(\d\d)/, '$1-$2-') : null);
const VALUES = { N: asNumber, F: asNumber, D: asDate };

/** The rows of a shapefile's table, as objects. A deleted row is null. */
export function readDbase(bytes, codePage) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const count = view.getUint32(4, true);
  const [headerBytes, rowBytes] = [8, 10].map((at) => view.getUint16(at, true));
  if (!rowBytes || headerBytes + count * rowBytes > bytes.length) throw refusal('list_damaged');
  const decode = decoderFor(codePage || DRIVERS[bytes[29]]);
  function textAt(start, length) {
    let end = start + length;
    while (end > start && bytes[end - 1] <= SPACE) end--;
    return decode(bytes.subarray(start, end)).trimStart();
  }

  const fields = [];
  for (
    let at = FIELD_BYTES, offset = 1;
    at < headerBytes && bytes[at] !== END_OF_FIELDS;
    at += FIELD_BYTES
  ) {
    const name = textAt(at, Math.min(11, bytes.indexOf(0, at) - at));
    const valueOf = VALUES[String.fromCharCode(bytes[at + 11])] ?? String;
    fields.push({ name, valueOf, offset, length: bytes[at + 16] });
    offset += bytes[at + 16];
  }
  return Array.from({ length: count }, (_, index) => {
    const start = headerBytes + index * rowBytes;
    if (bytes[start] === DELETED) return null;
    const row = {};
    for (const { name, valueOf, offset, length } of fields)
      row[name] = valueOf(textAt(start + offset, length));
    return row;
  });
}

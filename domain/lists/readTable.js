import { csvTable, isBlankRow } from './csvTable.js';
import { geojsonTable } from './geojsonTable.js';
import { refusal } from './messages.js';

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal('list_not_utf8');
  }
}

/** Reads a CSV or GeoJSON file. Yields its progress from 0 to 1, and returns the table. */
export function* readTable(bytes) {
  const text = decode(bytes);
  const table = yield* /^[\s[]*{/.test(text) ? geojsonTable(text) : csvTable(text);
  if (table.rows.every(isBlankRow)) throw refusal('list_empty');
  return table;
}

import { isText } from '../library/fileTypes.js';
import { columnsNamed } from './columnNames.js';
import { csvTable } from './csvTable.js';
import { featureTable, geojsonTable } from './geojsonTable.js';
import { refusal } from './messages.js';
import { runToEnd } from './runToEnd.js';
import { isBlankRow, sheetTable } from './sheetTable.js';

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal('list_not_utf8');
  }
}

const isEmpty = ({ rows }) => rows.every(isBlankRow);

/** Reads a CSV or GeoJSON file. Yields its progress from 0 to 1, and returns the table. */
export function* textTable(bytes, countNamed) {
  const text = decode(bytes);
  const table = yield* /^[\s[]*{/.test(text) ? geojsonTable(text) : csvTable(text, countNamed);
  if (isEmpty(table)) throw refusal('list_empty');
  return table;
}

function* tablesOf(sheets, countNamed) {
  const tables = [];
  for (const { name, cells, features, epsg } of sheets) {
    // The track that a surveyor walked is no place.
    const places = features?.filter(({ properties }) => !properties._gpxType);
    const table = cells ? sheetTable(cells, countNamed) : yield* featureTable(places);
    if (!isEmpty(table)) tables.push({ ...table, sheet: name, epsg });
  }
  return tables;
}

/** A cover sheet has no positions, and a waterworks' pipes are lines. */
function holdsPlaces({ headers, rows, geometryColumn }) {
  if (geometryColumn === undefined)
    return ['lat', 'position'].some((field) => columnsNamed(field, headers).length);
  return rows.some((cells) => !/LineString$/.test(cells[geometryColumn].type));
}

/**
 * Reads a file of any list format as `{ headers, rows, lines }`. Of a file with several sheets or
 * layers it reads `sheet`, or the only one with places; `sheets` names them all, and `needsSheet`
 * says that the choice is open. `run` runs a step that yields its progress. For a table of
 * something other than places, `countNamed(cells)` says how many of its fields a row names.
 */
export async function readTable(bytes, { sheet, countNamed, run = runToEnd } = {}) {
  if (isText(bytes)) return run(textTable(bytes, countNamed));
  const { readSheets } = await import('./formats/index.js');
  const tables = await run(tablesOf(await readSheets(bytes), countNamed));
  if (!tables.length) throw refusal('list_empty');
  const fits = countNamed ? ({ headers }) => countNamed(headers) > 0 : holdsPlaces;
  const fitting = tables.filter(sheet ? (table) => table.sheet === sheet : fits);
  return {
    ...(fitting[0] ?? tables[0]),
    sheets: tables.map((table) => table.sheet),
    needsSheet: sheet ? fitting.length === 0 : fitting.length > 1,
  };
}

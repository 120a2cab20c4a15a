import { checkTableSize } from './limits.js';
import { refusal } from './messages.js';

const SLICE_FEATURES = 2000;

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw refusal('list_not_geojson');
  }
}

/** Where each feature says what it is. */
function linesOf(text) {
  const lines = new Set();
  let line = 1;
  for (const part of text.split(/"type"[ \t]*:[ \t]*"Feature"/).slice(0, -1)) {
    line += part.split('\n').length - 1;
    lines.add(line);
  }
  return [...lines];
}

export function declaredEpsg({ crs }) {
  const name = String(crs?.properties?.name ?? crs?.properties?.code ?? '');
  return name === '' || /CRS:?84/i.test(name) ? undefined : (name.match(/\d+$/)?.[0] ?? name);
}

const asCell = (value) => (value == null || typeof value === 'object' ? '' : String(value));

/** The features as a table: the geometry in the first column, and one column for each property. */
export function* featureTable(features) {
  const columns = new Map();
  const rows = [];
  for (const feature of features) {
    const cells = [feature?.geometry ?? ''];
    const properties = { ...(feature?.id != null && { id: feature.id }), ...feature?.properties };
    for (const [name, value] of Object.entries(properties)) {
      if (!columns.has(name)) columns.set(name, columns.size + 1);
      cells[columns.get(name)] = asCell(value);
    }
    checkTableSize(features.length, columns.size);
    if (rows.push(cells) % SLICE_FEATURES === 0) yield rows.length / features.length;
  }
  return {
    headers: ['geometry', ...columns.keys()],
    rows,
    lines: rows.map((_, at) => at + 1),
    geometryColumn: 0,
  };
}

export function* geojsonTable(text) {
  const root = parse(text);
  const features = root.type === 'Feature' ? [root] : root.features;
  if (!Array.isArray(features)) throw refusal('list_not_geojson');
  const table = yield* featureTable(features);
  const lines = linesOf(text);
  // In a file without a line for each feature, its number has to do.
  return { ...table, ...(lines.length === features.length && { lines }), epsg: declaredEpsg(root) };
}

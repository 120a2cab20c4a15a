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

/** Where each feature says what it is; in a file without a line for each, its number. */
function linesOf(text, count) {
  const lines = new Set();
  let line = 1;
  for (const part of text.split(/"type"[ \t]*:[ \t]*"Feature"/).slice(0, -1)) {
    line += part.split('\n').length - 1;
    lines.add(line);
  }
  return lines.size === count ? [...lines] : Array.from({ length: count }, (_, at) => at + 1);
}

export function declaredEpsg({ crs }) {
  const name = String(crs?.properties?.name ?? crs?.properties?.code ?? '');
  return name === '' || /CRS:?84/i.test(name) ? undefined : (name.match(/\d+$/)?.[0] ?? name);
}

const asCell = (value) => (value == null || typeof value === 'object' ? '' : String(value));

/** The features as a table: the geometry in the first column, and one column for each property. */
export function* geojsonTable(text) {
  const root = parse(text);
  const features = root.type === 'Feature' ? [root] : root.features;
  if (!Array.isArray(features)) throw refusal('list_not_geojson');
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
    lines: linesOf(text, rows.length),
    epsg: declaredEpsg(root),
    geometryColumn: 0,
  };
}

import { gunzipSync, gzipSync } from 'node:zlib';
import chunk from 'lodash/chunk.js';
import { Problem } from '../../../../domain/Problem.js';
import { pointAt, toUnits } from '../../../../domain/routing/graphUnits.js';

const VERSION = 1;
const ROWS_AT_ONCE = 20_000;

const zip = (text) => gzipSync(text, { level: 1 });
const rowOf = ({ street, number, postcode, town, lat, lon }) => [
  street,
  number,
  postcode,
  town,
  toUnits(lon),
  toUnits(lat),
];

/** What search and the sketches need of an extract, so that a later region is cut without the file. */
export function packFeatures({ addresses, landmarks, rivers, coast }) {
  const head = JSON.stringify({ version: VERSION, landmarks, rivers, coast, rows: [] }).slice(
    0,
    -2,
  );
  // Gzip members read as one text, so a county's rows need never be in memory together.
  const rows = chunk(addresses, ROWS_AT_ONCE).map((some, nth) =>
    zip((nth > 0 ? ',' : '') + JSON.stringify(some.map(rowOf)).slice(1, -1)),
  );
  return Buffer.concat([zip(head), ...rows, zip(']}')]);
}

export function unpackFeatures(bytes) {
  // 1.0 kept no landmarks and no coast.
  const { version, rows, landmarks = [], rivers, coast = [] } = JSON.parse(gunzipSync(bytes));
  if (version !== VERSION) throw new Problem('roads_version', 'Load the map data again.');
  const addresses = rows.map(([street, number, postcode, town, x, y]) => {
    const { lat, lon } = pointAt(x, y);
    return { street, number, postcode, town, lat, lon };
  });
  return { addresses, landmarks, rivers, coast };
}

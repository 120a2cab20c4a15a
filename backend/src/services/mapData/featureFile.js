import { gunzipSync, gzipSync } from 'node:zlib';
import { Problem } from '../../../../domain/Problem.js';
import { pointAt, toUnits } from '../../../../domain/routing/graphUnits.js';

const VERSION = 1;

/** What search and the sketches need of an extract, so that a later region is cut without the file. */
export function packFeatures({ addresses, landmarks, rivers }) {
  const rows = addresses.map(({ street, number, postcode, town, lat, lon }) => [
    street,
    number,
    postcode,
    town,
    toUnits(lon),
    toUnits(lat),
  ]);
  return gzipSync(JSON.stringify({ version: VERSION, rows, landmarks, rivers }), { level: 1 });
}

export function unpackFeatures(bytes) {
  // 1.0 kept no landmarks.
  const { version, rows, landmarks = [], rivers } = JSON.parse(gunzipSync(bytes));
  if (version !== VERSION) throw new Problem('roads_version', 'Load the map data again.');
  const addresses = rows.map(([street, number, postcode, town, x, y]) => {
    const { lat, lon } = pointAt(x, y);
    return { street, number, postcode, town, lat, lon };
  });
  return { addresses, landmarks, rivers };
}

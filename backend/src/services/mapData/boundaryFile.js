import { gunzipSync, gzipSync } from 'node:zlib';
import { Problem } from '../../../../domain/Problem.js';

const VERSION = 1;

/** An extract's administrative areas, as `createBoundaryCollector` describes them. */
export const packBoundaries = (boundaries) =>
  gzipSync(JSON.stringify({ version: VERSION, boundaries }));

export function unpackBoundaries(bytes) {
  const { version, boundaries } = JSON.parse(gunzipSync(bytes));
  if (version !== VERSION) throw new Problem('roads_version', 'Load the map data again.');
  return boundaries;
}

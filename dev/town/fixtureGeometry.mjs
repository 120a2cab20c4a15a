import { readdirSync, readFileSync } from 'node:fs';
import { VectorTile } from '@mapbox/vector-tile';
import pickBy from 'lodash/pickBy.js';
import { PbfReader } from 'pbf';
import { distanceM } from '../../domain/geo.js';
import { fromPosition } from '../../domain/geojson.js';

const TILES = new URL('real-world/osm-qa-astana/', import.meta.resolve('@mapbox/mvt-fixtures'));

const KINDS = /^(highway|building|landuse|leisure|natural|waterway|railway|place|barrier)$/;
const DETAILS = /^(oneway|junction|service|maxspeed|bridge|tunnel|layer|access|amenity)$/;
const isKept = (value, key) => (KINDS.test(key) || DETAILS.test(key)) && /^[\w-]+$/.test(value);

function* readFeatures() {
  for (const file of readdirSync(TILES).sort()) {
    const [z, x, y] = file.match(/\d+/g).map(Number);
    const { osm } = new VectorTile(new PbfReader(readFileSync(new URL(file, TILES)))).layers;
    for (let i = 0; i < osm.length; i += 1) yield osm.feature(i).toGeoJSON(x, y, z);
  }
}

const linesOf = ({ type, coordinates }) =>
  ({ LineString: [coordinates], MultiPolygon: coordinates.flat() })[type] ?? coordinates;

/**
 * A real city's shapes as `{ nodes, ways }`, without its names, addresses and editors. A way has
 * `points` (its nodes), `numbered` if it had a house number, and `namesake`, which is equal for
 * ways that had one name.
 */
export function fixtureGeometry() {
  const nodes = new Map();
  const ways = [];
  const endsById = new Map();

  function nodeAt(position) {
    // The city lies within one degree each way, so the decimals tell its points apart.
    const [lon, lat] = position.map((degrees) => Math.round((degrees % 1) * 1e7));
    const key = lon * 1e7 + lat;
    if (!nodes.has(key)) nodes.set(key, { id: nodes.size + 1, ...fromPosition(position) });
    return nodes.get(key);
  }

  for (const { geometry, properties } of readFeatures()) {
    const tags = pickBy(properties, isKept);
    if (!Object.keys(tags).some((key) => KINDS.test(key))) continue;
    if (geometry.type === 'Point') {
      nodeAt(geometry.coordinates).tags = tags;
      continue;
    }
    for (const line of linesOf(geometry)) {
      const points = line.map(nodeAt);
      // Two tiles round the point where they cut a way differently, which would part the road.
      const ends = endsById.get(properties['@id']) ?? [];
      for (const at of [0, points.length - 1]) {
        points[at] = ends.find((end) => distanceM(end, points[at]) < 0.5) ?? points[at];
      }
      endsById.set(properties['@id'], [...ends, points[0], points.at(-1)]);
      const numbered = 'addr:housenumber' in properties && ends.length === 0;
      ways.push({ points, tags: { ...tags }, numbered, namesake: properties.name });
    }
  }
  return { nodes: [...nodes.values()], ways };
}

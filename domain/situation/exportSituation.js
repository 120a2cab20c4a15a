import { COLLECTIONS, collectionsWhere } from '../collections.js';
import { feature, featureCollection } from '../geojson.js';

const isClockwise = (ring) =>
  ring.slice(1).reduce((sum, [x, y], last) => sum + (x - ring[last][0]) * (y + ring[last][1]), 0) >
  0;

// RFC 7946 wants an outline anticlockwise and its holes clockwise, however they were drawn.
function wound(geometry) {
  if (geometry?.type !== 'Polygon') return geometry;
  const turn = (ring, index) => (isClockwise(ring) === (index === 0) ? [...ring].reverse() : ring);
  return { type: 'Polygon', coordinates: geometry.coordinates.map(turn) };
}

/** By collection, the rows of each table that an incident's `parts` add up to. */
export const tablesOf = (parts) =>
  Object.fromEntries(
    collectionsWhere(({ rows }) => rows).map((name) => {
      const own = parts.filter(({ collection }) => collection === name);
      return [name, COLLECTIONS[name].rows(own.map(({ record }) => record))];
    }),
  );

const rowFeatures = (parts) =>
  Object.values(tablesOf(parts)).flatMap((rows) => rows.map((row) => feature(null, row)));

/** An incident and its `parts`, a list of `{ collection, record }`, as GeoJSON. */
export const exportSituation = ({ incident, parts }) =>
  featureCollection(
    [{ collection: 'incidents', record: incident }, ...parts]
      .flatMap(({ collection, record }) => COLLECTIONS[collection].features(record))
      .map(({ geometry, properties }) => feature(wound(geometry), properties))
      .concat(rowFeatures(parts)),
  );

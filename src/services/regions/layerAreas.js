import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { polygonsOf } from '../../../domain/regions/outline.js';
import { nameOfFeature } from '../library/documentLayer.js';

const isClosed = (line) => line.length > 3 && String(line[0]) === String(line.at(-1));

/** Boundaries are often saved as closed lines, which GPX has no alternative to. */
function polygonsIn(geometry) {
  const { type, coordinates } = geometry;
  if (type.endsWith('Polygon')) return polygonsOf(geometry);
  if (!type.endsWith('LineString')) return [];
  return (type === 'LineString' ? [coordinates] : coordinates).filter(isClosed).map((one) => [one]);
}

/** The areas among a layer's features, as `{ name, polygons }`. Those of one name are one area. */
export function areasIn(features) {
  const areas = features
    .map(({ geometry, properties }, at) => {
      const name = nameOfFeature(properties);
      return { key: name ? `name ${name}` : at, name, polygons: polygonsIn(geometry) };
    })
    .filter(({ polygons }) => polygons.length > 0);
  const joined = Object.values(groupBy(areas, 'key')).map((parts) => ({
    name: parts[0].name,
    polygons: parts.flatMap(({ polygons }) => polygons),
  }));
  return sortBy(joined, 'name');
}

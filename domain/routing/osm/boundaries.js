import { bboxOf } from '../../geo.js';
import { toPosition } from '../../geojson.js';
import { assembleArea, isClosed, outlineOf } from './areas.js';

const isBoundary = (tags) => tags?.boundary === 'administrative' && tags.name;

/**
 * Gathers the named administrative areas as `{ id, name, level, bbox, polygons, complete }`.
 * `level` is OpenStreetMap's `admin_level` or null, and `polygons` a MultiPolygon's coordinates.
 */
export function createBoundaryCollector() {
  const found = [];
  const add = (id, tags, outline) =>
    found.push({ id, name: tags.name, level: Number(tags.admin_level) || null, outline });

  return {
    addWay({ id, refs, tags }) {
      if (isBoundary(tags) && isClosed(refs)) add(`w${id}`, tags, { outer: [id], inner: [] });
    },
    addRelation(relation) {
      const { id, tags } = relation;
      if (isBoundary(tags) && tags.type !== 'multilinestring')
        add(`r${id}`, tags, outlineOf(relation));
    },
    finish: (locate, refsOf) =>
      found.flatMap(({ outline, ...facts }) => {
        const { polygons, complete } = assembleArea(outline, locate, refsOf);
        if (polygons.length === 0) return [];
        const positions = polygons.map((rings) => rings.map((ring) => ring.map(toPosition)));
        return { ...facts, bbox: bboxOf(polygons.flat(2)), polygons: positions, complete };
      }),
  };
}

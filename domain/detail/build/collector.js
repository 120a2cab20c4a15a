import { pointOnFeature } from '@turf/point-on-feature';
import { fromPosition, polygonFeature, toPosition } from '../../geojson.js';
import {
  assembleArea,
  isClosed,
  joinWays,
  linesThrough,
  outlineOf,
  ringThrough,
} from '../../routing/osm/areas.js';
import { KIND } from '../kinds.js';
import { areaKind, lineKind, placeKind } from './classify.js';

const LABELS = { [KIND.park]: KIND.green, [KIND.wood]: KIND.green, [KIND.water]: KIND.lake };
// These carry their name on the line along their middle.
const FLOWING = new Set(['river', 'canal', 'stream', 'riverbank']);

const areaName = (kind, tags) =>
  kind in LABELS && !FLOWING.has(tags.water ?? tags.waterway) ? tags.name : undefined;

function* areaShapes(kind, name, polygons) {
  for (const paths of polygons) yield { kind, paths };
  if (!name || polygons.length === 0) return;
  const outline = polygonFeature(polygons[0].map((ring) => ring.map(toPosition)));
  const middle = fromPosition(pointOnFeature(outline).geometry.coordinates);
  yield { kind: LABELS[kind], name, paths: [[middle]] };
}

/**
 * Gathers what our own map shows. The result yields `{ kind, name, paths }` one at a time, since a
 * county's shapes would not fit in memory together.
 */
export function createDetailCollector() {
  const places = [];
  const areas = { ids: [], kinds: [], names: new Map() };
  const multipolygons = [];
  // Ways of one kind and name are joined, so that the name finds room along them.
  const lines = new Map();

  function addLine(id, tags) {
    const kind = lineKind(tags);
    if (kind === undefined) return;
    const name = (tags.highway ? (tags.name ?? tags.ref) : tags.waterway && tags.name) ?? '';
    const key = `${kind} ${name}`;
    if (!lines.has(key)) lines.set(key, { kind, name, ids: [] });
    lines.get(key).ids.push(id);
  }

  return {
    addNode(_id, lat, lon, tags) {
      const kind = placeKind(tags);
      if (kind !== undefined) places.push({ kind, name: tags.name, paths: [[{ lat, lon }]] });
    },

    addWay({ id, refs, tags }) {
      if (!tags) return;
      addLine(id, tags);
      const kind = isClosed(refs) ? areaKind(tags) : undefined;
      if (kind === undefined) return;
      areas.ids.push(id);
      areas.kinds.push(kind);
      if (areaName(kind, tags)) areas.names.set(id, tags.name);
    },

    addRelation(relation) {
      const { tags } = relation;
      const kind = tags.type === 'multipolygon' ? areaKind(tags) : undefined;
      if (kind === undefined) return;
      multipolygons.push({ kind, name: areaName(kind, tags), outline: outlineOf(relation) });
    },

    *finish(locate, refsOf) {
      const pointsOf = (refs) => refs.map(locate).filter(Boolean);
      yield* places;
      for (const [nth, id] of areas.ids.entries()) {
        const rings = ringThrough(pointsOf(refsOf(id)));
        if (rings.length > 0) yield* areaShapes(areas.kinds[nth], areas.names.get(id), [rings]);
      }
      for (const { kind, name, outline } of multipolygons) {
        yield* areaShapes(kind, name, assembleArea(outline, locate, refsOf).polygons);
      }
      for (const { kind, name, ids } of lines.values()) {
        for (const refs of joinWays(ids.map(refsOf))) {
          for (const path of linesThrough(refs, locate)) yield { kind, name, paths: [path] };
        }
      }
    },
  };
}

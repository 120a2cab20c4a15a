import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { OSMTransform } from 'osm-pbf-parser-node';
import { polygonFeature, toPosition } from '../../domain/geojson.js';
import { Advice } from '../machine/advice.mjs';

const isClosed = (points) => points.length > 3 && points[0] === points.at(-1);

/** Joins lines end to end. A ring that the extract's edge cuts open is left out. */
function ringsOf(lines) {
  const rings = [];
  const loose = lines.filter(Boolean);
  while (loose.length > 0) {
    let ring = loose.pop();
    while (!isClosed(ring)) {
      const end = ring.at(-1);
      const next = loose.findIndex((line) => line[0] === end || line.at(-1) === end);
      if (next < 0) break;
      const [line] = loose.splice(next, 1);
      ring = ring.concat((line[0] === end ? line : line.toReversed()).slice(1));
    }
    if (isClosed(ring)) rings.push(ring);
  }
  return rings;
}

function areasOf({ members, tags }, lines) {
  const ringsWith = (role) =>
    ringsOf(
      members.filter((m) => m.type === 'way' && m.role === role).map((m) => lines.get(m.ref)),
    );
  const inner = ringsWith('inner');
  return ringsWith('outer').map((points) => {
    const outline = polygonFeature([points.map(toPosition)]);
    const holes = inner.filter(([point]) => booleanPointInPolygon(toPosition(point), outline));
    return { form: 'ring', points, holes, tags };
  });
}

/**
 * Everything tagged in an .osm.pbf, as `{ form: 'point' | 'line' | 'ring', points, holes, tags }`.
 */
export async function readShapes(path) {
  const [nodes, lines, shapes] = [new Map(), new Map(), []];
  const readers = {
    node({ id, lat, lon, tags }) {
      nodes.set(id, { lat, lon });
      if (tags) shapes.push({ form: 'point', points: [nodes.get(id)], tags });
    },
    way({ id, refs, tags }) {
      const points = refs.map((ref) => nodes.get(ref)).filter(Boolean);
      if (points.length < 2) return;
      lines.set(id, points);
      if (tags) shapes.push({ form: isClosed(points) ? 'ring' : 'line', points, holes: [], tags });
    },
    relation(relation) {
      if (relation.tags?.type === 'multipolygon') shapes.push(...areasOf(relation, lines));
    },
  };
  await pipeline(createReadStream(path), new OSMTransform(), async (blocks) => {
    for await (const items of blocks) for (const item of items) readers[item.type]?.(item);
  }).catch(() => {
    throw new Advice(`${path} could not be read as an .osm.pbf file; download it again.`);
  });
  return shapes;
}

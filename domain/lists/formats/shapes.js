// The geometry of a .shp file, after Esri's "Shapefile Technical Description" of 1998.
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';

const FILE_CODE = 9994;
const HEADER_BYTES = 100;
const [NULL, POINT, LINE, POLYGON, POINTS] = [0, 1, 3, 5, 8];
// Types 11 to 28 are these with heights or measures behind them, which a list has no use for.
const LAST_TYPE = 28;

/** Twice the ring's area, positive if it runs clockwise. */
const windingOf = (ring) =>
  ring.slice(1).reduce((sum, [x, y], at) => sum + (x - ring[at][0]) * (y + ring[at][1]), 0);

const holds = (outer, ring) =>
  ring.every((point) => booleanPointInPolygon(point, { type: 'Polygon', coordinates: [outer] }));

/** Outer rings run clockwise. A hole that lies in none was drawn the wrong way, and is an area. */
function polygonsOf(rings) {
  const [outers, holes] = partition(rings, (ring) => windingOf(ring) > 0);
  const polygons = outers.map((outer) => [outer]);
  const strays = [];
  for (const hole of holes) {
    const ends = [hole[0], hole[hole.length >> 1]];
    const around = polygons.filter(([outer]) => holds(outer, ends));
    if (around.length) minBy(around, ([outer]) => windingOf(outer)).push(hole);
    else strays.push([hole]);
  }
  return { polygons, strays };
}

/** Some programs wind every ring the other way. */
function areasOf(rings) {
  const { polygons, strays } = polygonsOf(rings);
  if (!strays.length) return polygons;
  const turned = polygonsOf(rings.map((ring) => [...ring].reverse()));
  return turned.strays.length ? [...polygons, ...strays] : turned.polygons;
}

const closed = (ring) => (String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ring[0]]);

function oneOrMany(type, all) {
  if (all.length > 1) return { type: `Multi${type}`, coordinates: all };
  return all.length ? { type, coordinates: all[0] } : null;
}

/** A false count ends at the record's edge, where its view throws. */
function shapeOf(record) {
  const int = (at) => record.getInt32(at, true);
  const point = (at) => [record.getFloat64(at, true), record.getFloat64(at + 8, true)];
  function list(read, start, step, count) {
    const all = [];
    while (all.length < count) all.push(read(start + step * all.length));
    return all;
  }
  function parts() {
    const starts = list(int, 44, 4, int(36));
    if (starts.some((start, at) => start < (starts[at - 1] ?? 0))) throw new Error('Parts overlap');
    const points = list(point, 44 + 4 * starts.length, 16, int(40));
    return starts
      .map((start, at) => points.slice(start, starts[at + 1]))
      .filter(({ length }) => length);
  }

  switch (int(0) <= LAST_TYPE && int(0) % 10) {
    case NULL:
      return null;
    case POINT:
      return { type: 'Point', coordinates: point(4) };
    case POINTS:
      return oneOrMany('Point', list(point, 40, 16, int(36)));
    case LINE:
      return oneOrMany('LineString', parts());
    case POLYGON:
      return oneOrMany('Polygon', areasOf(parts().map(closed)));
    default:
      throw new Error(`Unknown shape type ${int(0)}`);
  }
}

/** A GeoJSON geometry or null for each record. It throws on a damaged file. */
export function readShapes({ buffer, byteOffset, length }) {
  const file = new DataView(buffer, byteOffset, length);
  if (file.getInt32(0) !== FILE_CODE) throw new Error('Not a shapefile');
  const end = Math.min(length, 2 * file.getUint32(24));
  const shapes = [];
  for (let at = HEADER_BYTES; at < end;) {
    const [start, size] = [at + 8, 2 * file.getUint32(at + 4)];
    at = start + size;
    if (at > length) throw new Error('The file is cut off');
    shapes.push(shapeOf(new DataView(buffer, byteOffset + start, size)));
  }
  return shapes;
}

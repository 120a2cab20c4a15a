import { bboxOf } from '../geo.js';
import { feature, fromPosition } from '../geojson.js';
import { declaredEpsg } from '../lists/geojsonTable.js';
import { projectorFor } from '../lists/projections.js';
import { Problem } from '../Problem.js';
import { MB } from '../units.js';
import { isText, unsupported } from './fileTypes.js';

/** A phone holds a layer in memory several times over while it draws it. */
const MAX_LAYER_MB = 30;

/** How deep positions lie in each geometry's coordinates. */
const DEPTHS = new Map([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

export function checkLayerSize(sizeBytes) {
  if (sizeBytes <= MAX_LAYER_MB * MB) return;
  throw new Problem('layer_too_large', 'The layer is too large', { limitMb: MAX_LAYER_MB });
}

function geometriesOf(node, properties) {
  if (node?.type === 'Feature') return geometriesOf(node.geometry, node.properties);
  const members = node?.features ?? node?.geometries;
  if (members) return members.flatMap((member) => geometriesOf(member, properties));
  return DEPTHS.has(node?.type) && node.coordinates.length ? [{ ...node, properties }] : [];
}

async function sheetsIn(bytes) {
  if (isText(bytes)) {
    const root = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    return [{ features: [root], epsg: declaredEpsg(root) }];
  }
  const { readSheets } = await import('../lists/formats/index.js');
  return readSheets(bytes, { limitMb: MAX_LAYER_MB });
}

/** A sheet's plain geometries in degrees. Their points are added to `points`. */
function flatten({ features, epsg }, points) {
  if (!features) throw unsupported();
  const project = epsg ? projectorFor(epsg) : (position) => position;
  const inDegrees = (coordinates, depth) => {
    if (coordinates.length === 0) throw new Problem('layer_damaged');
    if (depth > 0) return coordinates.map((inner) => inDegrees(inner, depth - 1));
    const given = coordinates.slice(0, 2);
    if (given.filter(Number.isFinite).length < 2) throw new Problem('layer_damaged');
    const position = project(given);
    const point = fromPosition(position);
    if (!(Math.abs(point.lon) <= 180 && Math.abs(point.lat) <= 90)) {
      throw new Problem('layer_not_in_degrees');
    }
    points.push(point);
    return position;
  };
  return geometriesOf({ features }).map(({ type, coordinates, properties }) =>
    feature({ type, coordinates: inDegrees(coordinates, DEPTHS.get(type)) }, { ...properties }),
  );
}

/** A layer's file as `{ features, bbox }`: a flat list of plain geometries, in degrees. */
export async function readLayer(bytes) {
  checkLayerSize(bytes.length);
  try {
    const points = [];
    const features = (await sheetsIn(bytes)).flatMap((sheet) => flatten(sheet, points));
    if (points.length === 0) throw new Problem('layer_empty');
    return { features, bbox: bboxOf(points) };
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('layer_damaged', error.message);
  }
}

import { bboxCenter, bboxOf } from '../geo.js';
import { circleRing, fromPosition } from '../geojson.js';
import { GEOMETRY_OF_KIND } from '../schemas/incidents.js';

// An "item" is a record of `drawings` or of `symbols`.
export const isSymbol = (item) => item.symbolCode !== undefined;
export const collectionOf = (item) => (isSymbol(item) ? 'symbols' : 'drawings');

const isDangerCircle = (drawing) => drawing.kind === 'polygon' && drawing.radiusM > 0;

/** A drawing's kind, or 'circle' or 'symbol'. */
export function shapeOf(item) {
  if (isSymbol(item)) return 'symbol';
  return isDangerCircle(item) ? 'circle' : item.kind;
}

/** The item's points. A polygon gives its outline, without the point that closes it. */
export function verticesOf(item) {
  if (isSymbol(item)) return [{ lat: item.lat, lon: item.lon }];
  const { type, coordinates } = item.geometry;
  if (type === 'Point') return [fromPosition(coordinates)];
  return (type === 'Polygon' ? coordinates[0].slice(0, -1) : coordinates).map(fromPosition);
}

export const centerOf = (item) => bboxCenter(bboxOf(verticesOf(item)));

// Seven decimals are a centimetre, and half the bytes of a full number.
const trim = (degrees) => Math.round(degrees * 1e7) / 1e7;
const trimmed = ({ lat, lon }) => [trim(lon), trim(lat)];

export function geometryFor(kind, points) {
  const type = GEOMETRY_OF_KIND[kind];
  const positions = points.map(trimmed);
  if (type === 'Point') return { type, coordinates: positions[0] };
  return { type, coordinates: type === 'Polygon' ? [[...positions, positions[0]]] : positions };
}

export const leastVertices = (kind) => (kind === 'polygon' ? 3 : 2);

/** The change that gives a drawing other points. A polygon keeps its holes. */
export function withVertices({ kind, geometry: old }, points) {
  const geometry = geometryFor(kind, points);
  if (kind === 'polygon') geometry.coordinates.push(...old.coordinates.slice(1));
  return { geometry };
}

export const circleAround = (center, radiusM) => ({
  geometry: geometryFor('polygon', circleRing(center, radiusM).slice(0, -1).map(fromPosition)),
  radiusM,
});

/** The change that carries an item along the way from one point to another. */
export function movedBy(item, from, to) {
  const shift = ({ lat, lon }) => ({ lat: lat + to.lat - from.lat, lon: lon + to.lon - from.lon });
  if (isSymbol(item)) return fromPosition(trimmed(shift(item)));
  if (isDangerCircle(item)) return circleAround(shift(centerOf(item)), item.radiusM);
  const deep = (part) =>
    Array.isArray(part[0]) ? part.map(deep) : trimmed(shift(fromPosition(part)));
  return { geometry: { ...item.geometry, coordinates: deep(item.geometry.coordinates) } };
}

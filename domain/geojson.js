import { destination } from './geo.js';

const CIRCLE_SIDES = 72;

export const toPosition = ({ lat, lon }) => [lon, lat];
export const fromPosition = ([lon, lat]) => ({ lat, lon });

export const feature = (geometry, properties = {}) => ({ type: 'Feature', geometry, properties });
export const featureCollection = (features) => ({ type: 'FeatureCollection', features });

export const pointFeature = (point, properties) =>
  feature({ type: 'Point', coordinates: toPosition(point) }, properties);
export const lineFeature = (coordinates, properties) =>
  feature({ type: 'LineString', coordinates }, properties);
export const polygonFeature = (rings, properties) =>
  feature({ type: 'Polygon', coordinates: rings }, properties);

export const bboxRing = ([west, south, east, north]) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

/** A closed, anticlockwise ring around `center`. */
export const circleRing = (center, radiusM) =>
  Array.from({ length: CIRCLE_SIDES + 1 }, (_, side) =>
    toPosition(destination(center, radiusM, (-360 * (side % CIRCLE_SIDES)) / CIRCLE_SIDES)),
  );

import { bboxCenter, bboxOf } from '../../../domain/geo.js';
import { feature, fromPosition, pointFeature } from '../../../domain/geojson.js';
import { describeParts, discLook, fillLook, labelLook, lineLook } from '../map/layerParts.js';

const DEFAULT_COLOR = '#a040d0';
const HEX_COLOR = /^#([\da-f]{3}){1,2}$/i;
const NAME_KEY = /^(name|title|label|bezeichnung|titel|nom|naam|ref)$/i;

/** The properties in which geojson.io, uMap and other editors keep a feature's look. */
const STYLE_KEY = /^(stroke|fill|marker|color$|_)/;

const colorOf = (properties) =>
  ['marker-color', 'stroke', 'fill', 'color']
    .map((key) => String(properties[key]))
    .find((color) => HEX_COLOR.test(color)) ?? DEFAULT_COLOR;

/** What a feature says about itself, as `[key, text]`. */
export const factsOf = (properties) =>
  Object.entries(properties)
    .filter(([key, value]) => !STYLE_KEY.test(key) && value !== '' && typeof value !== 'object')
    .map(([key, value]) => [key, String(value)]);

export const nameOfFeature = (properties) =>
  factsOf(properties).find(([key]) => NAME_KEY.test(key))?.[1];

function labelPointOf({ type, coordinates }) {
  if (type.startsWith('Multi')) {
    return labelPointOf({ type: type.slice('Multi'.length), coordinates: coordinates[0] });
  }
  if (type === 'Polygon') return bboxCenter(bboxOf(coordinates[0].map(fromPosition)));
  return fromPosition(type === 'Point' ? coordinates : coordinates[coordinates.length >> 1]);
}

/** A GeoJSON document on the map. Each drawn feature has the `index` of the one it stands for. */
export function documentLayer(id, features, night) {
  const drawn = features.map(({ geometry, properties }, index) =>
    feature(geometry, { index, color: colorOf(properties) }),
  );
  const ofType = (type) => drawn.filter((each) => each.geometry.type.endsWith(type));
  const named = features.flatMap(({ geometry, properties }, index) => {
    const name = nameOfFeature(properties);
    return name ? pointFeature(labelPointOf(geometry), { index, name }) : [];
  });
  const color = ['get', 'color'];
  const stroke = lineLook(color, 3);
  const label = labelLook('name', night, { 'text-anchor': 'top', 'text-offset': [0, 0.9] });
  return describeParts({
    [`document-${id}-areas`]: [ofType('Polygon'), fillLook(color, 0.18), stroke],
    [`document-${id}-lines`]: [ofType('LineString'), stroke],
    [`document-${id}-points`]: [ofType('Point'), discLook(color, { radius: 8, rimWidth: 2 })],
    [`document-${id}-labels`]: [named, label],
  });
}

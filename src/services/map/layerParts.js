import mapValues from 'lodash/mapValues.js';
import { featureCollection } from '../../../domain/geojson.js';

export const MAP_COLORS = {
  water: '#1f6fd0',
  defect: '#77736e',
  reported: '#ffb340',
  entrance: '#1b7f3b',
  object: '#1c1c1c',
  cream: '#fff3e5',
  rim: '#ffffff',
  pin: '#e53935',
  position: '#1a8cff',
};

/** The plain ground under a map that has no base. */
export const groundColor = (night) => (night ? '#232323' : '#f5eee3');

export const geojsonSource = (features) => ({ type: 'geojson', data: featureCollection(features) });

/**
 * A map description from `{ sourceId: [features, ...looks] }`, lowest first. A source's first
 * layer has the same id, and further ones are numbered.
 */
export const describeParts = (parts) => ({
  sources: mapValues(parts, ([features]) => geojsonSource(features)),
  layers: Object.entries(parts).flatMap(([source, [, ...looks]]) =>
    looks.map((look, nth) => ({ ...look, id: nth ? `${source}-${nth}` : source, source })),
  ),
});

/** An icon that is always drawn, whatever else is near it. */
export const iconLayout = (image, more) => ({
  'icon-image': image,
  'icon-allow-overlap': true,
  ...more,
});

export const iconLook = (image, more) => ({ type: 'symbol', layout: iconLayout(image, more) });

export const fillLook = (color, opacity, more) => ({
  type: 'fill',
  paint: { 'fill-color': color, 'fill-opacity': opacity, ...more },
});

export const lineLook = (color, width, more) => ({
  type: 'line',
  paint: { 'line-color': color, 'line-width': width, ...more },
});

export const discLook = (color, { radius, rimWidth, rim = MAP_COLORS.rim }) => ({
  type: 'circle',
  paint: {
    'circle-color': color,
    'circle-radius': radius,
    'circle-stroke-color': rim,
    'circle-stroke-width': rimWidth,
  },
});

export const labelPaint = (night) => ({
  'text-color': night ? MAP_COLORS.cream : MAP_COLORS.object,
  'text-halo-color': night ? MAP_COLORS.object : MAP_COLORS.rim,
  'text-halo-width': 1.6,
});

/** The property `field` of each feature, as text with a halo. */
export const labelLook = (field, night, layout) => ({
  type: 'symbol',
  layout: { 'text-field': ['get', field], 'text-size': 13, ...layout },
  paint: labelPaint(night),
});

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

/** Figures on top of a disc. */
export const figuresLook = (size, color = MAP_COLORS.rim) => ({
  type: 'symbol',
  layout: { 'text-field': ['get', 'figures'], 'text-size': size, 'text-allow-overlap': true },
  paint: { 'text-color': color },
});

/** A style that needs neither a connection nor a pack. */
export const plainStyle = (ground) => ({
  version: 8,
  sources: {},
  layers: [{ id: 'ground', type: 'background', paint: { 'background-color': ground } }],
});

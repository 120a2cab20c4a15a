import { featureCollection } from '../../../domain/geojson.js';

export const MAP_COLORS = {
  water: '#1f6fd0',
  defect: '#77736e',
  object: '#1c1c1c',
  cream: '#fff3e5',
  rim: '#ffffff',
  pin: '#e53935',
  position: '#1a8cff',
};

/** The plain ground under a map that has no base. */
export const groundColor = (night) => (night ? '#232323' : '#f5eee3');

export const geojsonSource = (features) => ({ type: 'geojson', data: featureCollection(features) });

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

/** A layer draws the source of its own name, unless it is given another. */
export const layerOf = (id, look, source = id) => ({ id, source, ...look });

export const labelPaint = (night) => ({
  'text-color': night ? MAP_COLORS.cream : MAP_COLORS.object,
  'text-halo-color': night ? MAP_COLORS.object : MAP_COLORS.rim,
  'text-halo-width': 1.6,
});

/** The property `field` of each feature of the source `id`, as text with a halo. */
export const labelLayer = (id, field, night, layout) => ({
  id,
  source: id,
  type: 'symbol',
  layout: { 'text-field': ['get', field], 'text-size': 13, ...layout },
  paint: labelPaint(night),
});

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

/** Figures on top of a disc. */
export const figuresLayer = (id, size, color = MAP_COLORS.rim) => ({
  id,
  source: id,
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

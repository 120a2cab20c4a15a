/** Interpolates between `{ zoom: value }`, for whole zooms. */
export const byZoom = (stops, base = 1) => [
  'interpolate',
  ['exponential', base],
  ['zoom'],
  ...Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value]),
];

// From the lowest to the topmost: kind, colour, edge colour, and widths at zooms 10, 14 and 18.
export const ROADS = [
  ['lane', 'street', 'streetEdge', [0, 0.9, 11]],
  ['street', 'street', 'streetEdge', [0.2, 2.8, 24]],
  ['through', 'through', 'streetEdge', [0.6, 4.2, 30]],
  ['main', 'main', 'mainEdge', [1.2, 5.5, 38]],
  ['motorway', 'motorway', 'mainEdge', [1.8, 6.5, 42]],
];

export const roadWidth = ([far, middle, near], edge) =>
  byZoom({ 10: far, 14: middle + edge / 2, 18: near + edge, 20: near * 3 + edge }, 1.6);

import { pointFeature } from '../../../domain/geojson.js';
import { cautionAreaOf, CONTOUR_COLORS } from '../../../domain/plume.js';
import { describeParts, fillLook, iconLook, labelLook, lineLook } from '../map/layerParts.js';

const cautionColor = (night) => (night ? '#d9b8ff' : '#6a1fb5');
export const CAUTION_COLOR_ON_DARK = cautionColor(true);

const coloured = (contour, level) => ({
  ...contour,
  properties: { ...contour.properties, color: CONTOUR_COLORS[level] },
});

const contoursOf = (runs) => runs.flatMap((run) => run.contours.features.map(coloured));

// The label stands on the side that the wind comes from, clear of the plume.
const anchorFor = ({ windDirDeg }) => (windDirDeg >= 80 && windDirDeg <= 280 ? 'top' : 'bottom');

export function plumeLayer(runs, { night }) {
  const caution = cautionColor(night);
  return describeParts({
    'plume-caution': [
      runs.map(cautionAreaOf),
      fillLook(caution, 0.08),
      lineLook(caution, 2.5, { 'line-dasharray': [3, 2] }),
    ],
    'plume-contours': [contoursOf(runs), fillLook(['get', 'color'], 0.45)],
  });
}

/** Sources and the contours' edges are drawn above the hydrants, and the areas below them. */
export function gasSourcesLayer(runs, { label, night }) {
  const sites = runs.map((run) => pointFeature(run, { label, anchor: anchorFor(run) }));
  const words = labelLook('label', night, {
    'text-size': 12,
    'text-max-width': 11,
    'text-anchor': ['get', 'anchor'],
    'text-radial-offset': 1.6,
    'text-allow-overlap': true,
  });
  return describeParts({
    'plume-edges': [
      contoursOf(runs),
      { ...lineLook(['get', 'color'], 2), layout: { 'line-join': 'round' } },
    ],
    'plume-sources': [sites, iconLook('gas-source', { 'icon-size': 0.7 })],
    'plume-labels': [label ? sites : [], words],
  });
}

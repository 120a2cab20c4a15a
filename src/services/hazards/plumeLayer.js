import { pointFeature } from '../../../domain/geojson.js';
import { cautionAreaOf, CONTOUR_COLORS } from '../../../domain/plume.js';
import {
  fillLook,
  geojsonSource,
  iconLook,
  labelLayer,
  layerOf,
  lineLook,
} from '../map/layerParts.js';

const cautionColor = (night) => (night ? '#d9b8ff' : '#6a1fb5');
export const CAUTION_COLOR_ON_DARK = cautionColor(true);

const coloured = (contour, level) => ({
  ...contour,
  properties: { ...contour.properties, color: CONTOUR_COLORS[level] },
});

// The label stands on the side that the wind comes from, clear of the plume.
const anchorFor = ({ windDirDeg }) => (windDirDeg >= 80 && windDirDeg <= 280 ? 'top' : 'bottom');

export function plumeLayer(runs, { night }) {
  const caution = cautionColor(night);
  return {
    sources: {
      'plume-caution': geojsonSource(runs.map(cautionAreaOf)),
      'plume-contours': geojsonSource(runs.flatMap((run) => run.contours.features.map(coloured))),
    },
    layers: [
      layerOf('plume-caution-fill', fillLook(caution, 0.08), 'plume-caution'),
      layerOf(
        'plume-caution-line',
        lineLook(caution, 2.5, { 'line-dasharray': [3, 2] }),
        'plume-caution',
      ),
      layerOf('plume-fill', fillLook(['get', 'color'], 0.45), 'plume-contours'),
      {
        id: 'plume-line',
        source: 'plume-contours',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': ['get', 'color'], 'line-width': 2 },
      },
    ],
  };
}

/** Apart from the contours, because it is drawn above the hydrants and they below. */
export function gasSourcesLayer(runs, { label, night }) {
  const sites = runs.map((run) => pointFeature(run, { label, anchor: anchorFor(run) }));
  return {
    sources: {
      'plume-sources': geojsonSource(sites),
      'plume-labels': geojsonSource(label ? sites : []),
    },
    layers: [
      layerOf('plume-sources', iconLook('gas-source', { 'icon-size': 0.7 })),
      labelLayer('plume-labels', 'label', night, {
        'text-size': 12,
        'text-max-width': 11,
        'text-anchor': ['get', 'anchor'],
        'text-radial-offset': 1.6,
        'text-allow-overlap': true,
      }),
    ],
  };
}

import { bboxCenter } from '../../../domain/geo.js';
import { lineFeature, pointFeature, polygonFeature } from '../../../domain/geojson.js';
import { outsideOf } from '../../../domain/regions/ground.js';
import { shapeOf } from '../../../domain/regions/outline.js';
import { describeParts, fillLook, labelLook, lineLook, MAP_COLORS } from '../map/layerParts.js';

export const EDGE_COLOR = '#f08a00';

/** Shades what lies outside the downloaded `areas`, if any, and marks their edge with `label`. */
export function coverageLayer(areas, { night, label }) {
  const { outside, edges } = areas.length > 0 ? outsideOf(areas) : { outside: [], edges: [] };
  const lines = edges.map((edge) => lineFeature(edge, { label }));
  const shade = fillLook('#000000', night ? 0.45 : 0.22, { 'fill-antialias': false });
  const alongEdge = { 'symbol-placement': 'line', 'symbol-spacing': 220, 'text-offset': [0, -1] };
  return describeParts({
    'coverage-outside': [outside.map((rings) => polygonFeature(rings)), shade],
    'coverage-edge': [lines, lineLook(EDGE_COLOR, 3, { 'line-dasharray': [3, 1.5] })],
    'coverage-label': [lines, labelLook('label', night, alongEdge)],
  });
}

/** The outlines and names of `regions`, for a small map. */
export function regionOutlinesLayer(regions, { night }) {
  const ink = night ? MAP_COLORS.cream : MAP_COLORS.object;
  const rings = regions.flatMap((region) => shapeOf(region).flat());
  const names = regions.map(({ name, bbox }) => pointFeature(bboxCenter(bbox), { name }));
  return describeParts({
    'region-outlines': [
      rings.map((ring) => lineFeature(ring)),
      lineLook(ink, 1.5, { 'line-opacity': 0.75 }),
    ],
    'region-names': [names, labelLook('name', night, { 'text-size': 14 })],
  });
}

import { bboxRing, lineFeature, pointFeature, polygonFeature } from '../../../domain/geojson.js';
import { coverageOf } from '../../../domain/regions/coverage.js';
import { describeParts, fillLook, labelLook, lineLook, MAP_COLORS } from '../map/layerParts.js';

const EDGE_COLOR = '#f08a00';

/** Shades what lies outside the downloaded `boxes`, if any, and marks their edge with `label`. */
export function coverageLayer(boxes, { night, label }) {
  const { outside, edges } = boxes.length > 0 ? coverageOf(boxes) : { outside: [], edges: [] };
  const lines = edges.map((edge) => lineFeature(edge, { label }));
  const shade = fillLook('#000000', night ? 0.45 : 0.22, { 'fill-antialias': false });
  const alongEdge = { 'symbol-placement': 'line', 'symbol-spacing': 220, 'text-offset': [0, -1] };
  return describeParts({
    'coverage-outside': [outside.map((box) => polygonFeature([bboxRing(box)])), shade],
    'coverage-edge': [lines, lineLook(EDGE_COLOR, 3, { 'line-dasharray': [3, 1.5] })],
    'coverage-label': [lines, labelLook('label', night, alongEdge)],
  });
}

/** The outlines and names of `regions`, for a small map. */
export function regionOutlinesLayer(regions, { night }) {
  const ink = night ? MAP_COLORS.cream : MAP_COLORS.object;
  const outline = ({ bbox }) => lineFeature(bboxRing(bbox));
  const corner = ({ name, bbox }) => pointFeature({ lon: bbox[0], lat: bbox[3] }, { name });
  const label = labelLook('name', night, {
    'text-size': 14,
    'text-anchor': 'top-left',
    'text-justify': 'left',
    'text-offset': [0.5, 0.4],
  });
  return describeParts({
    'region-outlines': [regions.map(outline), lineLook(ink, 1.5, { 'line-opacity': 0.75 })],
    'region-names': [regions.map(corner), label],
  });
}

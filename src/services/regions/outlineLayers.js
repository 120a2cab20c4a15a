import { lineFeature, pointFeature, polygonFeature, toPosition } from '../../../domain/geojson.js';
import { insideOf } from '../../../domain/regions/ground.js';
import { describeParts, discLook, fillLook, lineLook } from '../map/layerParts.js';
import { EDGE_COLOR } from './coverageLayer.js';

const FILL = fillLook(EDGE_COLOR, 0.16);
const STROKE = lineLook(EDGE_COLOR, 3);

const areasOf = (outline) => insideOf([{ outline }]).map((rings) => polygonFeature(rings));

/** The outline through `corners`, or null while they enclose nothing. */
export function outlineThrough(corners) {
  if (corners.length < 3) return null;
  const outline = { type: 'Polygon', coordinates: [[...corners, corners[0]].map(toPosition)] };
  return areasOf(outline).length > 0 ? outline : null;
}

/** The outline of the region that is being edited. */
export const outlineLayer = (outline) =>
  describeParts({ 'region-shape': [areasOf(outline), FILL, STROKE] });

/** An outline that is being drawn. */
export function cornersLayer(corners) {
  const outline = outlineThrough(corners);
  return describeParts({
    'region-draft-area': [outline ? areasOf(outline) : [], FILL],
    'region-draft-line': [corners.length > 1 ? [lineFeature(corners.map(toPosition))] : [], STROKE],
    'region-draft-corners': [
      corners.map((corner) => pointFeature(corner)),
      discLook(EDGE_COLOR, { radius: 7, rimWidth: 2 }),
    ],
  });
}

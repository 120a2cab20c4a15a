import orderBy from 'lodash/orderBy.js';
import { bboxesOverlap, bboxOf, growBbox } from '../../../domain/geo.js';
import { feature, pointFeature } from '../../../domain/geojson.js';
import { HANDLE_GAP } from '../../../domain/situation/handles.js';
import { oncePerRecord } from '../../../domain/situation/oncePerRecord.js';
import { isSymbol, verticesOf } from '../../../domain/situation/shapes.js';
import { metresPerPoint } from '../../../domain/viewport.js';
import { hitTest } from '../map/hitTest.js';
import { describeParts } from '../map/layerParts.js';

const boxOf = oncePerRecord((item) => bboxOf(verticesOf(item)));

function sizeOf(item) {
  const [west, south, east, north] = boxOf(item);
  return (east - west) * (north - south);
}

/** The item under a tap: a symbol or text first, then the nearest line, then the smallest area. */
export function itemAt(items, view, at) {
  const around = growBbox(bboxOf([at]), HANDLE_GAP * metresPerPoint(view));
  const near = items.filter((item) => bboxesOverlap(boxOf(item), around));
  const features = orderBy(near, sizeOf, 'desc').map((item) =>
    isSymbol(item) ? pointFeature(item, item) : feature(item.geometry, item),
  );
  const candidates = describeParts({ items: [features, { type: 'fill' }] });
  return hitTest([candidates], view, at)?.feature.properties ?? null;
}

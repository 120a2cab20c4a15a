import { bboxCenter, distanceM } from '../../../../domain/geo.js';

/** A box's width and height, in words. */
export function extentText(bbox, format) {
  const middle = bboxCenter(bbox);
  return [{ lon: bbox[0] }, { lat: bbox[1] }]
    .map((edge) => format.distance(2 * distanceM(middle, { ...middle, ...edge })))
    .join(' × ');
}

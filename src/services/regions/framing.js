import ceil from 'lodash/ceil.js';
import clamp from 'lodash/clamp.js';
import floor from 'lodash/floor.js';
import { MAX_LATITUDE, mercatorBox } from '../../../domain/regions/tiles.js';
import { bboxInView, cameraFitting, isSameCamera, worldPoints } from '../../../domain/viewport.js';

export const FRAME_PADDING = 32;

const MAX_FIT_ZOOM = 17;

/** The camera that fits `bbox` into a map of that size, with the box's own size in points. */
export function frameAround(bbox, { width, height }) {
  const room = { width: width - 2 * FRAME_PADDING, height: height - 2 * FRAME_PADDING };
  const camera = cameraFitting(bbox, room, MAX_FIT_ZOOM);
  const [left, top, right, bottom] = mercatorBox(bbox).map((at) => at * worldPoints(camera.zoom));
  return { ...camera, width: right - left, height: bottom - top };
}

/** The box under a frame, rounded outward to about a metre. */
export function boxUnder(frame) {
  const [west, south, east, north] = bboxInView(frame);
  const onMap = (lat) => clamp(lat, -MAX_LATITUDE, MAX_LATITUDE);
  return [floor(west, 5), onMap(floor(south, 5)), ceil(east, 5), onMap(ceil(north, 5))];
}

/**
 * Tells a hand's move from a map's own refits, which it may report late and which must not move a
 * region. `expect` each refit; `read` gives the box now framed, or null if nothing has changed.
 */
export function createFrameReader() {
  let known = [];
  return {
    expect: (frame) => known.push(frame),
    read(camera, frame, fittedBox) {
      if (isSameCamera(camera, frame)) {
        known = [frame];
        return fittedBox;
      }
      if (known.some((other) => isSameCamera(camera, other))) return null;
      known = [camera];
      return boxUnder({ ...frame, center: camera.center, zoom: camera.zoom });
    },
  };
}

import clamp from 'lodash/clamp.js';

const STOPS = [1, 1.5, 2, 3, 5, 7, 10, 15, 20, 30];
const POINTS_PER_STEP = 170;
const UNKNOWN_PAGE_PT = 3370;

/**
 * 10 for A4 and 20 for A0. A double tap goes half way, so a limit that suits a site plan would
 * leave a handful of letters of a text page on the screen.
 */
export const maxZoomFor = (longSidePt) =>
  clamp(Math.round((longSidePt ?? UNKNOWN_PAGE_PT) / POINTS_PER_STEP), 10, STOPS.at(-1));

export const zoomAbove = (zoom, most) =>
  Math.min(most, STOPS.find((stop) => stop > zoom * 1.05) ?? most);

export const zoomBelow = (zoom) => STOPS.findLast((stop) => stop < zoom / 1.05) ?? 1;

import clamp from 'lodash/clamp.js';

const STOPS = [0.5, 1, 1.5, 2, 3, 5, 7, 10, 15, 20, 30];
const POINTS_PER_STEP = 170;
const A0 = { firstWidthPt: 2384, widthPt: 2384, heightPt: 3370 };

/**
 * Zoom 1 fits the first page, so a wider plan behind a cover sheet needs less to be seen whole.
 * The most is 10 for A4 and 20 for A0: a double tap goes half way, and a limit that suits a site
 * plan would leave a handful of letters of a text page on the screen.
 */
export function zoomLimitsFor(paper) {
  const { firstWidthPt, widthPt, heightPt } = paper ?? A0;
  return {
    minZoom: firstWidthPt / widthPt,
    maxZoom: clamp(Math.round(Math.max(widthPt, heightPt) / POINTS_PER_STEP), 10, STOPS.at(-1)),
  };
}

/** The zoom at which `page` fills `frame`, from the `sizes` of all pages. */
export function wholePageZoom(sizes, page, frame) {
  if (!sizes?.[page - 1] || !frame?.width || !frame.height) return 1;
  const [first, own] = [sizes[0], sizes[page - 1]].map(({ width, height }) =>
    Math.min(frame.width / width, frame.height / height),
  );
  return Math.min(1, own / first);
}

export const zoomAbove = (zoom, most) =>
  Math.min(most, STOPS.find((stop) => stop > zoom * 1.05) ?? most);

export const zoomBelow = (zoom, least) =>
  Math.max(least, STOPS.findLast((stop) => stop < zoom / 1.05) ?? least);

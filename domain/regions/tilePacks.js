import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { MB } from '../units.js';
import { boxGrid, runsOf } from './boxGrid.js';
import { tileRange } from './tiles.js';

// An area is `{ bbox, boxes, minZoom, maxZoom }`, so every region is one.

/** The rectangles of an area's packs. Only an outlined area has `boxes`. */
export const boxesOf = ({ bbox, boxes }) => boxes ?? [bbox];

/** Mapbox keeps at most this many distinct tile packs on a device, over all its regions. */
export const TILE_PACK_LIMIT = 750;

// A tile pack holds one tile of its band's first zoom and all tiles under it to the band's last.
// Mapbox publishes no sizes: `mb` is a guess for open country and for a dense city.
const BANDS = [
  { first: 0, last: 5, mb: [5, 30] },
  { first: 6, last: 10, mb: [4, 25] },
  { first: 11, last: 14, mb: [0.4, 4] },
  { first: 15, last: 16, mb: [0.02, 0.2] },
];
const STYLES_MB = [2, 8];

/** The zoom whose tiles are the smallest packs of an area that reaches `maxZoom`. */
export const packZoomOf = (maxZoom) => BANDS.find(({ last }) => maxZoom <= last).first;

function packsInBand(areas, { first, last }) {
  const reaching = areas.filter(({ minZoom, maxZoom }) => minZoom <= last && maxZoom >= first);
  const { xs, ys, covers } = boxGrid(reaching.flatMap(boxesOf).map((box) => tileRange(box, first)));
  const widthOf = (row) =>
    sumBy(
      runsOf(xs, (column) => covers(column, row)),
      ([from, to]) => to - from,
    );
  return sum(ys.slice(1).map((end, row) => (end - ys[row]) * widthOf(row)));
}

/** The tile packs that `areas` need together. One that several share counts once. */
export const countTilePacks = (areas) => sumBy(BANDS, (band) => packsInBand(areas, band));

export const fitsOnDevice = (areas) => countTilePacks(areas) <= TILE_PACK_LIMIT;

/** The highest `maxZoom`, up to its own, at which `area` fits beside `others`, or null. */
export function zoomThatFits(area, others = []) {
  const bandEnds = BANDS.map(({ last }) => last).filter((last) => last < area.maxZoom);
  const fits = (maxZoom) =>
    fitsOnDevice([{ ...area, minZoom: Math.min(area.minZoom, maxZoom), maxZoom }, ...others]);
  return [area.maxZoom, ...bandEnds.reverse()].find(fits) ?? null;
}

/** What an area's download from Mapbox may come to, in bytes. */
export function estimateBytes(area) {
  const counts = BANDS.map((band) => packsInBand([area], band));
  const [least, most] = STYLES_MB.map((styles, end) =>
    Math.round(styles + sum(BANDS.map(({ mb }, band) => mb[end] * counts[band]))),
  );
  return { least: least * MB, likely: Math.round((least + most) / 2) * MB, most: most * MB };
}

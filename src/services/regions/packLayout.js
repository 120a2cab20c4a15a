import isEqual from 'lodash/isEqual.js';
import kebabCase from 'lodash/kebabCase.js';
import partition from 'lodash/partition.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { boxesOf } from '../../../domain/regions/tilePacks.js';

// Even a pack that adds few tiles takes its time, so this much of the progress goes by count.
const EVEN_SHARE = 0.2;

/** All of a region that its packs depend on. */
export const areaOf = ({ bbox, boxes, minZoom, maxZoom }) => ({
  bbox,
  ...(boxes && { boxes }),
  minZoom,
  maxZoom,
});

export const isSameArea = (one, other) => Boolean(one) && isEqual(areaOf(one), areaOf(other));

/**
 * A region's packs: one for each of its boxes and each style. A name says all that its pack holds,
 * so a changed region downloads beside its old packs.
 */
export function layOutPacks({ mapPacks, config }, id, region) {
  const area = areaOf(region);
  const { minZoom, maxZoom } = area;
  const boxes = boxesOf(area);
  const likely = (some) => mapPacks.estimate({ ...area, boxes: some }).likely;
  const upTo = [0, ...boxes.map((_, at) => likely(boxes.slice(0, at + 1)))];
  const doneAt = (at) =>
    (1 - EVEN_SHARE) * (upTo[at] / upTo.at(-1)) + EVEN_SHARE * (at / boxes.length);
  // Each pack reports the wide tiles that all of them share, which are stored once.
  const unshared = upTo.at(-1) / sumBy(boxes, (box) => likely([box]));

  return uniq([config.mapStyles.day, config.mapStyles.night]).flatMap((styleUrl, style) =>
    boxes.map((bbox, at) => {
      const edges = bbox.map((edge) => edge.toFixed(6));
      const name = [id, minZoom, maxZoom, ...edges, kebabCase(styleUrl)].join('_');
      const night = style > 0;
      // The night's packs draw on the day's tiles.
      const likelyBytes = night ? 0 : upTo[at + 1] - upTo[at];
      const part = { at, from: doneAt(at), to: doneAt(at + 1), unshared };
      const pack = { name, styleUrl, bbox, minZoom, maxZoom };
      return { ...pack, id, path: name, night, likelyBytes, area, part };
    }),
  );
}

/** What some packs of one style take on the device, given the size that each reports. */
export const bytesOfStyle = (packs, sizeOf) =>
  Math.round(sum(packs.map(({ path, part }) => sizeOf(path) * part.unshared)));

/** Styles of one size hold the same tiles, which are stored once. */
export const bytesOfRegion = (packs, sizeOf) =>
  sum(uniq(partition(packs, 'night').map((style) => bytesOfStyle(style, sizeOf))));

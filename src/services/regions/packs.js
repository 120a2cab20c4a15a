import isEqual from 'lodash/isEqual.js';
import kebabCase from 'lodash/kebabCase.js';
import sum from 'lodash/sum.js';
import uniq from 'lodash/uniq.js';

export const areaOf = ({ bbox, minZoom, maxZoom }) => ({ bbox, minZoom, maxZoom });

/** Whether what the device holds of a region is the region as it is defined now. */
export const isCurrent = (held, region) => Boolean(held) && isEqual(areaOf(held), areaOf(region));

/** An entry's progress, unless it was made before the region changed. */
export const progressOf = (entry, region) =>
  isCurrent(entry?.progress, region) ? entry.progress : null;

/**
 * A region's packs, the day's first. A name says all that its pack holds, so a changed region
 * downloads beside its old packs.
 */
export const packsOf = (id, area, { day, night }) =>
  uniq([day, night]).map((styleUrl) => ({
    name: [
      id,
      area.minZoom,
      area.maxZoom,
      ...area.bbox.map((edge) => edge.toFixed(6)),
      kebabCase(styleUrl),
    ].join('_'),
    styleUrl,
    ...areaOf(area),
  }));

export const regionIdOf = (packName) => packName.split('_')[0];

/** Mapbox also calls an empty or a partial pack complete, so only the counts are believed. */
export const isWhole = (counts) =>
  counts?.required > 0 && counts.completed === counts.required && counts.errored === 0;

/** Packs of one size hold the same tiles, which are stored once. */
export const bytesOf = (packCounts) => sum(uniq(packCounts.map(({ bytes }) => bytes)));

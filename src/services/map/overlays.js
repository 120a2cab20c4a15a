import groupBy from 'lodash/groupBy.js';

const grouped = new WeakMap();

function layersBySource(layers) {
  if (!grouped.has(layers)) grouped.set(layers, Object.entries(groupBy(layers, 'source')));
  return grouped.get(layers);
}

/**
 * Turns descriptions into what a map view draws: `{ id, source, layers }`, lowest first.
 * `source` and `layers` keep their identity, so that a view can skip what has not changed.
 */
export const overlaysOf = (descriptions) =>
  descriptions.flatMap(({ sources, layers }) =>
    layersBySource(layers).map(([id, own]) => ({ id, source: sources[id], layers: own })),
  );

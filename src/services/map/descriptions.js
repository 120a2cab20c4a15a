import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { oncePerRecord } from '../../../domain/situation/oncePerRecord.js';

const layersBySource = oncePerRecord((layers) => Object.entries(groupBy(layers, 'source')));

/**
 * Turns descriptions into the groups that a map view draws: `{ id, source, layers }`, lowest first.
 * `source` and `layers` keep their identity, so that a view can skip what has not changed.
 */
export const groupsOf = (descriptions) =>
  descriptions.flatMap(({ sources, layers }) =>
    layersBySource(layers).map(([id, own]) => ({ id, source: sources[id], layers: own })),
  );

/**
 * Gives a function that reuses a description's previous source objects where their content is equal.
 * The map then reads only the sources that an edit changed, and none when the server confirms it.
 */
export function createSourceKeeper() {
  const kept = new Map();
  function reuseIfEqual(source, id) {
    if (!isEqual(kept.get(id), source)) kept.set(id, source);
    return kept.get(id);
  }
  return (description) => ({
    ...description,
    sources: mapValues(description.sources, reuseIfEqual),
  });
}

import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { geojsonSource } from '../map/layerParts.js';

/** A map description from `{ name: [features, layers] }`, with ids that begin with `id`. */
export function describeParts(id, parts) {
  const named = Object.entries(parts).map(([name, part]) => [`${id}-${name}`, ...part]);
  return {
    sources: Object.fromEntries(
      named.map(([source, features]) => [source, geojsonSource(features)]),
    ),
    layers: named.flatMap(([source, , layers]) =>
      layers.map((layer, nth) => ({ ...layer, id: `${source}-${nth}`, source })),
    ),
  };
}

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

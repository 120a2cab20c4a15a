import partition from 'lodash/partition.js';

const MOST_FRESH = 60;

export const NO_BATCHES = { settled: [], fresh: [] };

/**
 * The map reads a whole source again when any of it changes. So lately changed items are drawn from
 * small sources of their own, and `settled` keeps its identity while they come and go.
 */
export function splitByAge(before, items) {
  const known = new Set(before.settled);
  const [settled, fresh] = partition(items, (item) => known.has(item));
  if (fresh.length > MOST_FRESH) return { settled: items, fresh: [] };
  return { settled: settled.length === known.size ? before.settled : settled, fresh };
}

/** The same for `items` that differ only by the one that was `added`. */
export const withFresh = ({ settled, fresh }, items, added) =>
  fresh.length < MOST_FRESH ? { settled, fresh: [...fresh, added] } : { settled: items, fresh: [] };

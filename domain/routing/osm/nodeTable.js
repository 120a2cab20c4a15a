import { startsOf } from '../../bisect.js';
import { pointAt, toUnits } from '../graphUnits.js';
import { createPairTable } from './pairTable.js';

/** Where nodes lie. Add every node before the first look-up. */
export function createNodeTable() {
  const table = createPairTable(Int32Array);
  return {
    add: (id, lat, lon) => table.add(id, toUnits(lon), toUnits(lat)),
    locate(id) {
      const found = table.get(id);
      return found && pointAt(found[0], found[1]);
    },
  };
}

/** The node ids of all `ways` in rising order, each as often as it is used. */
export function sortedRefs(ways) {
  const starts = startsOf(ways.map((way) => way.refs));
  const refs = new Float64Array(starts.at(-1));
  ways.forEach((way, nth) => refs.set(way.refs, starts[nth]));
  return refs.sort();
}

/** A `locate` for the nodes of `ways` alone, so that the others can leave the memory. */
export function locatorOfWays(ways, locate) {
  const kept = createNodeTable();
  for (const id of sortedRefs(ways)) {
    const point = locate(id);
    if (point) kept.add(id, point.lat, point.lon);
  }
  return kept.locate;
}

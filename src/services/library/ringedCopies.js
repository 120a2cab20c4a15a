import groupBy from 'lodash/groupBy.js';
import remove from 'lodash/remove.js';
import union from 'lodash/union.js';
import { ringUpdate } from '../../../domain/library/ringUpdate.js';
import { SCRATCH } from '../storage/scratch.js';

// A search in an open plan takes turns with two copies, since the one in view must not change.
const MOST_SPARES = 2;

/**
 * What the arrows step through, as `{ number, page, box }`: each hit, and each page that
 * matches without a known place.
 */
export function stopsOf({ hits, pages }) {
  const onPage = groupBy(hits, 'page');
  return pages
    .flatMap((page) => onPage[page] ?? { page })
    .map((stop, at) => ({ ...stop, number: at + 1 }));
}

/**
 * Copies of PDFs with rings appended. Android writes every byte of a copy, so one that is no
 * longer shown is kept as a spare, and the plan's next rings are appended to that.
 */
export function createRingedCopies({ files, ids }) {
  const lent = new Map();
  const spares = [];
  const discard = (copies) => Promise.all(copies.map(({ path }) => files.remove(path)));

  return {
    /** Resolves to the path of a copy of the PDF at `source` with rings, or to null without any. */
    async borrow(source, anchors, stops) {
      const placed = stops.filter(({ box }) => box);
      if (!anchors || placed.length === 0) return null;
      const path = `${SCRATCH}/rings/${ids.next()}.pdf`;
      const at = spares.findIndex((spare) => spare.source === source);
      const [spare] = at < 0 ? [] : spares.splice(at, 1);
      try {
        await (spare ? files.move(spare.path, path) : files.copy(source, path));
        const update = ringUpdate(anchors, placed, spare);
        await files.append(path, update);
        const length = (spare ?? anchors).length + update.length;
        const pages = placed.map(({ page }) => page);
        lent.set(path, { path, source, length, ringedPages: union(spare?.ringedPages, pages) });
        return path;
      } catch (error) {
        await discard([{ path }, ...spares.splice(0)]);
        throw error;
      }
    },

    async giveBack(path) {
      const copy = lent.get(path);
      if (!lent.delete(path)) return;
      if (!copy.outdated) spares.unshift(copy);
      await discard(copy.outdated ? [copy] : spares.splice(MOST_SPARES));
    },

    /** Keeps no copy of a plan that has left the device, or is being repaired. */
    keepOnly(isPresent) {
      for (const copy of [...lent.values(), ...spares]) copy.outdated ||= !isPresent(copy.source);
      return discard(remove(spares, 'outdated'));
    },
  };
}

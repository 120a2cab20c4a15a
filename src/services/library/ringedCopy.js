import groupBy from 'lodash/groupBy.js';
import { shownSizeOf } from '../../../domain/library/ringAnnotations.js';
import { ringUpdate } from '../../../domain/library/ringUpdate.js';
import { SCRATCH } from '../storage/scratch.js';

/**
 * What the arrows step through, as `{ number, page, box, sizes }`: each hit, and each page that
 * matches without a known place. `sizes` are those of the first page and of its own, if known.
 */
export function stopsOf({ hits, pages }, anchors) {
  const onPage = groupBy(hits, 'page');
  const sizesAt = (page) =>
    anchors && [1, page].map((each) => shownSizeOf(anchors.pages[each - 1]));
  return pages
    .flatMap((page) => onPage[page] ?? { page })
    .map((stop, at) => ({ ...stop, number: at + 1, sizes: sizesAt(stop.page) }));
}

/** Resolves to the path of a copy of the PDF at `path` with rings, or to null if there are none. */
export async function ringedCopy({ files, ids }, path, anchors, stops) {
  const placed = stops.filter(({ box }) => box);
  if (!anchors || placed.length === 0) return null;
  const copy = `${SCRATCH}/rings/${ids.next()}.pdf`;
  try {
    await files.copy(path, copy);
    await files.append(copy, ringUpdate(anchors, placed));
    return copy;
  } catch (error) {
    await files.remove(copy);
    throw error;
  }
}

import groupBy from 'lodash/groupBy.js';
import { shownSizeOf } from '../../../domain/library/ringAnnotations.js';
import { ringUpdate } from '../../../domain/library/ringUpdate.js';
import { SCRATCH } from '../storage/scratch.js';

/** Zoom 1 fits the first page, so a larger page is seen whole at less. */
function wholeZoomOf(anchors, page) {
  if (!anchors) return 1;
  const [first, own] = [1, page].map((number) => shownSizeOf(anchors.pages[number - 1]));
  return Math.min(1, first.width / own.width, first.height / own.height);
}

/**
 * What the arrows step through, as `{ number, page, box, zoom }`: each hit, and each page that
 * matches without a known place. `zoom` shows that page whole.
 */
export function stopsOf({ hits, pages }, anchors) {
  const onPage = groupBy(hits, 'page');
  return pages
    .flatMap((page) => onPage[page] ?? { page })
    .map((stop, at) => ({ ...stop, number: at + 1, zoom: wholeZoomOf(anchors, stop.page) }));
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

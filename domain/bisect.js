/**
 * Binary search: the first index in [`from`, `to`) for which `isBefore` is false, or else `to`.
 * lodash's `sortedIndex` takes neither a range nor data that lies in several arrays.
 */
export function bisect(from, to, isBefore) {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (isBefore(middle)) from = middle + 1;
    else to = middle;
  }
  return from;
}

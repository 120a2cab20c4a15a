/**
 * Binary search: the first index in [`from`, `to`) at which `sorted` is at least `value`, or else
 * `to`. lodash's `sortedIndex` takes no range.
 */
export function bisect(sorted, value, from = 0, to = sorted.length) {
  while (from < to) {
    const middle = (from + to) >>> 1;
    if (sorted[middle] < value) from = middle + 1;
    else to = middle;
  }
  return from;
}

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

/** Where each list begins when they are laid in a row, `gap` apart, and where one more would. */
export function startsOf(lists, first = 0, gap = 0) {
  const starts = [first];
  for (let at = 0; at < lists.length; at++) starts.push(starts[at] + lists[at].length + gap);
  return starts;
}

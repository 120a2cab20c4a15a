/** Runs one of the importer's steps to its end without a pause, and gives its result. */
export function runToEnd(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/**
 * Returns `oneAtATime(key, work)`, which runs the work for each key in order. Writers wait here for
 * their organization, so that a long import cannot tie up every database connection.
 */
export function createKeyedQueue() {
  const lastInLine = new Map();
  return (key, work) => {
    const done = (lastInLine.get(key) ?? Promise.resolve()).then(work);
    const leave = () => lastInLine.get(key) === settled && lastInLine.delete(key);
    const settled = done.then(leave, leave);
    lastInLine.set(key, settled);
    return done;
  };
}

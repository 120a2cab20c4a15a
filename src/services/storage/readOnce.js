/**
 * Returns the function that gives what `read(path)` makes of each of some paths, reading each file
 * once. One that fails is left out and told to `onUnusable(path, error)`.
 */
export function readOnce({ log, signal }, read, onUnusable) {
  let kept = new Map();

  const attempt = (path) =>
    read(path).catch((error) => {
      kept.delete(path);
      if (signal.aborted) return;
      log.error('a stored file is unreadable', error);
      onUnusable(path, error);
    });

  return async (paths) => {
    kept = new Map(paths.map((path) => [path, kept.get(path) ?? attempt(path)]));
    return (await Promise.all(kept.values())).filter(Boolean);
  };
}

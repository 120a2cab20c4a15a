import { estimateBytes } from '../../domain/regions/tilePacks.js';

const RESOURCES = 10;
const RESOURCE_BYTES = 1_000_000;

/**
 * Map packs in memory, with every call recorded in `calls`. A started pack completes by itself
 * unless `manual` is set; then a test drives the running ones with `report` and `fail`.
 */
export function createMapPacks() {
  const stored = new Map();
  const listeners = new Map();
  const calls = [];
  const recorded =
    (method, call) =>
    async (subject, ...rest) => {
      calls.push([method, subject]);
      return call(subject, ...rest);
    };

  const mapPacks = {
    calls,
    stored,
    manual: false,
    /** The pack that was started last, while it has not been stopped. */
    current: () => [...listeners.keys()].at(-1),
    report(change, name = mapPacks.current()) {
      if (!listeners.has(name)) return;
      const counts = { ...stored.get(name), ...change };
      counts.bytes = counts.completed * RESOURCE_BYTES;
      stored.set(name, { ...counts, errored: 0 });
      listeners.get(name).onProgress(counts);
    },
    fail: (message, name = mapPacks.current()) => listeners.get(name).onError(new Error(message)),

    estimate: estimateBytes,
    names: recorded('names', () => [...stored.keys()]),
    start: recorded('start', ({ name }, handlers) => {
      if (!stored.has(name))
        stored.set(name, { required: RESOURCES, completed: 0, errored: 0, bytes: 0 });
      listeners.delete(name);
      listeners.set(name, handlers);
      if (!mapPacks.manual)
        queueMicrotask(() => mapPacks.report({ required: RESOURCES, completed: RESOURCES }, name));
    }),
    stop: recorded('stop', (name) => void listeners.delete(name)),
    count: recorded('count', (name) => stored.get(name) ?? null),
    storeStyle: recorded('storeStyle', () => {}),
    remove: recorded('remove', (name) => [listeners, stored].forEach((all) => all.delete(name))),
    removeAll: recorded('removeAll', () => [listeners, stored].forEach((all) => all.clear())),
  };
  return mapPacks;
}

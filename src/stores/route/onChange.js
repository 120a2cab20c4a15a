/** Calls `listener` with a store's state when one of its `keys` changes. Returns the unsubscribe. */
export const onChange = (store, keys, listener) =>
  store.subscribe((now, before) => keys.some((key) => now[key] !== before[key]) && listener(now));

import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { createStore as createZustandStore } from 'zustand/vanilla';

/** A zustand store of plain data. Its `actions`, made once by `makeActions(set, get)`, sit beside it. */
export function createStore(state, makeActions) {
  const store = createZustandStore(() => state);
  return { ...store, actions: makeActions?.(store.setState, store.getState) };
}

/** Calls `listener` with a store's state when one of its `keys` changes. Returns the unsubscribe. */
export const onChange = (store, keys, listener) =>
  store.subscribe((now, before) => keys.some((key) => now[key] !== before[key]) && listener(now));

export const onReconnect = (connection, listener) =>
  onChange(connection, ['online'], ({ online }) => online && listener());

/** Sets `state`. A value that is equal to the one before keeps its identity, so it renders nothing. */
export const setChanged = (store, state) =>
  store.setState((before) =>
    mapValues(state, (now, key) => (isEqual(now, before[key]) ? before[key] : now)),
  );

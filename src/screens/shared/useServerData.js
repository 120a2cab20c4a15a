import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useLoaded } from '../../components/index.js';
import { useApi, useOnline } from '../../context/stores.js';

/**
 * What the server answers at `path`, as `{ data, error, reload }`. It is asked again whenever the
 * screen returns or the connection changes, and the last answer stays if that fails.
 * While the server is at work on something, `againInMs(data)` says when to look again.
 */
export function useServerData(path, againInMs) {
  const api = useApi();
  const online = useOnline();
  const focused = useIsFocused();
  const { value, error, reload } = useLoaded(
    useCallback((signal) => focused && api.get(path, { signal }), [api, path, focused]),
    { renewOn: online, againInMs, keepLast: true },
  );
  return { data: value, error, reload };
}

const REFRESH_MS = 10_000;

/** For a list that others change while it is open. */
export const useServerList = (path) => useServerData(path, () => REFRESH_MS);

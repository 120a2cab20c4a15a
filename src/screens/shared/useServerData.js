import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useApi, useConnection } from '../../context/stores.js';

/**
 * What the server answers at `path`, as `{ data, error, reload }`. It is asked again whenever the
 * screen returns or the connection changes, and the last answer stays if that fails.
 * While the server is at work on something, `againInMs(data)` says when to look again.
 */
export function useServerData(path, againInMs) {
  const api = useApi();
  const online = useConnection((connection) => connection.online);
  const focused = useIsFocused();
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState({ data: null, error: null });

  useEffect(() => {
    if (!focused) return undefined;
    const request = new AbortController();
    const settle = (outcome) =>
      request.signal.aborted || setAnswer((last) => ({ ...last, ...outcome }));
    api.get(path, { signal: request.signal }).then(
      (data) => settle({ data, error: null }),
      (error) => settle({ error }),
    );
    return () => request.abort();
  }, [api, path, focused, online, round]);

  const reload = useCallback(() => {
    setAnswer((last) => ({ ...last, error: null }));
    setRound((last) => last + 1);
  }, []);

  const waitMs = answer.data && againInMs?.(answer.data);
  useEffect(() => {
    if (!waitMs) return undefined;
    const timer = setTimeout(() => setRound((last) => last + 1), waitMs);
    return () => clearTimeout(timer);
  }, [answer, waitMs]);

  return { ...answer, reload };
}

import { useCallback, useEffect, useState } from 'react';

/**
 * What a memoised `load(signal)` resolves to, as `{ value, error, done, reload }`. With nothing
 * to load, `load` or its result is falsy. A failed reload leaves the last value beside its error.
 * - `renewOn`: any value whose change loads again.
 * - `againInMs(value)`: when to load again by itself, if at all.
 * - `keepLast`: shows what an earlier `load` gave until this one answers. A recycled row must not.
 */
export function useLoaded(load, { renewOn, againInMs, keepLast = false } = {}) {
  const [outcome, setOutcome] = useState({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    const request = new AbortController();
    function finish(result) {
      if (request.signal.aborted) return;
      const lastValue = (last) => (keepLast || last.load === load ? last.value : undefined);
      setOutcome((last) => ({ load, value: lastValue(last), ...result }));
    }
    const loading = load && load(request.signal);
    if (loading) loading.then((value) => finish({ value })).catch((error) => finish({ error }));
    return () => request.abort();
  }, [load, keepLast, renewOn, round]);

  const done = outcome.load === load;
  const { value, error } = done || keepLast ? outcome : {};
  const waitMs = value && againInMs?.(value);
  useEffect(() => {
    if (!waitMs) return undefined;
    const timer = setTimeout(() => setRound((last) => last + 1), waitMs);
    return () => clearTimeout(timer);
  }, [outcome, waitMs]);

  const reload = useCallback(() => {
    setOutcome((last) => ({ ...last, error: undefined }));
    setRound((last) => last + 1);
  }, []);
  return { value, error, done, reload };
}

import { useCallback, useEffect, useState } from 'react';

const holds = (outcome, load, keepLast) =>
  outcome.load === load || (keepLast && outcome.keepLast === keepLast);

/**
 * What a memoised `load(signal)` resolves to, as `{ value, error, done, reload }`. With nothing
 * to load, `load` or its result is falsy. A failed reload leaves the last value beside its error.
 * - `renewOn`: any value whose change loads again.
 * - `againInMs(value)`: when to load again by itself, if at all.
 * - `keepLast`: shows what an earlier `load` gave until this one answers, as long as its own
 *   value stays the same. A recycled row passes what it is about.
 */
export function useLoaded(load, { renewOn, againInMs, keepLast = false } = {}) {
  const [outcome, setOutcome] = useState({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    const request = new AbortController();
    function finish(result) {
      if (request.signal.aborted) return;
      const lastValue = (last) => (holds(last, load, keepLast) ? last.value : undefined);
      setOutcome((last) => ({ load, keepLast, value: lastValue(last), ...result }));
    }
    const loading = load && load(request.signal);
    if (loading) loading.then((value) => finish({ value })).catch((error) => finish({ error }));
    return () => request.abort();
  }, [load, keepLast, renewOn, round]);

  const done = outcome.load === load;
  const { value, error } = holds(outcome, load, keepLast) ? outcome : {};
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

import { useEffect, useState } from 'react';

/**
 * What a memoised `load()` resolves to, as `{ value }` or `{ error }`, and `{}` until then. A
 * recycled row never shows what an earlier `load` gave.
 */
export function useLoaded(load) {
  const [outcome, setOutcome] = useState({});
  useEffect(() => {
    let wanted = true;
    load()?.then(
      (value) => wanted && setOutcome({ load, value }),
      (error) => wanted && setOutcome({ load, error }),
    );
    return () => {
      wanted = false;
    };
  }, [load]);
  return outcome.load === load ? outcome : {};
}

import debounce from 'lodash/debounce.js';
import { useEffect, useMemo, useState } from 'react';
import { searchPlaces } from '../../../domain/search/searchPlaces.js';
import {
  useConnection,
  useRecordActions,
  useSearchActions,
  useSearchIndex,
} from '../../context/stores.js';
import { recentResults, withOnlineResults } from '../../services/search/results.js';

const PAUSE_MS = 250;
const LEAST_ONLINE_LENGTH = 3;

function useOnlineResults(text, origin) {
  const { geocode } = useSearchActions();
  const asks = useConnection(({ online }) => online) && text.length >= LEAST_ONLINE_LENGTH;
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    if (!asks) return undefined;
    const request = new AbortController();
    const ask = debounce(async () => {
      const results = await geocode(text, origin, request.signal);
      if (!request.signal.aborted) setAnswer({ text, results });
    }, PAUSE_MS);
    ask();
    return () => {
      ask.cancel();
      request.abort();
    };
  }, [asks, geocode, text, origin]);

  return answer?.text === text
    ? { results: answer.results, waiting: false }
    : { results: [], waiting: asks };
}

/** The results for what is typed: the device's own at once, the server's below them when they come. */
export function useSearch(typed) {
  const searchActions = useSearchActions();
  const { books, objects, hydrants, ready, recent } = useSearchIndex();
  const { keepReady } = useSearchActions();
  const { find } = useRecordActions();
  const [origin] = useState(searchActions.origin);
  const text = typed.trim();
  useEffect(() => keepReady(), [keepReady]);

  const local = useMemo(
    () =>
      text ? searchPlaces({ books, objects, hydrants }, text, origin) : recentResults(recent, find),
    [books, objects, hydrants, text, origin, recent, find],
  );
  const online = useOnlineResults(local[0]?.kind === 'coordinates' ? '' : text, origin);
  return {
    results: withOnlineResults(local, online.results),
    busy: !ready || online.waiting,
    origin,
  };
}

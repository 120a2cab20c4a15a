import { useCallback, useEffect, useMemo, useState } from 'react';
import { isLink } from '../../../domain/mapLink.js';
import { searchPlaces } from '../../../domain/search/searchPlaces.js';
import { useLoaded } from '../../components/index.js';
import {
  useOnline,
  useRecordActions,
  useSearchActions,
  useSearchIndex,
} from '../../context/stores.js';
import { pause } from '../../services/pacing.js';
import { recentResults, withOnlineResults } from '../../services/search/results.js';

const PAUSE_MS = 250;
const LEAST_ONLINE_LENGTH = 3;

function useOnlineResults(text, origin) {
  const { geocode } = useSearchActions();
  const asks = useOnline() && text.length >= LEAST_ONLINE_LENGTH;
  const ask = useCallback(
    async (signal) => {
      await pause(PAUSE_MS);
      return signal.aborted ? null : { text, results: await geocode(text, origin, signal) };
    },
    [geocode, text, origin],
  );
  const { value: answer } = useLoaded(asks && ask, { keepLast: true });

  return answer?.text === text
    ? { results: answer.results, waiting: false }
    : { results: [], waiting: asks };
}

/** The results for what is typed: the device's own at once, the server's below them when they come. */
export function useSearch(typed) {
  const searchActions = useSearchActions();
  const indexes = useSearchIndex();
  const { keepReady } = searchActions;
  const { find } = useRecordActions();
  const [origin] = useState(searchActions.origin);
  const text = typed.trim();
  useEffect(() => keepReady(), [keepReady]);

  const local = useMemo(
    () => (text ? searchPlaces(indexes, text, origin) : recentResults(indexes.recent, find)),
    [indexes, text, origin, find],
  );
  const online = useOnlineResults(
    local[0]?.kind === 'coordinates' || isLink(text) ? '' : text,
    origin,
  );
  return {
    results: withOnlineResults(local, online.results),
    busy: !indexes.ready || online.waiting,
    origin,
  };
}

import { useCallback, useState } from 'react';
import { useLoaded } from '../../../components/index.js';
import { useApi, useOnline } from '../../../context/stores.js';
import { pause } from '../../../services/pacing.js';

const TYPING_MS = 300;
const NOTHING = { incidents: [], next: null };

/**
 * The server's closed incidents that hold the words `q`, a page at a time. Nothing is asked while
 * `q` is null. `loadMore` is there while a further page exists.
 */
export function useClosedOnServer(q) {
  const api = useApi();
  const [kept, keep] = useState(NOTHING);
  const earlier = kept.q === q ? kept : NOTHING;

  const load = useCallback(
    async (signal) => {
      if (q === null) return NOTHING;
      if (q && earlier === NOTHING) await pause(TYPING_MS);
      const { incidents, next } = await api.get('/incidents/closed', {
        query: { q, before: earlier.next },
        expects: 'incidents',
        signal,
      });
      return { q, incidents: [...earlier.incidents, ...incidents], next };
    },
    [api, q, earlier],
  );
  const { value = earlier, error, done, reload } = useLoaded(load, { renewOn: useOnline() });
  return {
    incidents: value.incidents,
    error,
    reload,
    loading: !error && (!done || value === earlier),
    loadMore: value.next && (() => keep(value)),
  };
}

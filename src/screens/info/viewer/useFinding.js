import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useLoaded } from '../../../components/index.js';
import { useDocumentSearchActions } from '../../../context/stores.js';

// New rings mean a new file for the view, so they wait for a pause in the typing.
const TYPING_PAUSE_MS = 600;

function useMarked(id, query, textPath) {
  const { mark, unmark } = useDocumentSearchActions();
  const load = useCallback(
    async (signal) => (query ? mark(id, query, signal) : null),
    [mark, id, query],
  );
  const loaded = useLoaded(load, { renewOn: textPath, keepLast: true });
  const { value } = loaded;
  useEffect(() => () => void unmark(value), [unmark, value]);
  return loaded;
}

/**
 * The search in an open document: its `stops`, the `current` one, and the `ringedPath` to show in
 * place of the file. It is `preparing` until a document that opens at a hit has its rings.
 */
export function useFinding({ document, textPath, initialQuery = '' }, viewing) {
  const [typed, setTyped] = useState(initialQuery);
  const [query, setQuery] = useState(initialQuery);
  const [chosen, setChosen] = useState(null);
  const [refusedPath, setRefusedPath] = useState(null);
  const { value: marked, error, done } = useMarked(document?.id, query, textPath);
  const { page } = viewing;

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const stops = marked?.stops ?? [];
  const here = stops.filter((stop) => stop.page === page);
  const current = here.includes(chosen) ? chosen : here[0];
  const after = current ? stops[current.number] : stops.find((stop) => stop.page > page);
  const before = current ? stops[current.number - 2] : stops.findLast((stop) => stop.page < page);
  const ringedPath = (marked?.path !== refusedPath && marked?.path) || null;
  const preparing = Boolean(initialQuery) && marked === undefined && !error;

  const last = useRef({ preparing, ringedPath });
  const follow = useEffectEvent(() => {
    const was = last.current;
    last.current = { preparing, ringedPath };
    const stop = current ?? after ?? stops[0];
    if (was.preparing) return;
    if (was.ringedPath !== ringedPath) viewing.reopen(stop && { page: stop.page, fit: 'page' });
    else if (stop) viewing.showWhole(stop.page);
  });
  useEffect(() => {
    follow();
  }, [marked, ringedPath, preparing]);

  return {
    typed,
    setTyped,
    submit: () => setQuery(typed.trim()),
    query,
    busy: Boolean(typed.trim()) && (typed.trim() !== query || !done),
    error,
    similar: marked?.similar,
    stops,
    current,
    next: after ?? stops[0],
    previous: before ?? stops.at(-1),
    stepTo(stop) {
      setChosen(stop);
      // No view can be sent to a spot.
      viewing.showWhole(stop.page);
    },
    preparing,
    ringedPath,
    dropRings: () => setRefusedPath(ringedPath),
  };
}

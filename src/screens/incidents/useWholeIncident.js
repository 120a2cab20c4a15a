import { useCallback } from 'react';
import { useLoaded } from '../../components/index.js';
import { useOnline, useSyncActions } from '../../context/stores.js';

/** Holds an incident on the device while it is on screen, and fetches it if it is an old one. */
export function useWholeIncident(id) {
  const { borrowIncident, holdsIncident } = useSyncActions();
  const { value, error, reload } = useLoaded(
    useCallback((signal) => id && borrowIncident(id, signal), [borrowIncident, id]),
    { renewOn: useOnline() },
  );
  return { whole: value || holdsIncident(id), error, reload };
}

import { useSave } from '../../components/index.js';
import { useIncidentActions } from '../../context/stores.js';

/** Gives the function that saves some fields of the `incident` that its user sees. */
export function useChangeIncident(incident) {
  const { change } = useIncidentActions();
  const save = useSave();
  return (fields) => save(() => change(incident.id, { ...fields, seen: incident }));
}

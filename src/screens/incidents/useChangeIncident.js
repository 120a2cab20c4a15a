import { useIncidentActions } from '../../context/stores.js';
import { useEdit } from '../shared/useEdit.js';

/** Gives the function that saves some fields of the `incident` that its user sees. */
export function useChangeIncident(incident) {
  const { change } = useIncidentActions();
  const edit = useEdit();
  const { id } = incident;
  return (fields) => edit(() => change(id, { ...fields, seen: incident }), { incidentId: id });
}

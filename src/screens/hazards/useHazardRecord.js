import { useDialogs } from '../../components/index.js';
import { useText, useToolActions } from '../../context/stores.js';
import { useUndoableChange } from '../shared/useEdit.js';
import { useIncidentFor } from './useIncidentFor.js';

/** Saves a plume's or a cordon's form into an incident, or deletes the record, with its `words`. */
export function useHazardRecord(collection, id, words) {
  const { t } = useText();
  const dialogs = useDialogs();
  const change = useUndoableChange();
  const { closeTool } = useToolActions();
  const incidentFor = useIncidentFor(words);

  async function save(form, source) {
    const incidentId = id ? null : await incidentFor(source);
    if (!(id || incidentId) || !(await form.save(incidentId && { incidentId }))) return;
    dialogs.toast(t(`${words}.saved`));
    closeTool();
  }

  async function remove() {
    if (await change([{ collection, id, deleted: true }], t(`${words}.deleted`))) closeTool();
  }

  return { save, remove };
}

import { useDialogs } from '../../components/index.js';
import { useRecordActions, useText, useToolActions } from '../../context/stores.js';
import { useIncidentFor } from './useIncidentFor.js';

/** Saves a plume's or a cordon's form into an incident, or deletes the record, with its `words`. */
export function useHazardRecord(collection, id, words) {
  const { t } = useText();
  const dialogs = useDialogs();
  const { change, undo } = useRecordActions();
  const { closeTool } = useToolActions();
  const incidentFor = useIncidentFor(words);

  async function save(form, source) {
    const incidentId = id ? null : await incidentFor(source);
    if (!(id || incidentId) || !(await form.save(incidentId && { incidentId }))) return;
    dialogs.toast(t(`${words}.saved`));
    closeTool();
  }

  const remove = () =>
    dialogs.attempt(async () => {
      const steps = await change([{ collection, id, deleted: true }]);
      dialogs.toast(t(`${words}.deleted`), () => dialogs.attempt(() => undo(steps)));
      closeTool();
    });

  return { save, remove };
}

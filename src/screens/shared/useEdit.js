import { useDialogs, useSave } from '../../components/index.js';
import { useRecordActions, useText } from '../../context/stores.js';

/**
 * Gives `edit(work, { incidentId, message })`, which resolves to whether `work` was saved. If that
 * incident is closed, the user is asked first. A `message` offers to undo the steps that `work` gives.
 */
export function useEdit() {
  const { t } = useText();
  const { find, undo } = useRecordActions();
  const dialogs = useDialogs();
  const save = useSave();

  const mayJoinClosed = ({ title }) =>
    dialogs.confirm({
      title: t('elsewhere.closedTitle', { title }),
      message: t('elsewhere.saveIntoClosed'),
      confirmLabel: t('common.save'),
    });

  return async (work, { incidentId, message } = {}) => {
    const incident = incidentId && find('incidents', incidentId);
    if (incident?.status === 'closed' && !(await mayJoinClosed(incident))) return false;
    return save(async () => {
      const steps = await work();
      if (message && steps.length > 0) dialogs.toast(message, () => undo(steps));
    });
  };
}

/** Gives `change(changes, message, incidentId)`: the edit that saves all of those changes. */
export function useUndoableChange() {
  const { change } = useRecordActions();
  const edit = useEdit();
  return (changes, message, incidentId) => edit(() => change(changes), { message, incidentId });
}

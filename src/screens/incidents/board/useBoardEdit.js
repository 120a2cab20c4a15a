import { useDialogs, useSave } from '../../../components/index.js';
import { useBoardActions, useRecordActions } from '../../../context/stores.js';
import { useMayJoin } from '../../shared/useMayJoin.js';

/** Runs `work` on the board's actions. With a `message`, what it changed can be undone. */
export function useBoardEdit(incidentId) {
  const actions = useBoardActions();
  const { undo } = useRecordActions();
  const dialogs = useDialogs();
  const save = useSave();
  const mayJoin = useMayJoin();
  return async (work, message) =>
    (await mayJoin(incidentId)) &&
    save(async () => {
      const steps = await work(actions);
      if (message && steps.length > 0) dialogs.toast(message, () => undo(steps));
    });
}

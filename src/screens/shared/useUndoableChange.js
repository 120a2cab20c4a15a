import { useDialogs, useSave } from '../../components/index.js';
import { useRecordActions } from '../../context/stores.js';

/** Gives `change(changes, message)`, which saves all of them and offers to take them back. */
export function useUndoableChange() {
  const { change, undo } = useRecordActions();
  const dialogs = useDialogs();
  const save = useSave();
  return (changes, message) =>
    save(async () => {
      const steps = await change(changes);
      dialogs.toast(message, () => save(() => undo(steps)));
    });
}

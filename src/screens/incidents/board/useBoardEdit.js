import { useBoardActions } from '../../../context/stores.js';
import { useEdit } from '../../shared/useEdit.js';

/** Runs `work` on the board's actions. With a `message`, what it changed can be undone. */
export function useBoardEdit(incidentId) {
  const actions = useBoardActions();
  const edit = useEdit();
  return (work, message) => edit(() => work(actions), { incidentId, message });
}

import { useBackButton, useDialogs } from '../../components/index.js';
import { useToolActions } from '../../context/stores.js';
import { useToolShown } from './toolShown.js';

/** For a tool with a form. While that is `dirty`, `close` and the back button ask first. */
export function useCloseGuard(dirty) {
  const dialogs = useDialogs();
  const { closeTool } = useToolActions();
  const mayLeave = async () => !dirty || dialogs.confirmDiscard();
  const close = async () => (await mayLeave()) && closeTool();
  useBackButton(useToolShown() && dirty, close);
  return { close, mayLeave };
}

import { useCallback } from 'react';
import { useDialogs } from '../../components/index.js';
import { useServices } from '../../context/services.js';

/** Runs an edit. The hand feels that it was stored, and a failure is shown. Gives whether it worked. */
export function useSave() {
  const dialogs = useDialogs();
  const { haptics } = useServices().device;
  return useCallback(
    (work) =>
      dialogs.attempt(async () => {
        await work();
        haptics.success();
      }),
    [dialogs, haptics],
  );
}

import { useCallback } from 'react';
import { useDialogs } from '../../components/index.js';
import { useDevice } from '../../context/stores.js';

/** Runs an edit. The hand feels that it was stored, and a failure is shown. Gives whether it worked. */
export function useSave() {
  const dialogs = useDialogs();
  const { haptics } = useDevice();
  return useCallback(
    (work) =>
      dialogs.attempt(async () => {
        await work();
        haptics.success();
      }),
    [dialogs, haptics],
  );
}

import { useCallback } from 'react';
import { useDevice } from '../context/stores.js';
import { useDialogs } from './dialogs/DialogHost.js';

/** Runs an edit, with haptic feedback once it is stored and a message if not. Gives whether it worked. */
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

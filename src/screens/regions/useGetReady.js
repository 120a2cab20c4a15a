import { useDialogs } from '../../components/index.js';
import { useDevice, useReadinessActions, useSyncActions } from '../../context/stores.js';

/** The tap that fetches all that the device lacks for offline use. */
export function useGetReady() {
  const { haptics } = useDevice();
  const { fetchMissing } = useReadinessActions();
  const { syncNow } = useSyncActions();
  const dialogs = useDialogs();
  return () => {
    haptics.tap();
    syncNow();
    return dialogs.attempt(fetchMissing);
  };
}

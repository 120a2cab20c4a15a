import { Button, useBusy, useDialogs } from '../../components/index.js';
import {
  useAccountSignal,
  useSessionActions,
  useSyncActions,
  useSyncStore,
  useText,
} from '../../context/stores.js';

export function SyncNowButton() {
  const { t, format } = useText();
  const syncActions = useSyncActions();
  const sync = useSyncStore();
  const sessionActions = useSessionActions();
  const signal = useAccountSignal();
  const dialogs = useDialogs();
  const [busy, whileBusy] = useBusy();

  async function syncNow() {
    const [synced] = await Promise.all([syncActions.syncNow(), sessionActions.check()]);
    if (signal.aborted) return;
    dialogs.toast(synced ? t('settings.synced') : format.error({ code: sync.getState().problem }));
  }

  return (
    <Button
      icon="sync"
      label={t('settings.syncNow')}
      busy={busy}
      onPress={() => whileBusy(syncNow)}
    />
  );
}

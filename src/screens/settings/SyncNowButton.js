import { useState } from 'react';
import { Button, useDialogs } from '../../components/index.js';
import { useServices } from '../../context/services.js';
import { useText } from '../../context/text.js';

export function SyncNowButton() {
  const { t, format } = useText();
  const { sync, session, signal } = useServices();
  const dialogs = useDialogs();
  const [busy, setBusy] = useState(false);

  async function syncNow() {
    setBusy(true);
    const [synced] = await Promise.all([sync.getState().syncNow(), session.getState().check()]);
    if (signal.aborted) return;
    setBusy(false);
    dialogs.toast(synced ? t('settings.synced') : format.error({ code: sync.getState().problem }));
  }

  return <Button icon="sync" label={t('settings.syncNow')} busy={busy} onPress={syncNow} />;
}

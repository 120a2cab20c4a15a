import { useEffect, useEffectEvent } from 'react';
import { useDialogs } from '../../components/index.js';
import { useAppStore, useServices } from '../../context/services.js';
import { useText } from '../../context/text.js';

export function LostWorkAlert() {
  const { t } = useText();
  const dialogs = useDialogs();
  const { session, sync } = useServices();
  const open = useAppStore('session', ({ status }) => status === 'open');
  const due = useAppStore('sync', ({ lostWork }) => lostWork) && open;

  const tell = useEffectEvent(async () => {
    await dialogs.inform({ title: t('unsynced.lostTitle'), message: t('unsynced.lostMessage') });
    // The lock closes dialogs unread.
    if (session.getState().status === 'open') sync.getState().acknowledgeLoss();
  });
  useEffect(() => {
    if (due) tell();
  }, [due]);
  return null;
}

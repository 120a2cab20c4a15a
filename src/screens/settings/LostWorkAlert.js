import { useEffect, useEffectEvent } from 'react';
import { useDialogs } from '../../components/index.js';
import {
  useSession,
  useSessionStore,
  useSync,
  useSyncActions,
  useText,
} from '../../context/stores.js';

export function LostWorkAlert() {
  const { t } = useText();
  const dialogs = useDialogs();
  const session = useSessionStore();
  const syncActions = useSyncActions();
  const open = useSession(({ status }) => status === 'open');
  const due = useSync(({ lostWork }) => lostWork) && open;

  const tell = useEffectEvent(async () => {
    await dialogs.inform({ title: t('unsynced.lostTitle'), message: t('unsynced.lostMessage') });
    // Locking the app also closes the dialog. The loss then stays unacknowledged, and shows again.
    if (session.getState().status === 'open') syncActions.acknowledgeLoss();
  });
  useEffect(() => {
    if (due) tell();
  }, [due]);
  return null;
}

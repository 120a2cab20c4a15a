import { ActivityIndicator } from 'react-native';
import { colors, Row, useBusy, useDialogs } from '../../components/index.js';
import {
  useSessionActions,
  useSessionStore,
  useSyncActions,
  useSyncStore,
  useText,
} from '../../context/stores.js';

export function SignOutRow() {
  const { t } = useText();
  const dialogs = useDialogs();
  const session = useSessionStore();
  const sessionActions = useSessionActions();
  const sync = useSyncStore();
  const syncActions = useSyncActions();
  const [busy, whileBusy] = useBusy();
  const unsynced = () => sync.getState().pending + sync.getState().rejected.length;

  async function askAboutUnsynced(title) {
    const count = unsynced();
    const send = {
      value: 'send',
      icon: 'cloud-upload-outline',
      label: t('signOut.send', { count }),
    };
    const lose = {
      value: 'lose',
      icon: 'trash-outline',
      label: t('signOut.lose', { count }),
      danger: true,
    };
    const choice = await dialogs.choose({
      title: t(title, { count }),
      message: t('signOut.warning'),
      options: sync.getState().pending ? [send, lose] : [lose],
    });
    if (choice !== 'send') return choice === 'lose';
    await whileBusy(syncActions.syncNow);
    return (
      unsynced() === 0 ||
      (session.getState().status === 'open' && askAboutUnsynced('signOut.notSent'))
    );
  }

  async function signOut() {
    const confirmed = unsynced()
      ? await askAboutUnsynced('signOut.unsynced')
      : await dialogs.confirm({
          title: t('signOut.question'),
          message: t('signOut.warning'),
          confirmLabel: t('signOut.label'),
        });
    if (confirmed) await whileBusy(sessionActions.signOut);
  }

  return (
    <Row
      icon="log-out-outline"
      tone="danger"
      title={t('signOut.label')}
      trailing={busy && <ActivityIndicator aria-hidden color={colors.cream} />}
      disabled={busy}
      onPress={signOut}
    />
  );
}

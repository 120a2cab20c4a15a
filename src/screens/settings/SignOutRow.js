import { Row, useBusy, useDialogs } from '../../components/index.js';
import { useSessionActions, useSyncActions, useSyncStore, useText } from '../../context/stores.js';

export function SignOutRow() {
  const { t } = useText();
  const dialogs = useDialogs();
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
    // Whoever stops waiting has other things to do, and must not be signed out in the middle of them.
    if (!(await dialogs.attempt(() => dialogs.waitFor(syncActions.syncNow())))) return false;
    return unsynced() === 0 || askAboutUnsynced('signOut.notSent');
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
      trailing={null}
      busy={busy}
      onPress={signOut}
    />
  );
}

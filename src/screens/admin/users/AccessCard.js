import { password as passwordSchema } from '../../../../domain/schemas/accounts.js';
import { Card, Row, useDialogs } from '../../../components/index.js';
import { useApi, useDevice, useSession, useText } from '../../../context/stores.js';
import { suggestPassword } from './suggestPassword.js';
import { AS_TYPED } from './UserFields.js';

/** What an admin does to an account at once, without saving the form. */
export function AccessCard({ user, onChanged }) {
  const { t, format } = useText();
  const api = useApi();
  const device = useDevice();
  const me = useSession(({ user }) => user);
  const dialogs = useDialogs();
  const { id, username, displayName: name, active, lastSyncAt } = user;
  const send = (fields) => dialogs.attempt(() => api.patch(`/admin/users/${id}`, fields));

  async function resetPassword() {
    const password = await dialogs.prompt({
      title: t('admin.users.reset'),
      message: t('admin.users.resetMessage', { name }),
      label: t('admin.users.newPassword'),
      confirmLabel: t('admin.users.resetConfirm'),
      initial: suggestPassword(device.ids.next()),
      schema: passwordSchema,
      ...AS_TYPED,
    });
    if (!password || !(await send({ password }))) return;
    const message = t('admin.users.handOver', { username, password });
    dialogs.inform({ title: t('admin.users.resetDone'), message });
  }

  async function switchTo(wanted) {
    if (!(await send({ active: wanted }))) return;
    dialogs.toast(t(wanted ? 'admin.users.nowEnabled' : 'admin.users.nowDisabled', { name }));
    onChanged();
  }

  async function disable() {
    const confirmed = await dialogs.confirm({
      title: t('admin.users.disableTitle'),
      message: t('admin.users.disableMessage', { name }),
      confirmLabel: t('admin.users.disableConfirm'),
    });
    if (confirmed) await switchTo(false);
  }

  return (
    <Card title={t('admin.users.access')}>
      <Row
        icon="sync"
        title={t('admin.users.lastSync')}
        subtitle={lastSyncAt ? format.dateTime(lastSyncAt) : t('admin.users.neverSynced')}
      />
      {id !== me.id && <Row icon="key" title={t('admin.users.reset')} onPress={resetPassword} />}
      {active ? (
        <Row icon="ban" tone="danger" title={t('admin.users.disable')} onPress={disable} />
      ) : (
        <Row
          icon="checkmark-circle"
          tone="ready"
          title={t('admin.users.enable')}
          onPress={() => switchTo(true)}
        />
      )}
    </Card>
  );
}

import { useRef } from 'react';
import { password as passwordSchema } from '../../../../domain/schemas/accounts.js';
import { Card, Row, useDialogs } from '../../../components/index.js';
import { useApi, useDevice, useSession, useText } from '../../../context/stores.js';
import { useServerChange } from '../../shared/useServerChange.js';
import { suggestPassword } from './suggestPassword.js';
import { AS_TYPED } from './UserFields.js';

/** What an admin does to an account at once, without saving the form. */
export function AccessCard({ user, onChanged, onIssued }) {
  const { t, format } = useText();
  const api = useApi();
  const answerTo = useServerChange();
  const device = useDevice();
  const me = useSession(({ user }) => user);
  const dialogs = useDialogs();
  const { id, displayName: name, active, lastSyncAt } = user;
  // A reset that got no answer may have worked, so the next try repeats it.
  const tried = useRef(null);
  const send = (fields, changeId) =>
    dialogs.attempt(() =>
      answerTo(api.patch(`/admin/users/${id}`, fields, { query: { changeId } })),
    );

  function setPassword(password) {
    tried.current = { password, changeId: tried.current?.changeId ?? device.ids.next() };
    return send({ password }, tried.current.changeId);
  }

  async function resetPassword() {
    const password = await dialogs.prompt({
      title: t('admin.users.reset'),
      message: t('admin.users.resetMessage', { name }),
      label: t('admin.users.newPassword'),
      confirmLabel: t('admin.users.resetConfirm'),
      initial: tried.current?.password ?? suggestPassword(device.ids.next()),
      schema: passwordSchema,
      save: setPassword,
      ...AS_TYPED,
    });
    if (!password) return;
    tried.current = null;
    onIssued({ ...user, password, title: t('admin.users.resetDone') });
  }

  async function switchTo(wanted) {
    // A lost device that has stayed offline must not get back in with its account.
    if (!(await send({ active: wanted, endSignIns: wanted }))) return;
    dialogs.toast(t(wanted ? 'admin.users.nowEnabled' : 'admin.users.nowDisabled', { name }));
    onChanged();
  }

  async function disable() {
    const isOwn = id === me.id;
    const confirmed = await dialogs.confirm({
      title: t(isOwn ? 'admin.users.disableOwnTitle' : 'admin.users.disableTitle'),
      message: t(isOwn ? 'admin.users.disableOwnMessage' : 'admin.users.disableMessage', { name }),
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

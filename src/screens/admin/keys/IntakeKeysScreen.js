import { useState } from 'react';
import { KEY_KINDS, newKey } from '../../../../domain/schemas/accounts.js';
import { Screen, useDialogs } from '../../../components/index.js';
import { useApi, useRevocationActions, useText } from '../../../context/stores.js';
import { asUnconfirmed } from '../../../services/unconfirmed.js';
import { AwaitingServer, OutdatedNotice } from '../../shared/ServerState.js';
import { useServerList } from '../../shared/useServerData.js';
import { IssuedKeyCard } from './IssuedKeyCard.js';
import { KeyCard } from './KeyCard.js';

export function IntakeKeysScreen() {
  const { t } = useText();
  const api = useApi();
  const dialogs = useDialogs();
  const revocations = useRevocationActions();
  const server = useServerList('/admin/keys');
  const [issued, setIssued] = useState(null);

  async function issue(kind) {
    const name = await dialogs.prompt({
      title: t(`admin.keys.${kind}.issue`),
      label: t('admin.keys.name'),
      initial: t(`admin.keys.${kind}.example`),
      confirmLabel: t('admin.keys.issue'),
      schema: newKey.shape.name,
    });
    if (!name) return;
    await dialogs.attempt(async () =>
      setIssued(await api.post('/admin/keys', { name, kind }).catch(asUnconfirmed)),
    );
    server.reload();
  }

  async function revoke({ id, name, kind }) {
    const confirmed = await dialogs.confirm({
      title: t('admin.keys.revokeTitle', { name }),
      message: t(`admin.keys.${kind}.revoked`),
      confirmLabel: t('admin.keys.revoke'),
    });
    if (!confirmed) return;
    await dialogs.attempt(() => api.delete(`/admin/keys/${id}`).catch(asUnconfirmed));
    revocations.compare();
    server.reload();
  }

  if (issued) {
    return (
      <Screen title={t('admin.keys.issued')}>
        <IssuedKeyCard issued={issued} onDone={() => setIssued(null)} />
      </Screen>
    );
  }
  return (
    <Screen title={t('admin.areas.keys')} subtitle={t('admin.hints.keys')}>
      <OutdatedNotice {...server} />
      {server.data ? (
        KEY_KINDS.map((kind) => (
          <KeyCard
            key={kind}
            kind={kind}
            keys={server.data.keys.filter((key) => key.kind === kind)}
            onIssue={() => issue(kind)}
            onRevoke={revoke}
          />
        ))
      ) : (
        <AwaitingServer {...server} />
      )}
    </Screen>
  );
}

import { useRef, useState } from 'react';
import { KEY_KINDS, newKey } from '../../../../domain/schemas/accounts.js';
import { Screen, useDialogs } from '../../../components/index.js';
import { useApi, useDevice, useText } from '../../../context/stores.js';
import { AwaitingServer, OutdatedNotice } from '../../shared/ServerState.js';
import { useServerChange } from '../../shared/useServerChange.js';
import { useServerList } from '../../shared/useServerData.js';
import { IssuedKeyCard } from './IssuedKeyCard.js';
import { KeyCard } from './KeyCard.js';

function unlessRevoked(error) {
  if (error.code !== 'not_found') throw error;
}

export function IntakeKeysScreen() {
  const { t } = useText();
  const api = useApi();
  const answerTo = useServerChange();
  const { ids } = useDevice();
  const dialogs = useDialogs();
  const server = useServerList('/admin/keys');
  const [issued, setIssued] = useState(null);
  // A request that got no answer may have made a key, so the next try asks for that one.
  const changeId = useRef(null);

  async function requestKey(fields) {
    changeId.current ??= ids.next();
    const options = { query: { changeId: changeId.current }, expects: 'secret' };
    setIssued(await answerTo(api.post('/admin/keys', fields, options)));
    changeId.current = null;
  }

  async function issue(kind) {
    await dialogs.prompt({
      title: t(`admin.keys.${kind}.issue`),
      label: t('admin.keys.name'),
      initial: t(`admin.keys.${kind}.example`),
      confirmLabel: t('admin.keys.issue'),
      schema: newKey.shape.name,
      save: (name) => dialogs.attempt(() => requestKey({ name, kind })),
    });
    server.reload();
  }

  async function revoke({ id, name, kind }) {
    const confirmed = await dialogs.confirm({
      title: t('admin.keys.revokeTitle', { name }),
      message: t(`admin.keys.${kind}.revoked`),
      confirmLabel: t('admin.keys.revoke'),
    });
    if (!confirmed) return;
    await dialogs.attempt(() => answerTo(api.delete(`/admin/keys/${id}`)).catch(unlessRevoked));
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

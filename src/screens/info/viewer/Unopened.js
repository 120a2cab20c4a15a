import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { Button, EmptyState, useDialogs } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

function Locked({ viewing }) {
  const { t } = useText();
  const dialogs = useDialogs();

  async function askPassword() {
    const password = await dialogs.prompt({
      title: t(viewing.password ? 'viewer.wrongPassword' : 'viewer.locked'),
      label: t('viewer.password'),
      confirmLabel: t('viewer.open'),
      schema: z.string().min(1).max(200),
      secret: true,
    });
    if (password) viewing.reopen({ password });
  }
  const askAtOnce = useEffectEvent(askPassword);
  useEffect(() => {
    askAtOnce();
  }, []);

  return (
    <EmptyState icon="lock-closed" title={t('errors.document_locked')}>
      <Button label={t('viewer.enterPassword')} onPress={askPassword} />
    </EmptyState>
  );
}

/** Says why a file does not open, and offers the way on. */
export function Unopened({ problem, viewing }) {
  const { t, format } = useText();
  if (problem.code === 'document_locked') return <Locked viewing={viewing} />;
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('viewer.cannotOpen')}
      message={format.error(problem)}
    >
      <Button label={t('common.retry')} onPress={() => viewing.reopen()} />
    </EmptyState>
  );
}

import { useState } from 'react';
import { pdfOfSlips } from '../../../../domain/roster/slips.js';
import { Button, EmptyState, Notice, Screen, useLeaveGuard } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { useShareSecret } from '../useShareSecret.js';

/** The end of an import: the passwords, as a PDF that only this screen holds. */
export function RosterSlips({ made: { users, slips, problems }, onFinish }) {
  const { t } = useText();
  const shareSecret = useShareSecret('cordon-slips.pdf');
  const [shared, setShared] = useState(false);
  const leave = useLeaveGuard(true, {
    title: t('roster.leaveTitle'),
    message: t('roster.leaveMessage'),
    confirmLabel: t('admin.secret.leave'),
  });

  async function share() {
    const bytes = pdfOfSlips(slips);
    if (await shareSecret(bytes, { mime: 'application/pdf', title: t('roster.slips') }))
      setShared(true);
  }

  async function finish() {
    await onFinish();
    leave();
  }

  const footer = (
    <>
      <Button
        variant={shared ? 'secondary' : 'primary'}
        icon="print"
        label={t('roster.share')}
        onPress={share}
      />
      {shared && <Button icon="checkmark" label={t('common.done')} onPress={finish} />}
    </>
  );
  return (
    <Screen title={t('roster.slips')} footer={footer}>
      <EmptyState
        icon="checkmark-circle"
        tone="ready"
        title={t('roster.created', { count: users.length })}
        message={t('roster.slipsHint')}
      />
      {problems.length > 0 && <Notice message={t('roster.skipped', { count: problems.length })} />}
      <Notice icon="key" message={t('roster.onlyOnce')} />
    </Screen>
  );
}

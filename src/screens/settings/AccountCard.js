import { Card, LinkRow, Row, ToggleRow, useDialogs } from '../../components/index.js';
import {
  useDevice,
  useSession,
  useSettings,
  useSettingsActions,
  useText,
} from '../../context/stores.js';
import { HOLD_HOURS, LOCK_AFTER_MINUTES } from '../../services/session/lock.js';
import { SignOutRow } from './SignOutRow.js';

export function AccountCard() {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const device = useDevice();
  const { user, organization, unlockUntil } = useSession();
  const { biometricLock } = useSettings();
  const { change } = useSettingsActions();

  async function setLock(on) {
    if (!on || (await device.biometrics.available())) change({ biometricLock: on });
    else dialogs.inform({ title: t('settings.lock'), message: t('settings.noScreenLock') });
  }

  return (
    <Card title={t('settings.account')}>
      <Row
        icon="person-outline"
        title={user.displayName}
        subtitle={`${t(`role.${user.role}`)} · ${organization.name}`}
      />
      <Row
        icon="calendar-outline"
        title={t('settings.offlineUnlock')}
        subtitle={t('settings.offlineUnlockHint', { date: format.date(unlockUntil) })}
      />
      <ToggleRow
        icon="finger-print"
        title={t('settings.lock')}
        subtitle={t('settings.lockHint', { minutes: LOCK_AFTER_MINUTES, hours: HOLD_HOURS })}
        value={biometricLock}
        onChange={setLock}
      />
      <LinkRow icon="key-outline" title={t('settings.password.title')} to="Password" />
      <SignOutRow />
    </Card>
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { credentials } from '../../../domain/schemas/accounts.js';
import { Button, Caption, Notice, useBackButton, useSchemaForm } from '../../components/index.js';
import { useSession, useSessionActions, useText } from '../../context/stores.js';
import { Gate, PasswordEntry } from './Gate.js';
import { SignInScreen } from './SignInScreen.js';
import { WaitingAlarms } from './WaitingAlarms.js';

const schema = credentials.pick({ password: true });

function PasswordUnlock() {
  const { t, format } = useText();
  const { unlockWithPassword } = useSessionActions();
  const form = useSchemaForm(schema, { password: '' });
  const submit = form.handleSubmit(({ password }) =>
    unlockWithPassword(password).catch((error) => {
      const message = error.code === 'offline' ? t('auth.tooManyOffline') : format.error(error);
      form.setError('password', { message }, { shouldFocus: true });
    }),
  );
  return <PasswordEntry autoFocus form={form} label={t('auth.unlock')} onSubmit={submit} />;
}

export function UnlockScreen() {
  const { t, format } = useText();
  const { user, organization, unlockUntil } = useSession();
  const { unlock } = useSessionActions();
  const [outcome, setOutcome] = useState(null);
  const [typing, setTyping] = useState(false);
  const [switching, setSwitching] = useState(false);

  const prompt = () =>
    unlock(t('auth.unlockPrompt')).then((answer) => {
      setOutcome(answer);
      setTyping(answer === 'unavailable');
    });
  const promptAtOnce = useEffectEvent(prompt);
  useEffect(() => {
    Keyboard.dismiss();
    promptAtOnce();
  }, []);
  // Always takes the back button, which would otherwise reach the screens under the lock.
  useBackButton(true, () => (switching ? setSwitching(false) : setTyping(false)));

  if (switching) return <SignInScreen onCancel={() => setSwitching(false)} />;
  if (!user) return null;
  return (
    <Gate subtitle={`${user.displayName} · ${organization.name}`}>
      <WaitingAlarms />
      {['failed', 'unavailable'].includes(outcome) && <Notice message={t(`auth.${outcome}`)} />}
      {typing && <PasswordUnlock />}
      <Button
        variant={typing ? 'bare' : 'primary'}
        icon="finger-print"
        label={t(typing ? 'auth.useDeviceLock' : 'auth.unlock')}
        onPress={prompt}
      />
      {!typing && (
        <Button
          variant="dark"
          icon="key-outline"
          label={t('auth.usePassword')}
          onPress={() => setTyping(true)}
        />
      )}
      <Button
        variant="bare"
        icon="people-outline"
        label={t('auth.otherAccount')}
        onPress={() => setSwitching(true)}
      />
      <Caption center>{t('auth.offlineUntil', { date: format.date(unlockUntil) })}</Caption>
    </Gate>
  );
}

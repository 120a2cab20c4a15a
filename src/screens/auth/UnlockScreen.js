import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, Notice, Text, useBackButton } from '../../components/index.js';
import { useSession, useSessionActions } from '../../context/stores.js';
import { useText } from '../../context/text.js';
import { Gate } from './Gate.js';
import { PasswordUnlock } from './PasswordUnlock.js';
import { SignInScreen } from './SignInScreen.js';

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
  // Otherwise the button would reach the screens under the lock.
  useBackButton(true, () => (switching ? setSwitching(false) : setTyping(false)));

  if (switching) return <SignInScreen onCancel={() => setSwitching(false)} />;
  if (!user) return null;
  return (
    <Gate subtitle={`${user.displayName} · ${organization.name}`}>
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
      <Text variant="caption" tone="muted" center>
        {t('auth.offlineUntil', { date: format.date(unlockUntil) })}
      </Text>
    </Gate>
  );
}

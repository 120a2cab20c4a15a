import { useState } from 'react';
import { credentials } from '../../../domain/schemas/accounts.js';
import { Button, Caption, FormField, Notice, useSchemaForm } from '../../components/index.js';
import {
  useDevice,
  useSession,
  useSessionActions,
  useSessionStore,
  useText,
} from '../../context/stores.js';
import { Gate, PasswordEntry } from './Gate.js';

/** With `onCancel`, it offers another account in place of a locked one. */
export function SignInScreen({ onCancel }) {
  const { t, format } = useText();
  const session = useSessionStore();
  const sessionActions = useSessionActions();
  const device = useDevice();
  const notice = useSession((state) => state.notice);
  const [failure, setFailure] = useState(null);
  const form = useSchemaForm(credentials, {
    login: onCancel ? '' : session.getState().login,
    password: '',
  });
  const { control, handleSubmit, setFocus, formState } = form;

  const submit = handleSubmit(async (typed) => {
    setFailure(null);
    try {
      await sessionActions.signIn(typed);
    } catch (error) {
      device.haptics.warning();
      const code = error.details?.untrusted ? 'untrusted_server' : 'sign_in_offline';
      setFailure(error.code === 'offline' ? { code } : error);
    }
  });

  const problem = failure ?? (notice && { code: notice });
  const tone = failure || notice === 'account_inactive' ? 'danger' : 'warning';
  return (
    <Gate subtitle={t('auth.tagline')}>
      {problem && <Notice tone={tone} message={format.error(problem)} />}
      {onCancel && !problem && <Notice message={t('auth.otherAccountWarning')} />}
      <FormField
        cream
        control={control}
        name="login"
        label={t('auth.login')}
        icon="person-outline"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordEntry form={form} label={t('auth.signIn')} onSubmit={submit} />
      {onCancel && (
        <Button
          variant="bare"
          label={t('common.cancel')}
          disabled={formState.isSubmitting}
          onPress={onCancel}
        />
      )}
      <Caption center>{t('auth.issued')}</Caption>
    </Gate>
  );
}

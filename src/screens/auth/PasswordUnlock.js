import { credentials } from '../../../domain/schemas/accounts.js';
import { Button, FormField, useSchemaForm } from '../../components/index.js';
import { useSessionActions } from '../../context/stores.js';
import { useText } from '../../context/text.js';

const schema = credentials.pick({ password: true });

export function PasswordUnlock() {
  const { t, format } = useText();
  const { unlockWithPassword } = useSessionActions();
  const { control, handleSubmit, setError, formState } = useSchemaForm(schema, { password: '' });
  const submit = handleSubmit(({ password }) =>
    unlockWithPassword(password).catch((error) => {
      const message = error.code === 'offline' ? t('auth.tooManyOffline') : format.error(error);
      setError('password', { message }, { shouldFocus: true });
    }),
  );
  return (
    <>
      <FormField
        cream
        secret
        autoFocus
        control={control}
        name="password"
        label={t('auth.password')}
        icon="lock-closed-outline"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        variant="dark"
        label={t('auth.unlock')}
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}

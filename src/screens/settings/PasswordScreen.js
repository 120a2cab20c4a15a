import { useState } from 'react';
import { PASSWORD_MIN, passwordChange } from '../../../domain/schemas/accounts.js';
import {
  Button,
  Caption,
  FormField,
  Notice,
  Screen,
  useDialogs,
  useLeaveGuard,
  useSchemaForm,
} from '../../components/index.js';
import { useDevice, useOnline, useSessionActions, useText } from '../../context/stores.js';
import { useServerChange } from '../shared/useServerChange.js';

const schema = passwordChange
  .extend({ repeated: passwordChange.shape.currentPassword })
  .refine((typed) => typed.repeated === typed.newPassword, {
    path: ['repeated'],
    params: { key: 'settings.password.differs' },
  });

export function PasswordScreen() {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const sessionActions = useSessionActions();
  const answerTo = useServerChange();
  const device = useDevice();
  const online = useOnline();
  const [failure, setFailure] = useState(null);
  const { control, handleSubmit, setError, setFocus, formState } = useSchemaForm(schema, {
    currentPassword: '',
    newPassword: '',
    repeated: '',
  });
  const leave = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async ({ repeated, ...passwords }) => {
    setFailure(null);
    try {
      await answerTo(sessionActions.changePassword(passwords));
      device.haptics.success();
      dialogs.toast(t('settings.password.changed'));
      leave();
    } catch (error) {
      if (error.code !== 'wrong_password') setFailure(error);
      else setError('currentPassword', { message: format.error(error) }, { shouldFocus: true });
    }
  });

  const field = (name, next) => ({
    secret: true,
    control,
    name,
    label: t(`settings.password.${name}`),
    autoComplete: name === 'currentPassword' ? 'current-password' : 'new-password',
    enterKeyHint: next ? 'next' : 'done',
    submitBehavior: 'submit',
    onSubmitEditing: next ? () => setFocus(next) : submit,
  });

  return (
    <Screen
      title={t('settings.password.title')}
      footer={
        <Button
          icon="checkmark"
          label={t('common.save')}
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      {failure && <Notice tone="danger" message={format.error(failure)} />}
      {!failure && !online && (
        <Notice icon="cloud-offline" message={t('settings.password.offline')} />
      )}
      <FormField {...field('currentPassword', 'newPassword')} />
      <FormField
        {...field('newPassword', 'repeated')}
        hint={t('form.leastCharacters', { limit: PASSWORD_MIN })}
      />
      <FormField {...field('repeated')} />
      <Caption>{t('settings.password.otherDevices')}</Caption>
    </Screen>
  );
}

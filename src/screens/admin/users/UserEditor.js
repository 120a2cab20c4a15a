import pick from 'lodash/pick.js';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { newUser, userProfile } from '../../../../domain/schemas/accounts.js';
import { Button, layouts, Scroller, useDialogs, useSchemaForm } from '../../../components/index.js';
import { useApi, useDevice, useText } from '../../../context/stores.js';
import { useServerChange } from '../../shared/useServerChange.js';
import { AccessCard } from './AccessCard.js';
import { suggestPassword } from './suggestPassword.js';
import { UserFields } from './UserFields.js';

const BLANK = { displayName: '', username: '', email: '', role: 'member' };

/** Creates an account or, given a `user`, changes that one. */
export function UserEditor({ user, onDirty, onSaved, onAccessChanged, onIssued }) {
  const { t, format } = useText();
  const api = useApi();
  const answerTo = useServerChange();
  const device = useDevice();
  const dialogs = useDialogs();
  const [blank] = useState(() => ({ ...BLANK, password: suggestPassword(device.ids.next()) }));
  const [changeId] = useState(() => device.ids.next());
  const values = user ? { ...pick(user, Object.keys(BLANK)), email: user.email ?? '' } : blank;
  // Untouched inputs follow the server: another admin's change, or one that got no answer.
  const form = useSchemaForm(user ? userProfile : newUser, values, {
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;

  useEffect(() => {
    onDirty?.(isDirty);
    return () => onDirty?.(false);
  }, [onDirty, isDirty]);

  async function create(fields) {
    await answerTo(api.post('/admin/users', fields, { query: { changeId } }));
    onIssued({ ...fields, title: t('admin.users.created') });
  }

  async function change(fields) {
    await answerTo(api.patch(`/admin/users/${user.id}`, pick(fields, Object.keys(dirtyFields))));
    dialogs.toast(t('admin.users.saved'));
  }

  const submit = form.handleSubmit((fields) =>
    dialogs.attempt(async () => {
      try {
        await (user ? change(fields) : create(fields));
      } catch (error) {
        if (error.code !== 'login_taken') throw error;
        form.setError(error.details.field, { message: format.error(error) }, { shouldFocus: true });
        return;
      }
      device.haptics.success();
      onSaved();
    }),
  );

  return (
    <View style={layouts.pane}>
      <Scroller contentContainerStyle={layouts.cards}>
        {user && <AccessCard user={user} onChanged={onAccessChanged} onIssued={onIssued} />}
        <UserFields control={form.control} withPassword={!user} />
      </Scroller>
      <Button
        icon="checkmark"
        label={t(user ? 'common.save' : 'admin.users.create')}
        busy={isSubmitting}
        disabled={Boolean(user) && !isDirty}
        onPress={submit}
      />
    </View>
  );
}

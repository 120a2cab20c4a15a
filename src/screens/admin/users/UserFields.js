import { useWatch } from 'react-hook-form';
import { ROLES } from '../../../../domain/roles.js';
import { Caption, Card, FormChoice, FormField } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

/** For another user's login: the keyboard must neither correct it nor fill in the admin's own. */
export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

export function UserFields({ control, withPassword }) {
  const { t } = useText();
  const role = useWatch({ control, name: 'role' });
  const field = (name) => ({ control, name, label: t(`admin.users.${name}`), ...AS_TYPED });
  return (
    <Card padded title={t('admin.users.account')}>
      <FormField {...field('displayName')} autoCapitalize="words" />
      <FormField {...field('username')} />
      <FormField {...field('email')} inputMode="email" />
      {withPassword && <FormField {...field('password')} hint={t('admin.users.passwordHint')} />}
      <FormChoice
        control={control}
        name="role"
        label={t('admin.users.role')}
        options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
      />
      <Caption>{t(`admin.users.rights.${role}`)}</Caption>
    </Card>
  );
}

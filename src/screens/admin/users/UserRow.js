import { View } from 'react-native';
import { layouts, Row, Tag } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

export const ROLE_ICONS = { member: 'person', commander: 'ribbon', admin: 'shield-checkmark' };
export const OVERDUE_MS = 14 * 24 * 3600_000;

function StateTag({ user: { active, lastSyncAt }, now }) {
  const { t, format } = useText();
  if (!active) return <Tag tone="danger" icon="ban" label={t('admin.users.disabled')} />;
  if (!lastSyncAt) return <Tag label={t('admin.users.neverSynced')} />;
  const overdue = now - Date.parse(lastSyncAt) > OVERDUE_MS;
  return (
    <Tag
      tone={overdue ? 'warning' : 'ready'}
      icon={overdue ? 'time' : 'checkmark-circle'}
      label={t('admin.users.synced', { age: format.age(lastSyncAt, now) })}
    />
  );
}

export function UserRow({ user, now, ...props }) {
  const { t } = useText();
  return (
    <Row
      icon={ROLE_ICONS[user.role]}
      tone={user.active ? 'plain' : 'muted'}
      title={user.displayName}
      subtitle={`${t(`role.${user.role}`)} · ${user.username}`}
      {...props}
    >
      <View style={layouts.below}>
        <StateTag user={user} now={now} />
      </View>
    </Row>
  );
}

import { Row, Text } from '../../../components/index.js';
import { useText } from '../../../context/text.js';
import { AREAS } from '../home/areas.js';

const TAKES_AWAY = ['deleted', 'disabled', 'revoked'];

export function EntryRow({ entry: { action, details, actorName, at } }) {
  const { t, format } = useText();
  const [area, verb] = action.split('.');
  const { name, role, count = 1 } = details;
  const title = t([`admin.record.${action}`, 'admin.record.other'], {
    count,
    amount: format.number(count),
    role: role && t(`role.${role}`),
  });
  return (
    <Row
      icon={AREAS[area]?.icon ?? 'folder'}
      iconTone={TAKES_AWAY.includes(verb) ? 'danger' : 'plain'}
      title={title}
    >
      {name ? <Text numberOfLines={2}>{name}</Text> : null}
      <Text variant="caption" tone="muted">
        {`${format.time(at)} · ${actorName ?? t('admin.record.operator')}`}
      </Text>
    </Row>
  );
}

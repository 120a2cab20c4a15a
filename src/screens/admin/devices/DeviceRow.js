import { View } from 'react-native';
import { layouts, Row, Tag } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { OVERDUE_MS } from '../users/UserRow.js';

const isOverdue = ({ lastSeenAt }, now) => now - Date.parse(lastSeenAt) > OVERDUE_MS;

export const needsAttention = (device, now) =>
  device.active && (!device.ready || device.unsent > 0 || isOverdue(device, now));

function stateOf({ active, ready }, t) {
  if (!active) return { tone: 'danger', icon: 'ban', label: t('admin.users.disabled') };
  if (ready) return { tone: 'ready', icon: 'checkmark-circle', label: t('devices.ready') };
  return { tone: 'warning', icon: 'warning', label: t('devices.notReady') };
}

export function DeviceRow({ device, now }) {
  const { t, format } = useText();
  const { displayName, username, appVersion: version, unsent, firstSeenAt, lastSeenAt } = device;
  return (
    <Row
      icon="phone-portrait"
      title={displayName}
      subtitle={t('devices.facts', { username, version, date: format.date(firstSeenAt) })}
    >
      <View style={layouts.tags}>
        <Tag {...stateOf(device, t)} />
        {unsent > 0 && (
          <Tag
            tone="warning"
            icon="cloud-upload"
            label={t('devices.unsent', { number: format.number(unsent) })}
          />
        )}
        <Tag
          tone={isOverdue(device, now) ? 'warning' : 'muted'}
          icon="time"
          label={t('devices.contact', { age: format.age(lastSeenAt, now) })}
        />
      </View>
    </Row>
  );
}

import { StyleSheet, View } from 'react-native';
import { runningS, summaryOf } from '../../../domain/situation/incident.js';
import { Caption, centered, colors, Icon, Row, Tag, Text } from '../../components/index.js';
import { useIncident, useText } from '../../context/stores.js';
import { markSize, pinColors } from '../../services/incidents/incidentLayer.js';
import { syncStateOf } from '../../services/sync/syncState.js';
import { SyncTag } from '../shared/SyncTag.js';
import { IncidentTags } from './IncidentTags.js';
import { useIsAssigned, useMark } from './triageHooks.js';

const PIN_RADIUS = 23;
const CLOSED = { ground: colors.background, ink: colors.muted };

/** The incident's pin, as the map draws it. */
function Pin({ incident, mark }) {
  const assigned = useIsAssigned()(incident);
  const open = incident.status === 'active';
  const { ground, ink } = open ? pinColors(incident, assigned) : CLOSED;
  const fontSize = markSize(mark, PIN_RADIUS - 5);
  return (
    <View
      aria-hidden
      style={[styles.pin, { backgroundColor: ground, borderColor: open ? ink : ground }]}
    >
      {mark ? (
        <Text variant="strong" tight style={{ color: ink, fontSize }}>
          {mark}
        </Text>
      ) : (
        <Icon name={open ? 'flame' : 'checkmark-done'} color={ink} />
      )}
    </View>
  );
}

export function IncidentRow({ incident, now, ...props }) {
  const { t, format } = useText();
  const chosen = useIncident(({ active }) => active?.id === incident.id);
  const mark = useMark(incident);
  const { createdAt, message, title } = incident;
  const open = incident.status === 'active';
  return (
    <Row
      leading={<Pin incident={incident} mark={mark} />}
      title={title}
      accessibilityHint={mark ? t('incident.number', { mark }) : undefined}
      subtitle={summaryOf(incident)}
      trailing={
        <View style={styles.times}>
          <Text variant="label">{format.duration(runningS(incident, now))}</Text>
          <Caption>{open ? format.time(createdAt) : format.date(createdAt)}</Caption>
        </View>
      }
      {...props}
    >
      {open && message && message !== title ? (
        <Text variant="label" numberOfLines={1}>
          {message}
        </Text>
      ) : null}
      <IncidentTags incident={incident}>
        {chosen && <Tag tone="plain" icon="map" label={t('incident.onThisDevice')} />}
        {syncStateOf(incident) !== 'synced' && <SyncTag record={incident} />}
      </IncidentTags>
    </Row>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-end' },
  pin: {
    ...centered,
    width: 2 * PIN_RADIUS,
    height: 2 * PIN_RADIUS,
    borderRadius: PIN_RADIUS,
    borderWidth: 3,
  },
});

import { StyleSheet, View } from 'react-native';
import { isPlaced, runningS, summaryOf } from '../../../domain/situation/incident.js';
import { Caption, layouts, Row, Tag, Text } from '../../components/index.js';
import { useIncident, useText } from '../../context/stores.js';
import { syncStateOf } from '../../services/sync/syncState.js';
import { SyncTag } from '../shared/SyncTag.js';

export function IncidentRow({ incident, now, ...props }) {
  const { t, format } = useText();
  const chosen = useIncident(({ active }) => active?.id === incident.id);
  const open = incident.status === 'active';
  const tags = [
    chosen && <Tag key="chosen" tone="ready" icon="map" label={t('incident.onThisDevice')} />,
    open && !isPlaced(incident) && (
      <Tag key="unplaced" tone="warning" icon="help-circle" label={t('incident.unplaced')} />
    ),
    syncStateOf(incident) !== 'synced' && <SyncTag key="sync" record={incident} />,
  ].filter(Boolean);
  return (
    <Row
      icon={open ? 'flame' : 'checkmark-done'}
      iconTone={open ? 'danger' : 'muted'}
      title={incident.title}
      subtitle={summaryOf(incident)}
      trailing={
        <View style={styles.times}>
          <Text variant="label">{format.duration(runningS(incident, now))}</Text>
          <Caption>
            {open ? format.time(incident.createdAt) : format.date(incident.createdAt)}
          </Caption>
        </View>
      }
      {...props}
    >
      {tags.length > 0 && <View style={layouts.tags}>{tags}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-end' } });

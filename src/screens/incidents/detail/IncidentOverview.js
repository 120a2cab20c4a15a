import { ScrollView, StyleSheet, View } from 'react-native';
import { isPlaced, runningS } from '../../../../domain/situation/incident.js';
import {
  Caption,
  Card,
  layouts,
  Notice,
  space,
  Tag,
  Text,
  useNow,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { SyncTag } from '../../shared/SyncTag.js';
import { ConflictNotice } from '../../shared/ConflictNotice.js';
import { DispatchText } from '../../shared/DispatchText.js';
import { IncidentTags } from '../IncidentTags.js';
import { IncidentActions } from './IncidentActions.js';
import { RecordRows } from './RecordRows.js';
import { SituationPreview } from './SituationPreview.js';

function Fact({ label, value }) {
  return (
    <View>
      <Caption>{label}</Caption>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

export function IncidentOverview({ incident }) {
  const { t, format } = useText();
  const now = useNow();
  const open = incident.status === 'active';
  return (
    <>
      <ScrollView contentContainerStyle={layouts.stack}>
        <DispatchText incident={incident} />
        <SituationPreview incident={incident} />
        {open && !isPlaced(incident) && <Notice message={t('incident.unplacedHint')} />}
        <ConflictNotice about={incident.id} />
        <Card padded>
          <IncidentTags incident={incident}>
            <Tag
              tone={open ? 'danger' : 'muted'}
              icon={open ? 'flame' : 'checkmark-done'}
              label={t(`incident.status.${incident.status}`)}
            />
            <SyncTag record={incident} />
          </IncidentTags>
          <View style={styles.line}>
            <Fact label={t('incident.started')} value={format.dateTime(incident.createdAt)} />
            <Fact
              label={t(open ? 'incident.running' : 'incident.duration')}
              value={format.duration(runningS(incident, now))}
            />
          </View>
        </Card>
        <RecordRows incident={incident} />
      </ScrollView>
      <IncidentActions incident={incident} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
});

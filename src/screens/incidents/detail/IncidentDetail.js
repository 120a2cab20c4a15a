import { useState } from 'react';
import { View } from 'react-native';
import { summaryOf } from '../../../../domain/situation/incident.js';
import { Choice, EmptyState, layouts, Screen } from '../../../components/index.js';
import { useRecord, useText } from '../../../context/stores.js';
import { AwaitingServer } from '../../shared/ServerState.js';
import { useWholeIncident } from '../useWholeIncident.js';
import { IncidentLog } from './IncidentLog.js';
import { IncidentOverview } from './IncidentOverview.js';

export function IncidentDetail({ id }) {
  const { t } = useText();
  const incident = useRecord('incidents', id);
  const [part, setPart] = useState('overview');
  const { whole, ...fetching } = useWholeIncident(id);
  // An open incident shows what there is. The record of a closed one must not look complete too soon.
  if (!whole && incident?.status !== 'active') {
    return (
      <AwaitingServer
        {...fetching}
        offlineTitle={t('incident.older.notHere')}
        offlineMessage={t('incident.older.connect')}
      />
    );
  }
  if (!incident || incident.deleted)
    return <EmptyState icon="flame-outline" title={t('incident.gone')} />;

  const options = [
    { value: 'overview', icon: 'map-outline', label: t('incident.overview') },
    { value: 'log', icon: 'reader-outline', label: t('incident.log') },
  ];
  return (
    <View style={layouts.pane}>
      <Choice hideLabel label={incident.title} options={options} value={part} onChange={setPart} />
      {part === 'log' ? <IncidentLog incidentId={id} /> : <IncidentOverview incident={incident} />}
    </View>
  );
}

export function IncidentScreen({ route }) {
  const { t } = useText();
  const { id } = route.params;
  const incident = useRecord('incidents', id);
  return (
    <Screen
      title={incident?.title ?? t('shape.incident')}
      subtitle={incident && summaryOf(incident)}
      scroll={false}
    >
      <IncidentDetail key={id} id={id} />
    </Screen>
  );
}

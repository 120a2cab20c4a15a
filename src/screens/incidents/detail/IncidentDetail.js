import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { summaryOf } from '../../../../domain/situation/incident.js';
import { EmptyState, layouts, Screen, TitleBar } from '../../../components/index.js';
import { useRecord, useText } from '../../../context/stores.js';
import { AwaitingServer } from '../../shared/ServerState.js';
import { useMark } from '../triageHooks.js';
import { BoardPage } from '../board/Board.js';
import { Segment, Segments } from '../situation/Segments.js';
import { useWholeIncident } from '../useWholeIncident.js';
import { IncidentLog } from './IncidentLog.js';
import { IncidentOverview } from './IncidentOverview.js';

function IncidentDetail({ id }) {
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

  const parts = {
    overview: t('incident.overview'),
    units: t('board.title'),
    log: t('incident.log'),
  };
  return (
    <View style={layouts.pane}>
      <Segments label={incident.title}>
        {Object.entries(parts).map(([name, label]) => (
          <Segment key={name} label={label} chosen={name === part} onPress={() => setPart(name)} />
        ))}
      </Segments>
      {part === 'overview' && <IncidentOverview incident={incident} />}
      {part === 'units' && <BoardPage incidentId={id} />}
      {part === 'log' && <IncidentLog incidentId={id} />}
    </View>
  );
}

function useHeading(id) {
  const { t } = useText();
  const incident = useRecord('incidents', id);
  const mark = useMark(incident ?? {});
  const facts = [mark && t('incident.number', { mark }), incident && summaryOf(incident)];
  return {
    title: incident?.title ?? t('shape.incident'),
    subtitle: facts.filter(Boolean).join(' · '),
  };
}

/** An incident beside the list, under a title of its own. */
export function IncidentPane({ id }) {
  return (
    <View style={layouts.pane}>
      <TitleBar {...useHeading(id)} style={styles.flush} />
      <IncidentDetail key={id} id={id} />
    </View>
  );
}

export function IncidentScreen({ route }) {
  const { id } = route.params;
  return (
    <Screen {...useHeading(id)} scroll={false}>
      <IncidentDetail key={id} id={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({ flush: { paddingLeft: 0 } });

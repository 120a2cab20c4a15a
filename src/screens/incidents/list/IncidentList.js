import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy.js';
import unionBy from 'lodash/unionBy.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { wordsOf } from '../../../../domain/situation/incident.js';
import { byUrgency } from '../../../../domain/situation/triage.js';
import { filterByWords } from '../../../../domain/text.js';
import {
  Choice,
  EmptyState,
  layouts,
  Loading,
  Notice,
  RowList,
  SearchField,
  SplitView,
  useNow,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import {
  useCollection,
  useHasRole,
  useIncident,
  useOnline,
  useRecords,
  useText,
} from '../../../context/stores.js';
import { ConflictNotice } from '../../shared/ConflictNotice.js';
import { IncidentPane } from '../detail/IncidentDetail.js';
import { IncidentRow } from '../IncidentRow.js';
import { useIsAssigned } from '../triageHooks.js';
import { OlderIncidents } from './OlderIncidents.js';
import { useClosedOnServer } from './useClosedOnServer.js';

const STATUSES = ['active', 'closed'];
const SEARCH_FROM = 8;

/** Where the device holds an incident itself, that version counts. */
function useOfStatus(status, fromServer) {
  const onDevice = useCollection('incidents');
  const isAssigned = useIsAssigned();
  return useMemo(() => {
    const all = unionBy(onDevice, fromServer, 'id').filter((one) => one.status === status);
    return status === 'active' ? byUrgency(all, isAssigned) : orderBy(all, 'createdAt', 'desc');
  }, [onDevice, fromServer, status, isAssigned]);
}

function Nothing({ status, searching, any, server }) {
  const { t } = useText();
  const canCommand = useHasRole('commander');
  const loaded = useRecords((records) => records.loaded.incidents);
  if (!loaded || server?.loading) return <Loading />;
  if (server?.error) {
    const title = t(searching ? 'incident.older.noMatchHere' : 'incident.older.noneHere');
    return (
      <EmptyState icon={searching ? 'search' : 'flame-outline'} title={title}>
        <OlderIncidents {...server} />
      </EmptyState>
    );
  }
  if (searching) return <EmptyState icon="search" title={t('incident.noMatch')} />;
  if (any) return <EmptyState icon="flame-outline" title={t(`incident.noneOf.${status}`)} />;
  const hint = canCommand ? 'incident.emptyHint' : 'incident.emptyForMember';
  return <EmptyState icon="flame-outline" title={t('incident.empty')} message={t(hint)} />;
}

/** On a wide screen, the chosen incident stands beside the list for as long as the list shows it. */
export function IncidentList({ children }) {
  const { t, format } = useText();
  const { wide } = useAppearance();
  const navigation = useNavigation();
  const [chosenId, setChosenId] = useState(useIncident(({ active }) => active?.id));
  const now = useNow();
  const online = useOnline();
  const [status, setStatus] = useState('active');
  const [query, setQuery] = useState('');

  const searching = query.trim() !== '';
  const listed = useClosedOnServer('');
  const found = useClosedOnServer(status === 'closed' && searching ? query.trim() : null);
  const server = status === 'closed' ? (searching ? found : listed) : null;

  const known = { active: useOfStatus('active'), closed: useOfStatus('closed', listed.incidents) };
  const candidates = useOfStatus(status, server?.incidents);
  const shown = useMemo(() => filterByWords(candidates, query, wordsOf), [candidates, query]);

  const options = STATUSES.map((value) => {
    const count = format.number(known[value].length);
    const more = value === 'closed' && listed.loadMore ? '+' : '';
    return { value, label: `${t(`incident.status.${value}`)} · ${count}${more}` };
  });
  const shownId = wide && shown.some(({ id }) => id === chosenId) ? chosenId : null;
  const onOpen = wide ? setChosenId : (id) => navigation.navigate('Incident', { id });
  const detail = shownId ? (
    <IncidentPane id={shownId} />
  ) : (
    shown.length > 0 && <EmptyState icon="reader-outline" title={t('incident.pickOne')} />
  );
  return (
    <SplitView detail={detail}>
      <View style={layouts.pane}>
        <Choice
          hideLabel
          label={t('incident.statusLabel')}
          options={options}
          value={status}
          onChange={setStatus}
        />
        {(known[status].length >= SEARCH_FROM || query !== '') && (
          <SearchField label={t('incident.search')} value={query} onChangeText={setQuery} />
        )}
        {!online && (
          <Notice
            icon="cloud-offline"
            message={t(server ? 'incident.older.offline' : 'incident.offline')}
          />
        )}
        <ConflictNotice />
        {shown.length === 0 ? (
          <Nothing
            status={status}
            searching={searching}
            any={known.active.length + known.closed.length > 0}
            server={server}
          />
        ) : (
          <RowList
            key={status}
            data={shown}
            ListFooterComponent={server && <OlderIncidents {...server} />}
            renderRow={(item) => (
              <IncidentRow
                incident={item}
                now={now}
                selected={item.id === shownId}
                onPress={() => onOpen(item.id)}
              />
            )}
          />
        )}
        {children}
      </View>
    </SplitView>
  );
}

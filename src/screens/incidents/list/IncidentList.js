import orderBy from 'lodash/orderBy.js';
import unionBy from 'lodash/unionBy.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { wordsOf } from '../../../../domain/situation/incident.js';
import { filterByWords } from '../../../../domain/text.js';
import {
  Choice,
  EmptyState,
  layouts,
  Loading,
  Notice,
  RowList,
  SearchField,
  useNow,
} from '../../../components/index.js';
import {
  useCollection,
  useHasRole,
  useOnline,
  useRecords,
  useText,
} from '../../../context/stores.js';
import { ConflictNotice } from '../../shared/ConflictNotice.js';
import { IncidentRow } from '../IncidentRow.js';
import { OlderIncidents } from './OlderIncidents.js';
import { useClosedOnServer } from './useClosedOnServer.js';

const STATUSES = ['active', 'closed'];
const SEARCH_FROM = 8;

/** Where the device holds an incident itself, that version counts. */
function useOfStatus(status, fromServer) {
  const onDevice = useCollection('incidents');
  return useMemo(() => {
    const all = unionBy(onDevice, fromServer, 'id');
    return orderBy(
      all.filter((incident) => incident.status === status),
      'createdAt',
      'desc',
    );
  }, [onDevice, fromServer, status]);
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

export function IncidentList({ shownId, onOpen, children }) {
  const { t, format } = useText();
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
  return (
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
  );
}

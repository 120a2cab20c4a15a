import orderBy from 'lodash/orderBy.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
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
import { ConflictNotice } from '../conflicts/ConflictNotice.js';
import { IncidentRow } from '../IncidentRow.js';

const STATUSES = ['active', 'closed'];
const SEARCH_FROM = 8;

const textOf = ({ title, keyword, address }) => `${title} ${keyword} ${address}`;

function Nothing({ status, searching, any }) {
  const { t } = useText();
  const canCommand = useHasRole('commander');
  const loaded = useRecords((records) => records.loaded.incidents);
  if (!loaded) return <Loading />;
  if (searching) return <EmptyState icon="search" title={t('incident.noMatch')} />;
  if (any) return <EmptyState icon="flame-outline" title={t(`incident.noneOf.${status}`)} />;
  const hint = canCommand ? 'incident.emptyHint' : 'incident.emptyForMember';
  return <EmptyState icon="flame-outline" title={t('incident.empty')} message={t(hint)} />;
}

export function IncidentList({ shownId, onOpen, children }) {
  const { t, format } = useText();
  const now = useNow();
  const incidents = useCollection('incidents');
  const online = useOnline();
  const [status, setStatus] = useState('active');
  const [query, setQuery] = useState('');

  const ofStatus = useMemo(
    () =>
      orderBy(
        incidents.filter((incident) => incident.status === status),
        'createdAt',
        'desc',
      ),
    [incidents, status],
  );
  const shown = useMemo(() => filterByWords(ofStatus, query, textOf), [ofStatus, query]);

  const options = STATUSES.map((value) => {
    const count = value === status ? ofStatus.length : incidents.length - ofStatus.length;
    return { value, label: `${t(`incident.status.${value}`)} · ${format.number(count)}` };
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
      {(ofStatus.length >= SEARCH_FROM || query !== '') && (
        <SearchField label={t('incident.search')} value={query} onChangeText={setQuery} />
      )}
      {!online && <Notice icon="cloud-offline" message={t('incident.offline')} />}
      <ConflictNotice />
      {shown.length === 0 ? (
        <Nothing status={status} searching={query !== ''} any={incidents.length > 0} />
      ) : (
        <RowList
          key={status}
          data={shown}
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

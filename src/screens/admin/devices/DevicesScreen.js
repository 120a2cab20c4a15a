import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { filterByWords } from '../../../../domain/text.js';
import {
  Caption,
  EmptyState,
  RowList,
  Screen,
  SearchField,
  useNow,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { AwaitingServer, OutdatedNotice } from '../../shared/ServerState.js';
import { useServerList } from '../../shared/useServerData.js';
import { DeviceRow, needsAttention } from './DeviceRow.js';

const wordsOf = ({ displayName, username, appVersion }) =>
  `${displayName} ${username} ${appVersion}`;

/** Every signed-in device, with those that need looking after first. */
export function DevicesScreen() {
  const { t } = useText();
  const now = useNow(30_000);
  const server = useServerList('/admin/devices');
  const [query, setQuery] = useState('');
  const devices = server.data?.devices ?? [];
  const inUse = devices.filter(({ active }) => active);
  const tally = { ready: inUse.filter(({ ready }) => ready).length, total: inUse.length };
  const rows = sortBy(
    filterByWords(devices, query, wordsOf),
    (device) => !needsAttention(device, now),
    ({ active }) => !active,
  );
  const any = devices.length > 0;
  return (
    <Screen
      scroll={false}
      title={t('admin.areas.devices')}
      subtitle={any && t('devices.tally', tally)}
      header={
        any && <SearchField label={t('devices.search')} value={query} onChangeText={setQuery} />
      }
      footer={any && <Caption>{t('devices.asOf')}</Caption>}
    >
      <OutdatedNotice {...server} />
      {!server.data && <AwaitingServer {...server} />}
      {server.data && !any && (
        <EmptyState
          icon="phone-portrait"
          title={t('devices.none')}
          message={t('devices.noneHint')}
        />
      )}
      {any && rows.length === 0 && <EmptyState icon="search" title={t('devices.noneFound')} />}
      {rows.length > 0 && (
        <RowList data={rows} renderRow={(device) => <DeviceRow device={device} now={now} />} />
      )}
    </Screen>
  );
}

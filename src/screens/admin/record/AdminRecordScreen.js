import { Screen } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { AwaitingServer, OutdatedNotice } from '../../shared/ServerState.js';
import { useServerData } from '../../shared/useServerData.js';
import { EntryList } from './EntryList.js';

/** The record is never empty: it begins with the first admin's account. */
export function AdminRecordScreen() {
  const { t } = useText();
  const server = useServerData('/admin/record');
  const newest = server.data;
  return (
    <Screen scroll={false} title={t('admin.areas.record')} subtitle={t('admin.hints.record')}>
      <OutdatedNotice {...server} />
      {newest ? (
        <EntryList key={newest.entries[0].id} newest={newest} />
      ) : (
        <AwaitingServer {...server} />
      )}
    </Screen>
  );
}

import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  layouts,
  Loading,
  Notice,
  ProgressBar,
  SearchField,
  space,
} from '../../../components/index.js';
import {
  useDocumentFiles,
  useDocumentSearch,
  useOnline,
  useRecords,
  useText,
} from '../../../context/stores.js';
import { ConflictNotice } from '../../shared/ConflictNotice.js';
import { useTree } from '../../shared/documents/useDocuments.js';
import { useLibrarySearch } from '../../shared/documents/useLibrarySearch.js';
import { EditButtons } from '../edit/EditButtons.js';
import { TreeNotice } from '../tree/TreeNotice.js';
import { Breadcrumbs } from './Breadcrumbs.js';
import { CardList } from './CardList.js';
import { LibraryRow } from './LibraryRow.js';
import { RefusedNotice } from './RefusedNotice.js';
import { UnreadNotice } from './UnreadNotice.js';
import { useSections } from './useSections.js';

// A single new document arrives too quickly for a notice that moves the list.
const WORTH_A_BAR = 3;

/** Shows how far the library has come to this device, or what keeps it away. */
function DownloadNotice() {
  const { t, format } = useText();
  const online = useOnline();
  const scanned = useDocumentFiles((files) => files.scanned);
  const { total, present, missingBytes, problem, error } = useDocumentFiles(
    (files) => files.readiness,
  );
  const facts = { count: total - present, size: format.bytes(missingBytes) };

  if (!scanned || facts.count === 0) return null;
  if (problem === 'storage_full') return <Notice tone="danger" message={format.error(error)} />;
  if (!online) return <Notice icon="cloud-offline" message={t('info.notice.offline', facts)} />;
  if (problem) return <Notice message={t('info.notice.failed', facts)} />;
  if (facts.count < WORTH_A_BAR) return null;
  return (
    <Notice tone="water" icon="cloud-download" message={t('info.notice.loading', facts)}>
      <ProgressBar label={t('info.state.downloading')} value={present / total} />
    </Notice>
  );
}

function NothingHere({ folder, found, editing }) {
  const { t } = useText();
  const online = useOnline();
  const loaded = useRecords((records) => records.loaded.documents);
  const complete = useRecords((records) => records.complete);
  if (found) return <EmptyState icon="search" title={t('info.search.none')} />;
  if (!loaded || (!complete && online)) return <Loading />;
  if (!complete && !folder.path) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('info.none.library')}
        message={t('info.none.offline')}
      />
    );
  }
  return (
    <EmptyState
      icon="folder-open"
      title={t(folder.path ? 'info.none.folder' : 'info.none.library')}
      message={t(editing ? 'info.none.admin' : 'info.none.member')}
    >
      {editing && (
        <Button
          variant="secondary"
          icon="folder-open-outline"
          label={t('info.action.importFolder')}
          onPress={editing.importFolder}
        />
      )}
    </EmptyState>
  );
}

/** The search field, and under it what it finds or else the open folder. */
export function LibraryPane({ folder, query, onQuery, ...rowProps }) {
  const { t } = useText();
  const { editing, onFolder } = rowProps;
  const found = useLibrarySearch(query);
  const indexing = useDocumentSearch((search) => Boolean(found) && search.indexing);
  const sections = useSections(useTree(), folder, found);
  return (
    <View style={layouts.fill}>
      <View style={styles.top}>
        <SearchField label={t('info.search.label')} value={query} onChangeText={onQuery} />
        {folder.path !== '' && !found && <Breadcrumbs path={folder.path} onFolder={onFolder} />}
        {editing && !found && <TreeNotice />}
        {editing && !found && <RefusedNotice />}
        {!found && <ConflictNotice among={['documents', 'folders']} />}
        {indexing ? (
          <Notice tone="water" message={t('info.search.indexing')} />
        ) : (
          <DownloadNotice />
        )}
        {found && <UnreadNotice />}
      </View>
      {sections.some(({ items }) => items.length > 0) ? (
        <CardList
          topic={found ? `?${found.query}` : folder.path}
          sections={sections}
          renderRow={(item, section) => (
            <LibraryRow item={item} section={section} found={found} {...rowProps} />
          )}
        />
      ) : (
        <NothingHere folder={folder} found={found} editing={editing} />
      )}
      {editing && (editing.selection || !found) && <EditButtons editing={editing} />}
    </View>
  );
}

const styles = StyleSheet.create({ top: { gap: space.gap, paddingBottom: space.gap } });

import { EmptyState, Notice, RowList, Screen } from '../../components/index.js';
import { useOnline, useSync, useText } from '../../context/stores.js';
import { SyncNowButton } from './SyncNowButton.js';
import { UnsyncedRow } from './UnsyncedRow.js';

export function UnsyncedScreen() {
  const { t } = useText();
  const waiting = useSync((sync) => sync.waiting);
  const rejected = useSync((sync) => sync.rejected);
  const online = useOnline();
  const edits = [...rejected, ...waiting];

  if (!edits.length) {
    return (
      <Screen title={t('unsynced.title')}>
        <EmptyState
          icon="cloud-done-outline"
          tone="ready"
          title={t('unsynced.none')}
          message={t('unsynced.noneHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      title={t('unsynced.title')}
      header={
        !online &&
        waiting.length > 0 && <Notice icon="cloud-offline" message={t('unsynced.offline')} />
      }
      footer={waiting.length > 0 && <SyncNowButton />}
    >
      <RowList
        data={edits}
        keyExtractor={(edit) => edit.record.id}
        renderRow={(item) => <UnsyncedRow edit={item} />}
      />
    </Screen>
  );
}

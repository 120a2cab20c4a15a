import { useNow } from '../../../components/index.js';
import { useSync, useText } from '../../../context/stores.js';

/** How old the synced records are, in words. */
export function useSyncAge() {
  const { t, format } = useText();
  const syncedAt = useSync((sync) => sync.lastSyncAt);
  const now = useNow();
  return syncedAt
    ? t('layers.synced', { age: format.age(syncedAt, now) })
    : t('layers.neverSynced');
}

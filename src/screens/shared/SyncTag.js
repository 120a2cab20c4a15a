import { Tag } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { syncStateOf } from '../../services/sync/syncState.js';

const LOOKS = {
  local: { icon: 'cloud-upload-outline', tone: 'warning' },
  synced: { icon: 'cloud-done-outline', tone: 'ready' },
  conflict: { icon: 'git-compare-outline', tone: 'danger' },
  rejected: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function SyncTag({ record, style }) {
  const { t } = useText();
  const state = record.rejected ? 'rejected' : syncStateOf(record);
  return <Tag label={t(`syncState.${state}`)} style={style} {...LOOKS[state]} />;
}

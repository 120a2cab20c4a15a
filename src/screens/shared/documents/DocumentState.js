import { isBeingRead } from '../../../../domain/library/newDocument.js';
import { layouts, ProgressBar, Tag } from '../../../components/index.js';
import { useDocumentFiles, useSync, useText } from '../../../context/stores.js';
import { syncStateOf } from '../../../services/sync/syncState.js';
import { SyncTag } from '../SyncTag.js';
import { describeUnreadPages } from './unreadPages.js';

const LOOKS = {
  missing: { icon: 'cloud-offline-outline', tone: 'warning' },
  outdated: { icon: 'time-outline', tone: 'warning' },
  reading: { icon: 'glasses-outline' },
  unreadPages: { icon: 'eye-off-outline', tone: 'warning' },
  unsearchable: { icon: 'eye-off-outline' },
};

function stateOf(document, copy, scanned) {
  if (scanned && !copy?.path) return 'missing';
  if (copy?.outdated) return 'outdated';
  if (isBeingRead(document)) return 'reading';
  return document.reading === 'done' ? null : 'unsearchable';
}

/** Says what keeps a document from being ready everywhere, and nothing once it is. */
export function DocumentState({ document, copy }) {
  const { t } = useText();
  const sent = useSync((sync) => sync.uploads[document.id]);
  const received = useDocumentFiles((files) => files.progress[document.id]);
  const state = useDocumentFiles((files) => stateOf(document, copy, files.scanned));

  if (sent !== undefined) {
    return <ProgressBar label={t('info.state.uploading')} value={sent} style={layouts.below} />;
  }
  if (document.rejected || syncStateOf(document) === 'local') {
    return <SyncTag record={document} style={layouts.below} />;
  }
  if (received !== undefined && (state === 'missing' || state === 'outdated')) {
    return (
      <ProgressBar label={t('info.state.downloading')} value={received} style={layouts.below} />
    );
  }
  const label = state ? t(`info.state.${state}`) : describeUnreadPages(document, t);
  return label && <Tag label={label} {...LOOKS[state ?? 'unreadPages']} style={layouts.below} />;
}

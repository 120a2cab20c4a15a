import { Notice, ProgressBar } from '../../../components/index.js';
import { useConnection, useDocumentFiles } from '../../../context/stores.js';
import { useText } from '../../../context/text.js';

// A single new document arrives too quickly for a notice that moves the list.
const WORTH_A_BAR = 3;

/** Shows how far the library has come to this device, or what keeps it away. */
export function DownloadNotice() {
  const { t, format } = useText();
  const online = useConnection((connection) => connection.online);
  const scanned = useDocumentFiles((files) => files.scanned);
  const { total, present, missingBytes, problem } = useDocumentFiles((files) => files.readiness);
  const facts = { count: total - present, size: format.bytes(missingBytes) };

  if (!scanned || facts.count === 0) return null;
  if (problem === 'storage_full')
    return <Notice tone="danger" message={t('info.notice.noRoom', facts)} />;
  if (!online) return <Notice icon="cloud-offline" message={t('info.notice.offline', facts)} />;
  if (problem) return <Notice message={t('info.notice.failed', facts)} />;
  if (facts.count < WORTH_A_BAR) return null;
  return (
    <Notice tone="water" icon="cloud-download" message={t('info.notice.loading', facts)}>
      <ProgressBar label={t('info.state.downloading')} value={present / total} />
    </Notice>
  );
}

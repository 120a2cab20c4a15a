import { useDocumentFiles } from '../../../context/stores.js';
import { useText } from '../../../context/text.js';

/** "48 documents · all on this device" */
export function useSummary(folder) {
  const { t, format } = useText();
  const scanned = useDocumentFiles((files) => files.scanned);
  const missing = useDocumentFiles(({ readiness }) => readiness.total - readiness.present);
  const count = t('info.documents', { count: folder.total, number: format.number(folder.total) });
  if (folder.path || folder.total === 0 || !scanned) return count;
  return `${count} · ${missing ? t('info.someMissing', { count: missing }) : t('info.allOnDevice')}`;
}

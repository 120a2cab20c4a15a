import { useMemo } from 'react';
import { importedFrom } from '../../../../domain/library/importTree.js';
import { useCollection, useOnline, useText, useTreeImport } from '../../../context/stores.js';

/** Where the import of a tree stands, as `{ tone, icon, message, fraction }`, or null without one. */
export function useTreeProgress() {
  const { t, format } = useText();
  const online = useOnline();
  const job = useTreeImport((state) => state.job);
  const progress = useTreeImport((state) => state.progress);
  const documents = useCollection('documents');
  const outcome = job?.outcome;
  const own = useMemo(
    () => (outcome ? importedFrom(documents, outcome.root) : []),
    [documents, outcome],
  );

  if (!job) return null;
  if (job.error) return { tone: 'warning', icon: 'pause-circle', message: format.error(job.error) };
  if (!outcome) {
    const message = progress
      ? t('tree.reading', { done: progress.done, total: progress.total })
      : t('tree.opening');
    const fraction = progress ? progress.done / progress.total : 0;
    return { tone: 'water', icon: 'folder-open', message, fraction };
  }
  const count = own.filter(({ file, rejected }) => !file && !rejected).length;
  if (count > 0 && !online)
    return { tone: 'warning', icon: 'cloud-offline', message: t('tree.waiting', { count }) };
  if (count > 0) {
    const fraction = 1 - count / own.length;
    return { tone: 'water', icon: 'cloud-upload', message: t('tree.sending', { count }), fraction };
  }
  const refused = outcome.refused.length + own.filter(({ rejected }) => rejected).length;
  if (refused > 0)
    return { tone: 'warning', icon: 'warning', message: t('tree.doneBut', { count: refused }) };
  if (own.length === 0) return { tone: 'warning', icon: 'warning', message: t('tree.empty') };
  return { tone: 'ready', icon: 'checkmark-circle', message: t('tree.done') };
}

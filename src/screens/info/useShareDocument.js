import { settingsIn } from '../../../domain/kinds/orgSettings.js';
import { useDialogs } from '../../components/index.js';
import { useCollection, useDevice, useRecords } from '../../context/stores.js';
import { shareDocument } from '../../services/library/shareDocument.js';

/** Returns `share(title, { path, mime })`, or null where the organization does not allow it. */
export function useShareDocument() {
  const device = useDevice();
  const { attempt } = useDialogs();
  const known = useRecords(({ loaded }) => loaded.orgSettings);
  const { shareDocuments } = settingsIn(useCollection('orgSettings'));
  if (!known || !shareDocuments) return null;
  return (title, file) => attempt(() => shareDocument(device, title, file));
}

import { settingsIn } from '../../../domain/kinds/orgSettings.js';
import { fileNameOf } from '../../../domain/library/fileName.js';
import { typeOf } from '../../../domain/library/fileTypes.js';
import { useDialogs } from '../../components/index.js';
import { useCollection, useDevice, useRecords } from '../../context/stores.js';
import { shareAsFile } from '../../services/storage/scratch.js';

/** Returns `share(title, { path, mime })`, or null where the organization does not allow it. */
export function useShareDocument() {
  const device = useDevice();
  const { attempt } = useDialogs();
  const known = useRecords(({ loaded }) => loaded.orgSettings);
  const { shareDocuments } = settingsIn(useCollection('orgSettings'));
  if (!known || !shareDocuments) return null;
  return (title, { path, mime }) => {
    const name = fileNameOf(title, typeOf(mime));
    return attempt(() => shareAsFile(device, name, { path }, { mime, title, kind: 'document' }));
  };
}

import { useCallback, useMemo } from 'react';
import { importedFrom } from '../../../../domain/library/importTree.js';
import { matchPlans, unlinkedPlans } from '../../../../domain/library/linking/matchPlans.js';
import { isBeingRead } from '../../../../domain/library/newDocument.js';
import { joinPath } from '../../../../domain/library/paths.js';
import { sortByName } from '../../../../domain/text.js';
import { useLoaded } from '../../../components/index.js';
import {
  useCollection,
  useDevice,
  useDocumentFileStore,
  useRecordStore,
} from '../../../context/stores.js';
import { readPagePart } from '../../../services/library/pageParts.js';
import { createPacer } from '../../../services/pacing.js';

// Documents change many times a second while a tree is sent, too often to match again each time.
const AGAIN_MS = 4000;
const againInMs = ({ unread }) => unread > 0 && AGAIN_MS;

/**
 * The `matches` of all unlinked plans, or of those from the tree at `root`. `unread` counts those
 * whose first page could still tell, once the server has read it.
 */
export function useMatches(root) {
  const { files } = useDevice();
  const records = useRecordStore();
  const documentFiles = useDocumentFileStore();
  const objects = useCollection('objects');

  const load = useCallback(async () => {
    const { documents } = records.getState();
    const plans = unlinkedPlans(root ? importedFrom(documents, root) : documents, objects);
    const waiting = [];
    function firstPageOf(document) {
      const path = documentFiles.getState().copies.get(document.id)?.textPath;
      if (isBeingRead(document) || (document.text && !path)) waiting.push(document);
      // Without its text, a plan is still matched by its path.
      return path && readPagePart(files, path, 1).catch(() => null);
    }
    const sorted = sortByName(plans, ({ folder, title }) => joinPath(folder, title));
    const matches = await matchPlans(sorted, objects, { firstPageOf, pace: createPacer() });
    return { matches, unread: waiting.length };
  }, [files, records, documentFiles, objects, root]);

  const { value, error } = useLoaded(load, { againInMs, keepLast: true });
  const objectsById = useMemo(() => new Map(objects.map((each) => [each.id, each])), [objects]);
  return { ...value, error, objects, objectsById };
}

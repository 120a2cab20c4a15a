import orderBy from 'lodash/orderBy.js';
import { presentPathIn } from './moves.js';
import { trailTo } from './paths.js';

/**
 * What can be restored, last deleted first: all `documents`, and the `folders` that were deleted as
 * a whole, each `{ path, documents, folders }`. Paths are those to which they would return.
 */
export function binOf({ deleted, folderMoves }) {
  const presentPath = presentPathIn(folderMoves);
  const rootOf = (path, { deletedDepth }) => deletedDepth && trailTo(path).at(-deletedDepth);
  const documents = orderBy(deleted.documents, 'updatedAt', 'desc')
    .filter(({ removed }) => !removed)
    .map((document) => ({ ...document, folder: presentPath(document.folder) }));

  const folders = new Map();
  for (const document of documents) {
    const path = rootOf(document.folder, document);
    if (path && !folders.has(path)) folders.set(path, { path, documents: [], folders: [] });
    folders.get(path)?.documents.push(document);
  }
  for (const folder of deleted.folders) {
    folders.get(rootOf(presentPath(folder.path), folder))?.folders.push(folder);
  }
  return { folders: [...folders.values()], documents };
}

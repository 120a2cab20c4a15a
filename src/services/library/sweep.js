import { syncStateOf } from '../sync/syncState.js';
import { piecesOf } from './pieces.js';

/** A deleted document's files stay this long, so that an undo sends nobody downloading again. */
export const UNDO_MS = 10 * 60_000;

function pathsInUse(inventory, id, { find, complete }, nowMs) {
  const all = inventory.pathsOf(id);
  const document = find('documents', id);
  if (!document) return complete ? [] : all;
  if (document.uploadPath || syncStateOf(document) === 'local') return all;
  if (document.deleted) return nowMs - Date.parse(document.updatedAt) < UNDO_MS ? all : [];
  const { path, textPath, previewPath, reducedPath } = inventory.copyOf(document);
  return [
    path,
    textPath,
    previewPath,
    reducedPath,
    ...piecesOf(document).map((piece) => piece.path),
  ];
}

/** Removes the files of deleted documents and of replaced versions, but none of `busyIds`. */
export async function sweep({ device, records }, inventory, busyIds) {
  for (const id of inventory.ids()) {
    if (busyIds.has(id)) continue;
    const used = pathsInUse(
      inventory,
      id,
      { find: records.actions.find, complete: records.getState().complete },
      device.clock.now(),
    );
    const unused = inventory.pathsOf(id).filter((path) => !used.includes(path));
    if (unused.length > 0) await Promise.all(unused.map(inventory.discard));
  }
}

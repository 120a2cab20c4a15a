import uniq from 'lodash/uniq.js';
import { planDelete, planFolderRename, planMove } from '../../../domain/library/changes.js';
import { isLayer, isTable, judgePicked, unsupported } from '../../../domain/library/fileTypes.js';
import { isDrawable, readLayer } from '../../../domain/library/layer.js';
import { titleOf, UNREAD } from '../../../domain/library/newDocument.js';
import { parentOf } from '../../../domain/library/paths.js';
import { isoNow } from '../../services/isoNow.js';
import { createStore } from '../store.js';

/** An admin's changes to the library. Those of several records resolve to their undo. */
export function createLibraryEdits({ device, records, documentFiles }) {
  const { save, change, undo, saveWithFile, find } = records.actions;

  /** A folder that only its contents imply would vanish with the last of them. */
  function keepParentsOf({ ids, paths }) {
    const named = records.getState().folders.map(({ path }) => path);
    return uniq([...ids.map((id) => find('documents', id).folder), ...paths.map(parentOf)])
      .filter((path) => path && !named.includes(path))
      .map((path) => ({ collection: 'folders', path }));
  }

  async function apply(changes, more = []) {
    const steps = await change([...more, ...changes]);
    return () => undo(steps.slice(more.length));
  }

  async function takeFile(picked, { id, title, folder }) {
    const { sizeBytes } = picked;
    const mime = await judgePicked(picked);
    if (isTable(mime)) throw unsupported();
    if (isLayer(mime) && isDrawable(sizeBytes)) await readLayer(await picked.read());

    const uploadedAt = isoNow(device.clock);
    const unsent = {
      mime,
      sizeBytes,
      uploadedAt,
      fileId: device.ids.next(),
      file: null,
      remoteKey: null,
    };
    const document = { id, title, folder, ...unsent, ...UNREAD };
    const queue = () => saveWithFile('documents', document);
    return documentFiles.actions.adopt(document, picked, queue);
  }

  return createStore({}, () => ({
    importFile: (picked, folder) =>
      takeFile(picked, { id: device.ids.next(), title: titleOf(picked.name), folder }),
    replaceFile: (id, picked) => takeFile(picked, find('documents', id)),
    addFolder: (path) => save('folders', { path }),
    renameDocument: (id, title, seen) => save('documents', { id, title, seen }),
    restore: (id) => save('documents', { id, deleted: false }),
    renameFolder: (from, to) => apply(planFolderRename(records.getState(), from, to)),
    move: async (selection, target) =>
      apply(planMove(records.getState(), selection, target), keepParentsOf(selection)),
    remove: (selection) =>
      apply(planDelete(records.getState(), selection), keepParentsOf(selection)),
  }));
}

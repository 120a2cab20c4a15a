import uniq from 'lodash/uniq.js';
import {
  planDelete,
  planFolderRename,
  planMove,
  planNewFolder,
  planRestore,
} from '../../../domain/library/changes.js';
import {
  isLayer,
  isTable,
  judgePicked,
  typeOf,
  unsupported,
} from '../../../domain/library/fileTypes.js';
import { checkLayerSize, readLayer } from '../../../domain/library/layer.js';
import { titleOf } from '../../../domain/library/newDocument.js';
import { isWithin, parentOf } from '../../../domain/library/paths.js';
import { awaiting } from '../../../domain/library/versions.js';
import { Problem } from '../../../domain/Problem.js';
import { isoNow } from '../../services/isoNow.js';
import { SCRATCH } from '../../services/storage/scratch.js';
import { createTransfers } from '../../services/storage/transfers.js';
import { createStore } from '../store.js';

/** An admin's changes to the library. Those of several records resolve to their steps, for undo. */
export function createLibraryEdits({ device, api, records, sync, documentFiles }) {
  const transfers = createTransfers({ device, api });
  const { save, change, saveWithFile, find } = records.actions;

  /** A folder that only its contents imply would vanish with the last of them. */
  function keepParentsOf({ ids, paths }) {
    const named = records.getState().folders.map(({ path }) => path);
    return uniq([...ids.map((id) => find('documents', id).folder), ...paths.map(parentOf)])
      .filter((path) => path && !named.includes(path))
      .map((path) => ({ collection: 'folders', path }));
  }

  /** The library, unless somebody has taken a part of that selection out of it. */
  function libraryWith({ ids = [], paths }) {
    const library = records.getState();
    const exists = (wanted) =>
      library.folders.some(({ path }) => isWithin(path, wanted)) ||
      library.documents.some(({ folder }) => isWithin(folder, wanted));
    if (ids.some((id) => find('documents', id).deleted) || !paths.every(exists))
      throw new Problem('not_found');
    return library;
  }

  async function apply(changes, more = []) {
    const steps = await change([...more, ...changes]);
    return steps.slice(more.length);
  }

  async function takeFile(picked, fields) {
    const { sizeBytes } = picked;
    const mime = await judgePicked(picked);
    if (isTable(mime)) throw unsupported();
    if (isLayer(mime)) {
      checkLayerSize(sizeBytes);
      await readLayer(await picked.read());
    }

    const version = {
      mime,
      sizeBytes,
      uploadedAt: isoNow(device.clock),
      fileId: device.ids.next(),
    };
    const document = { ...fields, ...awaiting(version) };
    const queue = () => saveWithFile('documents', document);
    return documentFiles.actions.adopt(document, picked, queue);
  }

  return createStore({}, () => ({
    importFile: (picked, folder, more) =>
      takeFile(picked, { id: device.ids.next(), title: titleOf(picked.name), folder, ...more }),
    replaceFile(id, picked) {
      const { title, folder, file, fileId, provenFileId } = find('documents', id);
      return takeFile(picked, { id, title, folder, provenFileId: file ? fileId : provenFileId });
    },
    addFolder: (path) => change(planNewFolder(records.getState(), path)),
    renameDocument: (id, title, seen) => save('documents', { id, title, seen }),
    restore: (deleted) => apply(planRestore(records.getState(), deleted)),
    restoreVersion: (id, version) => save('documents', { id, ...awaiting(version) }),
    renameFolder: async (from, to) =>
      apply(planFolderRename(libraryWith({ paths: [from] }), from, to)),
    move: async (selection, target) =>
      apply(planMove(libraryWith(selection), selection, target), keepParentsOf(selection)),
    remove: async (selection) =>
      apply(planDelete(libraryWith(selection), selection), keepParentsOf(selection)),

    /** Resolves to the path of a copy that lasts until the next start. */
    async fetchVersion(id, version, { signal, onProgress } = {}) {
      const path = `${SCRATCH}/${version.fileId}.${typeOf(version.mime)}`;
      const route = `/admin/documents/${id}/versions/${version.fileId}`;
      await transfers.download({ path, route, blob: version, signal, onProgress });
      return path;
    },

    /** The server must have heard of the deletions first. */
    async removeForGood(ids) {
      await sync.actions.syncRecords();
      try {
        for (const id of ids) await api.delete(`/admin/documents/${id}`, { expects: 'removed' });
      } finally {
        await sync.actions.syncRecords();
      }
    },
  }));
}

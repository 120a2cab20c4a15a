import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import { lists, LISTS_FOLDER } from '../../../domain/kinds/lists.js';
import { isPlainRow, keyOfImport, listEdit } from '../../../domain/lists/listEdit.js';
import { isoNow } from '../isoNow.js';
import { createPacer } from '../pacing.js';
import { isShown, isUnsent, patchedBy } from './edits.js';
import { queuedFiles } from './queueEntries.js';
import { turnOf } from './returning.js';
import { uploadOf } from './uploads.js';

const PART_ROWS = 1000;

/** The result is cached on the line, so that it stays the same object until `known` changes. */
function layOver(known, line) {
  if (!line || (line.patch.isPartial && !known)) return known;
  if (!line.record || line.known !== known) {
    line.known = known;
    const { isPartial, ...patch } = line.patch;
    line.record = { version: 0, deleted: false, ...known, ...patch, syncState: 'local' };
  }
  return line.record;
}

const withList = (table, lines) => ({
  get: (id) => layOver(table.get(id), lines.get(id)),
  rows() {
    const rows = table.rows().map((row) => layOver(row, lines.get(row.id)));
    for (const [id, line] of lines) {
      if (!line.patch.isPartial && !table.get(id)) rows.push(layOver(undefined, line));
    }
    return rows;
  },
});

/**
 * Imported lists that wait for the server. Each is one edit in the queue, which uploads the list's
 * file. Until then its patches, kept in files, are laid over the records of its `target` collection.
 */
export function createLists({ device, vault, replica, queue }) {
  const linesOf = new Map();
  const queued = () => [...queue.of('lists').values()].flat();

  async function loadLines(id, parts, fetchPart) {
    const pace = createPacer();
    const lines = new Map();
    for (let part = 0; part < parts; part++) {
      for (const patch of await fetchPart(`lists/${id}/${part}`, part))
        lines.set(patch.id, { patch });
      await pace();
    }
    linesOf.set(id, lines);
  }

  function removeFiles(id, filePath) {
    linesOf.delete(id);
    return Promise.all([vault.remove(`lists/${id}`), device.files.remove(filePath)]);
  }

  /** An app that ends between storing a list and queueing it leaves files that nothing names. */
  async function removeStrays() {
    const pathsIn = async (folder) =>
      (await device.files.list(folder)).map((name) => `${folder}/${name}`);
    const paths = [...(await pathsIn(LISTS_FOLDER)), ...(await pathsIn('vault/lists'))];
    if (!paths.length) return;
    const named = [
      ...(await queuedFiles(device.storage)).map(({ filePath }) => filePath),
      ...queued().map(({ record }) => `vault/lists/${record.id}`),
    ];
    await Promise.allSettled(difference(paths, named).map((path) => device.files.remove(path)));
  }

  const touches = (list, { collection, record, listed }) =>
    patchedBy(list) === collection && (listed || linesOf.get(list.record.id)?.has(record.id));
  const isStuck = ({ collection, record }) =>
    queue.editsOf(collection, record.id).some(({ rejected }) => rejected);

  return {
    /** A list and the edits of its places reach the server in the order in which they were made. */
    mustWait(edit) {
      const isAhead = (other) => isUnsent(other) && turnOf(other) < turnOf(edit);
      const target = patchedBy(edit);
      if (!target) return queued().some((list) => isAhead(list) && touches(list, edit));
      return queue
        .all([target])
        .some((other) => isAhead(other) && touches(edit, other) && !isStuck(other));
    },

    /** A lost part costs only its preview: the uploaded file is what counts. */
    async load() {
      await removeStrays();
      for (const { record } of queued()) {
        await loadLines(record.id, record.parts, vault.read);
      }
    },

    /** Queues `rows` for the places that `find` gives, and resolves to what they change in them. */
    async add(target, rows, title, find) {
      const id = device.ids.next();
      const parts = chunk(rows, PART_ROWS);
      const updatedAt = isoNow(device.clock);
      const record = { id, target, title, parts: parts.length, updatedAt };
      const source = { key: keyOfImport(id), at: updatedAt };
      function patchOf(row) {
        const place = find(target, row.id);
        const edit = listEdit(target, place, row, source);
        // A patch may hide what a later version holds, so that one does not count as seen.
        const version = place?.version ?? 0;
        return edit ? { ...edit.fields, id: row.id, version, isPartial: !isPlainRow(row) } : [];
      }
      const { filePath } = lists.upload(record);
      const patches = [];
      try {
        await device.files.write(filePath, JSON.stringify(rows));
        const upload = await uploadOf(device.files, 'lists', record);
        await loadLines(id, parts.length, async (name, part) => {
          patches[part] = parts[part].flatMap(patchOf);
          await vault.write(name, patches[part]);
          return patches[part];
        });
        const editId = queue.nextEditId();
        await queue.add([{ collection: 'lists', editId, record, steps: ['upload'], upload }]);
      } catch (error) {
        await removeFiles(id, filePath);
        throw error;
      }
      return patches.flat();
    },

    /** The collection's table as it will be once its lists have been imported. */
    tableOf: (collection) =>
      queued()
        .filter((list) => patchedBy(list) === collection && isShown(list))
        .flatMap((list) => linesOf.get(list.record.id) ?? [])
        .reduce(withList, replica.tables[collection]),

    async removeFilesOf(edits) {
      for (const { record, upload } of edits.filter(patchedBy))
        await removeFiles(record.id, upload.filePath);
    },
  };
}

import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import { sameContent } from '../../../domain/sync/content.js';
import { isoNow } from '../isoNow.js';
import { createPacer } from '../pacing.js';
import { isShown } from './edits.js';
import { LISTS } from './queue.js';
import { queuedFiles } from './queueEntries.js';

const PART_ROWS = 1000;

/** A line of a list remembers its result, which so keeps its identity until `known` changes. */
function layOver(known, line) {
  if (!line) return known;
  if (!line.record || line.known !== known) {
    line.known = known;
    line.record = { version: 0, ...known, deleted: false, ...line.patch, syncState: 'local' };
  }
  return line.record;
}

const withList = (table, lines) => ({
  get: (id) => layOver(table.get(id), lines.get(id)),
  rows() {
    const rows = table.rows().map((row) => layOver(row, lines.get(row.id)));
    lines.forEach((line, id) => table.get(id) ?? rows.push(layOver(undefined, line)));
    return rows;
  },
});

/**
 * Imported lists that wait for the server. Each is one edit in the queue, which uploads the list's
 * file. Until then its patches, kept in files, are laid over the records of its `target` collection.
 */
export function createLists({ device, vault, replica, queue }) {
  const linesOf = new Map();
  const queued = () => [...queue.of(LISTS).values()];

  async function keep(id, parts, fetchPart) {
    const pace = createPacer();
    const lines = new Map();
    for (let part = 0; part < parts; part++) {
      for (const patch of await fetchPart(`lists/${id}/${part}`, part))
        lines.set(patch.id, { patch });
      await pace();
    }
    linesOf.set(id, lines);
  }

  /** An app that ends between storing a list and queueing it leaves files that nothing names. */
  async function removeStrays() {
    const pathsIn = async (folder) =>
      (await device.files.list(folder)).map((name) => `${folder}/${name}`);
    const paths = [...(await pathsIn('lists')), ...(await pathsIn('vault/lists'))];
    if (!paths.length) return;
    const named = [
      ...(await queuedFiles(device.storage)).map(({ filePath }) => filePath),
      ...queued().map(({ record }) => `vault/lists/${record.id}`),
    ];
    await Promise.allSettled(difference(paths, named).map((path) => device.files.remove(path)));
  }

  return {
    /** A lost part costs only its preview: the uploaded file is what counts. */
    async load() {
      await removeStrays();
      for (const { record } of queued()) {
        await keep(record.id, record.parts, vault.read);
      }
    },

    async add(target, patches, upload) {
      const id = device.ids.next();
      const parts = chunk(patches, PART_ROWS);
      const updatedAt = isoNow(device.clock);
      const record = { id, target, title: upload.query?.filename, parts: parts.length, updatedAt };
      try {
        await keep(id, parts.length, (name, part) =>
          vault.write(name, parts[part]).then(() => parts[part]),
        );
        await queue.add([{ collection: LISTS, editId: queue.nextEditId(), record, upload }]);
      } catch (error) {
        linesOf.delete(id);
        await vault.remove(`lists/${id}`);
        throw error;
      }
    },

    /** The collection's table as it will be once its lists have been imported. */
    tableOf: (collection) =>
      queued()
        .filter((list) => list.record.target === collection && isShown(list))
        .flatMap((list) => linesOf.get(list.record.id) ?? [])
        .reduce(withList, replica.tables[collection]),

    /** Moves the edits that were made on a list's rows onto the versions that those rows were given. */
    rebaseFollowers() {
      const imported = ({ collection, record }) => replica.tables[collection].get(record.id);
      const isAsListed = (edit) =>
        imported(edit) && sameContent(edit.collection, imported(edit), edit.listed);
      const followers = queue.all().filter((edit) => edit.listed && isAsListed(edit));
      return queue.amend(followers, (edit) => ({
        baseVersion: imported(edit).version,
        listed: undefined,
      }));
    },

    async removeFilesOf(edits) {
      for (const { record, upload } of edits.filter((edit) => edit.collection === LISTS)) {
        linesOf.delete(record.id);
        await Promise.all([
          vault.remove(`lists/${record.id}`),
          device.files.remove(upload.filePath),
        ]);
      }
    },
  };
}

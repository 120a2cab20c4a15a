import chunk from 'lodash/chunk.js';
import union from 'lodash/union.js';
import { sameContent } from '../../../domain/sync/content.js';
import { createPacer } from '../pacing.js';
import { isShown } from './edits.js';
import { LISTS } from './queue.js';

const FORMAT = 1;
const PART_ROWS = 1000;

/**
 * Imported lists that wait for the server. Each is one edit in the queue, which uploads the list's
 * file. Until then its patches, kept in files, are laid over the records of its `target` collection.
 */
export function createLists({ device, vault, replica, queue }) {
  const patchesOf = new Map();
  const laidOver = new WeakMap();
  const queued = () => [...queue.of(LISTS).values()];

  function layOver(known, patch) {
    if (!patch) return known;
    if (!laidOver.has(patch) || laidOver.get(patch).known !== known) {
      const record = { version: 0, ...known, deleted: false, ...patch, syncState: 'local' };
      laidOver.set(patch, { known, record });
    }
    return laidOver.get(patch).record;
  }

  async function keep(id, parts, fetchPart) {
    const pace = createPacer();
    const patches = new Map();
    for (let part = 0; part < parts; part++) {
      for (const patch of await fetchPart(`lists/${id}/${part}`, part))
        patches.set(patch.id, patch);
      await pace();
    }
    patchesOf.set(id, patches);
  }

  return {
    /** A lost part costs only its preview: the uploaded file is what counts. */
    async load() {
      for (const { record } of queued()) {
        await keep(record.id, record.parts, async (name) => (await vault.read(name, FORMAT)) ?? []);
      }
    },

    async add(target, patches, upload) {
      const id = device.ids.next();
      const parts = chunk(patches, PART_ROWS);
      const updatedAt = new Date(device.clock.now()).toISOString();
      const record = { id, target, title: upload.query?.filename, parts: parts.length, updatedAt };
      try {
        await keep(id, parts.length, (name, part) =>
          vault.write(name, FORMAT, parts[part]).then(() => parts[part]),
        );
        await queue.add([{ collection: LISTS, editId: queue.nextEditId(), record, upload }]);
      } catch (error) {
        patchesOf.delete(id);
        await vault.remove(`lists/${id}`);
        throw error;
      }
    },

    /** The collection's table as it will be once its lists have been imported. */
    tableOf(collection) {
      const table = replica.tables[collection];
      const lists = queued()
        .filter((list) => list.record.target === collection && isShown(list))
        .flatMap((list) => patchesOf.get(list.record.id) ?? []);
      if (!lists.length) return table;
      const get = (id) =>
        lists.reduce((known, patches) => layOver(known, patches.get(id)), table.get(id));
      const ids = () =>
        union(
          table.rows().map((row) => row.id),
          ...lists.map((patches) => [...patches.keys()]),
        );
      return { get, rows: () => ids().map(get) };
    },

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
        patchesOf.delete(record.id);
        await Promise.all([
          vault.remove(`lists/${record.id}`),
          device.files.remove(upload.filePath),
        ]);
      }
    },
  };
}

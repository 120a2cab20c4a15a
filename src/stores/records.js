import mapValues from 'lodash/mapValues.js';
import { COLLECTIONS, mayWrite } from '../../domain/collections.js';
import { Problem } from '../../domain/Problem.js';
import { isoNow } from '../services/isoNow.js';
import { createPacer } from '../services/pacing.js';
import { sameItems } from '../services/sameItems.js';
import { isShown, makeEdit } from '../services/sync/edits.js';
import { asConflict, shownRecord, shownRecords } from '../services/sync/shownRecords.js';
import { uploadOf } from '../services/sync/uploads.js';
import { createStore } from './store.js';

const EDITS_A_SLICE = 200;

const keepIfSame = (before, after) => (sameItems(before, after) ? before : after);

/** The organization's records as the user sees them: the server's, under this device's edits. */
export function createRecords({ device, log, replica, queue, lists, getUser, onSaved }) {
  const copies = mapValues(COLLECTIONS, () => []);
  let loading;

  function edit({ collection, id = device.ids.next(), ...fields }, upload, sameSave) {
    const queued = sameSave.get(id) ?? queue.get(collection, id);
    const known = lists.tableOf(collection).get(id);
    const earlier = isShown(queued) ? queued : undefined;
    const made = makeEdit({
      collection,
      fields: { ...fields, id },
      upload,
      known,
      earlier,
      user: getUser(),
      now: isoNow(device.clock),
    });
    return { ...made, editId: queue.nextEditId() };
  }

  async function write(changes, upload) {
    const { loaded } = records.getState();
    if (changes.some(({ collection }) => !loaded[collection])) await loading;
    const pace = createPacer();
    const edits = new Map();
    const made = [];
    for (const change of changes) {
      const each = edit(change, upload, edits);
      edits.set(each.record.id, each);
      if (made.push(shownRecord(undefined, each)) % EDITS_A_SLICE === 0) await pace();
    }
    await queue.add([...edits.values()]);
    onSaved();
    return made;
  }
  const save = async (collection, fields, upload) =>
    (await write([{ ...fields, collection }], upload))[0];

  const records = createStore(
    {
      ...mapValues(COLLECTIONS, () => []),
      deleted: mapValues(COLLECTIONS, () => []),
      conflicts: [],
      loaded: mapValues(COLLECTIONS, () => false),
      /** Only while this is true does a record's absence mean that the organization has none such. */
      complete: false,
    },
    () => ({
      find: (collection, id) =>
        shownRecord(lists.tableOf(collection).get(id), queue.get(collection, id)),
      save: (collection, fields) => save(collection, fields),
      saveMany: (changes) => write(changes),
      /** The file must be where the kind's `upload` says. */
      saveWithFile: async (collection, fields) =>
        save(collection, fields, await uploadOf(device.files, collection, fields)),
      async saveList(collection, patches, filename) {
        if (!mayWrite(getUser(), collection)) throw new Problem('forbidden');
        await loading;
        await lists.add(collection, patches, filename);
        // A waiting edit lies over the list, and would hide what the list changes in its record.
        const covered = patches.filter(({ id }) => isShown(queue.get(collection, id)));
        await write(covered.map((patch) => ({ ...patch, collection })));
      },
      remove: (collection, id) => save(collection, { id, deleted: true }),
    }),
  );

  function publishRecords(names, loaded = records.getState().loaded) {
    const state = records.getState();
    const next = { loaded, deleted: state.deleted };
    for (const name of names) {
      const view = shownRecords(lists.tableOf(name), queue.of(name));
      next[name] = keepIfSame(state[name], view.live);
      if (keepIfSame(state.deleted[name], view.deleted) === view.deleted) {
        next.deleted = { ...next.deleted, [name]: view.deleted };
      }
      copies[name] = view.copies.map((record) => asConflict(record, name));
    }
    next.conflicts = keepIfSame(state.conflicts, Object.values(copies).flat());
    next.complete = Object.values(loaded).every(Boolean) && replica.whole && !replica.damaged;
    if (Object.keys(next).every((key) => next[key] === state[key])) return;
    try {
      records.setState(next);
    } catch (error) {
      // A record that trips one area up must not stop the saving and syncing of all.
      log.error('could not show changed records', error);
    }
  }

  function load(onQueueRead) {
    const publishLoaded = (name) =>
      publishRecords([name], { ...records.getState().loaded, [name]: true });
    loading = queue
      .load()
      .then(onQueueRead)
      .then(lists.load)
      .then(() => replica.load(publishLoaded));
    return loading;
  }

  return { records, publishRecords, load };
}

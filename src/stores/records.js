import mapValues from 'lodash/mapValues.js';
import { COLLECTIONS, mayWrite } from '../../domain/collections.js';
import { Problem } from '../../domain/Problem.js';
import { isoNow } from '../services/isoNow.js';
import { createPacer } from '../services/pacing.js';
import { sameItems } from '../services/sameItems.js';
import { isShown, makeEdit, narrowed } from '../services/sync/edits.js';
import { asConflict, shownRecord, shownRecords } from '../services/sync/shownRecords.js';
import { undoOf } from '../services/sync/undo.js';
import { uploadOf } from '../services/sync/uploads.js';
import { createStore } from './store.js';

const EDITS_A_SLICE = 200;

const keepIfSame = (before, after) => (sameItems(before, after) ? before : after);

/** Whether every collection has been read from the disk. */
export const isAllRead = ({ loaded }) => Object.values(loaded).every(Boolean);

/** The organization's records as the user sees them: the server's, under this device's edits. */
export function createRecords({ device, log, replica, queue, lists, getUser, onSaved }) {
  const copies = mapValues(COLLECTIONS, () => []);
  let loading;

  const knownOf = (collection, id) => lists.tableOf(collection).get(id);
  const find = (collection, id) =>
    shownRecord(knownOf(collection, id), queue.editsOf(collection, id));

  /** Queues an edit for each change, and gives their steps. */
  async function write(changes, upload) {
    const { loaded } = records.getState();
    if (changes.some(({ collection }) => !loaded[collection])) await loading;
    const pace = createPacer();
    const [user, now] = [getUser(), isoNow(device.clock)];
    const [made, steps, sameSave] = [[], [], new Map()];
    for (const { collection, seen, id = device.ids.next(), ...rest } of changes) {
      const known = knownOf(collection, id);
      const queued = sameSave.get(id) ?? queue.editsOf(collection, id);
      const shown = shownRecord(known, queued);
      const [fields, earlier] = [{ ...rest, id }, queued.filter(isShown)];
      const edit = makeEdit({ collection, fields, upload, known, earlier, shown, seen, user, now });
      if (edit) {
        made.push(edit);
        sameSave.set(id, [...earlier, edit]);
      }
      const after = edit ? shownRecord(known, sameSave.get(id)) : shown;
      const before = shown ?? { ...after, deleted: true };
      if (steps.push({ collection, before, after }) % EDITS_A_SLICE === 0) await pace();
    }
    await queue.add(made.map((edit) => ({ ...edit, editId: queue.nextEditId() })));
    onSaved();
    return steps;
  }
  const save = async (collection, fields, upload) =>
    (await write([{ ...fields, collection }], upload))[0].after;

  async function undo(steps) {
    const changes = steps.flatMap(
      (step) => undoOf(step, find(step.collection, step.after.id)) ?? [],
    );
    if (changes.length === 0 && steps.length > 0) throw new Problem('changed_since');
    await write(changes);
  }

  const records = createStore(
    {
      ...mapValues(COLLECTIONS, () => []),
      deleted: mapValues(COLLECTIONS, () => []),
      conflicts: [],
      /** Changes together with a collection whose only change is this new `{ collection, record }`. */
      added: null,
      loaded: mapValues(COLLECTIONS, () => false),
      /** Only while this is true does a record's absence mean that the organization has none such. */
      complete: false,
    },
    () => ({
      find,
      /** This device's edits of an incident and its parts, until a pull brings their results. */
      editsAbout: (incidentId) =>
        queue
          .all()
          .filter(isShown)
          .filter(({ record }) => [record.id, record.incidentId].includes(incidentId)),
      /**
       * Saves what `fields` change, and gives the record. If the user decided on an older state of
       * it than today's, as in a form or behind a question, `fields.seen` is that record.
       */
      save: (collection, fields) => save(collection, fields),
      /** Each change is such fields with their `collection`. All are saved, or none. */
      saveMany: async (changes) => (await write(changes)).map(({ after }) => after),
      /** As `saveMany`, but gives the steps that `undo` takes back. */
      change: (changes) => write(changes),
      undo,
      /** The file must be where the kind's `upload` says. */
      saveWithFile: async (collection, fields) =>
        save(collection, fields, await uploadOf(device.files, collection, fields)),
      async saveList(collection, rows, filename) {
        if (!mayWrite(getUser(), collection)) throw new Problem('forbidden');
        await loading;
        const patches = await lists.add(collection, rows, filename, find);
        // A waiting edit lies over the list, and would hide what the list changes in its record.
        const covered = patches.filter(({ id }) => queue.editsOf(collection, id).some(isShown));
        await write(covered.map(({ fromList, isPartial, ...patch }) => ({ ...patch, collection })));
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
    next.complete = isAllRead(next) && replica.whole;
    if (Object.keys(next).some((key) => next[key] !== state[key])) publish(next);
  }

  /** One edit of a record that is and stays in use, such as a stroke, leaves the others unread. */
  function publishEdits(names, [edit, ...more] = []) {
    const isPlain = edit && !more.length && !edit.upload && !edit.recovered;
    const { collection, record, baseVersion, changed } = isPlain ? edit : {};
    const shown = isPlain && find(collection, record.id);
    if (!shown || shown.deleted || shown.conflictOf) return publishRecords(names);
    const live = records.getState()[collection].slice();
    const isNew = baseVersion === 0 && !changed;
    const place = isNew ? live.length : live.findLastIndex(({ id }) => id === record.id);
    if (place < 0) return publishRecords(names);
    live[place] = shown;
    publish({ [collection]: live, ...(isNew && { added: { collection, record: shown } }) });
  }

  function publish(next) {
    try {
      records.setState(next);
    } catch (error) {
      // A record that trips one area up must not stop the saving and syncing of all.
      log.error('could not show changed records', error);
    }
  }

  /** This must happen before a pull replaces the records that they were made on. */
  function narrowWholeEdits() {
    function baseOf({ collection, record, baseVersion, changed, recovered, listed }) {
      if (changed || recovered) return null;
      const known = replica.tables[collection]?.get(record.id);
      return listed ?? (known && known.version === baseVersion ? known : null);
    }
    return queue.amend(queue.all().filter(baseOf), (edit) => narrowed(edit, baseOf(edit)));
  }

  function load(onQueueRead) {
    const publishLoaded = (name) =>
      publishRecords([name], { ...records.getState().loaded, [name]: true });
    loading = queue
      .load()
      .then(onQueueRead)
      .then(lists.load)
      .then(() => replica.load(publishLoaded))
      .then(narrowWholeEdits);
    return loading;
  }

  return { records, publishRecords, publishEdits, load };
}

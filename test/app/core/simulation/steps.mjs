import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick.js';
import times from 'lodash/times.js';
import { COLLECTIONS } from '../../../../domain/collections.js';
import { binOf } from '../../../../domain/library/bin.js';
import {
  PATH_FIELDS,
  planDelete,
  planFolderRename,
  planRestore,
} from '../../../../domain/library/changes.js';
import { awaiting, versionsOf } from '../../../../domain/library/versions.js';
import { disputedParts, partOf, PARTS } from '../../../../domain/sync/content.js';
import {
  mayKeepBoth,
  resolveConflict,
  sidesOf,
} from '../../../../src/services/incidents/conflicts.js';
import { follow } from '../../../../src/services/sync/recordForms.js';
import { SAMPLES } from '../samples.mjs';
import { createListSteps } from './listSteps.mjs';
import { vary } from './vary.mjs';

const HOUR = 3_600_000;

export const DISPATCH = 'dispatch';
export const ALARM = { externalId: '1', keyword: 'F1', lat: 48.1, lon: 7.8 };

/** What can happen next in a schedule about the collections `kinds`, and how to `create` a record. */
export function createSteps({ dice, world, org, kinds, incidentId, stragglers, ledger }) {
  let marks = 0;
  const mark = () => ++marks;

  async function change(app, changes) {
    app.lastSteps = await app.records.actions.change(changes);
    for (const { collection, before, after } of app.lastSteps) {
      ledger.note(app, collection, before, after);
    }
  }

  async function saveFile(app, collection, record) {
    const content = JSON.stringify({ type: 'Point', coordinates: [7.8, mark() / 100] });
    const version = { ...record, fileId: randomUUID(), sizeBytes: content.length };
    const fields = { ...record, ...awaiting(version) };
    ledger.library.noteFile(fields, content);
    await app.device.files.write(COLLECTIONS[collection].upload(fields).filePath, content);
    return app.records.actions.saveWithFile(collection, fields);
  }

  function aFolderOf(app) {
    const { folders, documents } = app.records.getState();
    return dice.pick([...folders, ...documents].map((one) => one.path ?? one.folder));
  }

  async function create(app, collection = dice.pick(kinds)) {
    const { links, upload } = COLLECTIONS[collection];
    const fields = { ...SAMPLES[collection], id: randomUUID() };
    for (const [field, target] of Object.entries(links)) {
      const linked = field === 'incidentId' ? incidentId : app.records.getState()[target][0]?.id;
      if (linked && !field.endsWith('Ids')) fields[field] = linked;
    }
    if (PATH_FIELDS[collection]) fields[PATH_FIELDS[collection]] = aFolderOf(app) ?? `m${mark()}`;
    const saving = upload
      ? saveFile(app, collection, fields)
      : app.records.actions.save(collection, fields);
    ledger.note(app, collection, null, await saving);
  }

  const onARecord = (act) => (app) => {
    const collection = dice.pick(kinds);
    const state = app.records.getState();
    const record = dice.pick([...state[collection], ...state.deleted[collection]]);
    if (!record?.deleted) return record && act(app, collection, record);
    return change(app, [{ collection, id: record.id, deleted: false }]);
  };

  function varied(collection, record) {
    const { links, schema } = COLLECTIONS[collection];
    const isTyped = ({ name }) => schema.shape[name] && !links[name] && name !== 'fileId';
    const parts = PARTS[collection].filter(isTyped);
    const some = times(1 + dice.below(2), () => vary(collection, record, dice.pick(parts), mark()));
    // A form offers only what the schema keeps, such as no margin for a region without an outline.
    const asKept = (fields) => {
      const { data } = schema.safeParse({ ...record, ...fields });
      return data && pick(data, Object.keys(fields));
    };
    return asKept(Object.assign({}, ...some)) ?? asKept(some[0]) ?? some[0];
  }

  const edit = onARecord((app, collection, record) =>
    change(app, [{ ...varied(collection, record), collection, id: record.id }]),
  );
  const remove = onARecord((app, collection, { id }) =>
    id === incidentId ? null : change(app, [{ collection, id, deleted: true }]),
  );
  const replaceFile = onARecord(async (app, collection, record) => {
    if (!COLLECTIONS[collection].upload) return;
    ledger.note(app, collection, record, await saveFile(app, collection, record));
  });

  const restoreVersion = onARecord((app, collection, record) => {
    const version = COLLECTIONS[collection].upload && dice.pick(versionsOf(record));
    return version && change(app, [{ ...awaiting(version), collection, id: record.id }]);
  });

  const openForm = onARecord((app, collection, seen) => {
    app.form = { collection, seen, fields: varied(collection, seen) };
  });
  async function useForm(app) {
    if (!app.form) return openForm(app);
    const { collection, seen: opened, fields } = app.form;
    const { find, save } = app.records.actions;
    const record = find(collection, opened.id);
    app.form = null;
    if (!record) return;
    const typed = { ...opened, ...fields };
    const { seen } = follow({ collection, seen: opened, record, typed, valuesOf: (all) => all });
    await save(collection, { ...fields, id: seen.id, seen });
    if (record.deleted) ledger.giveUp(app, seen.id, record, [partOf(collection, 'deleted')]);
    ledger.note(app, collection, seen, { ...seen, ...fields });
  }

  async function undo(app) {
    const { actions } = app.records;
    const steps = app.lastSteps?.splice(0) ?? [];
    const findAll = () => steps.map(({ collection, after }) => actions.find(collection, after.id));
    const before = findAll();
    await actions
      .undo(steps)
      .catch((error) => error.code === 'changed_since' || Promise.reject(error));
    findAll().forEach(
      (after, at) => after && ledger.note(app, steps[at].collection, before[at], after),
    );
  }

  async function review(app) {
    const copy = dice.pick(app.records.getState().conflicts);
    if (!copy) return;
    const { collection, conflictOf } = copy;
    const sides = sidesOf(copy, app.records.actions.find(collection, conflictOf));
    const choice = dice.pick(['current', 'copy', mayKeepBoth(copy, sides) ? 'both' : 'copy']);
    const [{ before, after }] = await resolveConflict(app.records.actions, copy, choice);
    ledger.giveUp(null, conflictOf, sides[1], disputedParts(collection, copy));
    if (choice === 'both') ledger.keepBeside(copy);
    if (choice === 'copy') ledger.note(app, collection, before, after);
  }

  const onAFolder = (plan) => (app) => {
    const path = aFolderOf(app);
    return path && change(app, plan(app.records.getState(), path));
  };
  const renameFolder = onAFolder((library, path) => planFolderRename(library, path, `m${mark()}`));
  const deleteFolder = onAFolder((library, path) =>
    planDelete(library, { ids: [], paths: [path] }),
  );

  function restoreFolder(app) {
    const library = app.records.getState();
    const deleted = dice.pick(binOf(library).folders);
    return deleted && change(app, planRestore(library, deleted));
  }

  const { importList, undoImport } = createListSteps({ dice, ledger, mark });

  async function dispatch() {
    const keyword = `m${mark()}`;
    await world.dispatch(org, { ...ALARM, title: 'Fire', keyword });
    const parts = [partOf('incidents', 'keyword')];
    ledger.note(DISPATCH, 'incidents', ALARM, { id: incidentId, keyword }, parts);
    for (const [field, value] of Object.entries(world.endedByRepeat ?? {}))
      ledger.end(incidentId, partOf('incidents', field), { [field]: value });
  }

  async function writeOnServer() {
    const note = { id: randomUUID(), incidentId, text: `m${mark()}` };
    world.write(org, 'notes', note, dice.below(4000));
    ledger.note(DISPATCH, 'notes', null, note);
  }

  const has = (...names) => Number(names.some((name) => kinds.includes(name)));
  const weights = [
    [edit, 10],
    [useForm, 5],
    [remove, 2],
    [undo, 2],
    [review, 2],
    [create, 1],
    [writeOnServer, 1],
    [dispatch, 3 * has('incidents')],
    [replaceFile, 3 * has('documents')],
    [restoreVersion, 2 * has('documents')],
    [renameFolder, 3 * has('documents', 'folders')],
    [deleteFolder, has('documents', 'folders')],
    [restoreFolder, has('documents')],
    [importList, 8 * has('hydrants')],
    [undoImport, 2 * has('hydrants')],
    [() => world.wait(dice.below(6000)), 6],
    [(app) => app.device.network.setConnected(dice.below(3) > 0), 3],
    [(app) => app.device.clock.advance((dice.below(25) - 12) * HOUR), 1],
    [(app) => app.restart(), 1],
    [() => stragglers.splice(dice.below(stragglers.length), 1)[0]?.(), 2],
  ];
  return { create, steps: weights.flatMap(([step, count]) => Array(count).fill(step)) };
}

import assert from 'node:assert/strict';
import { compareList } from '../../../../domain/lists/compareList.js';
import { removalOf } from '../../../../domain/lists/listChange.js';
import { lastImportOf } from '../../../../domain/lists/listEdit.js';
import { runToEnd } from '../../../../domain/lists/runToEnd.js';
import { differingParts, PARTS } from '../../../../domain/sync/content.js';
import { queueList } from '../../../../src/services/lists/queueList.js';

const collection = 'hydrants';

export function createListSteps({ dice, ledger, mark }) {
  /** Saves rows, and calls `note(before, after, row)` with what the device shows of each place. */
  async function saveRows({ records: { actions } }, rows, note) {
    const findAll = () => rows.map(({ id }) => actions.find(collection, id));
    const before = findAll();
    await actions.saveList(collection, rows, 'hydrants.csv');
    findAll().forEach((after, at) => note(before[at], after, rows[at]));
  }

  /** A list has seen only what it said last, so any other value that it replaces must be kept. */
  function noteListed(app, before, after, { was }) {
    const seen = before && { ...before, ...was };
    if (seen) ledger.contest(after.id, differingParts(collection, before, seen));
    ledger.note(app, collection, seen, after);
  }

  /** The list as it came last, with some values changed, and perhaps a row more and a place less. */
  function importList(app) {
    const [...known] = app.records.getState()[collection];
    const removed = dice.below(6) ? [] : known.splice(dice.below(known.length), 1);
    const repeated = new Set();
    const items = known.map(({ id, lat, lon, kind, fromList }) => {
      const news = dice.pick([null, { flowLpm: 5000 + mark() }, { ref: `m${mark()}` }]);
      if (!news) repeated.add(id);
      return { id, lat, lon, kind, ...fromList?.values, ...news };
    });
    if (dice.below(3) === 0) items.push({ lat: 47 + mark() / 100, lon: 7, kind: 'pillar' });

    const { added, changes } = runToEnd(compareList(collection, items, known));
    for (const { id, set } of changes) if (repeated.has(id)) assert.deepEqual(set, {});
    const saveList = (_, rows) => saveRows(app, rows, (...step) => noteListed(app, ...step));
    return queueList(
      { device: app.device, saveList },
      { collection, items: added, changes: [...changes, ...removed.map(removalOf)] },
    );
  }

  /** An undo gives values up and claims none, since it yields to whatever the server knows. */
  function undoImport(app) {
    const state = app.records.getState();
    const last = lastImportOf([...state[collection], ...state.deleted[collection]]);
    return (
      last &&
      saveRows(app, last.rows, (before, after) => {
        const parts = after.deleted ? PARTS[collection] : differingParts(collection, before, after);
        ledger.note(app, collection, before, after);
        ledger.giveUp(app, after.id, after, parts);
      })
    );
  }

  return { importList, undoImport };
}

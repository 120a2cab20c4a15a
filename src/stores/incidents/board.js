import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import {
  boardOf,
  inOrder,
  isEngaged,
  keyOf,
  nameKey,
  unitOf,
} from '../../../domain/board/board.js';
import { Problem } from '../../../domain/Problem.js';
import { untilAborted } from '../../services/lifetime.js';
import { sameItems } from '../../services/sameItems.js';
import { createStore, onChange } from '../store.js';

const NO_UNITS = [];

export const unitsAt = ({ boards }, incidentId) => boards[incidentId] ?? NO_UNITS;

/** A unit whose entries are unchanged stays the same object, so that its row is not drawn again. */
function rebuilt(before, entries) {
  const known = new Map(before.map((unit) => [unit.key, unit]));
  const units = boardOf(entries, (own) => {
    const unit = known.get(keyOf(own[0]));
    return unit && sameItems(unit.entries, own) ? unit : unitOf(own);
  });
  return sameItems(before, units) ? before : units;
}

const hasEngaged = (units) => units.some(isEngaged);

/**
 * By incident id: its units in `boards`, whether any of them is not released in `engaged`, and the
 * handover in force in `commands`. `relievedBy` is one that ended this user's command of an open
 * incident, until they acknowledge it. Each edit gives the steps that undo takes back.
 */
export function createBoardStore({ records, session, prefs, signal }) {
  const { change } = records.actions;
  const enter = (fields) => change([{ ...fields, collection: 'unitEntries' }]);

  let successions = {};

  const initial = { boards: {}, engaged: {}, commands: {}, relievedBy: null };
  const store = createStore(initial, (set, get) => {
    const find = (incidentId, key) => unitsAt(get(), incidentId).find((unit) => unit.key === key);

    /** Sets any of a unit's `status`, `strength`, `sector` and `task`. */
    async function report({ incidentId, key }, fields) {
      const unit = find(incidentId, key);
      if (!unit) throw new Problem('not_found');
      const news = pickBy(fields, (value, field) => value !== unit[field]);
      if (Object.keys(news).length === 0) return [];
      const about = pick(unit, 'incidentId', 'vehicleId', 'name', 'symbolCode');
      return enter({ ...about, ...news, from: unit.status, after: unit.lastId });
    }

    function alert(incidentId, { id: vehicleId = null, name, symbolCode, crew }) {
      const unit = find(incidentId, keyOf({ vehicleId, name }));
      if (unit) return report(unit, isEngaged(unit) ? {} : { status: 'alerted' });
      return enter({ incidentId, vehicleId, name, symbolCode, status: 'alerted', strength: crew });
    }

    return {
      report,
      alert,
      /** A name that one of the brigade's vehicles has means that vehicle. */
      alertByName(incidentId, name) {
        const own = records.getState().vehicles.find((one) => nameKey(one.name) === nameKey(name));
        return alert(incidentId, own ?? { name });
      },
      remove: ({ entries }) =>
        change(entries.map(({ id }) => ({ collection: 'unitEntries', id, deleted: true }))),
      takeCommand(incidentId) {
        const name = session.getState().user.displayName;
        const after = get().commands[incidentId]?.id;
        return change([{ collection: 'handovers', incidentId, name, after }]);
      },
      acknowledgeRelief() {
        const own = lastOwn(successions[get().relievedBy?.incidentId] ?? []);
        if (!own) return;
        const held = prefs
          .get('seenHandoverIds')
          .filter((id) => records.actions.find('handovers', id));
        prefs.set('seenHandoverIds', [...held, own.id]);
        findRelief();
      },
    };
  });

  function publish(boards, engaged) {
    const before = store.getState().engaged;
    store.setState({ boards, engaged: isEqual(engaged, before) ? before : engaged });
  }

  function readEntries({ unitEntries }) {
    const boards = mapValues(groupBy(unitEntries, 'incidentId'), (entries, incidentId) =>
      rebuilt(unitsAt(store.getState(), incidentId), entries),
    );
    publish(boards, mapValues(boards, hasEngaged));
  }

  /** An entry made on this device leaves the other incidents unread. */
  function followEntries(now, before) {
    if (now.unitEntries === before.unitEntries) return;
    if (now.added === before.added) return readEntries(now);
    const { record } = now.added;
    const state = store.getState();
    const former = unitsAt(state, record.incidentId);
    const units = rebuilt(former, [...former.flatMap(({ entries }) => entries), record]);
    publish(
      { ...state.boards, [record.incidentId]: units },
      { ...state.engaged, [record.incidentId]: hasEngaged(units) },
    );
  }

  const lastOwn = (succession) =>
    succession.findLast(({ createdBy }) => createdBy === session.getState().user?.id);

  function endsOwnCommand(succession) {
    const own = lastOwn(succession);
    if (!own || own === succession.at(-1)) return false;
    const isOpen = records.actions.find('incidents', own.incidentId)?.status === 'active';
    return isOpen && !prefs.get('seenHandoverIds').includes(own.id);
  }

  function findRelief() {
    const relievedBy = Object.values(successions).find(endsOwnCommand)?.at(-1) ?? null;
    if (relievedBy !== store.getState().relievedBy) store.setState({ relievedBy });
  }

  function readHandovers({ handovers }) {
    successions = mapValues(groupBy(handovers, 'incidentId'), inOrder);
    store.setState({ commands: mapValues(successions, (succession) => succession.at(-1)) });
    findRelief();
  }

  readEntries(records.getState());
  readHandovers(records.getState());
  untilAborted(
    signal,
    records.subscribe(followEntries),
    onChange(records, ['handovers'], readHandovers),
    onChange(records, ['incidents'], findRelief),
  );
  return store;
}

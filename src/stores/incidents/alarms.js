import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
import { openAmong } from '../../../domain/situation/incident.js';
import { priorityOf } from '../../../domain/situation/triage.js';
import { untilAborted } from '../../services/lifetime.js';
import { syncStateOf } from '../../services/sync/syncState.js';
import { createStore, onChange } from '../store.js';

const SOUND_TEST_MS = 3000;

/** What there is to answer of an incident: that it is open, and dispatch's latest update of it. */
const callsOf = ({ id, update }) => (update ? [id, `${id} ${update.since}`] : [id]);

/**
 * The open incidents that this device's user has not answered: real and urgent ones first, then the
 * newest. Dispatch has changed those among `updatedIds`. They are told apart by id and not by time,
 * so a wrong clock or a late sync swallows no alarm.
 */
export function createAlarmStore({ records, prefs, incident, ring, signal }) {
  let seen = new Set(prefs.get('seenIncidentIds'));
  let testEnd;

  const store = createStore({ waiting: [], updatedIds: [] }, () => ({
    acknowledge: (...ids) => refresh(ids),
    testSound(kind) {
      clearTimeout(testEnd);
      ring('test', [kind], kind);
      testEnd = setTimeout(() => ring('test', []), SOUND_TEST_MS);
    },
  }));

  /** A closed incident is forgotten, so that reopening it raises it again. Its update stays answered. */
  function isWorthKeeping(call) {
    const held = records.actions.find('incidents', call.split(' ')[0]);
    return !held || callsOf(held).includes(call, held.status === 'active' ? 0 : 1);
  }

  function refresh(acknowledged = []) {
    const open = openAmong(records.getState().incidents);
    const isOwn = (one) => !seen.has(one.id) && syncStateOf(one) === 'local';
    const answered = open.filter((one) => acknowledged.includes(one.id) || isOwn(one));
    const nowSeen = new Set([...[...seen].filter(isWorthKeeping), ...answered.flatMap(callsOf)]);
    if (!isEqual(nowSeen, seen)) prefs.set('seenIncidentIds', [...nowSeen]);
    seen = nowSeen;

    const unanswered = (one) => callsOf(one).filter((call) => !seen.has(call));
    const waiting = sortBy(
      open.filter((one) => unanswered(one).length > 0),
      [({ drill }) => Boolean(drill), (one) => priorityOf(one) !== 'high'],
    );
    const updated = waiting.filter((one) => unanswered(one).at(-1) !== one.id);
    ring('alarms', waiting.flatMap(unanswered), waiting[0]?.drill ? 'drill' : 'alarm');
    store.setState({ waiting, updatedIds: updated.map(({ id }) => id) });
  }

  refresh();
  untilAborted(
    signal,
    onChange(records, ['incidents'], () => refresh()),
    // Choosing an incident answers its alarm. One that was chosen before still rings for an update.
    incident.subscribe(({ active }) => active && !seen.has(active.id) && refresh([active.id])),
    () => clearTimeout(testEnd),
  );
  return store;
}

import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import { openAmong } from '../../../domain/situation/incident.js';
import { untilAborted } from '../../services/lifetime.js';
import { syncStateOf } from '../../services/sync/syncState.js';
import { createStore, onChange } from '../store.js';

/**
 * The open incidents that this device's user has not yet acknowledged, newest first. They are told
 * apart by id and not by time, so a wrong clock or a late sync swallows no alarm.
 */
export function createAlarmStore({ records, prefs, incident, device, signal }) {
  let seen = new Set(prefs.get('seenIncidentIds'));

  const store = createStore({ waiting: [] }, () => ({ acknowledge: (...ids) => refresh(ids) }));

  function refresh(acknowledged = []) {
    const { incidents } = records.getState();
    const { find } = records.actions;
    const [known, waiting] = partition(
      openAmong(incidents),
      (one) => seen.has(one.id) || acknowledged.includes(one.id) || syncStateOf(one) === 'local',
    );
    // A closed incident is forgotten, so that reopening it raises it again.
    const notLoaded = [...seen].filter((id) => !find('incidents', id));
    const nowSeen = new Set([...notLoaded, ...known.map(({ id }) => id)]);
    if (!isEqual(nowSeen, seen)) prefs.set('seenIncidentIds', [...nowSeen]);
    seen = nowSeen;

    if (differenceBy(waiting, store.getState().waiting, 'id').length > 0) {
      device.sound.alarm();
      device.haptics.warning();
    }
    store.setState({ waiting });
  }

  refresh();
  untilAborted(
    signal,
    onChange(records, ['incidents'], () => refresh()),
    incident.subscribe(({ active }) => active && refresh([active.id])),
  );
  return store;
}

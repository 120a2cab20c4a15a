import min from 'lodash/min.js';
import { COLLECTIONS } from '../../../domain/collections.js';
import { OBSTACLE_COLLECTIONS, obstaclesAmong } from '../../../domain/obstacles.js';
import { every, untilAborted } from '../../services/lifetime.js';
import { createStore, onChange, setChanged } from '../store.js';

const CHECK_EVERY_MS = 10_000;

/** `all` that routes keep clear of now. The list keeps its identity until one of them changes. */
export function createObstacleStore({ device, signal, records, position }) {
  const store = createStore({ all: [] });
  let firstEnd;

  function update() {
    const all = obstaclesAmong(records.getState(), device.clock.now());
    firstEnd = min(all.map(({ until }) => Date.parse(until)));
    setChanged(store, { all });
  }
  const dropEnded = () => firstEnd <= device.clock.now() && update();

  /** A new stroke that is no obstacle leaves the other drawings unread. */
  function followRecords(now, before) {
    if (['incidents', ...OBSTACLE_COLLECTIONS].every((name) => now[name] === before[name])) return;
    const added = now.added !== before.added && now.added;
    if (!added || COLLECTIONS[added.collection].obstacles?.(added.record).length !== 0) update();
  }

  untilAborted(
    signal,
    records.subscribe(followRecords),
    every(CHECK_EVERY_MS, dropEnded),
    onChange(position, ['fix'], dropEnded),
  );
  update();
  return store;
}

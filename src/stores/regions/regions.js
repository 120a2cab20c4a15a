import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { Problem } from '../../../domain/Problem.js';
import { every, untilAborted } from '../../services/lifetime.js';
import { checkRoom } from '../../services/regions/checkRoom.js';
import { startDownloadQueue } from '../../services/regions/downloadQueue.js';
import { describeDownloads, neededRegions } from '../../services/regions/downloadStatus.js';
import { isCurrent } from '../../services/regions/packs.js';
import { createStore, onReconnect, setChanged } from '../store.js';
import { createLedger } from './ledger.js';

const RETRY_EVERY_MS = 5 * 60_000;

export function createRegionsStore({ device, log, signal, prefs, connection, records }) {
  const available = Boolean(device.config.mapStyles);
  const ledger = createLedger({ prefs, signal });
  const { want, note, forget } = ledger.actions;
  const updateQueue = available
    ? startDownloadQueue({ device, records, connection, log, signal }, ledger)
    : noop;

  function describe() {
    const { regions, loaded } = records.getState();
    const { entries, verified } = ledger.getState();
    const heldAreas = Object.values(entries).flatMap(({ held }) => held ?? []);
    return {
      loaded: available ? verified : loaded.regions,
      list: sortBy(
        regions,
        ({ required }) => !required,
        ({ name }) => name.toLowerCase(),
      ),
      downloads: describeDownloads(regions, ledger.getState()),
      wantedIds: Object.keys(entries),
      heldBoxes: heldAreas.map(({ bbox }) => bbox),
      usedBytes: sumBy(heldAreas, 'bytes'),
    };
  }

  const store = createStore({ ...describe() }, (_set, get) => ({
    /** Starts, resumes or retries. Rejects when there is no room, and then changes nothing. */
    async download(id) {
      if (!available) throw new Problem('no_map_token');
      const region = records.actions.find('regions', id);
      const { entries } = ledger.getState();
      if (!isCurrent(entries[id]?.held, region)) await checkRoom(device, region, entries);
      want(id);
      updateQueue();
    },

    /** Downloads each needed region that has room, and rejects if one has none. */
    async fetchMissing() {
      await Promise.all(
        neededRegions(get().list, get().downloads).map(({ id }) => store.actions.download(id)),
      );
    },

    pause(id) {
      note(id, { paused: true });
      updateQueue();
    },

    /** Cancels a download, or deletes a region from this device. */
    remove(id) {
      forget(id);
      updateQueue();
    },
  }));

  const publish = () => setChanged(store, describe());

  function followRegions() {
    const { find } = records.actions;
    const { complete } = records.getState();
    const isGone = (id) => find('regions', id)?.deleted ?? complete;
    Object.keys(ledger.getState().entries).filter(isGone).forEach(forget);
    publish();
    updateQueue();
  }

  function retryFailed() {
    for (const [id, { problem }] of Object.entries(ledger.getState().entries)) {
      if (problem) note(id, { problem: null });
    }
    updateQueue();
  }

  const regionFacts = ({ regions, loaded, complete }) => [regions, loaded.regions, complete];
  untilAborted(
    signal,
    every(RETRY_EVERY_MS, retryFailed),
    ledger.subscribe(publish),
    records.subscribe(
      (now, before) => isEqual(regionFacts(now), regionFacts(before)) || followRegions(),
    ),
    onReconnect(connection, retryFailed),
    device.appState.subscribe((active) => active && retryFailed()),
  );
  followRegions();
  return store;
}

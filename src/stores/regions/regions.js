import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { untilAborted } from '../../services/lifetime.js';
import { createChoices } from '../../services/regions/choices.js';
import { createPackSource, isSameArea } from '../../services/regions/packs.js';
import { createStore, onChange, setChanged } from '../store.js';

/** The organization's regions, and their maps on this device. */
export function createRegionsStore({ device, log, signal, prefs, keeper, records }) {
  const { find } = records.actions;
  const allRegions = () =>
    sortBy(
      records.getState().regions,
      ({ required }) => !required,
      ({ name }) => name.toLowerCase(),
    );
  const choices = createChoices({ prefs, signal, onChange: () => maps.update() });
  const source = createPackSource({ device, log, choices, allRegions });

  /** The regions that make a device ready: the required and the chosen ones, or else all. */
  function neededRegions() {
    const needed = allRegions().filter(({ id, required }) => required || choices.all()[id]);
    return needed.length > 0 ? needed : allRegions();
  }

  function itemOf(region) {
    const { id } = region;
    const { held, paused } = choices.all()[id] ?? {};
    const fallback = held ? source.packsOf(id, held).map(({ path }) => path) : [];
    return { id, files: source.packsOf(id, region), offered: !choices.all()[id], paused, fallback };
  }

  const maps = keeper.add({
    name: 'maps',
    source,
    noRoomCode: 'region_no_room',
    wanted() {
      const turnOf = ({ id }) => Object.keys(choices.all()).indexOf(id);
      return records.getState().loaded.regions ? sortBy(neededRegions(), turnOf).map(itemOf) : null;
    },
    // Until all records are there, an unknown region may only be one that has not arrived.
    spares: (id) => !find('regions', id) && !records.getState().complete,
    onChange: () => setChanged(store, describe()),
  });

  function describe() {
    const { scanned, items, readiness } = maps.describe();
    const list = allRegions();
    return {
      loaded: scanned,
      list,
      readiness,
      /** One that is not ready can still have `held`: its area before a change, which serves on. */
      downloads: mapValues(keyBy(list, 'id'), ({ id }) => {
        const { status = 'none', progress, problem } = items.find((item) => item.id === id) ?? {};
        return { status, progress, problem, held: choices.all()[id]?.held };
      }),
      wantedIds: Object.keys(choices.all()),
      heldAreas: choices.heldAreas(),
      heldBoxes: choices.heldAreas().map(({ bbox }) => bbox),
      usedBytes: sumBy(choices.heldAreas(), 'bytes'),
    };
  }

  /** Starts, resumes or retries. Rejects when there is no room, and then changes nothing. */
  async function download(id) {
    const region = find('regions', id);
    if (!isSameArea(choices.all()[id]?.held, region)) await maps.checkRoom(itemOf(region));
    maps.forgetFailures(id);
    choices.add(id);
  }

  const store = createStore(describe(), () => ({
    download,
    /** Downloads each needed region that has room, and rejects if one has none. */
    fetchMissing: () => Promise.all(neededRegions().map(({ id }) => download(id))),
    pause: (id) => choices.amend(id, { paused: true }),
    /** Cancels a download, or deletes a region from this device. */
    remove: choices.remove,
  }));

  function followRegions() {
    const isGone = (id) => find('regions', id)?.deleted ?? records.getState().complete;
    Object.keys(choices.all()).filter(isGone).forEach(choices.remove);
    maps.update();
  }

  untilAborted(signal, onChange(records, ['regions', 'loaded', 'complete'], followRegions));
  followRegions();
  return store;
}

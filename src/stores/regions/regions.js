import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import memoizeOne from 'memoize-one';
import { mapData } from '../../../domain/kinds/regions.js';
import { withDistinctNames } from '../../../domain/regions/names.js';
import { extentOf } from '../../../domain/regions/outline.js';
import { sortByName } from '../../../domain/text.js';
import { untilAborted } from '../../services/lifetime.js';
import { createChoices } from '../../services/regions/choices.js';
import { isSameArea } from '../../services/regions/packLayout.js';
import { createPackSource } from '../../services/regions/packs.js';
import { createStore, onChange, setChanged } from '../store.js';

const inListOrder = (regions) =>
  sortBy(sortByName(withDistinctNames(regions)), ({ required }) => !required);

/** The organization's regions, and their maps on this device. */
export function createRegionsStore({ device, log, signal, prefs, keeper, records }) {
  const { find } = records.actions;
  const listOf = memoizeOne(inListOrder);
  const allRegions = () => listOf(records.getState().regions);
  const { files } = device;
  const choices = createChoices({ files, log, prefs, signal, onChange: () => maps.update() });
  const source = createPackSource({ device, log, choices, allRegions });

  const choiceOf = ({ id }) => choices.all()[id];
  const isPaused = (region) =>
    Boolean(choiceOf(region)?.paused) && !isSameArea(choiceOf(region).held, region);

  /**
   * The regions that make a device ready: the required and the chosen ones, or else all. One that
   * is optional and paused is left out, unless there is no other.
   */
  function neededRegions() {
    const open = allRegions().filter((region) => region.required || !isPaused(region));
    const asked = open.filter((region) => region.required || choiceOf(region));
    return [asked, open].find((some) => some.length > 0) ?? allRegions();
  }

  /** How the keeper is to treat the files of each region that is needed or chosen. */
  function wants() {
    const needed = neededRegions();
    return allRegions()
      .filter((region) => needed.includes(region) || choiceOf(region))
      .map((region) => ({
        id: region.id,
        offered: !choiceOf(region),
        paused: isPaused(region),
        optional: !needed.includes(region),
      }));
  }

  function itemOf(want) {
    const [region, held] = [find('regions', want.id), choiceOf(want)?.held];
    const fallback = held ? source.packsOf(want.id, held).map(({ path }) => path) : [];
    return { ...want, region, files: source.packsOf(want.id, region), fallback };
  }

  const maps = keeper.add({
    name: 'maps',
    source,
    wanted() {
      const turnOf = ({ id }) => Object.keys(choices.all()).indexOf(id);
      return records.getState().loaded.regions ? sortBy(wants(), turnOf).map(itemOf) : null;
    },
    // Until all records are there, an unknown region may only be one that has not arrived.
    spares: (id) => !find('regions', id) && !records.getState().complete,
    onChange: () => setChanged(store, describe()),
  });

  /** The size of the roads, addresses and detail that come with a region's map. */
  const dataBytesOf = (id) =>
    sumBy(mapData.files, (file) => find('mapData', id)?.[file]?.sizeBytes ?? 0);

  /** An outline can change within the same packs, and the map's edge then follows at once. */
  const heldAreas = () =>
    Object.entries(choices.all()).flatMap(([id, { held }]) => {
      const region = allRegions().find((one) => one.id === id);
      return region && isSameArea(held, region) ? { ...held, ...extentOf(region) } : (held ?? []);
    });

  function describe() {
    const { scanned, items, readiness } = maps.describe();
    const [list, areas] = [allRegions(), heldAreas()];
    return {
      loaded: scanned,
      list,
      readiness,
      /** One that is not ready can still have `held`: its area before a change, which serves on. */
      downloads: mapValues(keyBy(list, 'id'), ({ id }) => {
        const { status = 'none', progress, problem } = items.find((item) => item.id === id) ?? {};
        return {
          status,
          progress,
          problem,
          held: choices.all()[id]?.held,
          dataBytes: dataBytesOf(id),
        };
      }),
      wants: wants(),
      wantedIds: Object.keys(choices.all()),
      heldAreas: areas,
      usedBytes: sumBy(areas, 'bytes'),
    };
  }

  function choose(id) {
    maps.forgetFailures(id);
    choices.add(id);
  }

  const store = createStore(describe(), () => ({
    /** Starts, resumes or retries. Rejects when there is no room, and then changes nothing. */
    async download(id) {
      const item = itemOf({ id });
      const data = { path: `${id}.data`, likelyBytes: choiceOf(item) ? 0 : dataBytesOf(id) };
      const whole = { ...item, files: [...item.files, data] };
      if (!isSameArea(choiceOf(item)?.held, item.region)) await maps.checkRoom(whole);
      choose(id);
    },
    /** Chooses every needed region. One that has no room shows as failed until it has. */
    fetchMissing: async () => neededRegions().forEach(({ id }) => choose(id)),
    pause: (id) => choices.amend(id, { paused: true }),
    /** Cancels a download, or deletes a region from this device. */
    remove: choices.remove,
  }));

  function followRegions() {
    const isGone = (id) => find('regions', id)?.deleted ?? records.getState().complete;
    Object.keys(choices.all()).filter(isGone).forEach(choices.remove);
    maps.update();
  }

  untilAborted(
    signal,
    onChange(records, ['regions', 'mapData', 'loaded', 'complete'], followRegions),
  );
  followRegions();
  return store;
}

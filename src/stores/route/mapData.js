import { openDetail } from '../../../domain/detail/detailFile.js';
import { isSameExtent } from '../../../domain/regions/outline.js';
import { loadGraph } from '../../../domain/routing/graphFile.js';
import { untilAborted } from '../../services/lifetime.js';
import { readOnce } from '../../services/storage/readOnce.js';
import { refuseAltered } from '../../services/storage/sealedFiles.js';
import { createStore, onChange, setChanged } from '../store.js';

const FOLDER = 'mapData';
const ROUTES = { roads: '/route', addresses: '/addresses', detail: '/map-detail' };
// Fetching such a file again would only bring the same one.
const OTHER_VERSION = ['roads_version', 'address_index_version'];

// A cut of an extract that 1.0 loaded has no detail.
const filesOf = (cut) =>
  Object.entries(ROUTES)
    .filter(([type]) => cut[type])
    .map(([type, route]) => ({
      path: `${FOLDER}/${cut.id}.${cut[type].sha256}.${type}`,
      sizeBytes: cut[type].sizeBytes,
      blob: cut[type],
      route,
      query: { region: cut.id },
    }));

async function readGraph({ files }, path) {
  await refuseAltered(files, path);
  return loadGraph(await files.read(path));
}

const readDetail = async ({ files }, path) => ({
  ...(await openDetail((range) => files.read(path, range))),
  path,
});

function whyUnavailable(region, cut, cuts) {
  if (cuts.length === 0) return 'noExtract';
  if (!cut || !isSameExtent(cut, region)) return 'uncut';
  if (!(cut.roadKm > 0)) return 'outside';
  return cut.partlyOutside ? 'partlyOutside' : undefined;
}

/** The roads, addresses and map detail of this device's regions. */
export function createMapDataStore({ device, log, signal, keeper, records, regions }) {
  const ofOtherVersion = new Map();
  const isChosen = (id) => regions.getState().wantedIds.includes(id);

  function itemOf(want) {
    const cuts = records.getState().mapData;
    const region = records.actions.find('regions', want.id);
    if (!region) return [];
    const cut = cuts.find(({ id }) => id === want.id);
    const files = cut ? filesOf(cut) : [];
    return {
      ...want,
      files,
      // Until the map packs have been looked at, the list may name a region that was deleted.
      paused: want.paused || !regions.getState().loaded,
      unavailable: whyUnavailable(region, cut, cuts),
      problem: files.map(({ path }) => ofOtherVersion.get(path)).find(Boolean),
    };
  }

  const roads = keeper.add({
    name: 'roads and addresses',
    folder: FOLDER,
    wanted: () => regions.getState().wants.flatMap(itemOf),
    spares(id) {
      const { mapData, complete } = records.getState();
      // A damaged list of downloads names no region until the map packs have been looked at.
      if (!complete || !regions.getState().loaded) return true;
      const isKnown = (some) => some.some((one) => one.id === id);
      return isChosen(id) && !(isKnown(mapData) && isKnown(regions.getState().wants));
    },
    onChange: () => setChanged(store, describe()),
  });

  function describe() {
    const { items, readiness } = roads.describe();
    const usable = roads.servingPaths().filter((path) => !ofOtherVersion.has(path));
    return {
      roadFiles: usable.filter((path) => path.endsWith('.roads')),
      addressFiles: usable.filter((path) => path.endsWith('.addresses')),
      detailFiles: usable.filter((path) => path.endsWith('.detail')),
      readiness,
      /** By region id, why the server has no roads for it, or for a part of it. */
      unavailable: Object.fromEntries(
        items.flatMap(({ id, stock: { item } }) =>
          item.unavailable ? [[id, item.unavailable]] : [],
        ),
      ),
    };
  }

  function onUnusable(path, error) {
    if (!OTHER_VERSION.includes(error?.code)) return roads.mend(path);
    ofOtherVersion.set(path, error);
    return roads.update();
  }
  const readGraphs = readOnce({ log, signal }, (path) => readGraph(device, path), onUnusable);
  const readDetails = readOnce({ log, signal }, (path) => readDetail(device, path), onUnusable);

  const store = createStore(describe(), (_set, get) => ({
    fetchMissing: roads.fetchMissing,
    reportDamaged: onUnusable,
    graphs: () => readGraphs(get().roadFiles),
    details: () => readDetails(get().detailFiles),
  }));

  untilAborted(
    signal,
    onChange(records, ['mapData', 'regions', 'complete'], roads.update),
    onChange(regions, ['wants', 'wantedIds', 'loaded'], roads.update),
  );
  roads.update();
  return store;
}

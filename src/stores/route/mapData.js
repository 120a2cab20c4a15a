import { openDetail } from '../../../domain/detail/detailFile.js';
import { Problem } from '../../../domain/Problem.js';
import { loadGraph } from '../../../domain/routing/graphFile.js';
import { untilAborted } from '../../services/lifetime.js';
import { readOnce } from '../../services/storage/readOnce.js';
import { createStore, onChange, setChanged } from '../store.js';

const FOLDER = 'mapData';
const ROUTES = { roads: '/route', addresses: '/addresses', detail: '/map-detail' };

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

async function readGraph({ files, digest }, path) {
  const bytes = await files.read(path);
  if (!path.includes(await digest(bytes))) throw new Problem('roads_damaged');
  return loadGraph(bytes);
}

const readDetail = async ({ files }, path) => ({
  ...(await openDetail((range) => files.read(path, range))),
  path,
});

/** The roads, addresses and map detail of this device's regions. */
export function createMapDataStore({ device, log, signal, keeper, records, regions }) {
  const ofOtherVersion = new Map();
  const isChosen = (id) => regions.getState().wantedIds.includes(id);
  const isNeeded = ({ id }) => isChosen(id) || records.actions.find('regions', id)?.required;

  function itemOf(cut) {
    const files = filesOf(cut);
    return {
      id: cut.id,
      files,
      offered: !isChosen(cut.id),
      problem: files.map(({ path }) => ofOtherVersion.get(path)).find(Boolean),
    };
  }

  const roads = keeper.add({
    name: 'roads and addresses',
    folder: FOLDER,
    wanted: () => records.getState().mapData.filter(isNeeded).map(itemOf),
    spares(id) {
      const { mapData, complete } = records.getState();
      // A damaged list of downloads names no region until the map packs have been looked at.
      if (!complete || !regions.getState().loaded) return true;
      return isChosen(id) && !mapData.some((cut) => cut.id === id);
    },
    onChange: () => setChanged(store, describe()),
  });

  function describe() {
    const usable = roads.servingPaths().filter((path) => !ofOtherVersion.has(path));
    return {
      roadFiles: usable.filter((path) => path.endsWith('.roads')),
      addressFiles: usable.filter((path) => path.endsWith('.addresses')),
      detailFiles: usable.filter((path) => path.endsWith('.detail')),
      readiness: roads.describe().readiness,
    };
  }

  function onUnusable(path, error) {
    if (error.code !== 'roads_version') return roads.discard(path);
    ofOtherVersion.set(path, error);
    return roads.update();
  }
  const readGraphs = readOnce({ log, signal }, (path) => readGraph(device, path), onUnusable);
  const readDetails = readOnce({ log, signal }, (path) => readDetail(device, path), onUnusable);

  const store = createStore(describe(), (_set, get) => ({
    fetchMissing: roads.fetchMissing,
    reportDamaged: roads.discard,
    graphs: () => readGraphs(get().roadFiles),
    details: () => readDetails(get().detailFiles),
  }));

  untilAborted(
    signal,
    onChange(records, ['mapData', 'regions', 'complete'], roads.update),
    onChange(regions, ['wantedIds', 'loaded'], roads.update),
  );
  roads.update();
  return store;
}

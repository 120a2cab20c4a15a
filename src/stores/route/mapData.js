import sumBy from 'lodash/sumBy.js';
import { every, untilAborted } from '../../services/lifetime.js';
import { coalesce } from '../../services/pacing.js';
import {
  isStored,
  listStoredFiles,
  offeredFiles,
  readGraph,
  sweepFiles,
} from '../../services/route/regionFiles.js';
import { readOnce } from '../../services/storage/readOnce.js';
import { createStore, onChange, setChanged } from '../store.js';

const RETRY_EVERY_MS = 60_000;

/** Keeps the roads and addresses of this device's regions. Old ones serve until the new are whole. */
export function createMapDataStore({
  device,
  log,
  signal,
  transfers,
  connection,
  records,
  regions,
}) {
  const ofOtherVersion = new Set();
  let stored = [];
  let busy = true;
  let problem;

  // A build without a base map downloads no regions, and has only these roads to show.
  const keepsAll = !device.config.mapStyles;
  const wantedIds = () =>
    keepsAll ? records.getState().regions.map(({ id }) => id) : regions.getState().wantedIds;

  function describe() {
    const { mapData: cuts } = records.getState();
    const { find } = records.actions;
    const usable = stored.filter(({ path }) => !ofOtherVersion.has(path));
    const pathsOf = (kind) => usable.filter((file) => file.kind === kind).map(({ path }) => path);
    const lackOf = (cut) => offeredFiles(cut).filter((file) => !isStored(usable, file));
    const needed = cuts.filter(
      ({ id }) => wantedIds().includes(id) || find('regions', id)?.required,
    );
    return {
      roadFiles: pathsOf('roads'),
      addressFiles: pathsOf('addresses'),
      readiness: {
        total: needed.length,
        present: needed.filter((cut) => lackOf(cut).length === 0).length,
        missingBytes: sumBy(needed.flatMap(lackOf), 'blob.sizeBytes'),
        busy,
        problem: usable.length < stored.length ? 'roads_version' : problem,
      },
    };
  }

  const publish = () => setChanged(store, describe());

  async function takeStock() {
    const { mapData: cuts, complete } = records.getState();
    const offered = cuts.filter(({ id }) => wantedIds().includes(id)).flatMap(offeredFiles);
    // A damaged list of downloads wants nothing until the map packs have been looked at.
    if (complete && regions.getState().loaded)
      await sweepFiles({ device, transfers }, wantedIds(), offered);
    stored = await listStoredFiles(device);
    publish();
    return offered.filter((file) => !isStored(stored, file));
  }

  function noteFailure(error) {
    if (signal.aborted) return;
    problem = error.code ?? 'unknown';
    log.error('roads and addresses not fetched', error);
  }

  async function fetchFiles() {
    const missing = await takeStock();
    for (const file of missing) {
      if (!connection.getState().online || !wantedIds().includes(file.regionId)) continue;
      await transfers.download(file).catch(noteFailure);
      await takeStock();
    }
  }

  const fetchMissing = coalesce(async () => {
    if (signal.aborted) return;
    [busy, problem] = [true, undefined];
    await fetchFiles().catch(noteFailure);
    busy = false;
    publish();
  });

  async function reportDamaged(path) {
    await transfers.discard(path).catch(noteFailure);
    await fetchMissing();
  }

  function onUnusable(path, { code }) {
    if (code !== 'roads_version') return reportDamaged(path);
    ofOtherVersion.add(path);
    return publish();
  }
  const readGraphs = readOnce({ log, signal }, (path) => readGraph(device, path), onUnusable);

  const store = createStore({ ...describe() }, (_set, get) => ({
    fetchMissing,
    reportDamaged,
    graphs: () => readGraphs(get().roadFiles),
  }));

  untilAborted(
    signal,
    every(RETRY_EVERY_MS, () => problem && fetchMissing()),
    onChange(records, ['mapData', 'regions', 'complete'], fetchMissing),
    onChange(regions, ['wantedIds', 'loaded'], fetchMissing),
    onChange(connection, ['online'], fetchMissing),
  );
  fetchMissing();
  return store;
}

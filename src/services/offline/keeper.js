import throttle from 'lodash/throttle.js';
import { refuseIfAborted, untilAborted } from '../lifetime.js';
import { coalesce } from '../pacing.js';
import { createRetryTimer } from '../sync/retryTimer.js';
import { createFileIndex, itemIdOf } from './fileIndex.js';
import { folderSource } from './folderSource.js';
import { createPatrol } from './patrol.js';
import { describeItem, readinessOf } from './readiness.js';
import { LONGEST_RETRY_WAIT_MS, refuseWithoutRoom } from './rules.js';

const PROGRESS_EVERY_MS = 250;
const NO_FAILURE = { error: undefined, tries: 0 };

/**
 * Keeps files on the device: it fetches what is wanted and missing, lets the old files serve until
 * the new ones are whole, removes the rest, and says what is ready. `keeper.add(kind)` takes:
 *
 * - `folder`, or a `source` of its own like `folderSource`
 * - `wanted()`: the items `{ id, files }`, the most urgent first, or null while they are unknown.
 *   A file is `{ path, route, blob, sizeBytes }`, or has `likelyBytes` if its size is a guess.
 *   A `paused` item is kept but not fetched. An `offered` one only counts as missing, and an
 *   `optional` one does not count. `unavailable` says why the server has nothing of use for it.
 *   `problem` says why whole files are of no use, and `fallback` which older ones are worth keeping.
 * - `spares(id)`: whether to leave that id's files alone, wanted or not
 * - `name` for the log
 * - `onChange()`: called when `describe()` may say something new
 */
export function createKeeper(needs) {
  const watch = createPatrol(needs);
  return { add: (kind) => keepKind(needs, kind, watch) };
}

function keepKind(needs, kind, watch) {
  const { files, transfers, network, appState, isOnline, onOnlineChange, log, signal } = needs;
  const { source = folderSource(needs, kind.folder), spares, onChange } = kind;
  const index = createFileIndex();
  const running = new Map();
  const awaitingRetry = new Set();
  const retryTimer = createRetryTimer(fetchMissing, LONGEST_RETRY_WAIT_MS);
  let items = new Map();
  let pendingIds = new Set();
  let scanned = false;
  let scanError;

  const report = () => signal.aborted || onChange?.();
  const reportProgress = throttle(report, PROGRESS_EVERY_MS);
  const logged = (what) => (error) => signal.aborted || log.error(`${kind.name} ${what}`, error);

  function nextFileOf(id) {
    const item = items.get(id);
    return item && !item.paused && !item.offered ? index.stockOf(item).missing[0] : undefined;
  }

  async function checkRoom(item) {
    source.checkLimit?.(item);
    refuseWithoutRoom(index.bytesOf(item), await files.freeBytes());
  }

  function noteFailure(path, error, tries = (index.get(path).tries ?? 0) + 1) {
    if (!index.get(path).error) logged('not fetched')(error);
    index.note(path, { sizeBytes: null, error, tries });
    awaitingRetry.add(path);
  }

  async function fetchFile(id, run) {
    const { file, control } = run;
    const { path } = file;
    index.note(path, { sizeBytes: null });
    const sizeBytes = await source.fetch(file, {
      signal: control.signal,
      tries: index.get(path).tries ?? 0,
      sizeOf,
      onProgress(progress) {
        if (progress.fraction > (index.get(path).furthest ?? 0)) {
          index.note(path, { furthest: progress.fraction, ...NO_FAILURE });
          retryTimer.clear();
        }
        index.note(path, { progress });
        run.progress = progress;
        reportProgress();
      },
      onLateError(error) {
        noteFailure(path, error, Infinity);
        running.get(id)?.control.abort();
        carryOn();
      },
    });
    index.note(path, {
      sizeBytes,
      fetchedAt: needs.clock.now(),
      progress: undefined,
      ...NO_FAILURE,
    });
    switchIfWhole(id);
  }

  function switchIfWhole(id) {
    const item = items.get(id);
    if (item && index.stockOf(item).missing.length === 0) source.switchTo?.(item, sizeOf);
  }

  async function fetchItem(id, run) {
    const [item, { control }] = [items.get(id), run];
    try {
      await checkRoom(item);
      refuseIfAborted(control.signal);
      await Promise.all(source.makeWay?.(item).map(sweep) ?? []);
      for (; run.file; run.file = nextFileOf(id)) {
        refuseIfAborted(control.signal);
        await fetchFile(id, run);
      }
    } catch (error) {
      // Mapbox's errors have no codes, so only the free storage shows that the disk is full.
      const cause = (await checkRoom(item).catch((lack) => lack)) ?? error;
      if (!control.signal.aborted && isOnline()) noteFailure(run.file.path, cause);
    }
    await sweep(id);
    running.delete(id);
    carryOn();
  }

  function start(id) {
    if (running.has(id) || !isOnline() || signal.aborted) return;
    const run = { file: nextFileOf(id), control: new AbortController() };
    running.set(id, run);
    run.ended = fetchItem(id, run);
  }

  /** The size up to which a file may start now. */
  function admittedBytes() {
    if (running.size < source.atOnce) return Infinity;
    return source.overtakingBytes?.([...running.values()].flatMap(({ file }) => file ?? [])) ?? 0;
  }

  function startDue() {
    let mostBytes = scanned ? admittedBytes() : 0;
    for (const id of pendingIds) {
      if (mostBytes === 0) break;
      const file = nextFileOf(id);
      if (!file) pendingIds.delete(id);
      if (!file || file.sizeBytes > mostBytes || awaitingRetry.has(file.path)) continue;
      start(id);
      mostBytes = admittedBytes();
    }
    report();
  }

  /** What has failed waits until everything else has had its turn. */
  function carryOn() {
    startDue();
    if (running.size === 0 && awaitingRetry.size > 0 && !signal.aborted) retryTimer.failed();
  }

  function discard(path) {
    index.forget(path);
    awaitingRetry.delete(path);
    return source.remove(path).catch(logged('not removed'));
  }

  async function mend(path) {
    index.note(path, { sizeBytes: null });
    await transfers.setAside(path).catch(() => discard(path));
    await update();
  }

  const checkable = (item) =>
    item?.files.filter(({ path, blob }) => blob && index.isFinished(path)) ?? [];

  /** A file that cannot be read counts as damaged only while it can be fetched again. */
  async function check(path) {
    const file = checkable(items.get(itemIdOf(path))).find((each) => each.path === path);
    if (!file) return false;
    const sound = await transfers.verify(path, file.blob).catch((error) => {
      logged('not checked')(error);
      return !isOnline();
    });
    if (sound || signal.aborted) return sound;
    logged('damaged')(new Error(path));
    await mend(path);
    return false;
  }

  function sweep(id) {
    const unused = index.unusedOf(id, items.get(id));
    if (unused.length === 0 || signal.aborted || spares?.(id)) return undefined;
    const replaced = unused.some(index.isFinished);
    const removals = unused.map(discard);
    // An item that only lost files becomes whole without a download.
    if (replaced && !running.has(id)) switchIfWhole(id);
    return Promise.all(removals);
  }

  /** Stops the downloads that are no longer wanted, and returns whether the kind knows its items. */
  function readWanted() {
    const wanted = signal.aborted ? null : kind.wanted();
    items = new Map(wanted?.map((item) => [item.id, item]));
    pendingIds = new Set(items.keys());
    running.forEach((run, id) => nextFileOf(id)?.path === run.file?.path || run.control.abort());
    return Boolean(wanted);
  }

  async function scan() {
    try {
      (await source.scan()).forEach((facts, path) => index.note(path, facts));
      [scanned, scanError] = [true, undefined];
    } catch (error) {
      logged('not read')(error);
      scanError = error;
      if (!signal.aborted) retryTimer.failed();
    }
  }

  const reconcile = coalesce(async () => {
    if (!scanned) await scan();
    if (scanned && readWanted())
      await Promise.all(index.ids().map((id) => running.has(id) || sweep(id)));
    startDue();
  });

  async function update() {
    try {
      if (!readWanted()) return;
      report();
      await reconcile();
    } catch (error) {
      logged('not checked')(error);
    }
  }

  async function fetchMissing() {
    awaitingRetry.clear();
    await update();
    while (running.size > 0) await Promise.all([...running.values()].map(({ ended }) => ended));
  }

  function forgetFailures(id) {
    for (const path of index.pathsOf(id)) {
      index.note(path, NO_FAILURE);
      awaitingRetry.delete(path);
    }
  }

  const sizeOf = (path) => index.get(path).sizeBytes;
  const measure = async (path) => index.note(path, { sizeBytes: await files.size(path) });
  const interrupt = () => running.forEach(({ control }) => control.abort());

  watch({
    kept: () =>
      [...items.values()]
        .flatMap(checkable)
        .map(({ path }) => ({ path, fetchedAt: index.get(path).fetchedAt })),
    check,
  });

  untilAborted(
    signal,
    interrupt,
    retryTimer.clear,
    reportProgress.cancel,
    onOnlineChange(fetchMissing),
    appState.subscribe((inFront) => inFront && fetchMissing()),
    // A server that stops answering interrupts nothing, since map packs come from Mapbox.
    network.subscribe((connected) => connected || interrupt()),
  );

  return {
    /** To be called when `wanted` or `spares` would answer differently. */
    update,
    /** Tries again what has failed, and resolves when no download runs any more. */
    fetchMissing,
    forgetFailures,
    checkRoom,
    sizeOf,
    /** Takes note of a file that something else has put at `path`. */
    measure,
    /** The newest whole file of each type for each id, also for ids that no item names yet. */
    servingPaths: () =>
      index
        .ids()
        .flatMap((id) => index.servingOf(items.get(id) ?? { id, files: [] }))
        .sort(),

    /** Removes a file, which is fetched again if it is wanted. */
    discard: (path) => discard(path).then(update),

    /** Takes a damaged file out of use, and fetches what is wrong with it if it is wanted. */
    mend,

    /** Looks at an item's files now, and fetches what it lacks ahead of all others. */
    async fetchFirst(id) {
      await Promise.all(items.get(id)?.files.map(({ path }) => measure(path)) ?? []);
      forgetFailures(id);
      if (nextFileOf(id)) start(id);
    },

    /** Fetches again those of an item's files that are not what the server sent. */
    async verify(id) {
      for (const { path } of checkable(items.get(id))) await check(path);
    },

    describe() {
      const described = [...items.values()].map((item) =>
        describeItem(item, index, running.get(item.id), scanError),
      );
      const facts = { scanned: scanned || Boolean(scanError), online: isOnline() };
      return { scanned: facts.scanned, items: described, readiness: readinessOf(described, facts) };
    },
  };
}

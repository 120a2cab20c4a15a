import noop from 'lodash/noop.js';
import { Problem } from '../../../domain/Problem.js';
import { createDeadline, refuseIfAborted } from '../lifetime.js';

// A pack whose tiles are already on the device can finish without reporting any progress.
const FIRST_REPORT_MS = 3000;
const STYLE_MS = 30_000;

/** Mapbox also calls an empty or a partial pack complete, so only the counts are believed. */
export const isWhole = (counts) =>
  counts?.required > 0 && counts.completed === counts.required && counts.errored === 0;

/** Runs a pack until it reports being whole (true), or falls silent or is aborted (false). */
function run(mapPacks, pack, firstReportMs, { signal, patienceMs, onCounts, onLateError }) {
  const deadline = createDeadline([signal]);
  return new Promise((resolve, reject) => {
    let whole = false;
    function onProgress(counts) {
      if (whole || counts.required === 0 || deadline.signal.aborted) return;
      deadline.allow(patienceMs);
      onCounts(counts);
      whole = isWhole(counts);
      if (whole) resolve(true);
      else if (counts.completed + counts.errored >= counts.required)
        reject(new Problem('pack_incomplete'));
    }
    const onError = (error) => (whole ? onLateError(error) : reject(error));
    refuseIfAborted(signal);
    deadline.signal.addEventListener('abort', () => resolve(false));
    deadline.allow(firstReportMs);
    mapPacks.start(pack, { onProgress, onError }).catch(reject);
  }).finally(deadline.end);
}

async function runAndVerify(mapPacks, pack, options) {
  let counts;
  for (const firstReportMs of [FIRST_REPORT_MS, options.patienceMs]) {
    const reportedWhole = await run(mapPacks, pack, firstReportMs, options);
    // Counting a running pack would make it unstoppable.
    if (!reportedWhole) await mapPacks.stop(pack.name);
    refuseIfAborted(options.signal);
    counts = await mapPacks.count(pack.name);
    if (isWhole(counts)) {
      // The stop may have cut the style short, which is not among the counts.
      if (!reportedWhole)
        await mapPacks.start(pack, { onProgress: noop, onError: options.onLateError });
      return counts;
    }
    if (reportedWhole) throw new Problem('pack_incomplete');
  }
  throw new Problem(counts?.required > 0 ? 'pack_stalled' : 'pack_empty');
}

/**
 * Downloads or resumes one pack and resolves to its counts once the device's store confirms them.
 * It gives up after `patienceMs` without progress. `onLateError` hears of a style that fails later.
 */
export async function downloadPack(mapPacks, pack, options) {
  try {
    return await runAndVerify(mapPacks, pack, options);
  } catch (error) {
    await mapPacks.stop(pack.name);
    throw error;
  }
}

/** Gives the device a limited time to store a pack's style. */
export async function waitForStyle({ mapPacks, log }, pack, signal) {
  refuseIfAborted(signal);
  const deadline = createDeadline([signal]);
  await new Promise((resolve) => {
    deadline.signal.addEventListener('abort', resolve);
    deadline.allow(STYLE_MS);
    mapPacks
      .storeStyle(pack)
      .catch((error) => log.error('could not store a map style', error))
      .then(resolve);
  }).finally(deadline.end);
  refuseIfAborted(signal);
}

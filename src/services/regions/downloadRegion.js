import { createDeadline, refuseIfAborted } from '../lifetime.js';
import { downloadPack } from './downloadPack.js';
import { areaOf, bytesOf, packsOf } from './packs.js';
import { createProgressMeter } from './progressMeter.js';

// One tile pack can take minutes on a weak signal, so each try waits longer for progress.
const TRIES = [
  { afterMs: 0, patienceMs: 30_000 },
  { afterMs: 1000, patienceMs: 60_000 },
  { afterMs: 3000, patienceMs: 120_000 },
];
const SETTLE_MS = 30_000;

/** Resolves after `ms`, or sooner when `signal` aborts or `work` resolves. */
function wait(ms, signal, work) {
  refuseIfAborted(signal);
  const deadline = createDeadline([signal]);
  return new Promise((resolve) => {
    deadline.signal.addEventListener('abort', resolve);
    deadline.allow(ms);
    work?.then(resolve);
  }).finally(deadline.end);
}

/** Tries a pack again for as long as each try gets further than those before it. */
async function persevere(mapPacks, pack, options) {
  let [failures, reached] = [0, 0];
  function onCounts(counts) {
    if (counts.completed > reached) [failures, reached] = [0, counts.completed];
    options.onCounts(counts);
  }
  for (;;) {
    const { afterMs, patienceMs } = TRIES[failures];
    if (afterMs > 0) await wait(afterMs, options.signal);
    try {
      return await downloadPack(mapPacks, pack, { ...options, patienceMs, onCounts });
    } catch (error) {
      failures += 1;
      if (failures === TRIES.length || error.code === 'pack_empty') throw error;
    }
  }
}

/** Downloads a region's day and night packs, and resolves to their verified size in bytes. */
export async function downloadRegion({ device, log }, region, { signal, onProgress, onLateError }) {
  const { mapPacks, clock, config } = device;
  const verified = [];
  for (const pack of packsOf(region.id, region, config.mapStyles)) {
    const measure = createProgressMeter(mapPacks.estimate(region).likely);
    const night = verified.length > 0;
    const onCounts = (counts) =>
      onProgress({ ...measure(counts, clock.now()), night, ...areaOf(region) });
    verified.push(await persevere(mapPacks, pack, { signal, onCounts, onLateError }));
    const settled = mapPacks
      .storeStyle(pack)
      .catch((error) => log.error('could not draw a map style', error));
    await wait(SETTLE_MS, signal, settled);
  }
  refuseIfAborted(signal);
  return bytesOf(verified);
}

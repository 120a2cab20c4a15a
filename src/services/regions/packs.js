import isEqual from 'lodash/isEqual.js';
import kebabCase from 'lodash/kebabCase.js';
import sum from 'lodash/sum.js';
import uniq from 'lodash/uniq.js';
import { Problem } from '../../../domain/Problem.js';
import { fitsOnDevice } from '../../../domain/regions/tilePacks.js';
import { isoNow } from '../isoNow.js';
import { downloadPack, isWhole, waitForStyle } from './downloadPack.js';
import { createProgressMeter } from './progressMeter.js';

// One tile pack can take minutes on a weak signal, so each try waits longer for progress.
const PATIENCE_MS = [30_000, 60_000, 120_000];

const areaOf = ({ bbox, minZoom, maxZoom }) => ({ bbox, minZoom, maxZoom });

export const isSameArea = (one, other) => Boolean(one) && isEqual(areaOf(one), areaOf(other));

const asProblem = (error) =>
  error instanceof Problem ? error : new Problem('pack_failed', error.message);

/**
 * The keeper's source of Mapbox's offline packs. It notes in `choices` which area of a region is
 * `held`, because whole tiles do not prove that their style has arrived too.
 */
export function createPackSource({ device, log, choices, allRegions }) {
  const { mapPacks, config, clock, keepAwake } = device;

  /** A name says all that its pack holds, so a changed region downloads beside its old packs. */
  function packsOf(id, { bbox, minZoom, maxZoom }) {
    const area = { bbox, minZoom, maxZoom };
    const stem = [id, minZoom, maxZoom, ...bbox.map((edge) => edge.toFixed(6))].join('_');
    return uniq([config.mapStyles.day, config.mapStyles.night]).map((styleUrl, index) => {
      const [name, night] = [`${stem}_${kebabCase(styleUrl)}`, index > 0];
      // The night's pack draws on the day's tiles.
      const likelyBytes = night ? 0 : mapPacks.estimate(area).likely;
      return { id, path: name, name, styleUrl, night, likelyBytes, ...area };
    });
  }

  /** Packs of one size hold the same tiles, which are stored once. */
  const heldArea = (area, sizes) => ({
    ...areaOf(area),
    bytes: sum(uniq(sizes)),
    downloadedAt: isoNow(clock),
  });

  /** A region that has lost a pack is no longer held, and whole packs are never left unclaimed. */
  async function scan() {
    const found = new Map((await mapPacks.names()).map((name) => [name, {}]));

    async function confirm(packs) {
      if (!packs.every(({ name }) => found.has(name))) return null;
      const counts = await Promise.all(packs.map(({ name }) => mapPacks.count(name)));
      if (!counts.every(isWhole)) return null;
      packs.forEach(({ name }, index) => found.set(name, { sizeBytes: counts[index].bytes }));
      return counts.map(({ bytes }) => bytes);
    }

    for (const [id, { held, progress }] of Object.entries(choices.all())) {
      if (progress) {
        const [day, night = day] = packsOf(id, progress);
        found.set((progress.night ? night : day).name, { progress });
        if (progress.night) await confirm([day]);
      }
      if (held && !(await confirm(packsOf(id, held)))) choices.amend(id, { held: null });
    }
    for (const region of allRegions().filter(({ id }) => !choices.all()[id])) {
      const sizes = await confirm(packsOf(region.id, region));
      if (sizes) choices.add(region.id, { held: heldArea(region, sizes) });
    }
    return found;
  }

  async function fetch(pack, { signal, tries, onProgress, onLateError }) {
    const measure = createProgressMeter(mapPacks.estimate(pack).likely);
    const allowSleep = keepAwake.hold();
    let progress;
    try {
      const { bytes } = await downloadPack(mapPacks, pack, {
        signal,
        patienceMs: PATIENCE_MS[tries] ?? PATIENCE_MS.at(-1),
        onCounts(counts) {
          progress = { ...measure(counts, clock.now()), night: pack.night, ...areaOf(pack) };
          onProgress(progress);
        },
        onLateError(error) {
          const { held } = choices.all()[pack.id] ?? {};
          onLateError(asProblem(error));
          choices.amend(pack.id, { held: isSameArea(held, pack) ? null : held });
        },
      });
      await waitForStyle({ mapPacks, log }, pack, signal);
      return bytes;
    } catch (error) {
      if (progress) choices.amend(pack.id, { progress });
      throw asProblem(error);
    } finally {
      allowSleep();
    }
  }

  return {
    atOnce: 1,
    packsOf,
    scan: () =>
      scan().catch((error) => Promise.reject(new Problem('packs_unreadable', error.message))),
    fetch,
    remove: (name) => mapPacks.remove(name),

    checkLimit({ files }) {
      if (!fitsOnDevice([...files, ...choices.heldAreas()])) throw new Problem('pack_limit');
    },

    switchTo({ id, files }, sizeOf) {
      const sizes = files.map(({ path }) => sizeOf(path));
      choices.amend(id, { held: heldArea(files[0], sizes), progress: null });
    },
  };
}

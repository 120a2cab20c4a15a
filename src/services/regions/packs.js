import sortBy from 'lodash/sortBy.js';
import { Problem } from '../../../domain/Problem.js';
import { extentOf } from '../../../domain/regions/outline.js';
import { fitsOnDevice } from '../../../domain/regions/tilePacks.js';
import { isoNow } from '../isoNow.js';
import { downloadPack, isWhole, waitForStyle } from './downloadPack.js';
import { areaOf, bytesOfRegion, bytesOfStyle, isSameArea, layOutPacks } from './packLayout.js';
import { createProgressMeter } from './progressMeter.js';

// One tile pack can take minutes on a weak signal, so each try waits longer for progress.
const PATIENCE_MS = [30_000, 60_000, 120_000];

const asProblem = (error) =>
  error instanceof Problem ? error : new Problem('pack_failed', error.message);

/**
 * The keeper's source of Mapbox's offline packs. It notes in `choices` which area of a region is
 * `held`, because whole tiles do not prove that their style has arrived too.
 */
export function createPackSource({ device, log, choices, allRegions }) {
  const { mapPacks, clock, keepAwake } = device;
  const packsOf = (id, area) => layOutPacks(device, id, area);

  const heldArea = (region, packs, sizeOf) => ({
    ...extentOf(region),
    ...areaOf(region),
    bytes: bytesOfRegion(packs, sizeOf),
    downloadedAt: isoNow(clock),
  });

  /** A region that has lost a pack is no longer held, and whole packs are never left unclaimed. */
  async function scan() {
    const found = new Map((await mapPacks.names()).map((name) => [name, {}]));
    const sizeOf = (name) => found.get(name).sizeBytes;

    async function confirm(packs) {
      if (!packs.every(({ name }) => found.has(name))) return false;
      const counts = await Promise.all(packs.map(({ name }) => mapPacks.count(name)));
      if (!counts.every(isWhole)) return false;
      packs.forEach(({ name }, index) => found.set(name, { sizeBytes: counts[index].bytes }));
      return true;
    }

    for (const [id, { held, progress }] of Object.entries(choices.all())) {
      if (progress) {
        const packs = packsOf(id, progress);
        const { night, box = 0 } = progress;
        const at = packs.findIndex((pack) => pack.night === night && pack.part.at === box);
        if (at >= 0) found.set(packs[at].name, { progress });
        if (at > 0) await confirm(packs.slice(0, at));
      }
      if (held && !(await confirm(packsOf(id, held)))) choices.amend(id, { held: null });
    }
    for (const region of allRegions().filter(({ id }) => !choices.all()[id])) {
      const packs = packsOf(region.id, region);
      if (await confirm(packs)) choices.add(region.id, { held: heldArea(region, packs, sizeOf) });
    }
    await choices.dropWithdrawn();
    return found;
  }

  /** Gives the function that turns one pack's counts into the progress of its whole style. */
  function progressMeterOf({ id, area, night, part }, sizeOf) {
    const measure = createProgressMeter(mapPacks.estimate(area).likely);
    const earlier = packsOf(id, area).filter((one) => one.night === night && one.part.at < part.at);
    return ({ required, completed, bytes }) => {
      const counts = {
        required: 1,
        completed: part.from + ((part.to - part.from) * completed) / required,
        bytes: bytesOfStyle(earlier, sizeOf) + Math.round(bytes * part.unshared),
      };
      return { ...measure(counts, clock.now()), night, box: part.at, ...area };
    };
  }

  async function fetch(pack, { signal, tries, sizeOf, onProgress, onLateError }) {
    const progressOf = progressMeterOf(pack, sizeOf);
    const allowSleep = keepAwake.hold();
    let progress;
    try {
      const { bytes } = await downloadPack(mapPacks, pack, {
        signal,
        patienceMs: PATIENCE_MS[tries] ?? PATIENCE_MS.at(-1),
        onCounts(counts) {
          progress = progressOf(counts);
          onProgress(progress);
        },
        onLateError(error) {
          const { held } = choices.all()[pack.id] ?? {};
          onLateError(asProblem(error));
          choices.amend(pack.id, { held: isSameArea(held, pack.area) ? null : held });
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

  /** The maps on the device, each with the area that its region has `now`. */
  const heldMaps = () =>
    Object.entries(choices.all()).flatMap(([id, { held }]) =>
      held ? { id, held, now: allRegions().find((region) => region.id === id) ?? held } : [],
    );

  /**
   * The outdated maps that must go before a region's new one fits the limit, its own first.
   * Null if it would not fit even then.
   */
  function inTheWayOf({ id, region }) {
    let staying = sortBy(heldMaps(), (map) => map.id !== id);
    const going = [];
    while (!fitsOnDevice([region, ...staying.map(({ held }) => held)])) {
      const outdated = staying.find(({ held, now }) => !isSameArea(held, now));
      if (!outdated) return null;
      going.push(outdated);
      staying = staying.filter((map) => map !== outdated);
    }
    // No map is given up whose successor would then find no room.
    const after = [region, ...staying.map(({ held }) => held), ...going.map(({ now }) => now)];
    return fitsOnDevice(after) ? going.map((map) => map.id) : null;
  }

  return {
    atOnce: 1,
    packsOf,
    scan: () =>
      scan().catch((error) => Promise.reject(new Problem('packs_unreadable', error.message))),
    fetch,
    remove: (name) => mapPacks.remove(name),

    checkLimit(item) {
      if (!inTheWayOf(item)) throw new Problem('pack_limit');
    },

    makeWay(item) {
      const ids = inTheWayOf(item) ?? [];
      for (const id of ids) choices.amend(id, { held: null });
      return ids;
    },

    switchTo({ id, region, files }, sizeOf) {
      choices.amend(id, { held: heldArea(region, files, sizeOf), progress: null });
    },
  };
}

import ceil from 'lodash/ceil.js';
import floor from 'lodash/floor.js';
import { Problem } from '../../../domain/Problem.js';
import { fitsOnDevice } from '../../../domain/regions/tilePacks.js';
import { MB } from '../../../domain/units.js';
import { progressOf } from './packs.js';

const MARGIN = 0.1;

/** Refuses a region that the device's free storage or Mapbox's limit leaves no room for. */
export async function checkRoom({ files, mapPacks }, region, entries) {
  const heldAreas = Object.values(entries).flatMap(({ held }) => held ?? []);
  if (!fitsOnDevice([region, ...heldAreas])) throw new Problem('pack_limit');

  const left = 1 - (progressOf(entries[region.id], region)?.fraction ?? 0);
  const neededBytes = Math.round(mapPacks.estimate(region).likely * (left + MARGIN));
  const freeBytes = await files.freeBytes();
  if (freeBytes < neededBytes) {
    const figures = { neededMb: ceil(neededBytes / MB, 1), freeMb: floor(freeBytes / MB, 1) };
    throw new Problem('region_no_room', 'Not enough free storage', figures);
  }
}

import ceil from 'lodash/ceil.js';
import floor from 'lodash/floor.js';
import { Problem } from '../../../domain/Problem.js';
import { MB } from '../../../domain/units.js';

export const LONGEST_RETRY_WAIT_MS = 5 * 60_000;

const QUIET_TRIES = 2;
const LASTING = ['storage_full', 'region_no_room', 'pack_limit', 'pack_empty'];

/** The user hears of a failure once it repeats, or at once if trying again will not cure it. */
export const problemOf = ({ error, tries }) =>
  tries > QUIET_TRIES || LASTING.includes(error?.code) ? error : undefined;

const MARGIN = 0.1;

/** A download needs room for what is left of it, a tenth of its size, and its kind's reserve. */
export function refuseWithoutRoom({ missingBytes, totalBytes }, freeBytes, kind) {
  const { reserveBytes = 0, noRoomCode = 'storage_full' } = kind;
  const neededBytes = Math.round(missingBytes + totalBytes * MARGIN) + reserveBytes;
  if (freeBytes >= neededBytes) return;
  const figures = { neededMb: ceil(neededBytes / MB, 1), freeMb: floor(freeBytes / MB, 1) };
  throw new Problem(noRoomCode, 'Not enough free storage', figures);
}

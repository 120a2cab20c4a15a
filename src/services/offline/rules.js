import ceil from 'lodash/ceil.js';
import floor from 'lodash/floor.js';
import { Problem } from '../../../domain/Problem.js';
import { MB } from '../../../domain/units.js';

export const LONGEST_RETRY_WAIT_MS = 5 * 60_000;

const QUIET_TRIES = 2;
const LASTING = ['storage_full', 'pack_limit', 'pack_empty'];

/** The user hears of a failure once it repeats, or at once if trying again will not cure it. */
export const problemOf = ({ error, tries }) =>
  tries > QUIET_TRIES || LASTING.includes(error?.code) ? error : undefined;

const MARGIN = 0.1;

/** The one storage rule: a download needs room for what is left of it, and a tenth of its size. */
export function refuseWithoutRoom({ missingBytes, totalBytes }, freeBytes) {
  const neededBytes = Math.round(missingBytes + totalBytes * MARGIN);
  if (freeBytes >= neededBytes) return;
  throw new Problem('storage_full', 'Not enough free storage', {
    context: 'download',
    sizeBytes: missingBytes || totalBytes,
    neededMb: ceil(neededBytes / MB, 1),
    freeMb: floor(freeBytes / MB, 1),
  });
}

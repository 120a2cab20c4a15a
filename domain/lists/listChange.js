import isEmpty from 'lodash/isEmpty.js';
import { distanceM } from '../geo.js';
import { PARTS } from '../sync/content.js';

const BLANK = {};
const WARNING_FIELDS = ['notes', 'hazards', 'hazardNote'];
// One position comes out slightly different in each file format.
const ROUNDING_M = 0.2;

const isAlike = (part, one, other) =>
  part.name === 'lat' ? distanceM(one, other) < ROUNDING_M : part.isSame(one, other);

// A kind that the admin gave for the whole file must not undo a correction on the map.
const isSaid = (part, row) => part.name in row && !(part.name === 'kind' && row.kindIsGiven);

export const isBlank = (part, record) => part.isSame(record, BLANK);

/**
 * Whether a list may set a part that no list is known to have set, as in a place that version 1.0
 * imported. Any value of an edited place may be a person's, and a warning is never given up on a guess.
 */
function isUnclaimed(part, place) {
  if (isBlank(part, place)) return true;
  const warns =
    WARNING_FIELDS.includes(part.name) || (part.name === 'status' && place.status === 'defect');
  return !warns && place.updatedAt === place.createdAt;
}

/**
 * What a list's row does to its place. It sets a part only where it differs from what a list last
 * said, or if the admin chose to `overwrite`. `at` is the time of the import. Gives:
 * - `change`: null, or `{ id, baseVersion, set, was, listed }`, where `listed` is to be remembered
 * - `kept`: null, or the row's values that give way to the place's own unless they `overwrite`
 */
export function listChange(collection, place, row, { overwrite, at } = {}) {
  const remembered = place.fromList?.values ?? BLANK;
  const isOvertaken = place.fromList?.at > at;
  const isExported = row.id === place.id;
  // An app that took the row for a new place may have filled its gaps with blanks.
  const isPadded = row.id && !isExported;
  const [set, was, listed, kept] = [{}, {}, {}, {}];

  for (const part of PARTS[collection]) {
    if (!isSaid(part, row)) continue;
    const isRemembered = part.name in remembered;
    if ((isOvertaken && isRemembered) || (isPadded && isBlank(part, row))) continue;

    const isNews = !isAlike(part, row, remembered);
    const agrees = isAlike(part, row, place);
    // An export repeats people's edits. Remembered, they would be the next list's to undo.
    if (isNews && !(agrees && isExported)) Object.assign(listed, part.valuesIn(row));
    if (agrees) continue;

    const isLists = isRemembered ? isNews : isUnclaimed(part, place);
    if (!isLists) Object.assign(kept, part.valuesIn(row));
    if (!isLists && !overwrite) continue;
    for (const values of [set, listed]) Object.assign(values, part.valuesIn(row));
    Object.assign(was, part.valuesIn(isRemembered && !overwrite ? remembered : place));
  }

  const change = { id: place.id, baseVersion: place.version, set, was, listed };
  return {
    change: isEmpty(set) && isEmpty(listed) ? null : change,
    kept: isEmpty(kept) ? null : kept,
  };
}

/** Whether a row says nothing but what lists last said of the place. */
export const isRepeated = (collection, { fromList }, row) =>
  PARTS[collection].every((part) => !isSaid(part, row) || isAlike(part, row, fromList.values));

/** The change that removes a place which a list no longer has. */
export const removalOf = ({ id, version }) => ({
  id,
  baseVersion: version,
  set: { deleted: true },
  was: { deleted: false },
  listed: {},
});

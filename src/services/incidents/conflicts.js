import { COLLECTIONS, mayDouble, nameOf } from '../../../domain/collections.js';
import { carriedBy, derivedOf, disputedParts, PARTS } from '../../../domain/sync/content.js';

// A field that a record lacks is cleared, or the other side's value would survive in it.
const contentOf = (record, parts) =>
  Object.assign(carriedBy(record, parts), ...parts.map((part) => part.valuesIn(record)));

const claimOf = (copy) => ({
  ...contentOf(copy, disputedParts(copy.collection, copy)),
  deleted: Boolean(copy.wasDelete),
});

/**
 * The two sides of a conflict: the record in use, and what it would be had the copy's edit won.
 * They differ only in what was disputed, whatever else has changed since.
 */
export function sidesOf(copy, current = { ...copy, id: copy.conflictOf, deleted: true }) {
  const { collection, conflictOf } = copy;
  const other = { ...copy, ...carriedBy(current, PARTS[collection]), ...claimOf(copy), conflictOf };
  return [current, { ...other, ...derivedOf(collection, other) }];
}

/** What differs between two sides, in words: `[{ field, values: [one, other] }]`. */
export function differencesOf(collection, sides, text, find) {
  const facts = sides.map((side) =>
    side.deleted
      ? { state: text.t('conflict.deleted') }
      : { state: text.t('conflict.kept'), ...COLLECTIONS[collection].facts(side, text, find) },
  );
  return Object.keys({ ...facts[0], ...facts[1] })
    .map((field) => ({ field, values: facts.map((of) => of[field] || '–') }))
    .filter(({ values: [one, other] }) => one !== other);
}

/** What a conflict is about, in a few words. */
export const titleOf = (copy, text) =>
  COLLECTIONS[copy.collection].heading?.(copy, text) ?? nameOf(copy.collection, copy, text);

export const mayKeepBoth = ({ collection }, sides) =>
  mayDouble(collection) && sides.every(({ deleted }) => !deleted);

/** Ends a conflict by keeping 'current', 'copy' or 'both'. Gives the steps that undo takes back. */
export function resolveConflict({ find, change }, copy, choice) {
  const { collection, id, conflictOf } = copy;
  const current = find(collection, conflictOf);
  const whole = { ...sidesOf(copy, current)[1], conflictOf: null };
  if (choice === 'both') return change([whole]);
  const dismissal = { collection, id, deleted: true };
  if (choice === 'current' || (copy.wasDelete && !current)) return change([dismissal]);
  return change([{ ...(current ? claimOf(copy) : whole), collection, id: conflictOf }, dismissal]);
}

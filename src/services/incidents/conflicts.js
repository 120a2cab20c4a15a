import mapValues from 'lodash/mapValues.js';
import { COLLECTIONS, nameOf } from '../../../domain/collections.js';

/** The two sides of a conflict: the record in use, and the copy as its author left it. */
export const sidesOf = (copy, current) => [
  current ?? { ...copy, id: copy.conflictOf, deleted: true },
  { ...copy, deleted: Boolean(copy.wasDelete) },
];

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

/** Both can stay unless one is a deletion, or they would share one file. */
export const mayKeepBoth = ({ collection }, sides) =>
  !COLLECTIONS[collection].upload && sides.every(({ deleted }) => !deleted);

// A field that the copy lacks is cleared, or the other side's value would survive in it.
function contentOf(copy, current) {
  const { schema } = COLLECTIONS[copy.collection];
  return { ...mapValues(schema.safeParse(current).data, () => null), ...schema.parse(copy) };
}

/** Ends a conflict by keeping 'current', 'copy' or 'both'. */
export function resolveConflict({ find, saveMany }, copy, choice) {
  const { collection, id, conflictOf, wasDelete } = copy;
  if (choice === 'both') return saveMany([{ collection, id, conflictOf: null }]);
  const dismissal = { collection, id, deleted: true };
  if (choice === 'current') return saveMany([dismissal]);
  const content = wasDelete
    ? { deleted: true }
    : { ...contentOf(copy, find(collection, conflictOf)), deleted: false };
  return saveMany([{ ...content, collection, id: conflictOf }, dismissal]);
}

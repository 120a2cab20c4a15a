import mapValues from 'lodash/mapValues.js';
import { COLLECTIONS } from '../../../domain/collections.js';

/** The two sides of a conflict: the record in use, and the copy as its author left it. */
export const sidesOf = (copy, current) => [
  current ?? { ...copy, id: copy.conflictOf, deleted: true },
  { ...copy, deleted: Boolean(copy.wasDelete) },
];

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

import { carriedBy, differingParts } from '../../../domain/sync/content.js';

/** A step is `{ collection, before, after }`: one record as a save found it and as it left it. */
export const reversed = ({ collection, before, after }) => ({
  collection,
  before: after,
  after: before,
});

/**
 * The change that takes a step back in the record as it is `now`, or null if nothing of it can be
 * taken back. What anybody has set since stays, and is neither deleted nor brought back.
 */
export function undoOf({ collection, before, after }, now) {
  const parts = differingParts(collection, before, after);
  const since = now && differingParts(collection, after, now);
  if (!now || (since.length > 0 && now.deleted !== before.deleted && !after.deleted)) return null;
  const free = parts.filter((part) => !since.includes(part) || part.isSame(before, now));
  if (free.length === 0 && parts.length > 0) return null;
  const values = free.map((part) => part.valuesIn(before));
  return Object.assign({ ...carriedBy(before, free), collection, id: now.id }, ...values);
}

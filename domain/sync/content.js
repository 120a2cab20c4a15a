import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { COLLECTIONS } from '../collections.js';

// These say when an edit was made, not what it is.
const TIMES = ['createdAt', 'closedAt'];

const WRITABLE = mapValues(COLLECTIONS, ({ schema }) =>
  Object.keys(schema ? schema.shape : {}).filter((field) => !TIMES.includes(field)),
);

/** Whether two states of a record agree in all that a device can change. */
export function sameContent(collection, one, other) {
  if (one.deleted || other.deleted) return one.deleted === other.deleted;
  return (
    one.conflictOf === other.conflictOf &&
    WRITABLE[collection].every((field) => isEqual(one[field] ?? null, other[field] ?? null))
  );
}

/** The records that `fields` name, as `{ field, collection, id }`. */
export const linksOf = (collection, fields) =>
  Object.entries(COLLECTIONS[collection].links).flatMap(([field, target]) =>
    [fields[field] ?? []].flat().map((id) => ({ field, collection: target, id })),
  );

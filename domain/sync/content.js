import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { COLLECTIONS } from '../collections.js';
import { editEnvelope } from './wire.js';

// These say when an edit was made, not what it is.
const TIMES = ['createdAt', 'closedAt'];

/** The fields that say who made an edit, and when. */
export const SIGNATURE = ['updatedAt', 'updatedBy', 'updatedByName'];

function partsOfKind({ schema, together, follows, derived }) {
  const shape = { ...schema?.shape, ...pick(editEnvelope.shape, 'deleted', 'conflictOf') };
  const groups = [...('lat' in shape ? [['lat', 'lon']] : []), ...together];
  const single = difference(Object.keys(shape), TIMES, Object.keys(derived), groups.flat());

  return [...groups, ...single].map((group) => {
    const fields = [group].flat();
    // A record that was stored before a field existed has that field's default.
    const defaults = Object.fromEntries(
      fields.map((field) => [field, shape[field]?.safeParse(undefined).data ?? null]),
    );
    const valueIn = (record, field) =>
      record[field] === undefined ? defaults[field] : record[field];
    return {
      name: fields[0],
      fields,
      followers: Object.keys(pickBy(follows, (leader) => fields.includes(leader))),
      valuesIn: (record) => mapValues(defaults, (_, field) => valueIn(record, field)),
      isSame: (one, other) =>
        fields.every((field) => isEqual(valueIn(one, field), valueIn(other, field))),
    };
  });
}

/**
 * For each collection, the parts of a record that are merged one by one. A part is a field, or
 * fields that make sense only together. It `carries` those, and any follower that is no part itself.
 */
export const PARTS = mapValues(COLLECTIONS, (kind) => {
  const parts = partsOfKind(kind);
  const merged = parts.flatMap(({ fields }) => fields);
  return parts.map((part) => ({
    ...part,
    carries: [...part.fields, ...difference(part.followers, merged)],
  }));
});

export const partOf = (collection, field) =>
  PARTS[collection].find(({ fields }) => fields.includes(field));

export const differingParts = (collection, one, other) =>
  PARTS[collection].filter((part) => !part.isSame(one, other));

/** All that `parts` carry in a record. A field that it lacks is there as undefined. */
export const carriedBy = (record, parts) =>
  Object.fromEntries(parts.flatMap(({ carries }) => carries).map((name) => [name, record[name]]));

export const derivedOf = (collection, record) =>
  mapValues(COLLECTIONS[collection].derived, (derive) => derive(record));

/** The parts in which a conflict copy lost. A copy that version 1.0 made lost as a whole. */
export const disputedParts = (collection, { conflictFields }) =>
  PARTS[collection].filter(
    ({ name }) => name !== 'conflictOf' && (!conflictFields || conflictFields.includes(name)),
  );

/** Whether two states of a record agree in all that a device can change. */
export function sameContent(collection, one, other) {
  if (one.deleted || other.deleted) return one.deleted === other.deleted;
  return PARTS[collection].every((part) => part.name === 'deleted' || part.isSame(one, other));
}

/** The records that `fields` name, as `{ field, collection, id }`. */
export const linksOf = (collection, fields) =>
  Object.entries(COLLECTIONS[collection].links).flatMap(([field, target]) =>
    [fields[field] ?? []].flat().map((id) => ({ field, collection: target, id })),
  );

/**
 * A place remembers its lists in `fromList`:
 * - `values`: what lists last said of it
 * - `key`, `at`: the import that last touched it, and its time
 * - `before`, `former`: the place's values and the remembered ones that this import replaced. Both
 *   are gone once it is undone.
 */
import isEmpty from 'lodash/isEmpty.js';
import isNull from 'lodash/isNull.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import omitBy from 'lodash/omitBy.js';
import { COLLECTIONS } from '../collections.js';
import { partOf, PARTS, sameContent } from '../sync/content.js';
import { isBlank, listChange } from './listChange.js';

const KEY_LENGTH = 8;

/** Each place holds its import's key, so that is only the end of the import's id. */
export const keyOfImport = (id) => id.slice(-KEY_LENGTH);

function newPlace(collection, values) {
  const { shape } = COLLECTIONS[collection].schema;
  const place = { deleted: false };
  for (const part of PARTS[collection]) {
    if (part.name in shape) Object.assign(place, part.valuesIn(values));
  }
  const { address, lat, lon } = values;
  if (shape.name) place.name ??= address?.slice(0, 200) ?? `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
  return place;
}

function adding(collection, row, { key, at }) {
  const values = {};
  for (const part of PARTS[collection]) {
    if (part.name in row && !isBlank(part, row)) Object.assign(values, part.valuesIn(row));
  }
  const fromList = { key, at, values, before: { deleted: true } };
  return { fields: { fromList, ...newPlace(collection, values) } };
}

function changing(collection, place, { baseVersion, set, was, listed }, { key, at }) {
  const { values = {} } = place.fromList ?? {};
  const isOvertaken = place.fromList?.at > at && place.version > baseVersion;
  const fromList = isOvertaken
    ? { ...place.fromList, values: { ...listed, ...values } }
    : {
        key,
        at,
        values: { ...values, ...listed },
        before: mapValues(set, (_, field) => partOf(collection, field).valuesIn(place)[field]),
        former: mapValues(listed, (_, field) => values[field] ?? null),
      };
  const exists = !isEmpty(set) && { deleted: false };
  return {
    baseVersion,
    madeOn: [baseVersion],
    fields: { fromList, ...exists, ...set },
    was: { ...exists, ...was },
  };
}

/** What anybody has set since the import stays, and so does a new place that anybody has edited. */
function undoing(collection, place, { key, at }) {
  const { values, before, former } = place.fromList;
  const isAsLeft = (part) =>
    part.name === 'deleted'
      ? !before.deleted || sameContent(collection, place, newPlace(collection, values))
      : part.isSame(place, values);
  const free = PARTS[collection].filter((part) => part.name in before && isAsLeft(part));
  const fromList = { key, at, values: omitBy({ ...values, ...former }, isNull) };
  return { fields: Object.assign({ fromList }, ...free.map((part) => part.valuesIn(before))) };
}

/** Whether a row is still to be matched with a place. The others name theirs. */
export const isPlainRow = (row) => !row.set && !row.undo;

/**
 * The edit that a row makes of its `place`, if it makes any. A row is a list's own, a change that
 * `listChange` made of one, or `{ undo }` with an import's key. `source` is `{ key, at, overwrite }`.
 */
export function listEdit(collection, place, row, source) {
  if (row.undo) return place?.fromList?.key === row.undo && undoing(collection, place, source);
  if (row.set) return place && changing(collection, place, row, source);
  if (place?.deleted && place.updatedAt > source.at) return null;
  if (!place || place.deleted) return adding(collection, row, source);
  const { change } = listChange(collection, place, row, source);
  return change && changing(collection, place, change, source);
}

/**
 * The last import into `places`, deleted ones included, unless it is undone or changed nothing:
 * its time `at`, the `count` of places that it changed, and the `rows` that undo it.
 */
export function lastImportOf(places) {
  const { key, at } = maxBy(places, ({ fromList }) => fromList?.at)?.fromList ?? {};
  const touched = places.filter(({ fromList }) => fromList?.before && fromList.key === key);
  const count = touched.filter(({ fromList }) => !isEmpty(fromList.before)).length;
  return count > 0 ? { at, count, rows: touched.map(({ id }) => ({ id, undo: key })) } : null;
}

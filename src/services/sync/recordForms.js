import isEqual from 'lodash/isEqual.js';
import partition from 'lodash/partition.js';
import pickBy from 'lodash/pickBy.js';
import { carriedBy, differingParts } from '../../../domain/sync/content.js';

export const changedIn = (values, before) =>
  pickBy(values, (value, name) => !isEqual(value, before[name]));

/**
 * Brings a form that shows `seen`, with the inputs `typed`, up to the `record` as it is now. A part
 * that would change a touched input is held back, so that saving is a conflict with it. So is a
 * deletion. Gives what has then been `seen`, the `inputs` to set, and `news` of what was held back.
 */
export function follow({ collection, seen, record, typed, valuesOf }) {
  const shown = valuesOf(seen);
  const touched = changedIn(typed, shown);
  const inputsWith = (parts) =>
    changedIn(valuesOf({ ...seen, ...carriedBy(record, parts) }), shown);
  const clashes = (part) =>
    Object.entries(inputsWith([part])).some(
      ([name, value]) => name in touched && !isEqual(touched[name], value),
    );
  const [held, free] = partition(
    differingParts(collection, seen, record),
    (part) => (part.name === 'deleted' && record.deleted) || clashes(part),
  );
  return {
    inputs: inputsWith(free),
    seen: held.length > 0 ? { ...seen, ...carriedBy(record, free) } : record,
    news: held.length > 0 ? (record.deleted && 'deleted') || 'changed' : null,
  };
}

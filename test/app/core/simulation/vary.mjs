import cloneDeepWith from 'lodash/cloneDeepWith.js';
import { COLLECTIONS } from '../../../../domain/collections.js';

function candidatesFor(value, type, mark) {
  let bare = type;
  while (bare.def.innerType) bare = bare.def.innerType;
  if (bare.def.type === 'enum') return [bare.options[mark % bare.options.length]];
  const shifted = (each) => (typeof each === 'number' ? each + mark / 1e5 : undefined);
  return [!value, `m${mark}`, cloneDeepWith(value ?? 1, shifted), value + 1, value - 1, null];
}

/** Other values for one part of a record, found by asking its schema. Most are unique by `mark`. */
export function vary(collection, record, { fields }, mark) {
  const { schema } = COLLECTIONS[collection];
  const varied = {};
  for (const field of fields.filter((name) => schema.shape[name])) {
    const fits = (value) => schema.safeParse({ ...record, ...varied, [field]: value }).success;
    const value = candidatesFor(record[field], schema.shape[field], mark).find(fits);
    if (value !== undefined) varied[field] = value;
  }
  return varied;
}

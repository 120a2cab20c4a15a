import { COLLECTIONS, nameOf } from '../../../domain/collections.js';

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

import { isDigits, spellingsOf } from '../../search/words.js';
import { mergeUmlautSpellings } from '../../text.js';

/** A run of words is given up once its first letters start no key. */
export const START_LETTERS = 5;

const POSTCODE_AND_TOWN = /(\d\s?[a-z]?)\s+\d{4,5}\s.*$/i;

/** The words of a text in one spelling: "Mühlstr. 07" as "Muehlstrasse 7". */
export const plainWordsOf = (text) =>
  spellingsOf(text)
    .at(-1)
    .map((word) => (isDigits(word) ? word.replace(/^0+\B/, '') : mergeUmlautSpellings(word)))
    // "St" is read as either, depending on what stands before it.
    .map((word) => (word === 'saint' || word === 'street' ? 'st' : word));

/** Words join without a gap, so that "Goethe-Schule" is "Goetheschule". Two numbers stay two. */
export const extendKey = (key, word) =>
  key && isDigits(word) && isDigits(key.at(-1)) ? `${key}-${word}` : key + word;

const streetAndNumberOf = (address) =>
  address
    .split(/[,;\n]/)
    .map((part) => part.trim().replace(POSTCODE_AND_TOWN, '$1'))
    .find((part, at) => /\d/.test(part) && /[a-z]{2}/i.test(part) && !(at && /\d{4}/.test(part)));

/** What names each object: `keys` maps a number, name or address to `{ by, ids }`. */
export function indexObjects(objects) {
  const [keys, starts, series, namesWith] = [new Map(), new Set(), new Set(), new Map()];
  function add(by, words, id) {
    const key = words.reduce(extendKey, '');
    if (!key) return;
    if (!keys.has(key)) keys.set(key, { by, ids: new Set() });
    keys.get(key).ids.add(id);
    starts.add(key.slice(0, START_LETTERS));
  }
  for (const { id, ref, name, address } of objects) {
    const [refWords, nameWords] = [plainWordsOf(ref ?? ''), plainWordsOf(name)];
    add('number', refWords, id);
    add('name', nameWords, id);
    add('address', plainWordsOf(streetAndNumberOf(address ?? '') ?? ''), id);
    if (refWords.length === 2 && !isDigits(refWords[0]) && isDigits(refWords[1]))
      series.add(refWords[0]);
    for (const word of new Set(nameWords)) namesWith.set(word, (namesWith.get(word) ?? 0) + 1);
  }
  return { keys, starts, series, namesWith };
}

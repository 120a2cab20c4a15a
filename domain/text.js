import deburr from 'lodash/deburr.js';
import sortBy from 'lodash/sortBy.js';
import { startsOf } from './bisect.js';

const ASCII = /^[ -~]*$/;

/** Printable ASCII can skip Unicode normalization, which is slow. */
export const isAscii = (text) => ASCII.test(text);

/**
 * Text in lower case and without accents, for comparing. Stored address indexes are spelled this
 * way, so a change here needs a new version of their format.
 */
export const foldText = (text) =>
  (isAscii(text) ? text : deburr(text.normalize('NFKD'))).toLowerCase();

/** In folded text, makes "loeschen" equal to "löschen", which has become "loschen". */
export const mergeUmlautSpellings = (folded) => folded.replace(/([aou])e/g, '$1');

// Intl.Collator would sort like this too, but a phone calls native code for each pair.
const sortKey = (name) => foldText(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** In the order that people expect: "Engine 2" before "Engine 10", Ä with A, whatever the case. */
export const sortByName = (items, nameOf = ({ name }) => name) =>
  sortBy(items, (item) => sortKey(nameOf(item)));

/** The `items` whose `textOf(item)` holds every word of `query`, whatever its case and accents. */
export function filterByWords(items, query, textOf) {
  const words = foldText(query).match(/\S+/g);
  if (!words) return items;
  return items.filter((item) => {
    const text = foldText(textOf(item));
    return words.every((word) => text.includes(word));
  });
}

/** Words as one `text`, which `indexOf` searches far faster than a loop could, and their `starts`. */
export const toWordList = (words) => ({
  text: `\n${words.join('\n')}\n`,
  starts: new Uint32Array(startsOf(words, 1, 1)),
});

/** Like `Number`, but also takes a decimal comma. */
export const parseDecimal = (text) => Number(text.replace(',', '.'));

/** Shortens a sentence around a long name, and keeps its end, where the verb may stand. */
export function cutMiddle(text, most) {
  const letters = [...(text ?? '')];
  if (letters.length <= most) return text;
  const kept = Math.floor((most - 1) / 2);
  return `${letters.slice(0, kept).join('')}…${letters.slice(-kept).join('')}`;
}

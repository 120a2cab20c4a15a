import { JOINING_SIGN } from '../findJunctions.js';
import { isDigits, numberKey, wordSet } from '../words.js';

const SUFFIXES = wordSet('bis ter bs');
const BLOCK = wordSet('block blk');
const MOST_WORDS = 5;
const LONGEST_RANGE = 10;

const isJoined = ({ gap }) => /^(| ?[-–/] ?)$/.test(gap);
const isSuffix = ({ text }) => !isDigits(text) && (text.length === 1 || SUFFIXES.has(text));

/** Whether a word goes on with the house number that the word before it is part of. */
const continues = (word, before) =>
  word?.part === before.part &&
  !word.detail &&
  (isSuffix(word) ||
    (word.text.length <= 4 && isJoined(word)) ||
    (isSuffix(before) && /^\d{1,3}$/.test(word.text)));

function numberAt(words, first, limit, leads) {
  if (!words[first] || !isDigits(words[first].text) || words[first].detail) return null;
  let last = first;
  while (last < Math.min(limit, first + MOST_WORDS - 1) && continues(words[last + 1], words[last]))
    last++;
  const typed = words.slice(first, last + 1).map(({ text }) => text);
  const texts = [String(Number(typed[0])), ...typed.slice(1)];
  const keys = [numberKey(typed), numberKey(texts)];
  // Further digits are a stair, a flat or the end of a range. A lone letter is another house.
  const more = texts.findIndex((text, at) => at > 0 && isDigits(text));
  if (more > 0) {
    const [head, tail] = [texts.slice(0, more), texts.slice(more)].map(numberKey);
    const span = /[-–]/.test(words[first + more].gap) ? texts[more] - texts[0] : 0;
    // Before the street, as in "2/38 Mill Road", the flat comes first.
    keys.push(...(span > 0 && span <= LONGEST_RANGE ? [head, tail] : [leads ? tail : head]));
  }
  return { first, last, keys, plain: texts[0] };
}

function numberAfter(words, { last }) {
  const first = last + 1 + Boolean(words[last + 1]?.label);
  if (JOINING_SIGN.test(words[first]?.gap)) return null;
  const number = numberAt(words, first, words.length - 1, false);
  if (!number || words[first].part === words[last].part) return number;
  // "Via Roma, 12" has its number in a part of its own, where a postcode has its town.
  const alone = words[number.last + 1]?.part !== words[first].part && number.plain.length < 4;
  return alone && !words[first].aside ? number : null;
}

function numberBefore(words, name) {
  if (JOINING_SIGN.test(words[name.first].gap)) return null;
  let last = name.first - 1;
  if (words[last]?.text === 'of' && BLOCK.has(words[last - 1]?.text)) last--;
  const block = BLOCK.has(words[last]?.text);
  if (block) last--;
  for (let first = Math.max(0, last - MOST_WORDS + 1); first <= last; first++) {
    const number =
      words[first].part === words[name.first].part && numberAt(words, first, last, true);
    if (number?.last !== last) continue;
    // The 2 of "A2" is a road's.
    const isGlued = !words[first].gap && words[first - 1]?.part === words[first].part;
    return isGlued ? null : { ...number, block };
  }
  return null;
}

/**
 * The house numbers on either side of a street's name. `keys` are the houses that one may mean,
 * best first, `plain` is its first digits, and `first` and `last` span both name and number.
 */
export const numbersBeside = (words, name) =>
  [numberAfter(words, name), numberBefore(words, name)].filter(Boolean).map((number) => ({
    ...number,
    first: Math.min(number.first, name.first),
    last: Math.max(number.last, name.last),
  }));

import Flatbush from 'flatbush';
import { standsOut } from './grain.js';

const NEIGHBOURS = 6;
const REACH = 1.6;
const MOST_SIZE_RATIO = 3;
const LETTERS_BACK = 3;
const LEAST_COSINE = 0.55;
const SAME_INK = 1.12;

function pairsOf(letters) {
  const index = new Flatbush(letters.length);
  for (const { x, y } of letters) index.add(x, y, x, y);
  index.finish();
  const pairs = letters.flatMap((a) =>
    index
      .neighbors(a.x, a.y, NEIGHBOURS, REACH * a.size)
      .map((i) => letters[i])
      .filter((b) => b !== a && b.size <= a.size && a.size <= MOST_SIZE_RATIO * b.size)
      .map((b) => ({ a, b, distance: Math.hypot(a.x - b.x, a.y - b.y) })),
  );
  // A ring around a number is none of its digits.
  return pairs.filter(({ a, b }) => !encloses(a, b)).sort((p, q) => p.distance - q.distance);
}

const encloses = ({ box: a }, { box: b }) =>
  a[0] < b[0] && a[1] < b[1] && a[2] > b[2] && a[3] > b[3];

/** Whether `chain` can go on from its letter `end` to `next` without a corner. */
function leadsTo(chain, end, next) {
  if (chain.length === 1) return true;
  if (end !== chain[0] && end !== chain.at(-1)) return false;
  const back = Math.min(LETTERS_BACK, chain.length - 1);
  const from = end === chain[0] ? chain[back] : chain.at(-1 - back);
  const turn =
    Math.atan2(next.y - end.y, next.x - end.x) - Math.atan2(end.y - from.y, end.x - from.x);
  return Math.cos(turn) > LEAST_COSINE;
}

/** Dashes and hatching have no bows or forks, and a row of one symbol has no variety. */
function looksLikeText(chain) {
  const inks = chain.map(({ ink }) => ink);
  return (
    chain.some(({ runs, box }) => runs.length / 3 > 1.15 * (box[3] - box[1])) &&
    Math.max(...inks) > SAME_INK * Math.min(...inks) &&
    standsOut(chain)
  );
}

/** Rows of letters at any angle and along curves. Each starts at either of its ends. */
export function findLabels(letters) {
  if (letters.length === 0) return [];
  const chains = new Map(letters.map((letter) => [letter, [letter]]));
  for (const { a, b } of pairsOf(letters)) {
    const [head, tail] = [chains.get(a), chains.get(b)];
    if (head === tail || !leadsTo(head, a, b) || !leadsTo(tail, b, a)) continue;
    if (head.at(-1) !== a) head.reverse();
    if (tail[0] !== b) tail.reverse();
    for (const letter of tail) chains.set(letter, head);
    head.push(...tail);
  }
  return [...new Set(chains.values())].filter(looksLikeText);
}

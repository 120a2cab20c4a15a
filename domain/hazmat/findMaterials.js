import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { foldText, mergeUmlautSpellings } from '../text.js';
import { GERMAN_NAMES } from './germanNames.js';
import { allMaterials } from './lookUp.js';

const MOST = 20;
const LEAST_LETTERS = 3;

const WITH_PREFIX = /\bun\W*(?:n[a-z]{1,5}\W*)?(\d{1,4})\b/;
// An orange plate has the hazard's number above the material's.
const PLATE = /^(?:x?\d{2,3}[\s/-]+)?(\d{4})$/;
const EXPLOSIVE = /^0[0-5]\d\d$/;

const spell = (text) =>
  ` ${mergeUmlautSpellings(foldText(text))
    .replace(/[^a-z\d]+/g, ' ')
    .trim()}`;

const names = once(() =>
  [
    ...Object.entries(GERMAN_NAMES).flatMap(([un, all]) =>
      all.map((name) => ({ un, name, material: null })),
    ),
    ...allMaterials().map(({ un, name }) => ({ un, name, material: name })),
  ].map((entry) => Object.assign(entry, { spelled: spell(entry.name) })),
);

function byNumber(digits) {
  if (EXPLOSIVE.test(digits)) {
    return allMaterials()
      .filter(({ un, name }) => !un && name.startsWith('Explosives'))
      .map(({ un, name }) => ({ un, material: name, sure: true }));
  }
  return allMaterials()
    .filter(({ un }) => un.startsWith(digits))
    .map(({ un }) => ({ un, material: null, sure: un === digits }));
}

function byName(query) {
  const typed = spell(query);
  if (typed.length <= LEAST_LETTERS) return [];
  const words = typed.match(/ \S+/g);
  const hits = names()
    .filter(({ spelled }) => words.every((word) => spelled.includes(word)))
    .map((hit) => ({
      ...hit,
      sure: hit.spelled === typed || spell(hit.name.split(', ')[0]) === typed,
    }));
  // Words that fit several names of a number leave the name open, so that its worst case holds.
  const isOpen = (hit) => hit.un && hits.some((other) => other !== hit && other.un === hit.un);
  return sortBy(hits, [
    ({ sure }) => !sure,
    ({ spelled }) => !spelled.startsWith(typed),
    'spelled.length',
  ]).map((hit) => ({ un: hit.un, material: isOpen(hit) ? null : hit.material, sure: hit.sure }));
}

/**
 * The materials that a UN number, an orange plate or a name may mean, best first, as
 * `{ un, material, sure }`. A `sure` one was typed in full.
 */
export function findMaterials(query) {
  const folded = foldText(query).trim();
  const digits = (WITH_PREFIX.exec(folded) ?? PLATE.exec(folded))?.[1];
  const found = digits ? byNumber(digits) : byName(query);
  return uniqBy(found, ({ un, material }) => un || material).slice(0, MOST);
}

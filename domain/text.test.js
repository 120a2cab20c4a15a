import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cutMiddle, filterByWords, foldText, parseDecimal } from './text.js';

test('composed, decomposed and full-width letters fold alike', () => {
  const spellings = ['Größe', 'Größe'.normalize('NFD'), 'ＧＲＯＳＳＥ', 'GROSSE'];
  assert.deepEqual(new Set(spellings.map(foldText)), new Set(['grosse']));
});

test('a list is filtered by every word, in any order, and not at all by blanks', () => {
  const names = ['Jörg Müller', 'Anna Müller', 'Jörg Weiß'];
  assert.deepEqual(filterByWords(names, ' mull  JÖRG', String), ['Jörg Müller']);
  assert.equal(filterByWords(names, ' ', String), names);
});

test('a number may have either decimal mark, but not both', () => {
  assert.deepEqual(['-1,5', '1.5', '1.000,5'].map(parseDecimal), [-1.5, 1.5, NaN]);
});

test('a question about a long name keeps its verb, and splits no character', () => {
  assert.equal(cutMiddle(`„${'🚒'.repeat(40)}“ löschen?`, 21), `„${'🚒'.repeat(9)}…“ löschen?`);
  assert.equal(cutMiddle('„Nord“ löschen?', 15), '„Nord“ löschen?');
});

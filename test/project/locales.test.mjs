import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { inRepo } from '../../dev/machine/paths.mjs';
import { de, en } from '../../src/locales/index.js';

const entriesOf = (words, path = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : entriesOf(value, `${path}${key}.`),
  );

const blanksOf = (words) =>
  Object.fromEntries(
    entriesOf(words).map(([key, text]) => [
      key,
      new Set(key.endsWith('_one') ? [] : text.match(/{{\w+/g)),
    ]),
  );

test('German has every English text, with the same blanks', () => {
  assert.deepEqual(blanksOf(de), blanksOf(en));
});

test('every text that the app names exists', () => {
  const known = new Set(entriesOf(en).map(([key]) => key.replace(/_(one|other)$/, '')));
  const named = readdirSync(inRepo('src'), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => [
      ...readFileSync(inRepo('src', file), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g),
    ])
    .map(([, key]) => key);
  assert.ok(named.length > 100);
  assert.deepEqual(
    named.filter((key) => !known.has(key)),
    [],
  );
});

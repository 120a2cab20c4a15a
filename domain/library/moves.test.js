import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { presentPathIn } from './moves.js';

const movesOf = (pairs) => pairs.map(([from, to], at) => ({ from, to, version: at + 1 }));

test('a path follows its folder until the name is used again', () => {
  for (const [pairs, path, expected] of [
    [[['A', 'B']], 'A/x', 'B/x'],
    [[['A', 'B']], 'AB', 'AB'],
    [['AB', 'BA'], 'A/x', 'A/x'],
    [['AB', 'AA'], 'A/x', 'A/x'],
    [['AB', 'AC'], 'B/x', 'C/x'],
    [['AB', ['C', 'A/C']], 'A/C', 'B/C'],
  ]) {
    assert.equal(presentPathIn(movesOf(pairs))(path), expected, String(pairs));
  }
});

test('a path comes to rest, even if two folders were moved into each other', () => {
  const path = fc
    .array(fc.constantFrom('A', 'B', 'C'), { minLength: 1, maxLength: 3 })
    .map((names) => names.join('/'));
  const comesToRest = (pairs, start) => {
    const presentPath = presentPathIn(movesOf(pairs));
    return presentPath(presentPath(start)) === presentPath(start);
  };
  fc.assert(fc.property(fc.array(fc.tuple(path, path)), path, comesToRest), {
    seed: 1,
    numRuns: 2000,
  });
});

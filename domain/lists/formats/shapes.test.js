import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readShapes } from './shapes.js';

const ints = (...values) => Buffer.from(Int32Array.from(values).buffer);
const bigInts = (...values) => ints(...values).swap32();
const doubles = (values) => Buffer.from(Float64Array.from(values).buffer);
const BOX = Buffer.alloc(32);

function fileOf(...records) {
  const body = Buffer.concat(records.flatMap((one, at) => [bigInts(at + 1, one.length / 2), one]));
  return Buffer.concat([
    bigInts(9994, 0, 0, 0, 0, 0, 50 + body.length / 2),
    Buffer.alloc(72),
    body,
  ]);
}

function inParts(type, parts) {
  const starts = parts.map((_, at) => parts.slice(0, at).flat().length);
  const counts = ints(parts.length, parts.flat().length, ...starts);
  return Buffer.concat([ints(type), BOX, counts, doubles(parts.flat(2))]);
}

const square = (low, high) =>
  [0, 1, 3, 2, 0].map((at) => [at & 2 ? high : low, at & 1 ? high : low]);
const hole = (low, high) => square(low, high).reverse();
const areaOf = (...rings) => readShapes(fileOf(inParts(5, rings)))[0].coordinates;

test('points, lines and empty records are read without their heights', () => {
  const line = square(0, 1).slice(0, 2);
  const file = fileOf(
    Buffer.concat([ints(11), doubles([8, 50, 120, 0])]),
    ints(0),
    Buffer.concat([ints(8), BOX, ints(1), doubles([9, 51])]),
    inParts(3, [line]),
    Buffer.concat([inParts(23, [line, line]), doubles([0, 3, 0, 1, 2, 3])]),
  );
  assert.deepEqual(readShapes(file), [
    { type: 'Point', coordinates: [8, 50] },
    null,
    { type: 'Point', coordinates: [9, 51] },
    { type: 'LineString', coordinates: line },
    { type: 'MultiLineString', coordinates: [line, line] },
  ]);
});

test('a hole goes to the smallest ring around it, in any order', () => {
  assert.deepEqual(areaOf(hole(4, 5), square(0, 9), square(3, 6), hole(1, 8)), [
    [square(0, 9), hole(1, 8)],
    [square(3, 6), hole(4, 5)],
  ]);
});

test('rings that are open or wound the wrong way lose no area', () => {
  assert.deepEqual(areaOf(square(0, 9).slice(0, -1), hole(1, 8)), [square(0, 9), hole(1, 8)]);
  assert.deepEqual(areaOf(hole(0, 9), square(1, 8)), [square(0, 9), hole(1, 8)]);
  assert.deepEqual(areaOf(square(0, 1), hole(2, 3)), [[square(0, 1)], [hole(2, 3)]]);
});

test('a cut file, a false count and an unknown type are refused', () => {
  const endless = inParts(3, [square(0, 1)]);
  endless.writeInt32LE(2 ** 31 - 1, 40);
  const whole = fileOf(inParts(5, [square(0, 1)]));
  for (const file of [whole.subarray(0, -1), fileOf(endless), fileOf(inParts(31, [])), BOX])
    assert.throws(() => readShapes(file));
});

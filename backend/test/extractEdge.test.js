import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import range from 'lodash/range.js';
import { writePbf } from '../../dev/town/writePbf.mjs';
import { bboxOf } from '../../domain/geo.js';
import { metresFromOrigin } from '../../test/support/roads.mjs';
import { buildExtract, cutExtract } from '../src/services/mapData/buildTasks.js';

const folder = await mkdtemp(join(tmpdir(), 'cordon-test-'));
after(() => rm(folder, { recursive: true }));

// All places are in kilometres east and south.
const at = ([east, south]) => metresFromOrigin(1000 * east, 1000 * south);
const boxOf = (sides) => bboxOf([at(sides), at(sides.slice(2))]);
const ringOf = (left, top, right, low) =>
  [0, 1, 2, 3, 0].map((corner) => [corner % 3 ? right : left, corner < 2 ? top : low]);
const area = (...sides) => ({
  points: ringOf(...sides),
  tags: { boundary: 'administrative', name: 'Oberau' },
});

/** A square town from the origin, with a junction every 200 m where `has` says so. */
function streets(sideKm, has = () => true) {
  const steps = range(5 * sideKm + 1);
  return steps
    .flatMap((x) => steps.slice(1).map((y) => [y - 1, y].map((step) => [x / 5, step / 5])))
    .flatMap((points) => [points, points.map(([x, y]) => [y, x])])
    .filter((points) => points.every(has))
    .map((points) => ({ points, tags: { highway: 'residential' } }));
}

/** For each region, whether it is partly outside, be it cut with the extract or later. */
async function judge(lines, header, ...boxes) {
  const nodes = new Map();
  function refOf(point) {
    if (!nodes.has(`${point}`)) nodes.set(`${point}`, { id: nodes.size + 1, ...at(point) });
    return nodes.get(`${point}`).id;
  }
  const ways = lines.map(({ points, tags }, id) => ({ id, refs: points.map(refOf), tags }));
  const path = join(folder, 'extract');
  await writeFile(
    path,
    writePbf({ nodes: [...nodes.values()], ways, box: header && boxOf(header) }),
  );
  const regions = boxes.map((sides, id) => ({ id, bbox: boxOf(sides) }));
  const { whole, cuts } = await buildExtract({ path, regions, progress: [] });
  const [first, later] = [cuts, await cutExtract({ ...whole.files, regions })].map((some) =>
    some.map(({ partlyOutside }) => partlyOutside),
  );
  assert.deepEqual(later, first);
  return first;
}

test('the box in the header is the edge, also where its corner is empty', async () => {
  const town = streets(3, ([x, y]) => x + y > 0.3);
  assert.deepEqual(await judge(town, [0, 0, 3, 3], [0, 0, 3, 3], [1, 1, 3.05, 2]), [false, true]);
});

test('a strip past a polygon’s edge is noticed, though a road and a wood run on through it', async () => {
  const town = streets(3, ([x, y]) => x <= 1.5 || y <= 1.5);
  const road = {
    points: [
      [3, 1],
      [6, 1],
    ],
    tags: { highway: 'primary' },
  };
  const wood = { points: ringOf(2.9, 0.1, 6.1, 1.3), tags: { landuse: 'forest' } };
  assert.deepEqual(
    await judge(
      [...town, road, wood],
      [0, 0, 7, 3],
      [0, 0, 3, 1.4],
      [2, 0.8, 3.5, 1.2],
      [1, 1, 2.4, 2.4],
    ),
    [false, true, true],
  );
});

test('by the coast, the sea lacks nothing and the land past the extract does', async () => {
  const shore = {
    points: [
      [3.3, 3],
      [3.9, 1.5],
      [3.3, 0],
    ],
    tags: { natural: 'coastline' },
  };
  assert.deepEqual(
    await judge([...streets(3), shore], null, [1, 1, 9, 2], [-3, 1, 9, 2], [3, 1, 9, 6]),
    [false, true, true],
  );
});

test('a box that is half sea is covered up to its corners', async () => {
  const shore = {
    points: [
      [5, 3],
      [3.2, 1.5],
      [5, 0],
    ],
    tags: { natural: 'coastline' },
  };
  assert.deepEqual(await judge([...streets(3), shore], [0, 0, 12, 3], [0, 0, 12, 3]), [false]);
});

test('a whole municipality has its empty hills, and an enclave that is left out is missed', async () => {
  const hills = [0.1, 0.1, 3, 2];
  assert.deepEqual(await judge([...streets(2), area(...hills)], null, hills), [false]);

  const around = streets(8, (point) => point.some((km) => km <= 0.6 || km >= 7.4));
  const enclave = [0.7, 0.7, 7.3, 7.3];
  assert.deepEqual(await judge([...around, area(...enclave)], null, [0, 0, 8, 8]), [true]);
});

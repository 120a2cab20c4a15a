import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as turn } from 'node:timers/promises';
import { Problem } from '../../../domain/Problem.js';
import { createKeeper } from '../../../src/services/offline/keeper.js';
import { createTransfers } from '../../../src/services/storage/transfers.js';
import { createVault } from '../../../src/services/storage/vault.js';
import { createFakeDevice } from '../../fakes/index.js';

const sheet = (id, version) => ({
  id,
  files: ['front', 'back'].map((side) => ({
    path: `sheets/${id}.${version}.${side}`,
    route: `/${id}/${version}/${side}`,
    sizeBytes: 50,
  })),
});

/** A keeper of a kind that the app does not have, on a server that fails the routes in `broken`. */
function keepSheets(t, wanted, device = createFakeDevice()) {
  t.mock.timers.reset();
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { files, network, appState } = device;
  const scene = { device, wanted, broken: [], asked: [], online: true, now: 0 };
  async function bytes(route) {
    scene.asked.push(route);
    if (scene.broken.includes(route)) throw new Problem('internal');
    return new Uint8Array(50);
  }
  const stream = async (route, onPiece) => onPiece(await bytes(route), 206);
  const keeper = createKeeper({
    files,
    network,
    appState,
    clock: { now: () => scene.now },
    vault: createVault(device),
    transfers: createTransfers({ device, api: { bytes, stream } }),
    isOnline: () => scene.online,
    onOnlineChange: () => () => {},
    log: { error() {} },
    signal: t.signal,
  });
  const sheets = keeper.add({ name: 'sheets', folder: 'sheets', wanted: () => scene.wanted });
  return Object.assign(scene, {
    sheets,
    stored: () => [...files.entries.keys()].sort(),
    statuses: () => sheets.describe().items.map(({ status }) => status),
    async pass(ms) {
      scene.now += ms;
      t.mock.timers.tick(ms);
      await turn();
    },
  });
}

test('older files stay until all new ones are whole, and unwanted ones go', async (t) => {
  const scene = keepSheets(t, [sheet('a', 1), sheet('b', 1)]);
  await scene.sheets.fetchMissing();
  assert.equal(scene.sheets.describe().readiness.state, 'ready');

  Object.assign(scene, { wanted: [sheet('a', 2)], broken: ['/a/2/back'] });
  await scene.sheets.fetchMissing();
  assert.deepEqual(scene.sheets.servingPaths(), ['sheets/a.1.back', 'sheets/a.2.front']);
  assert.equal(scene.sheets.describe().readiness.present, 0);

  scene.broken = [];
  await scene.sheets.fetchMissing();
  assert.deepEqual(scene.stored(), ['sheets/a.2.back', 'sheets/a.2.front']);
});

test('a failure holds up no other item, shows at the third try, and heals by itself', async (t) => {
  const scene = keepSheets(t, [sheet('a', 1), sheet('b', 1)]);
  scene.broken = ['/a/1/front'];
  await scene.sheets.fetchMissing();
  await scene.pass(1000);
  assert.deepEqual(scene.statuses(), ['queued', 'ready']);
  await scene.pass(2000);
  assert.deepEqual(scene.statuses(), ['failed', 'ready']);
  assert.equal(scene.asked.filter((route) => route === '/a/1/front').length, 3);

  scene.broken = [];
  await scene.pass(4000);
  assert.deepEqual(scene.statuses(), ['ready', 'ready']);
});

test('an item needs its size plus 10% free, and the lack shows at once', async (t) => {
  const { device, sheets, asked, statuses } = keepSheets(t, [sheet('a', 1)]);
  device.disk.freeBytes = 109;
  await sheets.fetchMissing();
  assert.deepEqual([sheets.describe().readiness.problem, asked], ['storage_full', []]);
  device.disk.freeBytes = 110;
  await sheets.fetchMissing();
  assert.deepEqual(statuses(), ['ready']);
});

test('nothing is removed while a kind does not know its items', async (t) => {
  const { device, sheets, stored } = keepSheets(t, null);
  await device.files.write('sheets/a.1.front', 'kept');
  await sheets.fetchMissing();
  assert.deepEqual(stored(), ['sheets/a.1.front']);
});

const DAY_MS = 24 * 60 * 60_000;
const sha256 = createHash('sha256').update(new Uint8Array(50)).digest('hex');
const [FRONT] = sheet('a', 1).files;
const HASHED = [
  { id: 'a', files: [{ ...FRONT, blob: { sizeBytes: 50, sha256, chunks: [sha256] } }] },
];

test('damage that keeps the size is found within a day, and is not ready until mended', async (t) => {
  const scene = keepSheets(t, HASHED);
  const { entries } = scene.device.files;
  await scene.sheets.fetchMissing();
  entries.get(FRONT.path)[7] = 1;
  scene.broken = [FRONT.route];
  await scene.pass(DAY_MS);
  assert.deepEqual([scene.statuses(), scene.sheets.servingPaths()], [['queued'], []]);

  scene.broken = [];
  await scene.pass(1000);
  assert.deepEqual([scene.statuses(), entries.get(FRONT.path)[7]], [['ready'], 0]);
});

test('the run after a download checks it once, when it has settled and has a signal', async (t) => {
  const { device, sheets } = keepSheets(t, HASHED);
  await sheets.fetchMissing();
  const { mock } = t.mock.method(device.files, 'hash');
  async function checksInRun(ms, online = true) {
    const scene = Object.assign(keepSheets(t, HASHED, device), { online });
    mock.resetCalls();
    await scene.sheets.fetchMissing();
    await scene.pass(ms);
    return mock.callCount();
  }
  assert.equal(await checksInRun(10_000), 0);
  assert.equal(await checksInRun(60_000, false), 0);
  assert.equal(await checksInRun(60_000), 1);
  assert.equal(await checksInRun(60_000), 0);
});

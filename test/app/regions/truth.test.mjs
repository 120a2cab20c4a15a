import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as turn } from 'node:timers/promises';
import fc from 'fast-check';
import { jobsDone } from '../../../backend/test/support/index.js';
import { openDetail } from '../../../domain/detail/detailFile.js';
import { bboxCenter } from '../../../domain/geo.js';
import { circleRing } from '../../../domain/geojson.js';
import { localPathOf } from '../../../domain/kinds/library.js';
import { readerOf } from '../../../domain/library/parts.js';
import { tileRange } from '../../../domain/regions/tiles.js';
import { isHeld } from '../../../domain/routing/borders.js';
import { loadGraph } from '../../../domain/routing/graphFile.js';
import { openAddressBook } from '../../../domain/search/addressBook.js';
import { pdfOf, uploadPath } from '../../support/documents.mjs';
import { at, backend, equipOrganization, openDevice } from '../route/scene.mjs';
import { when } from '../support/index.mjs';

const SITES = [at.B, at.V, { lat: 40, lon: -3 }];
const around = (site) => ({ type: 'Polygon', coordinates: [circleRing(site, 700)] });

const { admin, member, regionIds } = await equipOrganization();
for (const id of regionIds)
  await admin.patch(`/admin/regions/${id}`, { required: true, maxZoom: 16 });
await admin.post(uploadPath({ filename: 'Barn.pdf' }), await pdfOf(['Solvent store']));

async function move(site) {
  await admin.patch(`/admin/regions/${regionIds[0]}`, { outline: around(site) });
}

/** All that is on a device at this moment. */
const snapshotOf = (app) => ({
  records: app.records.getState(),
  files: new Map(app.device.files.entries),
  styles: Object.values(app.device.config.mapStyles),
  packs: app.device.mapPacks.calls
    .filter(
      ([call, pack]) =>
        call === 'start' && app.device.mapPacks.stored.get(pack.name)?.completed === 10,
    )
    .map(([, pack]) => pack),
});

/** Opens everything that is required from a snapshot alone, asking no store. */
async function openOffline({ records, files, styles, packs }) {
  for (const { id, bbox, maxZoom } of records.regions) {
    const { lat, lon } = bboxCenter(bbox);
    const [x, y] = tileRange([lon, lat, lon, lat], maxZoom);
    for (const style of styles) {
      const ranges = packs
        .filter(({ styleUrl }) => styleUrl === style)
        .map((pack) => tileRange(pack.bbox, maxZoom));
      assert.ok(
        ranges.some(([w, n, e, s]) => w <= x && x < e && n <= y && y < s),
        'map',
      );
    }
    const cut = records.mapData.find((one) => one.id === id);
    const bytesOf = (type) =>
      new Uint8Array(files.get(`mapData/${id}.${cut[type].sha256}.${type}`));
    const graph = loadGraph(bytesOf('roads'));
    assert.ok(graph.costs.length > 0 && isHeld([graph], { lat, lon }), 'roads');
    assert.ok(openAddressBook(new TextDecoder().decode(bytesOf('addresses'))).streets, 'addresses');
    const detail = await openDetail(readerOf(bytesOf('detail')));
    await Promise.all([...detail.keys].map(detail.read));
    assert.ok(detail.tilesIn(bbox, 16).some(detail.sizeOf), 'detail');
  }
  for (const document of records.documents) {
    const bytes = files.get(localPathOf(document));
    assert.equal(createHash('sha256').update(bytes).digest('hex'), document.file.sha256);
  }
  assert.deepEqual([records.regions.length, records.documents.length], [2, 1]);
}

async function harmAndRestart(app, entries, among, nth, harm) {
  app.stop();
  await turn();
  const keys = [...entries.keys()].filter((key) => among.test(key));
  if (keys.length > 0) harm(keys[nth % keys.length], entries);
  await app.restart();
}

const DOWNLOADS = /^(mapData|library)\//;
const lose = (key, entries) => entries.delete(key);
const cutShort = (key, entries) => entries.set(key, entries.get(key).subarray(0, 20));
const EVENTS = {
  get: (app) => app.readiness.actions.fetchMissing().catch(() => {}),
  pause: (app, nth) => app.regions.actions.pause(regionIds[nth % 2]),
  remove: (app, nth) => app.regions.actions.remove(regionIds[nth % 2]),
  signal: (app, nth) => app.device.network.setConnected(nth % 2 === 0),
  storage: (app, nth) => (app.device.disk.freeBytes = [0, 3000, 1e9][nth % 3]),
  stall: (app, nth) => (app.device.mapPacks.manual = nth % 2 === 0),
  move: (app, nth) => move(SITES[nth % 3]).then(() => app.sync.actions.syncNow()),
  losePack: (app, nth) => harmAndRestart(app, app.device.mapPacks.stored, /./, nth, lose),
  loseFile: (app, nth) => harmAndRestart(app, app.device.files.entries, DOWNLOADS, nth, lose),
  cutFile: (app, nth) => harmAndRestart(app, app.device.files.entries, DOWNLOADS, nth, cutShort),
};

test('whenever the card is green, every required map, road, address, detail and document opens offline', async (t) => {
  const event = fc.tuple(fc.constantFrom(...Object.keys(EVENTS)), fc.nat(59));
  await jobsDone(backend);
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(event, { minLength: 8, maxLength: 14 })),
      async (events) => {
        const app = await openDevice(t, member);
        const greens = [];
        const watched = new Set();
        function watch() {
          const { readiness } = app;
          const look = () =>
            readiness === app.readiness &&
            readiness.getState().state === 'ready' &&
            greens.push(snapshotOf(app));
          // A screen is drawn only once the stores have all heard of a change.
          if (!watched.has(readiness)) readiness.subscribe(() => queueMicrotask(look));
          watched.add(readiness);
          look();
        }
        async function getReady() {
          await move(SITES[0]);
          watch();
          await app.syncNow();
          await app.readiness.actions.fetchMissing();
          await when(app.readiness, ({ state }) => state === 'ready');
          watch();
        }

        await getReady();
        for (const [name, nth] of events) {
          await EVENTS[name](app, nth);
          watch();
          await turn();
        }
        Object.assign(app.device.mapPacks, { manual: false });
        app.device.disk.freeBytes = 1e9;
        app.device.network.setConnected(true);
        await app.restart();
        await getReady();
        app.stop();
        assert.ok(greens.length >= 2);
        for (const snapshot of greens) await openOffline(snapshot);
      },
    ),
    { seed: 112, numRuns: 10, endOnFailure: true },
  );
});

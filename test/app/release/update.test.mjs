import assert from 'node:assert/strict';
import { test } from 'node:test';
import sortBy from 'lodash/sortBy.js';
import { clientOf, until } from '../../../backend/test/support/index.js';
import { readPagePart } from '../../../src/services/library/pageParts.js';
import { when } from '../support/index.mjs';
import { RELEASES, updateFrom } from './scene.mjs';

const rowsOf = (records, ...fields) =>
  sortBy(records, fields[0])
    .filter(({ deleted }) => !deleted)
    .map((record) => fields.map((field) => record[field]).join(' '));

/** What capture-release.mjs leaves, once its unsent work is counted in. */
function assertWork(records, notes) {
  assert.deepEqual(
    {
      incidents: rowsOf(records.incidents, 'title', 'status'),
      notes: rowsOf(records.notes, 'text'),
      drawings: rowsOf(records.drawings, 'kind'),
      symbols: rowsOf(records.symbols, 'label'),
      plumes: rowsOf(records.plumes, 'stability', 'windDirDeg'),
      hydrants: rowsOf(records.hydrants, 'ref', 'status', 'flowLpm'),
      folders: rowsOf(records.folders, 'path'),
      documents: rowsOf(records.documents, 'title', 'folder'),
    },
    {
      incidents: ['Barn fire active', 'Warehouse fire active'],
      notes,
      drawings: ['line'],
      symbols: ['Engine 2'],
      plumes: ['D 270'],
      hydrants: ['H-1 defect 800', 'H-2 ok 1600', 'H-3 ok '],
      folders: ['Concepts'],
      documents: ['Depot Plans', 'Primary school Plans', 'Silo Plans'],
    },
  );
}

for (const { name, folderOf, skip } of RELEASES) {
  test(`a device of ${name} is updated offline`, { skip }, async (t) => {
    const { app, backend, token, password, paths } = await updateFrom(t, await folderOf(t));
    const { files, location, mapPacks, network } = app.device;
    const records = () => app.records.getState();
    const idOf = (title) => records().documents.find((each) => each.title === title).id;
    const copyOf = (title) =>
      when(
        app.documentFiles,
        ({ copies }) => copies.get(idOf(title))?.path && copies.get(idOf(title)),
      );
    const refused = () =>
      app.sync.getState().rejected.map(({ record, rejected }) => [record.text, rejected.code]);
    const unsentFiles = {};

    await t.test('its password unlocks it', async () => {
      await assert.rejects(app.session.actions.unlockWithPassword('another'), {
        code: 'wrong_password',
      });
      await app.session.actions.unlockWithPassword(password);
      assert.deepEqual([app.session.getState().status, records().complete], ['open', true]);
    });

    await t.test('its region is ready', async () => {
      const { downloads } = await when(app.regions, (regions) => regions.loaded && regions);
      assert.deepEqual(rowsOf(Object.values(downloads), 'status'), ['ready']);
      assert.equal(mapPacks.stored.size, 2);
    });

    await t.test('it finds an address and a route', async () => {
      const [{ lat, lon }] = records().objects;
      const address = await until(() => app.search.actions.nearestAddress({ lat, lon }));
      assert.match(address.label, /Mill Street 1|1 Mill Street/);

      const to = records().hydrants.find(({ ref }) => ref === 'H-1');
      location.moveTo({ lat, lon });
      app.guidance.actions.start({ kind: 'pin', title: 'Fire', lat: to.lat, lon: to.lon });
      const route = await when(app.guidance, (guidance) => guidance.route);
      assert.equal(Math.round(route.distanceM), 300);
    });

    await t.test('its plan opens, with previews and searchable text', async () => {
      const { path, textPath, previewPath } = await copyOf('Depot');
      assert.match(await files.readText(path), /^%PDF-/);
      assert.equal(await readPagePart(files, textPath, 2), 'Gas valve');
      assert.match(await readPagePart(files, previewPath, 2), /^data:image\/jpeg;base64,/);
      const search = () => app.documentSearch.actions.searchOf().everywhere('valve');
      const { document, pages } = await until(() => search().results[0]);
      assert.deepEqual([document.title, pages], ['Depot', [2]]);
    });

    await t.test('it has its weather, gauges and radar', async () => {
      const loaded = (feed) => when(feed, (state) => state.loaded && state);
      assert.ok((await loaded(app.weather)).data.windSpeedMs >= 0);
      assert.ok((await loaded(app.gauges)).data.length > 0);
      await when(app.radar, ({ legend, frames }) => legend && frames.length === 12);
    });

    await t.test('its settings and preferences hold', () => {
      const { units, vehicle } = app.settings.getState();
      assert.deepEqual([units, vehicle.heightM], ['us', 3.6]);
      assert.equal(app.incident.getState().active.title, 'Warehouse fire');
      const { favouriteIds, opened } = app.shelf.getState();
      assert.deepEqual([favouriteIds, opened[0].page], [[idOf('Depot')], 2]);
      assert.equal(app.layerSwitches.getState().layers.hydrants, false);
      assert.equal(app.search.getState().recent[0].id, records().objects[0].id);
    });

    await t.test('its unsent work shows, and nothing was unreadable or removed', async () => {
      await app.restart();
      assertWork(records(), ['Refused note', 'Roof is open']);
      const { pending, lostWork } = app.sync.getState();
      assert.deepEqual([pending, lostWork], [12, false]);
      assert.deepEqual(refused(), [['Refused note', 'unknown_link']]);
      for (const title of ['Silo', 'Primary school'])
        unsentFiles[title] = Buffer.from(
          await files.read((await copyOf(title)).document.uploadPath),
        );
      assert.deepEqual(
        app.log.lines().filter(({ level }) => level === 'error'),
        [],
      );
      // The word index is built again when its documents change.
      const gone = paths.filter((path) => !files.entries.has(path));
      assert.deepEqual(
        gone.filter((path) => !path.startsWith('library-index/')),
        [],
      );
    });

    await t.test('once connected, all of it arrives with no conflict', async () => {
      network.setConnected(true);
      await until(() => app.sync.getState().pending === 0);
      await app.syncNow();
      const server = clientOf(backend.url, token);
      const pulled = await server.pull();
      assertWork(pulled, ['Roof is open']);
      for (const [title, bytes] of Object.entries(unsentFiles)) {
        const { remoteKey } = pulled.documents.find(({ id }) => id === idOf(title));
        assert.deepEqual(Buffer.from((await server.get(`/documents/${remoteKey}`)).body), bytes);
      }
      assertWork(records(), ['Refused note', 'Roof is open']);
      assert.deepEqual([records().conflicts, refused()], [[], [['Refused note', 'unknown_link']]]);
    });

    await t.test(
      'its plan is read again, and the device learns where the words stand',
      async () => {
        const depot = () => app.records.actions.find('documents', idOf('Depot'));
        const { hitsOf } = app.documentSearch.actions;
        const { page, box } = await until(async () => (await hitsOf(depot(), 'valve')).hits[0]);
        assert.deepEqual([page, box.every((n) => n > 0 && n < 0.3)], [2, true]);
      },
    );
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queueList } from '../../../src/services/lists/queueList.js';
import { pdfOf } from '../../support/documents.mjs';
import { when } from '../support/index.mjs';
import { admin, openEquipped, untilOnlyFailing, whatFails } from './scene.mjs';

/** What a crew lacks, until there is a connection, when a file of that name is cut short. */
const COSTS = [
  [/\.roads$/, ['roads']],
  [/\.detail$/, ['detail']],
  [/\.addresses$/, ['addresses']],
  [/^library\/.*\.text$/, ['documents', 'words']],
  [/^library\/.*\.pdf$/, ['documents', 'words']],
  [/^library\/.*\.preview$/, ['documents']],
  [/^(library-index|regions|vault\/accessBackup)\//, []],
  [/^radar\/|hazards\/radar/, ['radar']],
  [/hazards\/weather/, ['weather']],
  [/hazards\/gauges/, ['gauges']],
];

const half = (content) => content.slice(0, content.length >> 1);

async function restartOffline(app, harm) {
  app.device.network.setConnected(false);
  app.stop();
  harm();
  await app.restart();
}

async function reconnect(app, message) {
  app.device.network.setConnected(true);
  await untilOnlyFailing(app, [], message);
}

test('each stored file, cut short, costs only its own part and comes again by itself', async (t) => {
  const app = await openEquipped(t);
  const { entries } = app.device.files;
  const whole = new Map(entries);
  for (const [path, content] of whole) {
    await restartOffline(app, () => {
      entries.clear();
      whole.forEach((bytes, name) => entries.set(name, bytes));
      entries.set(path, half(content));
    });
    if (/^(vault\/)?records\//.test(path)) {
      assert.ok((await whatFails(app)).includes('records'), path);
      assert.deepEqual(
        [...whole.keys()].filter(
          (name) => !entries.has(name) && !name.startsWith('library-index/'),
        ),
        [],
        path,
      );
    } else {
      const [, parts] =
        COSTS.find(([name]) => name.test(path)) ?? assert.fail(`What does ${path} cost?`);
      await untilOnlyFailing(app, parts, path);
      const roadsReady = app.mapData.getState().readiness.present === 1;
      assert.equal(roadsReady, !path.startsWith('mapData/'), path);
    }
    await reconnect(app, path);
  }
});

test('each small stored value, cut short, costs no download and no unsent work', async (t) => {
  const app = await openEquipped(t);
  const { entries } = app.device.storage;
  app.device.network.setConnected(false);
  const incidentId = app.incident.getState().active.id;
  await app.records.actions.save('notes', { incidentId, text: 'Gas is off' });

  const values = [...entries.keys()].filter((key) => !/^session$|\/entry\//.test(key));
  // The map's own store answers later than the records load.
  const { mapPacks } = app.device;
  const { names } = mapPacks;
  mapPacks.names = async () => {
    await when(app.session, ({ account }) => account);
    await when(app.records, ({ complete }) => complete);
    await app.mapData.actions.fetchMissing();
    return names();
  };
  for (const key of values) {
    await restartOffline(app, () => entries.set(key, half(entries.get(key))));
    await untilOnlyFailing(app, [], key);
  }
  mapPacks.names = names;

  await restartOffline(app, () => entries.set('session', half(entries.get('session'))));
  assert.equal(app.session.getState().status, 'signedOut');
  app.device.network.setConnected(true);
  await app.signIn(admin);
  assert.deepEqual(
    (await admin.pull()).notes.map(({ text }) => text),
    ['Gas is off'],
  );
});

test('when the documents folder moves, all still works and waiting files are still sent', async (t) => {
  const app = await openEquipped(t);
  const { files, storage, picker, network } = app.device;
  network.setConnected(false);
  picker.offer({ name: 'Silo.pdf', content: await pdfOf(['Grain dust']) });
  await app.libraryEdits.actions.importFile((await picker.pick())[0], '');
  const items = [{ name: 'Silo', lat: 50, lon: 8 }];
  await queueList(
    { device: app.device, saveList: app.records.actions.saveList },
    { collection: 'objects', filename: 'farms.csv', items },
  );

  const oldFolder = app.radar.getState().legend.uri.split('radar/')[0];
  const stored = [...files.entries.values(), ...storage.entries.values()];
  assert.ok(!stored.some((content) => content.includes(oldFolder)));
  await restartOffline(app, () => (files.uri = async (path) => `file:///moved/${path}`));
  await untilOnlyFailing(app, []);
  assert.match(app.radar.getState().legend.uri, /^file:\/\/\/moved\//);

  network.setConnected(true);
  await when(app.sync, ({ pending }) => pending === 0);
  const { documents, objects } = await admin.pull();
  assert.deepEqual([documents.length, objects[0].name], [2, 'Silo']);
});

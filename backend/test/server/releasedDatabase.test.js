import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import map from 'lodash/map.js';
import { COLLECTIONS } from '../../../domain/collections.js';
import { readerOf, readParts, textOfPart } from '../../../domain/library/parts.js';
import { loadGraph } from '../../../domain/routing/graphFile.js';
import { openAddressBook } from '../../../domain/search/addressBook.js';
import { findOrganization } from '../../src/models/organizations.js';
import { listUsers } from '../../src/models/users.js';
import { sha256 } from '../../src/services/digest.js';
import { changeUser } from '../../src/services/users.js';
import { jobsDone, randomText, signIn } from '../support/index.js';
import { startBackendOn } from '../support/released.js';

const FIXTURES = new URL('../../../test/fixtures/', import.meta.url);

for (const file of readdirSync(FIXTURES).filter((name) => name.endsWith('.sql')))
  test(file, (t) => checkDatabase(t, file));

async function checkDatabase(t, file) {
  const backend = await startBackendOn(new URL(file, FIXTURES));
  t.after(backend.close);
  const { context } = backend;
  await context.jobs.send('sweep-uploads');
  await jobsDone(backend);

  // The fixture holds no password.
  const { id: orgId } = await findOrganization(context.db, 'Brigade');
  const { id, username } = (await listUsers(context.db, orgId)).find(
    ({ role }) => role === 'admin',
  );
  const password = randomText();
  await changeUser(context, { orgId }, id, { password });
  const admin = await signIn(backend, username, password);
  const pulled = await admin.pull();
  const read = async (path) => (await admin.get(path)).body;

  await t.test('every kind of record that it stored is served, and fits its schema', () => {
    const expected = {
      regions: ['name', 'Old town'],
      mapData: ['addressCount', 1],
      folders: ['path', 'Concepts'],
      documents: ['title', 'Depot'],
      objects: ['documentIds', [pulled.documents[0].id]],
      hydrants: ['deleted', false, true],
      incidents: ['address', 'Mill Street 1'],
      drawings: ['kind', 'line'],
      symbols: ['label', 'Engine 1', 'Engine 2'],
      plumes: ['stability', 'D'],
      notes: ['text', 'Roof is open'],
      events: ['action', 'alarmed', 'added', 'added', 'added', 'conflicted', 'added'],
    };
    for (const [name, [field, ...values]] of Object.entries(expected)) {
      assert.deepEqual(map(pulled[name], field), values);
      for (const record of pulled[name]) COLLECTIONS[name].schema?.parse(record);
    }
  });

  await t.test('its accounts, keys and admin record are kept', async () => {
    assert.deepEqual(map((await read('/admin/users')).users, 'role'), [
      'admin',
      'commander',
      'member',
    ]);
    assert.deepEqual(map((await read('/admin/keys')).keys, 'kind'), ['alarm']);
    assert.ok(map((await read('/admin/record')).entries, 'action').includes('mapData.loaded'));
  });

  await t.test('its document has its file, text and previews', async () => {
    const [{ remoteKey, file, text, preview }] = pulled.documents;
    const path = `/documents/${remoteKey}`;
    const partsOf = async ({ key }) =>
      (await readParts(readerOf(await read(`${path}/parts/${key}`)))).map(textOfPart);
    assert.equal(sha256(await read(path)), file.sha256);
    assert.deepEqual((await read(`${path}/text`)).pages, ['Ground floor', 'Gas valve']);
    assert.deepEqual(await partsOf(text), ['Ground floor', 'Gas valve']);
    assert.match((await partsOf(preview))[1], /^data:image\/jpeg;base64,/);
  });

  await t.test('its extract finds an address, routes, and serves old and new regions', async () => {
    const [house] = (await read('/geocode?q=Mill+Street+1')).results;
    const { lat, lon } = pulled.hydrants[1];
    const route = await read(`/route?from=${house.lat},${house.lon}&to=${lat},${lon}`);
    assert.deepEqual([house.exact, Math.round(route.distanceM)], [true, 300]);

    const [old] = pulled.regions;
    for (const region of [
      old,
      (await admin.post('/admin/regions', { ...old, name: 'New' })).body,
    ]) {
      assert.ok(loadGraph(await read(`/route?region=${region.id}`)).names.includes('Quay'));
      const book = openAddressBook(JSON.stringify(await read(`/addresses?region=${region.id}`)));
      assert.ok(book.streets.name.includes('Mill Street'));
    }
  });

  await t.test('its devices sync on, and its incident gives a report', async () => {
    const [incident] = pulled.incidents;
    const closing = { id: incident.id, baseVersion: incident.version, status: 'closed' };
    assert.equal((await admin.push({ incidents: [closing] }))[0].status, 'applied');
    const { reset, incidents } = await admin.pull(pulled.cursor);
    assert.deepEqual([reset, map(incidents, 'status')], [undefined, ['closed']]);
    assert.match(String(await read(`/incidents/${incident.id}/report`)), /^%PDF-/);
  });
}

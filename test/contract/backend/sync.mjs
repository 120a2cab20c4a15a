import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { makeOrganization } from '../../../backend/test/support/index.js';
import {
  aDrawing,
  aHydrant,
  anIncident,
  anObject,
  aSymbol,
} from '../../../backend/test/support/samples.js';
import { PUSH_LIMITS } from '../../../domain/sync/wire.js';

const outcomes = (results) => results.map(({ status, reason }) => reason ?? status);

export function syncContract(backend) {
  test('what a commander pushes reaches a member once', async () => {
    const { commander, member, orgId } = await makeOrganization(backend);
    const before = await member.pull();
    const incident = anIncident();
    const drawing = aDrawing({ incidentId: incident.id });
    const results = await commander.push({ drawings: [drawing], incidents: [incident] });
    assert.deepEqual(outcomes(results), ['applied', 'applied']);

    const pulled = await member.pull(before.cursor);
    const [{ title, status, createdBy, deleted, version, orgId: owner }] = pulled.incidents;
    assert.deepEqual(
      [title, status, createdBy, deleted, version, owner],
      ['Barn fire', 'active', commander.user.id, false, results[0].version, orgId],
    );
    assert.deepEqual(pulled.drawings[0].geometry, drawing.geometry);
    assert.deepEqual(await member.pull(pulled.cursor), { ...before, cursor: pulled.cursor });
  });

  test('an edit may name only what it changes, and a delete leaves a tombstone', async () => {
    const { commander } = await makeOrganization(backend);
    const incident = anIncident();
    const { id } = incident;
    const edit = async (fields) => (await commander.push({ incidents: [fields] }))[0].version;
    const closed = await edit({ id, baseVersion: await edit(incident), status: 'closed' });
    await edit({ id, baseVersion: closed, deleted: true });

    const [kept, ...others] = (await commander.pull()).incidents;
    assert.deepEqual([kept.title, kept.status, kept.deleted], ['Barn fire', 'closed', true]);
    assert.deepEqual(others, []);
  });

  test('each role writes only what is its own to write', async () => {
    const organization = await makeOrganization(backend);
    const tryAll = async (role) =>
      outcomes(
        await organization[role].push({
          hydrants: [aHydrant()],
          incidents: [anIncident()],
          events: [{ id: randomUUID() }],
        }),
      );
    assert.deepEqual(await tryAll('member'), ['forbidden', 'forbidden', 'forbidden']);
    assert.deepEqual(await tryAll('commander'), ['forbidden', 'applied', 'forbidden']);
    assert.deepEqual(await tryAll('admin'), ['applied', 'applied', 'forbidden']);
  });

  test('a refused edit blocks no other', async () => {
    const { admin } = await makeOrganization(backend);
    const { body } = await admin.post('/sync', {
      documents: [{ id: randomUUID(), title: 'A plan without a file' }],
      objects: [anObject({ documentIds: [randomUUID()] })],
      incidents: [null, anIncident({ id: 7 }), anIncident({ lat: 91 }), anIncident()],
    });
    const expected = ['not_found', 'unknown_link', 'invalid', 'invalid', 'invalid', 'applied'];
    assert.deepEqual(outcomes(body.results), expected);
  });

  test("a push cannot set the server's own fields", async () => {
    const { commander, orgId } = await makeOrganization(backend);
    const forged = { orgId: randomUUID(), createdBy: randomUUID(), conflictOf: randomUUID() };
    await commander.push({ incidents: [anIncident({ ...forged, version: 1, extra: true })] });
    const [kept] = (await commander.pull()).incidents;
    assert.deepEqual(
      [kept.orgId, kept.createdBy, kept.conflictOf, kept.extra],
      [orgId, commander.user.id, undefined, undefined],
    );
  });

  test("another organization's ids behave like ids that nobody has used", async () => {
    const [ours, theirs] = [await makeOrganization(backend), await makeOrganization(backend)];
    const incident = anIncident({ address: 'Mill Street 3' });
    const [{ version }] = await ours.commander.push({ incidents: [incident] });
    const before = await ours.member.pull();

    const symbol = aSymbol();
    const link = (incidentId) => theirs.admin.push({ symbols: [{ ...symbol, incidentId }] });
    assert.deepEqual(await link(incident.id), await link(randomUUID()));

    const takeover = anIncident({ id: incident.id, baseVersion: version, title: 'Theirs' });
    assert.deepEqual(outcomes(await theirs.admin.push({ incidents: [takeover] })), ['applied']);
    assert.equal((await theirs.admin.pull()).incidents[0].address, '');
    assert.deepEqual(await ours.member.pull(), before);
  });

  test('a large pull comes in pages that hold each record once', async () => {
    const { admin } = await makeOrganization(backend);
    const batch = (length) => ({ hydrants: Array.from({ length }, () => aHydrant()) });
    for (let round = 0; round < 11; round += 1) await admin.push(batch(PUSH_LIMITS.edits));
    assert.equal((await admin.post('/sync', batch(PUSH_LIMITS.edits + 1))).status, 400);

    assert.equal((await admin.get('/sync')).body.more, true);
    const { hydrants } = await admin.pull();
    assert.equal(hydrants.length, 5500);
    assert.equal(new Set(hydrants.map(({ id }) => id)).size, 5500);
  });

  test('a cursor that this server never issued starts the pull over', async () => {
    const { commander } = await makeOrganization(backend);
    await commander.push({ incidents: [anIncident()] });
    for (const cursor of ['yesterday', '12', '9'.repeat(40)]) {
      const { reset, incidents } = await commander.pull(cursor);
      assert.deepEqual([reset, incidents.length], [true, 1]);
    }
  });
}

import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addAccount, has, ID, minutesAgo, NUMBER, TEXT, TIME } from './client.js';

const SPOT = { lat: 48.2, lon: 11.6 };
const RING = [
  [11.6, 48.2],
  [11.61, 48.2],
  [11.61, 48.21],
  [11.6, 48.2],
];
const AREA = { type: 'Polygon', coordinates: [RING] };
const APPLIED = { status: 'applied', version: Number.isSafeInteger };
const long = (length) => 'x'.repeat(length);

/** A record of each collection, with every field and each text at its limit. */
const samplesFor = (incidentId, documentIds) => ({
  regions: { name: long(80), bbox: [9, 47.99, 9.01, 48], minZoom: 0, maxZoom: 16, required: false },
  folders: { path: 'Concepts/Floods' },
  objects: {
    ...SPOT,
    name: long(200),
    type: 'school',
    address: long(300),
    notes: long(5000),
    documentIds,
    ref: long(100),
  },
  hydrants: { ...SPOT, kind: 'cistern', flowLpm: 800, status: 'defect', ref: long(100) },
  incidents: {
    ...SPOT,
    id: incidentId,
    title: long(200),
    keyword: long(100),
    address: long(300),
    status: 'active',
  },
  drawings: {
    incidentId,
    kind: 'polygon',
    geometry: AREA,
    color: 'mauve',
    text: long(200),
    radiusM: 50,
  },
  symbols: { ...SPOT, incidentId, symbolCode: long(60), label: long(60), rotationDeg: 90 },
  notes: { incidentId, text: long(2000) },
});

export function sync({ nobody, admin, commander, member }) {
  async function addSymbol() {
    const [id, incidentId, updatedAt] = [randomUUID(), randomUUID(), minutesAgo(60)];
    await commander.push('incidents', { id: incidentId, title: 'Barn fire', ...SPOT });
    const fields = { id, incidentId, symbolCode: 'engine', label: 'First', ...SPOT };
    const { version } = await commander.push('symbols', { ...fields, updatedAt });
    return {
      pull: () => member.pull('symbols', id),
      edit: (change, minutes, envelope) =>
        commander.push(
          'symbols',
          { id, baseVersion: version, updatedAt: minutesAgo(minutes), ...change },
          envelope,
        ),
    };
  }
  const pushBack = (record, change) =>
    commander.push('symbols', {
      ...record,
      baseVersion: record.version,
      updatedAt: minutesAgo(0),
      ...change,
    });

  test('every collection is pushed, and pulled as it was sent', async () => {
    const { cursor, documents } = await member('GET /sync').gives(200, {
      more: false,
      mapData: Array.isArray,
      events: Array.isArray,
    });
    const samples = Object.entries(samplesFor(randomUUID(), [documents[0].id]));
    const updatedAt = minutesAgo(1);
    const edits = samples.map(([name, fields]) => [
      name,
      [{ id: randomUUID(), baseVersion: 0, updatedAt, ...fields }],
    ]);
    const body = { ...Object.fromEntries(edits.toReversed()), comment: 'An unknown field' };
    const results = edits.map(([collection, [{ id }]]) => ({ collection, id, ...APPLIED }));
    const first = await admin('POST /sync', body).gives(200, { results });
    await admin('POST /sync', body).gives(200, first);

    const { id, orgId } = admin.user;
    const own = {
      orgId,
      deleted: false,
      createdAt: TIME,
      createdBy: id,
      updatedAt,
      updatedBy: id,
      updatedByName: 'Administrator',
    };
    const pulled = samples.map(([name, fields], at) => [
      name,
      [{ ...fields, ...own, version: first.results[at].version }],
    ]);
    await member(`GET /sync?since=${cursor}`).gives(200, Object.fromEntries(pulled));
  });

  test('a field that is left out stays, and an edit restores a deleted record', async () => {
    const { edit, pull } = await addSymbol();
    const { version } = has(await edit({ deleted: true }, 2), APPLIED);
    has(await pull(), [{ deleted: true, label: 'First', version, earlier: [NUMBER] }]);
    has(await edit({ baseVersion: version, rotationDeg: 45 }, 1), APPLIED);
    has(await pull(), [{ deleted: false, label: 'First', earlier: [NUMBER, version] }]);
  });

  test('a refused edit says why, and blocks no other', async () => {
    const edit = (fields) => ({
      id: randomUUID(),
      baseVersion: 0,
      updatedAt: minutesAgo(0),
      ...fields,
    });
    const refused = (reason) => ({ status: 'rejected', reason, message: TEXT });
    await commander('POST /sync', {
      hydrants: [edit({ ...SPOT, kind: 'pillar' })],
      incidents: [edit({ ...SPOT, title: long(201) }), edit({ title: 'A', lat: null, lon: null })],
      notes: [edit({ incidentId: randomUUID(), text: 'Lost' })],
    }).gives(200, {
      results: [refused('forbidden'), refused('invalid'), APPLIED, refused('unknown_link')],
    });
    has(await admin.push('documents', edit({ title: 'No file' })), refused('not_found'));
    await admin('POST /sync', { notes: Array(501).fill({}) }).fails(400, 'invalid');
  });

  test('of two edits the newer wins, and the copy is dismissed, taken or kept', async () => {
    const { edit, pull } = await addSymbol();
    const { version } = await edit({ label: 'Middle' }, 20);
    has(await edit({ label: 'Middle' }, 25), APPLIED);
    has(await edit({ label: 'Old' }, 30), { status: 'conflict', won: false, version });
    for (const [label, minutes] of [
      ['Newer', 15],
      ['Newest', 10],
    ])
      has(await edit({ label }, minutes), { status: 'conflict', won: true });
    const labels = ['Newest', 'Old', 'Middle', 'Newer'].map((label) => ({ label }));
    const [winner, dismissed, taken, kept] = has(await pull(), labels);

    for (const copy of [dismissed, taken]) has(await pushBack(copy, { deleted: true }), APPLIED);
    has(await pushBack(winner, { label: taken.label }), APPLIED);
    has(await pushBack(kept, { conflictOf: null }), APPLIED);
    has(await pull(), [{ label: 'Middle' }, { deleted: true }, { deleted: true }]);
    has(await member.pull('symbols', kept.id), [{ deleted: false, conflictOf: undefined }]);
  });

  test('a losing delete is a copy', async () => {
    const { edit, pull } = await addSymbol();
    await edit({ label: 'Wanted' }, 1);
    has(await edit({ deleted: true }, 2), { status: 'conflict', won: false });
    has(await pull(), [{ deleted: false }, { id: ID, wasDelete: true }]);
  });

  test('a device’s own edits never conflict, and its clock is corrected', async () => {
    const { edit, pull } = await addSymbol();
    const device = { deviceId: 'tablet', sentAt: minutesAgo(600) };
    for (const editId of [1, 3, 2])
      has(await edit({ label: `Edit ${editId}`, editId }, 600, device), APPLIED);
    const isNow = (time) => time > minutesAgo(10) && time < minutesAgo(-1);
    const [{ version }] = has(await pull(), [{ label: 'Edit 3', updatedAt: isNow }]);
    await edit({ label: 'Tomorrow', baseVersion: version }, -1440);
    has(await pull(), [{ label: 'Tomorrow', updatedAt: isNow }]);
  });

  test('a record that a restore has lost is returned', async () => {
    const { version: kept } = await admin.push('folders', { id: randomUUID(), path: 'Kept' });
    const { cursor } = await member('GET /sync').gives(200);
    const seen = kept + 500;
    await member(`GET /sync?since=${cursor}&seen=${seen}`).gives(200, {
      reset: true,
      keptVersion: kept,
      regions: (all) => all.length > 0,
    });
    const { id } = admin.user;
    const lost = {
      id: randomUUID(),
      title: 'Lost',
      ...SPOT,
      createdBy: id,
      updatedBy: id,
      updatedByName: 'Chief',
    };
    for (const sender of [commander, admin])
      has(await sender.push('incidents', { ...lost, baseVersion: seen, recovered: true }), APPLIED);
    has(await member.pull('incidents', lost.id), [{ ...lost, returnedBy: commander.user.id }]);
    await admin('GET /admin/record').gives(200, { entries: { 0: { action: 'record.returned' } } });
  });

  test('the live socket brings commits, and closes when the account changes', async (t) => {
    const crew = await addAccount(admin, 'listener', 'member');
    for (const [change, code] of [
      [{ role: 'commander' }, 4401],
      [{ active: false }, 4403],
    ]) {
      const { next, closed } = await crew.listen(t);
      let { cursor } = has(await next(), { type: 'ready', cursor: TEXT });
      const { id, version } = await admin.push('folders', { id: randomUUID(), path: `${code}` });
      let records;
      while (!records?.folders?.length)
        ({ cursor, records } = has(await next(), { type: 'changed', since: cursor, cursor: TEXT }));
      has(records.folders, [{ id, version }]);
      await crew(`GET /sync?since=${cursor}`).gives(200, { folders: [] });
      await admin(`PATCH /admin/users/${crew.user.id}`, change).gives(200);
      has(await closed, code);
    }
    has(await (await nobody.listen(t)).closed, 4401);
  });

  test('regions are changed without versions', async () => {
    const fields = { name: 'North', bbox: [9, 47.99, 9.01, 48], minZoom: 0, maxZoom: 14 };
    const region = { ...fields, id: ID, required: false, sizeMb: NUMBER };
    const { id } = await admin('POST /admin/regions', fields).gives(201, region);
    const change = { bbox: [9, 47.98, 9.02, 48], required: true };
    const changed = await admin(`PATCH /admin/regions/${id}`, change).gives(200, {
      ...region,
      ...change,
    });
    await admin(`PATCH /admin/regions/${id}`, { ...changed, bbox: fields.bbox }).gives(200, fields);
    const { regions } = await admin('GET /admin/regions').gives(200);
    has(
      regions.filter((one) => one.id === id),
      [fields],
    );
    await admin(`DELETE /admin/regions/${id}`).gives(200, { id, deleted: true });
    const europe = { ...fields, bbox: [-10, 35, 30, 60], maxZoom: 16 };
    await admin('POST /admin/regions', europe).gives(400, {
      error: { code: 'invalid', message: /maxZoom/ },
    });
  });
}

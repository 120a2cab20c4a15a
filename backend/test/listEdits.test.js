import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import range from 'lodash/range.js';
import { saveRecords } from '../src/services/records.js';
import { makeOrganization, startBackend, until } from './support/index.js';

const backend = await startBackend({ env: { DATABASE_POOL: '6' } });
after(() => backend.close());

const csv = (...rows) => ['ref,lat,lon,kind,status,flow', ...rows].join('\n');
const ONE = csv('H1,47.91111,7.91111,pillar,ok,800');

async function open(collection = 'hydrants') {
  const { admin } = await makeOrganization(backend);
  return {
    admin,
    send: async (text, query = '') =>
      (await admin.post(`/admin/import/${collection}${query}`, Buffer.from(text))).body,
    all: async () => (await admin.pull())[collection],
    edit: ({ id, version }, fields) =>
      admin.push({ [collection]: [{ id, baseVersion: version, ...fields }] }),
  };
}

const factsOf = (hydrants) => hydrants.map(({ status, flowLpm }) => `${status} ${flowLpm}`);

test('a hydrant stays defect and moved through the same list, a newer one and its own export', async () => {
  const { send, all, edit } = await open();
  await send(ONE);
  const [hydrant] = await all();
  await edit(hydrant, { status: 'defect', lat: 47.92111, lon: 7.91111 });
  await send(ONE);
  assert.deepEqual(factsOf(await all()), ['defect 800']);

  await send(`lat,lon,kind,status,cordon_id\n47.92111,7.91111,pillar,defect,${hydrant.id}`);
  const { changed, kept } = await send(ONE.replace('800', '900'));
  assert.deepEqual([changed, kept, factsOf(await all())], [1, 1, ['defect 900']]);
  assert.equal((await all())[0].lat, 47.92111);

  await send(ONE, '?overwrite=true');
  assert.deepEqual(factsOf(await all()), ['ok 800']);
});

test('a deleted hydrant stays deleted until its row changes or the admin says so', async () => {
  for (const again of [[ONE.replace('800', '900')], [ONE, '?overwrite=true']]) {
    const { send, all, edit } = await open();
    await send(ONE, '?updatedAt=2020-01-01T00:00:00Z');
    await edit((await all())[0], { deleted: true });
    const { added, kept } = await send(ONE);
    assert.deepEqual([added, kept, (await all()).map(({ deleted }) => deleted)], [0, 1, [true]]);
    assert.equal((await send(...again)).added, 1);
  }
});

test('where a list and a person change one field, the newer stands and the other is kept', async () => {
  for (const [query, expected] of [
    ['', ['ok 900', 'ok 1000']],
    ['?updatedAt=2020-01-01T00:00:00Z', ['ok 1000', 'ok 900']],
  ]) {
    const { send, all, edit } = await open();
    await send(ONE, '?updatedAt=2019-01-01T00:00:00Z');
    await edit((await all())[0], { flowLpm: 1000, updatedAt: '2021-01-01T00:00:00Z' });
    await send(ONE.replace('800', '900'), query);
    const originalFirst = (await all()).sort((one) => (one.conflictOf ? 1 : -1));
    assert.deepEqual(factsOf(originalFirst), expected);
  }
});

test('places of version 1.0 follow a list unless they were edited or are defect', async () => {
  const { admin, send, all, edit } = await open();
  const stored = ['ok', 'ok', 'defect'].map((status, at) => ({
    ...{ ref: `H${at}`, lat: 40.91111 + at, lon: 7.91111, kind: 'pillar', status, flowLpm: 700 },
    updatedAt: '2020-01-01T00:00:00.000Z',
  }));
  const saved = await saveRecords(backend.context, admin.user, 'hydrants', stored);
  await edit(saved[1], { status: 'defect' });
  const withFlow = async (flow) => {
    await send(csv(...stored.map(({ ref, lat, lon }) => `${ref},${lat},${lon},pillar,ok,${flow}`)));
    const live = (await all()).filter(({ conflictOf }) => !conflictOf);
    return factsOf(live.sort((one, other) => one.lat - other.lat));
  };
  assert.deepEqual(await withFlow(800), ['ok 800', 'defect 700', 'defect 800']);
  assert.deepEqual(await withFlow(900), ['ok 900', 'defect 900', 'defect 900']);
});

test('a distant namesake is added, and a row that an app took for new blanks nothing', async () => {
  const { send, all } = await open('objects');
  const mill = 'name,lat,lon,notes\nMill,47.91111,7.91111,';
  await send(`${mill}\nSchool,47.92222,7.92222,Gas tank`);
  await send(`${mill}\nSchool,47.95555,7.95555,`);
  const row = { id: randomUUID(), name: 'School', lat: 47.92222, lon: 7.92222, notes: '' };
  await send(JSON.stringify([row]), '/rows');
  assert.deepEqual(
    (await all()).map(({ lat, notes }) => `${lat} ${notes}`),
    ['47.91111 ', '47.92222 Gas tank', '47.95555 '],
  );
});

/** Starts an import of 600 changed hydrants, which stands still at the last one until `goOn`. */
async function stallImport() {
  const opened = await open();
  const { db } = backend.context;
  const list = (flow) =>
    csv(...range(600).map((at) => `H${at},47.${1000 + at}1,7.91111,UH,ok,${flow}`));
  await opened.send(list(800));
  const hydrants = await opened.all();
  const { pid, goOn } = await new Promise((resolve) =>
    db.transaction(async (own) => {
      const sql = 'SELECT pg_backend_pid() AS pid FROM records WHERE id = $1 FOR UPDATE';
      const row = await own.row(sql, [hydrants.at(-1).id]);
      await new Promise((end) => resolve({ ...row, goOn: end }));
    }),
  );
  const importing = opened.send(list(900));
  const stalled = await until(() =>
    db.row('SELECT pid FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))', [pid]),
  );
  return { ...opened, hydrants, importing, goOn, pid: stalled.pid };
}

test('others write while a list is written, see none of it before its end, and then all', async () => {
  const { admin, all, edit, hydrants, importing, goOn } = await stallImport();
  const ofWrittenRow = edit(hydrants[0], { status: 'defect' });
  const added = { id: randomUUID(), lat: 48, lon: 8, kind: 'pillar', flowLpm: 800 };
  await admin.push({ hydrants: [added] });
  await admin.push({ incidents: [{ id: randomUUID(), title: 'Fire', lat: 48, lon: 8 }] });
  const meanwhile = await admin.pull();
  assert.equal(meanwhile.incidents.length, 1);
  assert.ok(meanwhile.hydrants.every(({ flowLpm }) => flowLpm === 800));

  goOn();
  assert.equal((await importing).changed, 600);
  await ofWrittenRow;
  assert.equal((await admin.get(`/sync?since=${meanwhile.cursor}`)).body.hydrants.length, 600);
  assert.deepEqual(
    factsOf(await all()).filter((facts) => facts !== 'ok 900'),
    ['unknown 800', 'defect 900'],
  );
});

test('an edit of a place that an import holds is put off, and the rest of its push is not', async () => {
  const { admin, all, hydrants, importing, goOn } = await stallImport();
  const push = async () => {
    const { body } = await admin.post('/sync', {
      mayDefer: true,
      hydrants: [
        { id: hydrants[0].id, baseVersion: hydrants[0].version, status: 'defect' },
        { id: randomUUID(), lat: 48, lon: 8, kind: 'pillar' },
      ],
      incidents: [{ id: randomUUID(), title: 'Fire', lat: 48, lon: 8 }],
    });
    return body.results.map(({ status }) => status);
  };
  let statuses;
  push().then((answer) => (statuses = answer));
  // PostgreSQL ends the stalled import after a minute, which would free a push that waited.
  await until(() => statuses, { timeoutMs: 45_000 }).finally(goOn);
  assert.deepEqual(statuses, ['deferred', 'applied', 'applied']);

  await importing;
  assert.deepEqual(await push(), ['applied', 'applied', 'applied']);
  assert.ok(factsOf(await all()).includes('defect 900'));
});

test('an import that breaks off leaves nothing, and versions keep up with the clock again', async () => {
  const { all, edit, hydrants, importing, goOn, pid } = await stallImport();
  await backend.context.db.query('SELECT pg_terminate_backend($1, 60000)', [pid]);
  goOn();
  assert.ok((await importing).error);
  assert.deepEqual(await all(), hydrants);
  const nowMs = Date.now();
  await edit(hydrants[0], { status: 'defect' });
  assert.ok((await all()).at(-1).version >= nowMs * 1000);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { insertUpload, removeUpload } from '../../src/models/mapData.js';
import { announce } from '../../src/models/notices.js';
import { storeBlob } from '../../src/services/blobs.js';
import { jobsDone, startBackend } from '../support/index.js';
import { aLayerFile } from '../support/samples.js';
import { furnish } from './furnish.js';

const backend = await startBackend();
after(() => backend.close());
const { context } = backend;
const { db, jobs } = context;
const { orgId, admin, extract, document } = await furnish(backend);

/** Leaves the job that `request` sends as a server does that is killed during its try number `tries`. */
async function killedDuring(t, tries, request) {
  const { send } = jobs;
  const held = t.mock.method(jobs, 'send', (name, data, options) =>
    send(name, data, { ...options, startAfter: 3600 }),
  );
  const { body } = await request();
  held.mock.restore();
  await db.query(
    `UPDATE pgboss.job SET state = 'active', retry_count = $2, retry_delay = 0,
       started_on = now() - expire_in - interval '1 second' WHERE id = $1`,
    [await held.mock.calls[0].result, tries - 1],
  );
  return body;
}

async function takeOver() {
  await jobs.boss.maintain();
  for (const name of Object.keys(jobs.definitions)) await announce(db, { topic: `job ${name}` });
  await jobsDone(backend);
}

const uploadExtract = (name) => () => admin.post(`/admin/map-data?filename=${name}`, extract);
const mapData = async () => (await admin.get('/admin/map-data')).body;

test('an extract is taken over, and one that takes every server down fails', async (t) => {
  await killedDuring(t, 1, uploadExtract('second'));
  await takeOver();
  await killedDuring(t, 4, uploadExtract('third'));
  await takeOver();
  const { extract: serving, load } = await mapData();
  assert.deepEqual(
    [serving.filename, load.filename, load.problem],
    ['second', 'third', 'map_load_failed'],
  );
});

test('a document is taken over, and is not left as being read after its last try', async (t) => {
  const upload = () => admin.post('/admin/documents?filename=a.geojson&id=', aLayerFile());
  const documents = [await killedDuring(t, 1, upload), await killedDuring(t, 4, upload)];
  await takeOver();
  const readingOf = async ({ remoteKey }) =>
    (await admin.get(`/documents/${remoteKey}/text`)).body.reading;
  assert.deepEqual(await Promise.all(documents.map(readingOf)), ['done', 'unreadable']);
});

test('the sweep removes an old blob that nothing names, and no other', async () => {
  const keys = async () => (await db.query('SELECT key FROM blobs ORDER BY key')).rows;
  const store = () => storeBlob(context, orgId, Buffer.from('plan'));
  await admin.push({
    documents: [{ id: document.id, baseVersion: document.version, deleted: true }],
  });
  await removeUpload(db, orgId);
  await insertUpload(db, orgId, { ...(await store()), filename: 'waiting.osm.pbf' });
  const orphan = await store();
  await db.query(`UPDATE blobs SET created_at = now() - interval '2 days'`);
  await store();

  const wanted = (await keys()).filter(({ key }) => key !== orphan.key);
  await jobs.send('sweep-uploads');
  await jobsDone(backend);
  assert.deepEqual(await keys(), wanted);
});

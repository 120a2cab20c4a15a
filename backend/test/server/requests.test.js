import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { PUSH_LIMITS } from '../../../domain/sync/wire.js';
import { audit } from '../../src/models/audit.js';
import {
  clientOf,
  issueKey,
  makeOrganization,
  sharedBackend,
  startBackend,
} from '../support/index.js';
import { aHydrant, anIncident, anObject, REGION } from '../support/samples.js';

const ORIGIN = 'https://app.example.org';

const backend = await sharedBackend();

test('a body that is too large, too deep or no JSON is refused in plain words', async () => {
  const { admin } = await makeOrganization(backend);
  for (const [text, status, message] of [
    [' '.repeat(PUSH_LIMITS.bytes + 1), 413, /limit is 4 MB/],
    [`{"incidents":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400, /16 levels/],
    ['{"incidents": [', 400, /not JSON/],
    ['{"incidents": 7}', 400, /^incidents: /],
  ]) {
    const reply = await admin.post('/sync', Buffer.from(text));
    assert.equal(reply.status, status);
    assert.match(reply.body.error.message, message);
  }
  assert.equal((await admin.patch('/admin/users/%E0', {})).status, 400);
  assert.equal((await admin.patch('/admin/users/seven', {})).status, 404);
});

test('text is stored as typed, less what PostgreSQL cannot hold', async () => {
  const { admin } = await makeOrganization(backend);
  const title = `'); -- "\\u0000" $1 <b>🚒</b>`;
  await admin.push({ incidents: [anIncident({ title, keyword: 'F\u00003\ud83d' })] });
  const [kept] = (await admin.pull()).incidents;
  assert.deepEqual([kept.title, kept.keyword], [title, 'F3']);
});

test('a time that PostgreSQL cannot hold is refused', async () => {
  const { admin } = await makeOrganization(backend);
  const logger = clientOf(backend.url, await issueKey(admin, 'readings'));
  for (const at of [
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+01:00',
    '9999-12-31T23:59:59-05:00',
  ]) {
    const level = { id: 'G1', name: 'Pier', lat: 48, lon: 8, levelCm: 1, measuredAt: at };
    assert.equal((await logger.post('/readings/gauges', level)).status, 400);
  }
});

test('browsers are let in only from the configured origins, and nothing is cached', async (t) => {
  const open = await startBackend({
    env: { ...backend.context.config.env, CORS_ORIGINS: `${ORIGIN}/` },
  });
  t.after(() => open.close());
  const headersAt = async ({ url }, Origin) =>
    (await clientOf(url).get('/health', { headers: { Origin } })).headers;
  const allowed = async (...args) => (await headersAt(...args)).get('Access-Control-Allow-Origin');

  assert.equal(await allowed(backend, ORIGIN), null);
  assert.equal(await allowed(open, ORIGIN), ORIGIN);
  assert.equal(await allowed(open, 'https://other.example.org'), null);
  assert.equal((await headersAt(backend, ORIGIN)).get('Cache-Control'), 'no-store');
});

test('a region is checked as a whole when a part of it changes', async () => {
  const { admin } = await makeOrganization(backend);
  const path = `/admin/regions/${(await admin.post('/admin/regions', REGION)).body.id}`;
  assert.equal((await admin.patch(path, { bbox: [5, 45, 15, 55] })).status, 400);
  const { body } = await admin.patch(path, { name: 'Center' });
  assert.deepEqual([body.name, body.bbox], ['Center', REGION.bbox]);
  assert.deepEqual((await admin.get('/admin/regions')).body.regions, [body]);

  await admin.delete(path);
  assert.equal((await admin.pull()).regions[0].deleted, true);
  assert.equal((await admin.delete(path)).status, 404);
});

test('an outline that is too jagged to thin is refused', async () => {
  const { admin } = await makeOrganization(backend);
  const teeth = times(40_000, (nth) => [8 + nth / 40_000, 50 + (nth % 2) / 100]);
  const outline = { type: 'Polygon', coordinates: [[...teeth, [9, 49], [8, 49]]] };
  const { status, body } = await admin.post('/admin/regions', { ...REGION, outline });
  assert.equal(status, 400);
  assert.match(body.error.message, /^outline: It is too jagged/);
});

test('a key is shown once, and opens nothing after it is revoked', async () => {
  const { admin } = await makeOrganization(backend);
  const { secret, ...key } = (await admin.post('/admin/keys', { name: 'Pier', kind: 'readings' }))
    .body;
  assert.deepEqual((await admin.get('/admin/keys')).body.keys, [key]);

  const post = async () =>
    (await clientOf(backend.url, secret).post('/readings/gauges', [])).status;
  assert.equal(await post(), 400);
  assert.ok((await admin.get('/admin/keys')).body.keys[0].lastUsedAt);
  await admin.delete(`/admin/keys/${key.id}`);
  assert.equal(await post(), 401);
});

test('a repeated request gives the same key, until that is revoked', async () => {
  const { admin } = await makeOrganization(backend);
  const path = `/admin/keys?changeId=${randomUUID()}`;
  const issue = async (name) => (await admin.post(path, { name, kind: 'alarm' })).body;
  const [first, twin] = await Promise.all([issue('County'), issue('County')]);
  assert.deepEqual([twin, await issue('City')], [first, { ...first, name: 'City' }]);
  const { entries } = (await admin.get('/admin/record')).body;
  assert.equal(entries.filter(({ action }) => action === 'keys.issued').length, 1);

  await admin.delete(`/admin/keys/${first.id}`);
  const { secret, ...next } = await issue('City');
  assert.notEqual(secret, first.secret);
  assert.deepEqual((await admin.get('/admin/keys')).body.keys, [next]);
});

test("the record tells admins' actions, newest first, in pages", async () => {
  const { admin, member } = await makeOrganization(backend);
  await admin.patch(`/admin/users/${member.user.id}`, {
    active: false,
    password: 'a new password',
  });
  await admin.push({
    objects: [anObject()],
    hydrants: times(9, () => aHydrant()),
    incidents: [anIncident()],
  });
  await Promise.all(times(100, () => audit(backend.context.db, admin.user, 'keys.issued')));

  const newest = (await admin.get('/admin/record')).body;
  const { entries, more } = (await admin.get(`/admin/record?before=${newest.entries.at(-1).id}`))
    .body;
  assert.deepEqual([newest.more, more], [true, false]);
  assert.deepEqual(
    entries.map(({ actorName, action, details }) => [
      actorName,
      action,
      details.name ?? details.count,
    ]),
    [
      ['Administrator', 'hydrants.added', 9],
      ['Administrator', 'objects.added', 'Town hall'],
      ['Administrator', 'users.passwordReset', 'Engine 1 crew'],
      ['Administrator', 'users.disabled', 'Engine 1 crew'],
      ['Administrator', 'users.added', 'Engine 1 crew'],
      ['Administrator', 'users.added', 'Duty commander'],
      [null, 'users.added', 'Administrator'],
    ],
  );
});

test('a file in a multipart form is refused, and not stored with its wrapping', async () => {
  const { admin } = await makeOrganization(backend);
  const form = Buffer.from('--x\r\n\r\n%PDF-1.7\r\n--x--');
  const headers = { 'Content-Type': 'multipart/form-data; boundary=x' };
  const { status, body } = await admin.post('/admin/documents?filename=a.pdf', form, { headers });
  assert.deepEqual([status, body.error.code], [415, 'unsupported_form']);
});

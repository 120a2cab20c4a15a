import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import jwt from 'jsonwebtoken';
import { readConfig } from '../../src/config/index.js';
import {
  clientOf,
  makeAccount,
  makeOrganization,
  randomText,
  signIn,
  sharedBackend,
} from '../support/index.js';

const backend = await sharedBackend();

test('a token of release 1.0 works, and signing out with it ends what it was renewed to', async () => {
  const { member } = await makeOrganization(backend);
  const { stamp, sub } = jwt.decode(member.token);
  const token = jwt.sign({ stamp, sub }, backend.context.config.jwtSecret, { expiresIn: '30d' });
  const old = clientOf(backend.url, token);
  const renewed = clientOf(backend.url, (await old.get('/auth/check')).body.token);
  assert.equal((await renewed.get('/sync')).status, 200);

  await old.post('/auth/logout');
  const replies = await Promise.all([old, renewed, member].map((client) => client.get('/sync')));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [401, 401, 200],
  );
});

test('a repeated new user is the same user, with the password that was sent last', async () => {
  const { admin } = await makeOrganization(backend);
  const path = `/admin/users?changeId=${randomUUID()}`;
  const fields = {
    username: randomText(),
    displayName: 'Crew',
    role: 'member',
    password: randomText(),
  };
  const replies = await Promise.all([admin.post(path, fields), admin.post(path, fields)]);
  assert.deepEqual(
    replies.map(({ status }) => status),
    [201, 201],
  );
  assert.deepEqual(replies[1].body, replies[0].body);

  await admin.post(path, { ...fields, password: 'second thoughts' });
  assert.equal(
    (await signIn(backend, fields.username, 'second thoughts')).user.id,
    replies[0].body.id,
  );
  assert.equal((await admin.post('/admin/users', fields)).status, 409);
});

test('a repeated reset does not sign out a device that has used its password', async () => {
  const { admin, member } = await makeOrganization(backend);
  const path = `/admin/users/${member.user.id}?changeId=${randomUUID()}`;
  await admin.patch(path, { password: 'ladder and hose' });
  const device = await signIn(backend, member.login, 'ladder and hose');
  await admin.patch(path, { password: 'ladder and hose' });
  assert.equal((await device.get('/auth/check')).status, 200);
});

test('a server on loopback trusts the proxy beside it, unless it is told otherwise', () => {
  const trusted = (env) => readConfig({ DATABASE_URL: 'postgres://db', ...env }).trustedProxies;
  assert.deepEqual(trusted({}), ['loopback']);
  assert.deepEqual(trusted({ HOST: '::1' }), ['loopback']);
  assert.deepEqual(trusted({ HOST: '0.0.0.0' }), []);
  assert.deepEqual(trusted({ TRUST_PROXY: 'none' }), []);
  assert.deepEqual(trusted({ TRUST_PROXY: '10.0.0.1' }), ['10.0.0.1']);
});

test('users are listed as people sort them', async () => {
  const { admin } = await makeOrganization(backend);
  const names = ['adler', 'Ärztin', 'Engine 2', 'Engine 10', 'Zug'];
  for (const displayName of names.toReversed())
    await makeAccount(backend, admin, 'member', { displayName });
  const listed = (await admin.get('/admin/users')).body.users.map(({ displayName }) => displayName);
  assert.deepEqual(
    listed.filter((name) => names.includes(name)),
    names,
  );
});

test('each sign-in is one device, with its last report, until it signs out', async () => {
  const { admin, member } = await makeOrganization(backend);
  const tablet = await signIn(backend, member.login, member.password);
  const report = (client, unsent) =>
    client.post('/auth/device', { appVersion: '1.1.0', ready: true, unsent });
  const listedBy = async (client) =>
    (await client.get('/admin/devices')).body.devices.map(({ unsent }) => unsent);
  await report(member, 1);
  await report(tablet, 2);
  await report(clientOf(backend.url, (await member.get('/auth/check')).body.token), 3);
  assert.deepEqual(await listedBy(admin), [3, 2]);

  await tablet.post('/auth/logout');
  assert.deepEqual(await listedBy(admin), [3]);
  assert.deepEqual(await listedBy((await makeOrganization(backend)).admin), []);
});

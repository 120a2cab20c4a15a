import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import jwt from 'jsonwebtoken';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';
import {
  clientOf,
  makeAccount,
  makeOrganization,
  randomText,
  startBackend,
} from '../support/index.js';

const one = await startBackend({ env: { TRUST_PROXY: 'loopback' } });
const other = await startBackend({ env: one.context.config.env });
after(async () => {
  await other.close();
  await one.close();
});

const attempt = ({ login, password = 'a guess', from = '192.0.2.1', at = one }) =>
  clientOf(at.url).post(
    '/auth/login',
    { login, password },
    { headers: { 'X-Forwarded-For': from } },
  );

const statusesOf = async (count, describe) =>
  countBy(await Promise.all(times(count, (index) => attempt(describe(index)))), 'status');

test('guesses are counted across servers, whether or not the account exists', async () => {
  const { admin, commander, member } = await makeOrganization(one);
  for (const login of [member.login, randomText()]) {
    const spread = (index) => ({ login, at: index % 2 ? one : other });
    assert.deepEqual(await statusesOf(14, spread), { 401: 10, 429: 4 });
  }
  const refused = await attempt(member);
  assert.equal(refused.body.error.code, 'too_many_attempts');
  assert.ok(refused.headers.get('Retry-After') > 0);

  assert.equal((await attempt(commander)).status, 200);
  assert.equal((await attempt({ ...member, from: '192.0.2.2' })).status, 200);
  await admin.patch(`/admin/users/${member.user.id}`, { password: 'a new password' });
  assert.equal((await attempt({ ...member, password: 'a new password' })).status, 200);
});

test('an address with many failures gets fewer tries, yet its station can sign in', async () => {
  const { commander, member } = await makeOrganization(one);
  const from = '192.0.2.3';
  await statusesOf(100, () => ({ login: randomText(), from }));
  assert.deepEqual(await statusesOf(5, () => ({ login: commander.login, from })), {
    401: 3,
    429: 2,
  });
  assert.deepEqual(await statusesOf(15, () => ({ ...member, from })), { 200: 15 });
});

test('guesses at one account are limited however many addresses they come from', async () => {
  const login = randomText();
  const scattered = (index) => ({ login, from: `198.51.100.${index}` });
  assert.deepEqual(await statusesOf(52, scattered), { 401: 50, 429: 2 });
});

test('a long password counts to its end, and an umlaut however it is composed', async () => {
  const { admin } = await makeOrganization(one);
  const password = `${'Löschzug '.repeat(12)}eins`;
  const { login } = await makeAccount(one, admin, 'member', { password });
  assert.equal((await attempt({ login, password: password.normalize('NFD') })).status, 200);
  assert.equal((await attempt({ login, password: password.replace('eins', 'zwei') })).status, 401);
});

test('an expired token opens nothing, but still tells a disabled device to wipe', async () => {
  const { admin, member } = await makeOrganization(one);
  const checkWith = async (secret) => {
    const token = jwt.sign({ ...jwt.decode(member.token), exp: 1 }, secret);
    return (await clientOf(one.url, token).get('/auth/check')).body.error.code;
  };
  const { jwtSecret } = one.context.config;
  assert.equal(await checkWith(jwtSecret), 'unauthorized');
  await admin.patch(`/admin/users/${member.user.id}`, { active: false });
  assert.equal(await checkWith(jwtSecret), 'account_inactive');
  assert.equal(await checkWith("another server's secret"), 'unauthorized');
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  clientOf,
  listen,
  makeAccount,
  makeOrganization,
  randomText,
  signIn,
} from '../../../backend/test/support/index.js';
import { REGION } from '../../../backend/test/support/samples.js';

export const refusalOf = ({ status, body }) => [status, body.error?.code];

export function accountsContract(backend) {
  const nobody = clientOf(backend.url, null, backend.fetch);
  const tryLogin = (login, password) => nobody.post('/auth/login', { login, password });

  test('signs in by username or e-mail address, however it is typed', async () => {
    const { admin, orgId } = await makeOrganization(backend);
    const email = `Crew.${randomText()}@example.org`;
    const { user, login, password } = await makeAccount(backend, admin, 'member', { email });

    for (const typed of [` ${login.toUpperCase()} `, email.toLowerCase()]) {
      const { body } = await tryLogin(typed, password);
      assert.deepEqual(body.user, {
        id: user.id,
        orgId,
        username: login,
        email,
        displayName: 'Engine 1 crew',
        role: 'member',
        active: true,
        lastSyncAt: null,
      });
    }
  });

  test('answers a wrong password and an unknown account alike', async () => {
    const { member } = await makeOrganization(backend);
    const wrong = await tryLogin(member.login, 'not the password');
    assert.deepEqual(refusalOf(wrong), [401, 'sign_in_failed']);
    assert.deepEqual((await tryLogin(randomText(), 'not the password')).body, wrong.body);
  });

  test('the check gives a working token and the regions that every member needs', async () => {
    const { admin, member, orgId, name } = await makeOrganization(backend);
    await admin.post('/admin/regions', REGION);
    const needed = await admin.post('/admin/regions', { ...REGION, name: 'Core', required: true });

    const { body } = await member.get('/auth/check');
    assert.deepEqual(body.organization, { id: orgId, name, defaultRegionIds: [needed.body.id] });
    const renewed = clientOf(backend.url, body.token, backend.fetch);
    assert.equal((await renewed.pull()).regions.length, 2);
    assert.deepEqual(refusalOf(await nobody.get('/auth/check')), [401, 'unauthorized']);
  });

  test('a disabled account hears so, but only with its password or token', async () => {
    const { admin, member } = await makeOrganization(backend);
    await admin.patch(`/admin/users/${member.user.id}`, { active: false });

    const inactive = [403, 'account_inactive'];
    assert.deepEqual(refusalOf(await member.get('/auth/check')), inactive);
    assert.deepEqual(refusalOf(await member.get('/sync')), inactive);
    assert.deepEqual(refusalOf(await tryLogin(member.login, member.password)), inactive);
    assert.deepEqual(refusalOf(await tryLogin(member.login, 'a guess')), [401, 'sign_in_failed']);

    await admin.patch(`/admin/users/${member.user.id}`, { password: randomText() });
    assert.deepEqual(refusalOf(await member.get('/auth/check')), inactive);
  });

  test('a changed role and a reset password hold from the next request', async () => {
    const { admin, member } = await makeOrganization(backend);
    const path = `/admin/users/${member.user.id}`;
    assert.deepEqual(refusalOf(await member.get('/admin/users')), [403, 'forbidden']);
    await admin.patch(path, { role: 'admin' });
    assert.equal((await member.get('/admin/users')).body.users.length, 3);

    await admin.patch(path, { password: 'a new password' });
    assert.deepEqual(refusalOf(await member.get('/auth/check')), [401, 'unauthorized']);
    assert.equal((await signIn(backend, member.login, 'a new password')).user.role, 'admin');
  });

  test('changing a password needs the current one, and ends the other sessions', async () => {
    const { member } = await makeOrganization(backend);
    const change = (currentPassword) =>
      member.post('/auth/password', { currentPassword, newPassword: 'a new password' });
    assert.deepEqual(refusalOf(await change('a guess')), [400, 'wrong_password']);

    const { token } = (await change(member.password)).body;
    assert.equal((await member.get('/auth/check')).status, 401);
    assert.equal((await clientOf(backend.url, token, backend.fetch).get('/sync')).status, 200);
  });

  test('signing out ends every token and socket of that sign-in, and no other', async (t) => {
    const { member } = await makeOrganization(backend);
    const other = await signIn(backend, member.login, member.password);
    const renewed = clientOf(
      backend.url,
      (await member.get('/auth/check')).body.token,
      backend.fetch,
    );
    const line = listen(backend, member.token);
    t.after(line.close);
    await line.next();

    for (const client of [renewed, member]) {
      assert.deepEqual((await client.post('/auth/logout')).body, { ended: true });
      assert.equal((await member.get('/auth/check')).status, 401);
      assert.equal((await renewed.get('/sync')).status, 401);
    }
    assert.deepEqual(await line.next(), { closed: 4401 });
    assert.equal((await other.get('/auth/check')).status, 200);
  });

  test('a disabled account that signs out stays so when it is enabled again', async () => {
    const { admin, member } = await makeOrganization(backend);
    await admin.patch(`/admin/users/${member.user.id}`, { active: false });
    assert.deepEqual(refusalOf(await member.post('/auth/logout')), [403, 'account_inactive']);
    await admin.patch(`/admin/users/${member.user.id}`, { active: true });
    assert.equal((await member.get('/auth/check')).status, 401);
  });

  test('an account can be enabled without the sign-ins that it had', async () => {
    const { admin, member } = await makeOrganization(backend);
    await admin.patch(`/admin/users/${member.user.id}`, { active: false });
    await admin.patch(`/admin/users/${member.user.id}`, { active: true, endSignIns: true });
    assert.equal((await member.get('/sync')).status, 401);
    assert.equal((await tryLogin(member.login, member.password)).status, 200);
  });

  test('only its changeId lets an old token repeat or confirm a change of password', async () => {
    const { member } = await makeOrganization(backend);
    const query = `?changeId=${randomUUID()}`;
    const passwords = { currentPassword: member.password, newPassword: 'a new password' };
    assert.equal((await member.get(`/auth/check${query}`)).body.passwordChanged, false);
    await member.post(`/auth/password${query}`, passwords);
    assert.equal((await member.post(`/auth/password${query}`, passwords)).status, 200);
    assert.equal((await member.get(`/auth/check${query}`)).body.passwordChanged, true);
    assert.equal((await member.get(`/auth/check?changeId=${randomUUID()}`)).status, 401);
    assert.equal((await member.get(`/sync${query}`)).status, 401);
  });

  test('a sign-in says whether the device’s former account is lost', async () => {
    const {
      admin,
      member: { login, password },
    } = await makeOrganization(backend);
    const isLost = async (formerUserId) =>
      (await nobody.post('/auth/login', { login, password, formerUserId })).body.formerUserLost;
    assert.deepEqual([await isLost(admin.user.id), await isLost(randomUUID())], [false, true]);
  });

  test('takes a device’s report, and tells which accounts are disabled', async () => {
    const { admin, member, commander } = await makeOrganization(backend);
    const report = { appVersion: '1.1.0', ready: true, unsent: 2 };
    assert.deepEqual((await member.post('/auth/device', report)).body, report);

    await admin.patch(`/admin/users/${commander.user.id}`, { active: false });
    const userIds = [member.user.id, commander.user.id, randomUUID()];
    const { body } = await nobody.post('/auth/disabled', { userIds });
    assert.deepEqual(body, { disabled: [commander.user.id] });
  });

  test('the last active admin stays', async () => {
    const { admin, member } = await makeOrganization(backend);
    const path = `/admin/users/${admin.user.id}`;
    for (const change of [{ active: false }, { role: 'commander' }]) {
      assert.deepEqual(refusalOf(await admin.patch(path, change)), [409, 'last_admin']);
    }
    await admin.patch(`/admin/users/${member.user.id}`, { role: 'admin' });
    assert.equal((await admin.patch(path, { role: 'commander' })).body.role, 'commander');
  });

  test('refuses a taken login, a short password and an unknown role', async () => {
    const { admin, member } = await makeOrganization(backend);
    const fine = {
      username: randomText(),
      displayName: 'Crew',
      role: 'member',
      password: '12345678',
    };
    const add = async (fields) =>
      refusalOf(await admin.post('/admin/users', { ...fine, ...fields }));
    assert.deepEqual(await add({ username: member.login.toUpperCase() }), [409, 'login_taken']);
    assert.deepEqual(await add({ password: '1234567' }), [400, 'invalid']);
    assert.deepEqual(await add({ role: 'chief' }), [400, 'invalid']);
    assert.deepEqual(await add({}), [201, undefined]);
  });

  test('a pull shows as the last sync, and a partial change keeps the other fields', async () => {
    const { admin } = await makeOrganization(backend);
    const email = `${randomText()}@example.org`;
    const member = await makeAccount(backend, admin, 'member', { email });
    await member.pull();

    const { body } = await admin.patch(`/admin/users/${member.user.id}`, { displayName: 'Ladder' });
    assert.deepEqual([body.displayName, body.email, body.role], ['Ladder', email, 'member']);
    assert.ok(Date.parse(body.lastSyncAt) > 0);
  });
}

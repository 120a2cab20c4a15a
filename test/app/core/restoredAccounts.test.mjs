import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf, makeAccount, signIn, until } from '../../../backend/test/support/index.js';
import { filesUnder, when } from '../support/index.mjs';
import { FIRE, startStation } from './support.mjs';

const { backend, open } = await startStation();
const nobody = clientOf(backend.url);

const OF_USERS = 'user_id IN (SELECT id FROM users WHERE org_id = $1)';
const TABLES = Object.entries({
  users: 'org_id = $1',
  logins: OF_USERS,
  ended_sessions: OF_USERS,
  intake_keys: 'org_id = $1',
  access_changes: 'org_id = $1',
});

const change = ({ admin }, { user }, fields) => admin.patch(`/admin/users/${user.id}`, fields);
const statusOf = async (reply) => (await reply).status;
const logIn = (login, password) => statusOf(nobody.post('/auth/login', { login, password }));
const alarmWith = ({ secret }) => statusOf(clientOf(backend.url, secret).post('/alarms', {}));
const addKey = async ({ admin }) =>
  (await admin.post('/admin/keys', { name: 'Dispatch', kind: 'alarm' })).body;

/** Dumps the accounts and keys. `restore(meanwhile)` puts them back while `app` is away. */
async function dumpAccess({ orgId }, app) {
  const { db } = backend.context;
  const dumped = {};
  for (const [table, ours] of TABLES) {
    const text = `SELECT json_agg(t)::text AS rows FROM ${table} t WHERE ${ours}`;
    dumped[table] = (await db.row(text, [orgId])).rows;
  }
  return async (meanwhile) => {
    await app.session.actions.check();
    app.stop();
    await db.transaction(async ({ query }) => {
      for (const [table, ours] of TABLES.toReversed())
        await query(`DELETE FROM ${table} WHERE ${ours}`, [orgId]);
      for (const [table] of TABLES) {
        const rows = `SELECT * FROM json_populate_recordset(null::${table}, $1)`;
        await query(`INSERT INTO ${table} OVERRIDING SYSTEM VALUE ${rows}`, [dumped[table]]);
      }
    });
    await meanwhile?.();
    await app.restart();
    await app.session.actions.check();
  };
}

test('a member’s device ends again all access that a restore revived', async (t) => {
  const { app, org } = await open(t, 'member');
  const [leaver, demoted] = await Promise.all(
    ['admin', 'admin'].map((role) => makeAccount(backend, org.admin, role)),
  );
  const signedOut = await signIn(backend, org.admin.login, org.admin.password);
  const key = await addKey(org);
  const restore = await dumpAccess(org, app);

  await change(org, leaver, { active: false });
  await change(org, demoted, { role: 'member' });
  await change(org, org.commander, { password: 'not leaked' });
  await org.admin.delete(`/admin/keys/${key.id}`);
  await signedOut.post('/auth/logout');
  const tryAll = () =>
    Promise.all([
      ...[leaver, demoted, signedOut].map((client) => statusOf(client.get('/admin/users'))),
      statusOf(org.commander.get('/sync')),
      logIn(org.commander.login, org.commander.password),
      alarmWith(key),
    ]);
  await restore(async () => assert.deepEqual(await tryAll(), [200, 200, 200, 200, 200, 201]));
  assert.deepEqual(await tryAll(), [403, 403, 401, 401, 401, 401]);
});

test('new accounts, passwords and keys return too, even the device’s own', async (t) => {
  const { app, org } = await open(t, 'member');
  const restore = await dumpAccess(org, app);
  const key = await addKey(org);
  await change(org, org.member, { username: `${org.member.login}.old` });
  const chief = await makeAccount(backend, org.admin, 'admin', { username: org.member.login });
  await change(org, org.admin, { active: false });
  await app.signIn(chief);
  const newPassword = 'ladder and hose';
  await app.session.actions.changePassword({ currentPassword: chief.password, newPassword });
  await restore();

  assert.equal(app.session.getState().status, 'open');
  assert.deepEqual([await logIn(chief.login, newPassword), await alarmWith(key)], [200, 201]);
  assert.equal(await statusOf(org.admin.get('/sync')), 403);
});

test('a dump in which its account was disabled wipes no device', async (t) => {
  const { app, org } = await open(t, 'member');
  await change(org, org.commander, { active: false });
  const restore = await dumpAccess(org, app);
  await change(org, org.commander, { active: true });
  await app.signIn(org.commander);
  await restore();
  assert.equal(app.session.getState().status, 'open');
});

test('what admins changed after the restore stands, and one admin is always left', async (t) => {
  const { app, org } = await open(t, 'member');
  const second = await makeAccount(backend, org.admin, 'admin');
  const restore = await dumpAccess(org, app);
  await change(org, org.commander, { role: 'member', password: 'set before' });
  const { login } = await makeAccount(backend, org.admin, 'member');
  await change(org, second, { active: false });
  await restore(async () => {
    await change(org, org.commander, { password: 'set after' });
    await makeAccount(backend, org.admin, 'member', { username: login, password: 'made again' });
    await change(org, org.admin, { active: false });
  });

  assert.equal((await signIn(backend, org.commander.login, 'set after')).user.role, 'member');
  assert.equal(await logIn(login, 'made again'), 200);
  assert.equal(await statusOf(second.get('/admin/users')), 200);
});

test('a connected device gets each change at once, and can neither read nor undo it', async (t) => {
  const { app, org } = await open(t, 'member');
  const held = () => String(filesUnder(app, 'vault/accessBackup/'));
  await app.session.actions.check();
  const [before, { pages }] = [held(), await app.vault.read('accessBackup')];
  await change(org, org.commander, { active: false });
  await until(() => held() !== before);

  const flipped = Buffer.from(pages[0], 'base64url').map((byte, at) => byte ^ (at === 40));
  const { body } = await nobody.post('/auth/backup', {
    pages: [...pages, flipped.toString('base64url'), 'nonsense'],
  });
  assert.deepEqual([body, await statusOf(org.commander.get('/sync'))], [{ returned: 0 }, 403]);
});

test('parked work finds its owner, whose lost account was made again', async (t) => {
  const { app, org } = await open(t, 'commander');
  const { id, username } = org.commander.user;
  await backend.context.db.query('DELETE FROM logins WHERE user_id = $1', [id]);
  await backend.context.db.query('DELETE FROM users WHERE id = $1', [id]);
  const again = await makeAccount(backend, org.admin, 'commander', { username });
  await app.signIn(again);

  app.device.network.setConnected(false);
  await app.records.actions.save('incidents', FIRE);
  await change(org, again, { password: 'another password' });
  app.device.network.setConnected(true);
  await when(app.session, ({ status }) => status === 'signedOut');
  await app.signIn(org.member);
  await app.signIn({ login: username, password: 'another password' });
  assert.equal((await org.member.pull()).incidents.length, 1);
});

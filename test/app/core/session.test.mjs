import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeAccount, makeOrganization } from '../../../backend/test/support/index.js';
import { intercept, openApp, when } from '../support/index.mjs';
import { FIRE, importPlan, startStation, valuesOf } from './support.mjs';

const { backend, open } = await startStation();
const session = (app) => app.session.getState();
const signedOut = (app) => when(app.session, ({ status }) => status === 'signedOut');
const change = (org, role, fields) => org.admin.patch(`/admin/users/${org[role].user.id}`, fields);
const leftovers = ({ device }) =>
  [device.files, device.storage, device.secrets].flatMap(({ entries }) => [...entries.keys()]);

async function withUnsentIncident(t) {
  const opened = await open(t, 'commander');
  opened.app.device.network.setConnected(false);
  await opened.app.records.actions.save('incidents', FIRE);
  return opened;
}

test('a disabled account is wiped at the next connection, map packs included', async (t) => {
  const { app, org } = await withUnsentIncident(t);
  const removePacks = t.mock.method(app.device.mapPacks, 'removeAll');
  const { vault, api } = app;
  const { files, picker } = session(app).account.device;
  app.device.picker.offer({ name: 'Plan.pdf', content: 'plan' });
  const [picked] = await picker.pick();
  await change(org, 'commander', { active: false });
  app.device.network.setConnected(true);
  await signedOut(app);

  assert.equal(session(app).notice, 'account_inactive');
  await assert.rejects(vault.write('hazards/late', {}), { code: 'cancelled' });
  await assert.rejects(files.copy('library/plan', 'scratch/late'), { code: 'cancelled' });
  await assert.rejects(picked.moveTo('library/late'), { code: 'cancelled' });
  await assert.rejects(api.get('/sync'), { code: 'cancelled' });
  assert.deepEqual(leftovers(app), []);
  assert.equal(removePacks.mock.callCount(), 1);
  await assert.rejects(app.signIn(org.commander), { code: 'account_inactive' });
});

test('an interrupted wipe finishes at the next start, with no connection', async (t) => {
  const { app, org } = await open(t, 'member');
  const { files } = app.device;
  const { remove } = files;
  const interrupted = new Promise((resolve) => (files.remove = () => new Promise(() => resolve())));
  await change(org, 'member', { active: false });
  await interrupted;
  assert.notEqual(files.entries.size, 0);

  files.remove = remove;
  app.device.network.setConnected(false);
  await app.restart();
  assert.equal(session(app).notice, 'account_inactive');
  assert.deepEqual(leftovers(app), []);
});

test('a device that is past its 30 days still gets its wipe', async (t) => {
  const { app, org } = await withUnsentIncident(t);
  app.device.clock.advance(31 * 86_400_000);
  await app.restart();
  await change(org, 'commander', { active: false });
  app.device.network.setConnected(true);
  await when(app.session, ({ notice }) => notice === 'account_inactive');
  assert.deepEqual(leftovers(app), []);
});

test('what a proxy or a captive portal answers counts as offline and removes nothing', async (t) => {
  const { app } = await withUnsentIncident(t);
  for (const status of [200, 401, 403, 502]) {
    for (const body of ['<h1>Guest network</h1>', '{"error":"Forbidden"}', 'null']) {
      const mend = intercept(app, () => new Response(body, { status }));
      await app.session.actions.check();
      assert.equal(await app.sync.actions.syncNow(), false);
      assert.deepEqual(
        [session(app).status, app.connection.getState().online, app.sync.getState().pending],
        ['open', false, 1],
        `${status} ${body}`,
      );
      mend();
    }
  }
});

test('a reset password asks for a new sign-in, after which the kept queue is sent', async (t) => {
  const { app, org } = await withUnsentIncident(t);
  const password = `${org.commander.password}!`;
  await change(org, 'commander', { password });
  app.device.network.setConnected(true);
  await signedOut(app);
  await app.restart();
  assert.deepEqual(
    [session(app).notice, session(app).login],
    ['session_ended', org.commander.login],
  );

  await assert.rejects(app.signIn(org.commander), { code: 'sign_in_failed' });
  await app.signIn({ ...org.commander, password });
  assert.deepEqual(valuesOf((await org.member.pull()).incidents), [FIRE.title]);
});

test('an account that a restore lost finds its work once it has been issued again', async (t) => {
  const { app, org } = await withUnsentIncident(t);
  const { id, username } = org.commander.user;
  await backend.context.db.query('DELETE FROM logins WHERE user_id = $1', [id]);
  await backend.context.db.query('DELETE FROM users WHERE id = $1', [id]);
  app.device.network.setConnected(true);
  await signedOut(app);

  await app.signIn(await makeAccount(backend, org.admin, 'commander', { username }));
  assert.deepEqual(valuesOf((await org.member.pull()).incidents), [FIRE.title]);
  await app.session.actions.signOut();
  assert.deepEqual(leftovers(app), []);
});

test('the next account neither sees nor sends the work of the one before, who finds it again', async (t) => {
  const { app, org } = await open(t, 'admin');
  app.device.network.setConnected(false);
  await app.records.actions.save('incidents', FIRE);
  const plan = await importPlan(app, 'Depot');
  await app.prefs.set('recentSearches', [{ label: 'Mill Street' }]);
  app.device.clock.advance(31 * 86_400_000);
  await app.restart();
  app.device.network.setConnected(true);

  for (const next of [org.commander, (await makeOrganization(backend)).admin]) {
    await app.signIn(next);
    const { incidents, documents } = app.records.getState();
    assert.deepEqual([incidents, documents, app.sync.getState().pending], [[], [], 0]);
    assert.deepEqual(app.prefs.get('recentSearches'), []);
    assert.equal(await app.device.files.size(plan.uploadPath), null);
    assert.deepEqual((await next.pull()).incidents, []);
    await app.session.actions.signOut();
  }

  await app.signIn(org.admin);
  const { incidents, documents } = await org.member.pull();
  assert.deepEqual(valuesOf([...incidents, ...documents]), ['Depot', FIRE.title]);
  await app.session.actions.signOut();
  assert.deepEqual(leftovers(app), []);
});

test('a change of password keeps this device signed in and signs the others out', async (t) => {
  const { app, org } = await open(t, 'member');
  const other = await openApp(t, { backend, as: org.member });
  const passwords = {
    currentPassword: org.member.password,
    newPassword: `${org.member.password}!`,
  };
  await assert.rejects(
    app.session.actions.changePassword({ ...passwords, currentPassword: 'other' }),
    {
      code: 'wrong_password',
    },
  );
  await app.session.actions.changePassword(passwords);
  await signedOut(other);

  await app.restart({ unlock: false });
  await app.session.actions.unlockWithPassword(passwords.newPassword);
  await app.syncNow();
  assert.equal(session(app).status, 'open');
});

test('secrets that outlived an uninstall are removed', async (t) => {
  const { app } = await open(t, 'member');
  app.stop();
  await app.session.actions.check();
  app.device.storage.entries.clear();
  app.device.files.entries.clear();
  await app.restart();
  assert.equal(session(app).status, 'signedOut');
  assert.deepEqual(leftovers(app), []);
});

test('a keychain that cannot be read signs nobody out', async (t) => {
  const { app } = await open(t, 'member');
  const locked = t.mock.method(app.device.secrets, 'get', () =>
    Promise.reject(new Error('locked')),
  );
  await app.restart();
  await app.session.actions.check();
  assert.equal(session(app).status, 'open');
  locked.mock.restore();
  assert.equal(await app.sync.actions.syncNow(), true);
});

test('data that a backup carried to another phone stays shut without a sign-in', async (t) => {
  const { app } = await withUnsentIncident(t);
  await app.session.actions.check();
  app.device.secrets.entries.clear();
  await app.restart();
  assert.deepEqual([session(app).status, session(app).notice], ['signedOut', 'session_ended']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientOf, makeAccount } from '../../../backend/test/support/index.js';
import { createText } from '../../../src/locales/index.js';
import { intercept, openApp, when } from '../support/index.mjs';
import { FIRE, importPlan, startStation } from './support.mjs';

const HOUR = 3_600_000;

const { backend, open } = await startStation();
const statusOf = (app) => app.session.getState().status;
const change = (org, role, fields) => org.admin.patch(`/admin/users/${org[role].user.id}`, fields);
const copyOfToken = ({ device }) => clientOf(backend.url, device.secrets.entries.get('token'));
const namesOn = ({ device }) =>
  [device.files, device.storage, device.secrets].flatMap(({ entries }) => [...entries.keys()]);

async function statusAfterClosed(app, ms) {
  await app.session.actions.check();
  app.stop();
  app.device.clock.advance(ms);
  await app.restart({ unlock: false });
  return statusOf(app);
}

async function inAnIncident(t) {
  const { app } = await open(t, 'commander');
  const { id } = await app.records.actions.save('incidents', FIRE);
  await app.prefs.set('activeIncidentId', id);
  await app.restart();
  await when(app.incident, ({ active }) => active);
  return app;
}

/** The server does what `route` asks, and the link breaks before it can answer. */
function loseReplyTo(app, route) {
  const stop = intercept(app, async (request, send) => {
    const reply = await send();
    if (request.route !== route) return reply;
    stop();
    app.device.network.setConnected(false);
    throw new Error('The link broke');
  });
}

test('an incident keeps the lock off at start only for 4 hours after the last use', async (t) => {
  const app = await inAnIncident(t);
  assert.equal(await statusAfterClosed(app, 3.9 * HOUR), 'open');
  assert.equal(await statusAfterClosed(app, 3.9 * HOUR), 'open');
  assert.equal(await statusAfterClosed(app, 4 * HOUR), 'locked');
  assert.equal(await statusAfterClosed(app, 0), 'locked');
});

test('an incident keeps the lock off in the background only for 4 hours', async (t) => {
  const app = await inAnIncident(t);
  app.device.appState.setActive(false);
  app.device.clock.advance(4 * HOUR);
  app.device.appState.setActive(true);
  assert.equal(statusOf(app), 'locked');
  assert.equal(await statusAfterClosed(app, 0), 'locked');
});

test('the next account does not inherit a lock that was switched off', async (t) => {
  const { app, org } = await open(t, 'member');
  await app.settings.actions.change({ biometricLock: false });
  await app.session.actions.signOut();
  await app.signIn(org.admin);
  assert.equal(await statusAfterClosed(app, 0), 'locked');
});

test('signing out ends that sign-in on the server, and no other', async (t) => {
  const { app, org } = await open(t, 'member');
  const copy = copyOfToken(app);
  await app.session.actions.signOut();
  assert.equal((await copy.get('/auth/check')).status, 401);
  assert.equal((await org.member.get('/auth/check')).status, 200);
});

test('a sign-out made offline reaches the server later, also after a restart', async (t) => {
  const { app } = await open(t, 'member');
  const copy = copyOfToken(app);
  app.device.network.setConnected(false);
  await app.session.actions.signOut();
  await app.restart();
  app.device.network.setConnected(true);
  await app.session.actions.check();
  assert.equal((await copy.get('/auth/check')).status, 401);
  assert.deepEqual([...app.device.secrets.entries.keys()], []);
});

test('the parked work of a disabled account is wiped, and the present account’s is not', async (t) => {
  const { app, org } = await open(t, 'member');
  const leaver = await makeAccount(backend, org.admin, 'admin');
  await app.signIn(leaver);
  app.device.network.setConnected(false);
  await importPlan(app, 'Depot');
  await statusAfterClosed(app, 31 * 24 * HOUR);
  app.device.network.setConnected(true);
  await app.signIn(org.commander);
  const parked = () => namesOn(app).filter((name) => name.includes(leaver.user.id));
  await app.session.actions.check();
  assert.ok(parked().some((name) => name.startsWith('parked/')));
  // Release 1.0 parked work and kept no secret of its owner.
  for (const name of parked()) app.device.secrets.entries.delete(name);

  await org.admin.patch(`/admin/users/${leaver.user.id}`, { active: false });
  await app.records.actions.save('incidents', FIRE);
  await app.session.actions.check();
  assert.deepEqual(parked(), []);
  await app.syncNow();
  assert.equal((await org.member.pull()).incidents.length, 1);
});

test('a new account with a reused username does not send the former one’s work', async (t) => {
  const { app, org } = await open(t, 'commander');
  const { username } = org.commander.user;
  app.device.network.setConnected(false);
  await app.records.actions.save('incidents', FIRE);
  await change(org, 'commander', { username: `${username}.old`, password: 'another password' });
  app.device.network.setConnected(true);
  await when(app.session, ({ status }) => status === 'signedOut');

  await app.signIn(await makeAccount(backend, org.admin, 'commander', { username }));
  assert.deepEqual((await org.member.pull()).incidents, []);
  await app.signIn({ login: `${username}.old`, password: 'another password' });
  assert.equal((await org.member.pull()).incidents[0].createdBy, org.commander.user.id);
});

test('a password change whose reply is lost signs nobody out, and can be repeated', async (t) => {
  const { app, org } = await open(t, 'member');
  const passwords = { currentPassword: org.member.password, newPassword: 'ladder and hose' };
  loseReplyTo(app, 'POST /auth/password');
  await assert.rejects(app.session.actions.changePassword(passwords), { code: 'unconfirmed' });

  await app.restart({ unlock: false });
  app.device.network.setConnected(true);
  await app.session.actions.check();
  await assert.rejects(app.session.actions.unlockWithPassword(passwords.currentPassword));
  await app.session.actions.unlockWithPassword(passwords.newPassword);
  await app.session.actions.changePassword(passwords);
  assert.equal(await app.sync.actions.syncNow(), true);
});

test('a refused password change whose reply is lost changes nothing', async (t) => {
  const { app, org } = await open(t, 'member');
  const passwords = { currentPassword: 'a guess', newPassword: 'ladder and hose' };
  loseReplyTo(app, 'POST /auth/password');
  await assert.rejects(app.session.actions.changePassword(passwords), { code: 'unconfirmed' });
  app.device.network.setConnected(true);
  await statusAfterClosed(app, 0);
  await assert.rejects(app.session.actions.unlockWithPassword(passwords.newPassword));
  await app.session.actions.unlockWithPassword(org.member.password);
});

test('after a rename, the lock screen asks the server under the new username', async (t) => {
  const { app, org } = await open(t, 'member');
  await statusAfterClosed(app, 0);
  await app.session.actions.check();
  await change(org, 'member', { username: `${org.member.login}.new` });
  app.device.secrets.entries.delete('verifier');
  await app.session.actions.unlockWithPassword(org.member.password);
  assert.equal(statusOf(app), 'open');
});

test('a setting that cannot be stored says so', async (t) => {
  const app = await openApp(t, { backend });
  app.device.disk.freeBytes = 0;
  await app.settings.actions.change({ units: 'us' });
  assert.equal(app.settings.getState().unstored, true);
  app.device.disk.freeBytes = 1e9;
  await app.settings.actions.change({ muted: true });
  assert.equal(app.settings.getState().unstored, false);
});

test('a blocked sign-in says how long to wait', async (t) => {
  const app = await openApp(t, { backend });
  let refusal;
  for (let tries = 0; tries <= 10; tries++) {
    refusal = await app.signIn({ login: 'nobody', password: 'a guess' }).catch((error) => error);
  }
  const { format } = createText({ language: 'en', units: 'metric' });
  assert.match(format.error(refusal), /Try again in 1[45] min\.$/);
});

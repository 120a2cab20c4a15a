import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { freshAllowance, OFFLINE_MS, spend } from '../../../src/services/session/allowance.js';
import { intercept, openApp, when } from '../support/index.mjs';
import { FIRE, startStation } from './support.mjs';

const MINUTE = 60_000;
const DAY = 86_400_000;

const { backend, open } = await startStation();
const session = (app) => app.session.getState();

async function openOffline(t) {
  const opened = await open(t, 'commander');
  opened.app.device.network.setConnected(false);
  await opened.app.session.actions.check();
  return opened;
}

async function statusAfterAway(app, ms) {
  app.device.appState.setActive(false);
  app.device.clock.advance(ms);
  app.device.appState.setActive(true);
  await app.session.actions.check();
  return session(app).status;
}

async function statusAfterClosed(app, ms) {
  app.device.clock.advance(ms);
  await app.restart({ unlock: false });
  return session(app).status;
}

test('the lock falls at start and after five minutes away, and only a good prompt lifts it', async (t) => {
  const { app } = await openOffline(t);
  assert.equal(await statusAfterClosed(app, 0), 'locked');
  for (const outcome of ['failed', 'cancelled', 'unavailable', 'ok']) {
    app.device.biometrics.outcome = outcome;
    await app.session.actions.unlock();
    assert.equal(session(app).status, outcome === 'ok' ? 'open' : 'locked');
  }
  assert.equal(await statusAfterAway(app, 4 * MINUTE), 'open');
  assert.equal(await statusAfterAway(app, 5 * MINUTE), 'locked');

  await app.settings.actions.change({ biometricLock: false });
  assert.equal(await statusAfterClosed(app, DAY), 'open');
  assert.equal(await statusAfterAway(app, DAY), 'open');
});

test('a hold keeps the lock off, also when the app ends in the middle of it', async (t) => {
  const { app } = await openOffline(t);
  app.signal.addEventListener('abort', app.session.actions.holdLock());
  assert.equal(await statusAfterAway(app, 60 * MINUTE), 'open');
  assert.equal(await statusAfterClosed(app, MINUTE), 'open');
  app.session.actions.holdLock()();
  assert.equal(await statusAfterAway(app, 60 * MINUTE), 'locked');

  app.session.actions.holdLock();
  await app.session.actions.check();
  assert.equal(await statusAfterClosed(app, 0), 'locked');
});

test('the password unlocks offline, until ten wrong ones leave it to the server', async (t) => {
  const { app, org } = await openOffline(t);
  const { password } = org.commander;
  await statusAfterClosed(app, 0);
  await app.session.actions.unlockWithPassword(password);
  assert.equal(session(app).status, 'open');
  assert.ok(![...app.device.secrets.entries.values()].join().includes(password));

  await statusAfterClosed(app, 0);
  for (let tries = 0; tries < 10; tries++) {
    await assert.rejects(app.session.actions.unlockWithPassword('mistyped'), {
      code: 'wrong_password',
    });
  }
  await assert.rejects(app.session.actions.unlockWithPassword(password), { code: 'offline' });
  app.device.network.setConnected(true);
  await app.session.actions.unlockWithPassword(password);
  assert.equal(session(app).status, 'open');
});

test('a device with no screen lock is not locked', async (t) => {
  const { org } = await open(t, 'member');
  const app = await openApp(t, { backend });
  app.device.biometrics.outcome = 'unavailable';
  await app.signIn(org.member);
  assert.equal(await statusAfterClosed(app, 0), 'open');
});

test('an answer that waited while the phone slept gains no offline days', async (t) => {
  const { app } = await open(t, 'member');
  intercept(app, async ({ route }, pass) => {
    const reply = await pass();
    if (route !== 'GET /auth/check') return reply;
    const body = await reply.json();
    app.device.network.setConnected(false);
    app.device.clock.advance(29 * DAY);
    return Response.json(body);
  });
  await app.session.actions.check();
  assert.equal(await statusAfterAway(app, 2 * DAY), 'signedOut');
});

test('after 30 days offline only a sign-in opens the app, whatever the clock is set to', async (t) => {
  const { app, org } = await openOffline(t);
  await app.records.actions.save('incidents', FIRE);
  assert.equal(await statusAfterClosed(app, 29 * DAY), 'locked');
  assert.equal(await statusAfterClosed(app, -20 * DAY), 'locked');
  assert.equal(await statusAfterAway(app, DAY + MINUTE), 'signedOut');
  assert.equal(await statusAfterClosed(app, -10 * DAY), 'signedOut');
  assert.equal(session(app).notice, 'offline_too_long');

  app.device.network.setConnected(true);
  await app.session.actions.check();
  assert.equal(session(app).status, 'signedOut');
  await app.signIn(org.commander);
  assert.equal((await org.member.pull()).incidents.length, 1);
});

test('each good check starts the 30 days again', async (t) => {
  const { app } = await open(t, 'member');
  assert.equal(await statusAfterAway(app, 29 * DAY), 'locked');
  app.device.network.setConnected(false);
  assert.equal(await statusAfterClosed(app, 29 * DAY), 'locked');
});

test('the limit also ends an app that stays open, but not in the middle of an incident', async (t) => {
  const { app } = await openOffline(t);
  app.stop();
  t.mock.timers.enable({ apis: ['setInterval'] });
  await app.restart();
  const release = app.session.actions.holdLock();
  app.device.clock.advance(31 * DAY);
  t.mock.timers.tick(MINUTE);
  await app.session.actions.check();
  await app.session.actions.check();
  assert.equal(session(app).status, 'open');
  release();
  t.mock.timers.tick(MINUTE);
  await when(app.session, ({ notice }) => notice === 'offline_too_long');
});

test('no series of clock changes gives time back', () => {
  const readings = fc.array(fc.integer({ min: -400 * DAY, max: 400 * DAY }));
  const neverGrows = (times) => {
    let allowance = freshAllowance(0);
    for (const now of times) {
      const next = spend(allowance, now);
      assert.ok(next.leftMs <= Math.min(allowance.leftMs, OFFLINE_MS - now));
      allowance = next;
    }
  };
  fc.assert(fc.property(readings, neverGrows), { seed: 30 });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import map from 'lodash/map.js';
import memoize from 'lodash/memoize.js';
import { signIn } from '../../../backend/test/support/client.js';
import { intercept } from '../support/index.mjs';
import { ACCOUNT, FIRE, openScene } from './scene.mjs';
import { alarmTimes, BACKLOGS, bytesMoved, FAST, ROUND_TRIP_MS, TRANSFERS } from './trials.mjs';

const onFastLink = memoize((backlog) => bytesMoved(backlog, FAST));

for (const [name, backlog, speed] of TRANSFERS) {
  test(`${name} finishes within 1.5 times the bytes of a fast link`, async () => {
    const ratio = (await bytesMoved(backlog, speed)) / (await onFastLink(backlog));
    assert.ok(ratio <= 1.5, `${ratio} times`);
  });
}

for (const [name, backlog] of BACKLOGS) {
  test(`an alarm overtakes ${name}, in either direction`, async () => {
    const idle = await alarmTimes();
    const { times, outlasted } = await alarmTimes(backlog);
    assert.ok(outlasted);
    for (const [way, ms] of Object.entries(times)) {
      assert.ok(ms <= 2 * idle.times[way] + ROUND_TRIP_MS, `${way}: ${ms} ms`);
    }
  });
}

test('a flood of small changes does not pile up on the socket in front of an alarm', async (t) => {
  const { time, connect, addHydrants, raiseAlarm, records } = await openScene(t);
  connect({ kbit: 100 });
  await time.pass(5000);
  for (let commit = 0; commit < 200; commit++) addHydrants(10);
  await time.until(raiseAlarm(), 2600);
  await time.until(() => records().hydrants.length === 2000);
});

test("a new incident's sketch overtakes a backlog, both ways", async (t) => {
  const { app, time, connect, addHydrants, queueStrokes, save, strokes, records } =
    await openScene(t);
  addHydrants(10_000);
  await queueStrokes(500);
  connect({ kbit: 100 });
  await time.pass(5000);

  const [{ id: incidentId }] = save('incidents', [FIRE]);
  const [theirs] = save(
    'drawings',
    strokes(20).map((one) => ({ ...one, incidentId })),
  );
  await time.until(() => app.records.actions.find('drawings', theirs.id), 8000);
  const ours = await time.run(
    app.records.actions.save('drawings', { ...strokes(1)[0], incidentId }),
  );
  await time.until(() => app.records.actions.find('drawings', ours.id).version > 0, 15_000);
  assert.ok(records().hydrants.length < 10_000 && app.sync.getState().pending > 0);
});

test('one stroke that takes a minute to send gets through, and comes back', async (t) => {
  const { app, time, connect, queueStrokes, records } = await openScene(t);
  await queueStrokes(1, 5000);
  const { moved } = connect({ kbit: 16 });
  await time.until(() => records().drawings[0].version > 0, 300_000);
  assert.ok(moved.up < 1.2 * JSON.stringify(records().drawings).length);
  assert.equal(app.connection.getState().online, true);
});

test('a request fails after 8 seconds of silence, before its answer or within it', async (t) => {
  const { app, time, backend } = await openScene(t);
  app.device.network.setConnected(true);
  async function assertGivesUp() {
    let failure;
    app.api.get('/health').catch((error) => (failure = error));
    assert.equal(await time.until(() => failure), 8000);
    assert.equal(failure.code, 'offline');
  }
  backend.switches.timeout = true;
  await assertGivesUp();
  const start = (stream) => stream.enqueue(Buffer.from('{"status"'));
  intercept(app, () => new Response(new ReadableStream({ start })));
  await assertGivesUp();
});

test('after a restore on a dropping link, alarms ring at once and lost work returns', async (t) => {
  const { app, time, connect, addHydrants, queueStrokes, dump, raiseAlarm, records } =
    await openScene(t);
  addHydrants(10_000);
  const restore = dump();
  await queueStrokes(3);
  app.device.network.setConnected(true);
  await time.run(app.syncNow());
  app.device.network.setConnected(false);
  const lost = Math.max(...records().drawings.map(({ version }) => version));

  restore();
  const rings = raiseAlarm();
  connect({ kbit: 100, drops: true });
  await time.until(rings, 3200);
  await time.until(() => {
    assert.deepEqual([records().hydrants.length, records().drawings.length], [10_000, 3]);
    return records().drawings.every(({ version }) => version > lost);
  }, 120_000);
  assert.deepEqual([records().incidents.length, records().conflicts], [2, []]);
});

test('after a restore, a new incident and its sketch leave before all is fetched again', async (t) => {
  const { app, time, backend, connect, addHydrants, dump, strokes, records } = await openScene(t);
  const save = (...edit) => time.run(app.records.actions.save(...edit));
  const server = await time.run(signIn(backend, ACCOUNT.login, ACCOUNT.password));
  const openTitles = async () =>
    map((await time.run(server.get('/sync?overview=true'))).body.incidents, 'title').sort();
  addHydrants(10_000);
  const restore = dump();
  const { id: lostId } = await save('incidents', { ...FIRE, title: 'Lost' });
  app.device.network.setConnected(true);
  await time.run(app.syncNow());
  app.device.network.setConnected(false);

  restore();
  await save('incidents', { id: lostId, title: 'Returned' });
  await save('drawings', { ...strokes(1)[0], incidentId: lostId });
  const { id: incidentId } = await save('incidents', { ...FIRE, title: 'New' });
  connect({ kbit: 100 });
  await time.until(() => app.sync.getState().pending === 2, 3200);
  await time.pass(2000);
  await save('drawings', { ...strokes(1)[0], incidentId });
  await time.until(() => app.sync.getState().pending === 2, 3200);
  assert.deepEqual(await openTitles(), ['Barn fire', 'New']);

  await time.run(app.syncNow());
  assert.deepEqual(await openTitles(), ['Barn fire', 'New', 'Returned']);
  const { waiting, rejected } = app.sync.getState();
  assert.deepEqual([waiting, rejected, records().conflicts], [[], [], []]);
});

test('an edit that the server puts off keeps waiting, and is sent again by itself', async (t) => {
  const { app, time, addHydrants, records } = await openScene(t);
  const [{ id, version }] = addHydrants(1);
  app.device.network.setConnected(true);
  await time.run(app.syncNow());
  const results = [{ collection: 'hydrants', id, status: 'deferred' }];
  const mend = intercept(app, ({ route, body }, send) =>
    route === 'POST /sync' && JSON.parse(body).mayDefer ? Response.json({ results }) : send(),
  );
  await time.run(app.records.actions.save('hydrants', { id, status: 'defect' }));
  await time.run(app.syncNow());
  await time.pass(20_000);
  assert.deepEqual([app.sync.getState().pending, app.sync.getState().problem], [1, null]);

  mend();
  await time.until(() => records().hydrants[0].version > version, 6000);
  assert.equal(records().hydrants[0].status, 'defect');
});

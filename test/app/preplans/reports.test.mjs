import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { makeAccount } from '../../../backend/test/support/index.js';
import { dueForReview } from '../../../domain/library/reviews.js';
import {
  acceptanceOf,
  removalOfReport,
  reportMarker,
} from '../../../domain/preplans/fieldReports.js';
import { createText } from '../../../src/locales/index.js';
import { nearestWater } from '../../../src/services/map/nearby.js';
import { HYDRANT, importPlan, startStation, valuesOf } from '../core/support.mjs';
import { openApp } from '../support/index.mjs';

const { backend, open } = await startStation();
const text = createText({ language: 'en', units: 'metric' });

const aReport = (subjectId, more) => ({
  id: randomUUID(),
  about: 'hydrants',
  subjectId,
  finding: 'noWater',
  day: '2026-05-31',
  ...more,
});
const answerTo = async (client, report) => {
  const [{ status, reason }] = await client.push({ fieldReports: [report] });
  return reason ?? status;
};
const acceptAll = ({ records }) =>
  records.actions.change(acceptanceOf(records.getState().fieldReports, records.actions.find, text));

async function withHydrant(t, role) {
  const { app, org } = await open(t, role);
  const id = randomUUID();
  await org.admin.push({ hydrants: [{ ...HYDRANT, id, status: 'ok' }] });
  return { app, org, id };
}

test('a member’s report waits as unsent work, and then takes the hydrant out of others’ choice', async (t) => {
  const { app, org, id } = await withHydrant(t, 'member');
  const further = [1, 2, 3, 4, 5, 6].map((step) => ({
    ...HYDRANT,
    id: randomUUID(),
    lat: HYDRANT.lat + step / 1000,
    status: step < 6 ? 'defect' : 'ok',
  }));
  await org.admin.push({ hydrants: further, fieldReports: [aReport(id, { finding: 'checked' })] });
  const other = await openApp(t, { backend, as: org.commander });
  async function water() {
    await other.syncNow();
    const { hydrants, fieldReports } = other.records.getState();
    return nearestWater(hydrants, HYDRANT, reportMarker(fieldReports)).hydrant.id;
  }

  app.device.network.setConnected(false);
  const report = await app.records.actions.save('fieldReports', aReport(id));
  await app.restart();
  const { pending, waiting } = app.sync.getState();
  assert.deepEqual([pending, waiting.length, await water()], [1, 1, id]);

  app.device.network.setConnected(true);
  await app.syncNow();
  assert.equal(await water(), further.at(-1).id);
  await assert.rejects(other.records.actions.remove('fieldReports', report.id), {
    code: 'forbidden',
  });
});

test('only its author and admins change a report or its conflict copy, and only admins confirm', async (t) => {
  const { org, id } = await withHydrant(t, 'member');
  const { member, commander, admin } = org;
  const report = aReport(id);
  assert.equal(await answerTo(member, aReport(id, { confirmed: true })), 'forbidden');
  assert.equal(await answerTo(member, report), 'applied');
  assert.equal(await answerTo(member, { ...report, confirmed: true }), 'forbidden');
  assert.equal(
    await answerTo(admin, { ...report, text: 'Seen', updatedAt: '2020-01-01T00:00:00Z' }),
    'conflict',
  );

  const copy = (await admin.pull()).fieldReports.find(({ conflictOf }) => conflictOf);
  const claim = { recovered: true, createdBy: commander.user.id, updatedBy: commander.user.id };
  for (const attempt of [
    { id: report.id, text: 'Fine', createdBy: commander.user.id },
    { id: report.id, deleted: true },
    { id: copy.id, deleted: true },
    { ...report, ...claim },
    aReport(id, { ...claim, conflictOf: report.id }),
    aReport(id, { ...claim, createdBy: member.user.id }),
  ]) {
    assert.equal(await answerTo(commander, attempt), 'forbidden', JSON.stringify(attempt));
  }
  assert.equal(
    await answerTo(member, { id: copy.id, baseVersion: copy.version, deleted: true }),
    'applied',
  );
});

test('after a restore, a member returns their own reports and an admin the rest', async (t) => {
  const { app, org } = await open(t, 'member');
  const restore = await backend.dump(org.orgId);
  const id = randomUUID();
  await org.admin.push({ hydrants: [{ ...HYDRANT, id }] });
  for (const client of [org.member, org.commander]) await answerTo(client, aReport(id));
  const office = await openApp(t, { backend, as: org.admin });
  for (const device of [app, office]) {
    await device.syncNow();
    device.device.network.setConnected(false);
  }
  await restore();

  async function authorsAfter(device) {
    device.device.network.setConnected(true);
    await device.syncNow();
    await device.syncNow();
    assert.deepEqual(device.sync.getState().rejected, []);
    return valuesOf((await org.admin.pull()).fieldReports, 'createdBy');
  }
  assert.deepEqual(await authorsAfter(app), [org.member.user.id]);
  assert.deepEqual(await authorsAfter(office), [org.member.user.id, org.commander.user.id].sort());
});

test('accepting enters the defect and the latest check, and can be undone after it is sent', async (t) => {
  const { app, org, id } = await withHydrant(t, 'admin');
  const checks = ['2026-05-30', '2026-05-01'].map((day) =>
    aReport(id, { finding: 'checked', day }),
  );
  await org.member.push({ fieldReports: [aReport(id), ...checks] });
  async function standing() {
    await app.syncNow();
    const {
      hydrants: [{ status, inspectedOn, notes }],
      fieldReports,
    } = await org.member.pull();
    return [status, inspectedOn, notes, fieldReports.filter(({ deleted }) => !deleted).length];
  }
  const before = await standing();
  const steps = await acceptAll(app);
  assert.deepEqual(await standing(), [
    'defect',
    '2026-05-30',
    '2026-05-31: No water, or too little',
    0,
  ]);
  await app.records.actions.undo(steps);
  assert.deepEqual(await standing(), before);
});

for (const [verb, decide] of Object.entries({
  accepts: acceptAll,
  dismisses: ({ records }) =>
    records.actions.change(records.getState().fieldReports.map(removalOfReport)),
})) {
  test(`the defect stands without a conflict if a second admin ${verb} meanwhile`, async (t) => {
    const { app, org, id } = await withHydrant(t, 'admin');
    await answerTo(org.member, aReport(id));
    const second = await openApp(t, {
      backend,
      as: await makeAccount(backend, org.admin, 'admin'),
    });
    for (const each of [app, second]) {
      await each.syncNow();
      each.device.network.setConnected(false);
    }
    await acceptAll(app);
    await decide(second);
    for (const each of [app, second]) {
      each.device.network.setConnected(true);
      await each.syncNow();
    }
    const { hydrants, fieldReports } = await org.member.pull();
    assert.deepEqual(
      [valuesOf(hydrants, 'status'), valuesOf(fieldReports, 'deleted')],
      [['defect'], [true]],
    );
  });
}

test('a plan is due from 30 days before its review date', async (t) => {
  const { app, org } = await open(t, 'admin');
  for (const reviewOn of ['2026-07-01', '2026-07-02', '2020-01-01', null]) {
    const { id } = await importPlan(app, `Plan ${reviewOn}`);
    await app.records.actions.save('documents', { id, reviewOn });
  }
  await app.syncNow();
  const due = dueForReview((await org.member.pull()).documents, new Date(2026, 5, 1, 23));
  assert.deepEqual(
    due.map(({ reviewOn }) => reviewOn),
    ['2020-01-01', '2026-07-01'],
  );
});

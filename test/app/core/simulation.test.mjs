// Real sync clients against two real servers on one database, under seeded faults.
// SYNC_SCHEDULES sets how many schedules run, and SYNC_FIRST_SEED the seed of the first.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import difference from 'lodash/difference.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { makeOrganization, randomText, startBackend } from '../../../backend/test/support/index.js';
import { openApp } from '../support/index.mjs';
import { spoilLink } from './simulation/badLink.mjs';
import { createDice } from './simulation/dice.mjs';
import { createSteps, marksOf } from './simulation/steps.mjs';
import { FIRE } from './support.mjs';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 4);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const STEPS = 20;
const RESTORE_EVERY = 4;

const env = { JWT_SECRET: randomText(32) };
const first = await startBackend({ env });
const backends = [first, await startBackend({ env: { ...env, DATABASE_URL: first.databaseUrl } })];
after(() => backends[1].close().then(first.close));

const comparable = (notes) => sortBy(notes, 'id').map(({ collection, syncState, ...note }) => note);

function assertAllEqual(apps, onServer) {
  for (const app of apps) {
    const { notes, conflicts } = app.records.getState();
    const { waiting, rejected } = app.sync.getState();
    assert.deepEqual([...waiting, ...rejected], []);
    assert.deepEqual(comparable([...notes, ...conflicts]), comparable(onServer));
  }
}

function assertNothingDoubled(notes, { authors }) {
  // A delete adds no mark, so the copy of one that lost repeats the text that it was made on.
  const texts = notes.filter((note) => !note.wasDelete).map((note) => note.text);
  assert.deepEqual(texts, [...new Set(texts)], 'doubled edits');
  const ofOneHand = notes.filter(
    (note) => note.conflictOf && authors.get(note.conflictOf).size < 2,
  );
  assert.deepEqual(ofOneHand, [], 'a device in conflict with itself');
}

for (const seed of range(FIRST_SEED, FIRST_SEED + SCHEDULES)) {
  test(`schedule ${seed} ends with all devices equal and no edit lost or doubled`, async (t) => {
    const dice = createDice(seed);
    const org = await makeOrganization(first);
    const incidentId = randomUUID();
    await org.commander.push({ incidents: [{ ...FIRE, id: incidentId }] });
    const accounts = [org.commander, org.commander, org.admin];
    const apps = await Promise.all(
      accounts.map((as, at) => openApp(t, { backend: backends[at % 2], as })),
    );

    const stragglers = [];
    const history = {
      marks: [],
      deletedMarks: [],
      serverMarks: [],
      authors: new Map(),
      commits: [],
    };
    const mends = apps.map((app) =>
      spoilLink(app.device.network, createDice(dice.below(1e6)), stragglers),
    );
    const steps = createSteps({ dice, backends, org, incidentId, stragglers, history });
    const play = async () => {
      for (let step = 0; step < STEPS; step++) await dice.pick(steps)(dice.pick(apps));
      await Promise.all(history.commits);
    };
    await play();
    const restore = seed % RESTORE_EVERY === 0 && (await first.dump(org.orgId));
    await play();
    if (restore) {
      apps.forEach((app) => app.device.network.setConnected(false));
      await restore();
    }
    await play();

    mends.forEach((mend) => mend());
    apps.forEach((app) => app.device.network.setConnected(true));
    const syncAll = () => Promise.all(apps.map((app) => app.syncNow()));
    await syncAll();
    await Promise.all(stragglers.map((deliver) => deliver()));
    await syncAll();

    const onServer = (await org.member.pull()).notes.filter((note) => !note.deleted);
    // What the server wrote and no device saw is gone with a restore. A late request may then
    // leave a needless copy, too.
    const excused = [...history.deletedMarks, ...(restore ? history.serverMarks : [])];
    assert.deepEqual(
      difference(history.marks, excused, onServer.flatMap(marksOf)),
      [],
      'lost edits',
    );
    if (!restore) assertNothingDoubled(onServer, history);
    assertAllEqual(apps, onServer);
    for (const app of apps) app.device.network.setConnected(false);
    await Promise.all(apps.map((app) => app.restart()));
    assertAllEqual(apps, onServer);
  });
}

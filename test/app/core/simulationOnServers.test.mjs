// The simulation against two real servers on one database, a hundred times as fast as life.
// SYNC_SERVER_SCHEDULES sets how many schedules run, and SYNC_FIRST_SEED the seed of the first.
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { raiseAlarm } from '../../../backend/src/services/incidents/raiseAlarm.js';
import { changeRecords } from '../../../backend/src/services/records.js';
import {
  jobsDone,
  makeOrganization,
  randomText,
  startBackend,
} from '../../../backend/test/support/index.js';
import { createFakeNetwork } from '../../fakes/network.js';
import { seedsFrom } from './simulation/dice.mjs';
import { playSchedule } from './simulation/schedule.mjs';

const SPEED_UP = 100;

const env = { JWT_SECRET: randomText(32) };
const first = await startBackend({ env });
const second = await startBackend({ env: { ...env, DATABASE_URL: first.databaseUrl } });
after(() => second.close().then(first.close));

const commits = [];
const wait = (ms) => sleep(ms / SPEED_UP);
const world = {
  far: createFakeNetwork(),
  urls: [first.url, second.url],
  speedUp: SPEED_UP,
  wait,
  makeOrganization: () => makeOrganization(first),
  dispatch: ({ orgId }, alarm) => raiseAlarm(first.context, { orgId, displayName: 'CAD' }, alarm),
  // The real server reopens the incident, and takes dispatch's position as sure.
  endedByRepeat: { status: 'closed', inDoubt: true },
  // Begins before the next steps' transactions and, if the server let it, would commit after them.
  write({ admin }, collection, record, holdMs) {
    const slowly = (batch) => batch.save(collection, [record]).then(() => wait(holdMs));
    commits.push(changeRecords(second.context, admin.user, slowly));
  },
  written: () => Promise.all(commits),
  jobsDone: () => jobsDone(first),
  dump: first.dump,
};

for (const seed of seedsFrom(process.env.SYNC_SERVER_SCHEDULES ?? 5)) {
  test(`schedule ${seed} ends with all devices equal and no field lost`, () =>
    playSchedule(world, seed));
}

// A worker thread that plays the schedules of its seeds, and answers with their outcomes.
import { seedChance } from './chance.mjs';
import { hash } from 'node:crypto';
import { parentPort, workerData as seeds } from 'node:worker_threads';
import noop from 'lodash/noop.js';
import { signIn } from '../../../../backend/test/support/client.js';
import { createMemoryBackend } from '../../../backend/index.js';
import { virtualTime } from '../../../support/weakLink.mjs';
import { playSchedule } from './schedule.mjs';

const ADMIN = { username: 'admin', password: 'simulated' };

const START = Date.UTC(2027, 0, 7, 3);

const worldOf = (backend) => ({
  far: backend,
  urls: [backend.url],
  speedUp: 1,
  wait: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
  async makeOrganization() {
    const { organization } = backend.addOrganization({ name: 'Brigade', admin: ADMIN });
    return { orgId: organization.id, admin: await signIn(backend, ADMIN.username, ADMIN.password) };
  },
  dispatch: async ({ admin }, alarm) => (await admin.post('/alarms', alarm)).body,
  write: ({ orgId }, collection, record) => backend.save(orgId, collection, [record]),
  written: noop,
  jobsDone: noop,
  dump: backend.dump,
});

const outcomes = [];
for (const seed of seeds) {
  let restoreClock;
  seedChance(seed);
  await virtualTime({ after: (restore) => (restoreClock = restore) }, START)
    .run(playSchedule(worldOf(createMemoryBackend()), seed))
    .then(
      (records) => outcomes.push({ ending: hash('md5', JSON.stringify(records)) }),
      (error) => outcomes.push({ failure: `Schedule ${seed}: ${error.stack}` }),
    );
  restoreClock();
}
parentPort.postMessage(outcomes);

// Real sync clients and the real merge rule under seeded faults, in memory and on virtual time.
// SYNC_SCHEDULES sets how many schedules run, and SYNC_FIRST_SEED the seed of the first.
import { test } from 'node:test';
import noop from 'lodash/noop.js';
import { signIn } from '../../../backend/test/support/index.js';
import { createMemoryBackend } from '../../backend/index.js';
import { virtualTime } from '../../support/weakLink.mjs';
import { playSchedule, seedsFrom } from './simulation/schedule.mjs';

const ADMIN = { username: 'admin', password: 'simulated' };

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
  dump: backend.dump,
});

for (const seed of seedsFrom(process.env.SYNC_SCHEDULES ?? 48)) {
  test(`schedule ${seed} ends with all devices equal and no field lost`, (t) =>
    virtualTime(t).run(playSchedule(worldOf(createMemoryBackend()), seed)));
}

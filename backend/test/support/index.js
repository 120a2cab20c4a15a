import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import once from 'lodash/once.js';
import { afterAllFiles } from '../../../test/support/afterAllFiles.mjs';
import { readConfig } from '../../src/config/index.js';
import { addOrganization } from '../../src/services/organizations.js';
import { startServer } from '../../src/startServer.js';
import { signIn } from './client.js';
import { createDatabase, dumpRecords } from './database.js';

export { clientOf, issueKey, signIn } from './client.js';
export { createDatabase } from './database.js';
export { listen } from './live.js';

const QUICKEST_PASSWORD_COST = 4;
const NAMES = { admin: 'Administrator', commander: 'Duty commander', member: 'Engine 1 crew' };

export const randomText = (bytes = 6) => randomBytes(bytes).toString('hex');

/** The real backend on a free port and, unless `env` names one, a throwaway database. */
export async function startBackend({ env } = {}) {
  const database = env?.DATABASE_URL ? null : await createDatabase();
  const config = readConfig({
    DATABASE_URL: database?.url,
    DATABASE_POOL: '4',
    JWT_SECRET: randomText(32),
    PORT: '0',
    LOG_LEVEL: 'error',
    ...env,
  });
  const server = await startServer({ ...config, passwordCost: QUICKEST_PASSWORD_COST });
  return {
    ...server,
    databaseUrl: config.databaseUrl,
    addOrganization: (fields) => addOrganization(server.context, fields),
    dump: (orgId) => dumpRecords(server.context.db, orgId),
    async close() {
      await server.close();
      await database?.drop();
    },
  };
}

const startShared = once(async () => {
  const backend = await startBackend();
  afterAllFiles(backend.close);
  return backend;
});

/**
 * The one backend of all test files in this process, on which each makes organizations of its own.
 * A test that changes settings, or touches others' rows, takes `startBackend`.
 */
// A promise of its own for each caller, since node:test follows promises to tell whose test is whose.
export const sharedBackend = async () => startShared();

/** Has `admin` create an account, and signs it in. */
export async function makeAccount(backend, admin, role, fields) {
  const account = { username: `${role}-${randomText()}`, password: randomText(), ...fields };
  await admin.post('/admin/users', { displayName: NAMES[role], role, ...account });
  return signIn(backend, account.username, account.password);
}

/** A new organization with a signed-in client for each role. */
export async function makeOrganization(backend, { name = `Brigade ${randomText()}` } = {}) {
  const first = { username: `admin-${randomText()}`, password: randomText() };
  await backend.addOrganization({ name, admin: { ...first, displayName: NAMES.admin } });
  const admin = await signIn(backend, first.username, first.password);
  const commander = await makeAccount(backend, admin, 'commander');
  const member = await makeAccount(backend, admin, 'member');
  return { orgId: admin.user.orgId, name, admin, commander, member };
}

/** Resolves to the first truthy result of `check`. */
export async function until(check, { timeoutMs = 300_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  for (let pauseMs = 5; performance.now() < deadline; pauseMs = Math.min(1.3 * pauseMs, 200)) {
    const result = await check();
    if (result) return result;
    await sleep(pauseMs);
  }
  throw new Error(`Never came true: ${check}`);
}

/** Waits until no job is due, running or about to be tried again. */
export const jobsDone = ({ context }) =>
  until(async () => {
    const { rowCount } = await context.db.query(
      `SELECT FROM pgboss.job WHERE name = ANY($1)
       AND (state IN ('retry', 'active') OR (state = 'created' AND start_after <= now()))`,
      [Object.keys(context.jobs.definitions)],
    );
    return rowCount === 0;
  });

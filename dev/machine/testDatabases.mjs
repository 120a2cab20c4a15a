// The tests' databases. Each carries the time of its last use as its comment, so that a later run
// can drop what an interrupted one left behind, and the templates of sources that have changed.
import { randomBytes } from 'node:crypto';
import { fingerprint } from './fingerprint.mjs';
import {
  createDatabase,
  dropDatabase,
  hasDatabase,
  renameDatabase,
  withServer,
} from './postgres.mjs';

// Longer than any run, since another checkout may be using them.
const STALE_MS = 2 * 3600_000;

const markUsed = (client, name) =>
  client.query(`COMMENT ON DATABASE ${name} IS '${new Date().toISOString()}'`);

async function dropStale(client) {
  const { rows } = await client.query(
    `SELECT datname AS name, shobj_description(oid, 'pg_database') AS used FROM pg_database
     WHERE datname ~ '^cordon_(test|template)_' AND pg_get_userbyid(datdba) = current_user`,
  );
  for (const { name, used } of rows) {
    if (Date.now() - Date.parse(used) > STALE_MS) await dropDatabase(name);
  }
}

/** Runs `work` while no other process on this server holds the lock `key`. */
const locked = (key, work) =>
  withServer(async (client) => {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [key]);
    return work(client);
  });

/** Makes a database, empty or as a copy of `template`, and resolves to its name. */
export async function createThrowaway(template) {
  const name = `cordon_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, template);
  await withServer((client) => markUsed(client, name));
  return name;
}

async function makeTemplate(name, from, fill) {
  const draft = await createThrowaway(from);
  try {
    await fill(draft);
    await renameDatabase(draft, name);
  } finally {
    await dropDatabase(draft);
  }
}

/**
 * Resolves to the name of a database, empty or copied `from` another, that `fill(name)` has filled.
 * Runs that give the same `mark` share it: one fills it while the others wait.
 */
export const keptTemplate = ({ mark, from, fill }) =>
  locked(mark, async ({ user }) => {
    // A role may copy only its own databases.
    const name = `cordon_template_${fingerprint([], [mark, from, user])}`;
    const kept = await locked('cordon stale databases', async (client) => {
      const found = await hasDatabase(name);
      await (found ? markUsed(client, name) : dropStale(client));
      return found;
    });
    if (!kept) await makeTemplate(name, from, fill);
    return name;
  });

import { fileURLToPath } from 'node:url';
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import pg from 'pg';
import { connectionOptions } from './database.js';

const dir = fileURLToPath(new URL('../../migrations', import.meta.url));
const silent = { info() {}, warn() {}, error() {} };

/**
 * Brings the tables up to date, and then returns what `prepare` does. Processes that start together
 * take turns at both.
 */
export async function migrate(config, log, prepare) {
  const dbClient = new pg.Client(connectionOptions(config));
  await dbClient.connect();
  try {
    await dbClient.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    const applied = await runner({
      dbClient,
      dir,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      checkOrder: false,
      noLock: true,
      logger: silent,
    });
    for (const { name } of applied) log.info(`Applied migration ${name}`);
    return await prepare();
  } finally {
    await dbClient.end();
  }
}

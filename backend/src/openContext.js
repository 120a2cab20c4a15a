import { setMaxListeners } from 'node:events';
import { JOBS } from './jobs/index.js';
import { openQueue } from './jobs/queue.js';
import { createLog } from './config/log.js';
import { openDatabase } from './models/database.js';
import { migrate } from './models/migrate.js';
import { afterWrite } from './services/sync/afterWrite.js';
import { createKeyedQueue } from './services/keyedQueue.js';
import { createWorkers } from './services/workers.js';

/**
 * Migrates the database and opens what every service takes as its first argument. `close` ends the
 * threads, waits for `lastWork`, and then lets go of the database.
 */
export async function openContext(config, { serving = false } = {}) {
  const log = createLog(config);
  const db = openDatabase(config, log);
  const jobs = await migrate(config, log, () => openQueue({ db, log }, JOBS, { serving }));
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);

  const context = {
    config,
    log,
    db,
    jobs,
    afterWrite,
    signal: stopping.signal,
    oneAtATime: createKeyedQueue(),
    workers: createWorkers(),
    // Threads of their own, so that nobody waits for a scanned book to sign in.
    passwordWorkers: createWorkers(),
  };

  async function close(lastWork) {
    stopping.abort();
    await Promise.all([context.workers.close(), context.passwordWorkers.close(), lastWork]);
    await jobs.close();
    await db.close();
  }

  return { context, close };
}

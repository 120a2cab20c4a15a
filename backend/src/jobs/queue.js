import { randomUUID } from 'node:crypto';
import PgBoss from 'pg-boss';
import { announce } from '../models/notices.js';

/** A job whose server has not been heard from for this long is given to another. */
export const LEASE_S = 60;

const forBoss = (db) => ({ executeSql: (text, values) => db.query(text, values) });

const lastResortOf = (name) => `${name}-failed`;

// A try that ends with its server reports nothing, so only the queue can tell that none is left.
const withLastResorts = (jobs) =>
  Object.fromEntries(
    Object.entries(jobs).flatMap(([name, job]) => [
      ...(job.giveUp ? [[lastResortOf(name), { run: job.giveUp }]] : []),
      [name, job],
    ]),
  );

/**
 * Opens pg-boss with a queue for each of `jobs`. Only a `serving` process keeps the
 * schedules and returns abandoned jobs to their queue.
 */
export async function openQueue({ db, log }, jobs, { serving }) {
  const definitions = withLastResorts(jobs);
  const boss = new PgBoss({
    db: forBoss(db),
    schedule: serving,
    supervise: serving,
    maintenanceIntervalSeconds: 15,
  });
  boss.on('error', (error) => log.error(`Job queue: ${error.message}`));
  await boss.start();

  const optionsOf = (name) => ({
    retryLimit: definitions[name].retryLimit ?? 3,
    retryDelay: 2,
    retryBackoff: true,
    expireInSeconds: LEASE_S,
    ...(definitions[name].giveUp && { deadLetter: lastResortOf(name) }),
  });
  for (const [name, { cron }] of Object.entries(definitions)) {
    // A "short" queue holds one waiting job for each singleton key.
    await boss.createQueue(name, { policy: 'short' });
    if (cron) await boss.schedule(name, cron, {}, optionsOf(name));
  }

  return {
    boss,
    definitions,
    async send(name, data = {}, { db: within = db, singletonKey = randomUUID(), ...rest } = {}) {
      const options = { ...optionsOf(name), ...rest, singletonKey, db: forBoss(within) };
      const id = await boss.send(name, data, options);
      await announce(within, { topic: `job ${name}` });
      return id;
    },
    close: () => boss.stop({ graceful: false }),
  };
}

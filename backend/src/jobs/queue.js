import { randomUUID } from 'node:crypto';
import PgBoss from 'pg-boss';
import { announce } from '../models/notices.js';

/** A job whose server has not renewed its lease for this long is given to another. */
export const LEASE_S = 60;

// pg-boss 10 cannot extend a running job's time limit. So that limit is long, and a lease is a
// second, delayed job that fails the first. A live server keeps postponing it.
const LEASES = 'lease-expired';
const LONGEST_JOB_S = 12 * 3600;
const failAbandoned = ({ jobs }, { name, id }) =>
  jobs.boss.fail(name, id, { message: 'The server that ran this job has stopped' });

const forBoss = (db) => ({ executeSql: (text, values) => db.query(text, values) });

const deadLetterOf = (name) => `${name}-failed`;

// `giveUp` runs from a dead-letter queue, so that it also runs if the last try killed its server.
const withDeadLetters = (jobs) =>
  Object.fromEntries(
    Object.entries(jobs).flatMap(([name, job]) => [
      ...(job.giveUp ? [[deadLetterOf(name), { run: job.giveUp }]] : []),
      [name, job],
    ]),
  );

/**
 * Opens pg-boss with a queue for each of `jobs`. Only a `serving` process runs the schedules and
 * the queues' maintenance.
 */
export async function openQueue({ db, log }, jobs, { serving }) {
  const definitions = { ...withDeadLetters(jobs), [LEASES]: { run: failAbandoned } };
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
    expireInSeconds: name === LEASES ? LEASE_S : LONGEST_JOB_S,
    ...(definitions[name].giveUp && { deadLetter: deadLetterOf(name) }),
  });
  for (const [name, { cron }] of Object.entries(definitions)) {
    // A "short" queue holds one waiting job for each singleton key.
    await boss.createQueue(name, { policy: 'short' });
    if (cron) await boss.schedule(name, cron, {}, optionsOf(name));
  }

  const inTransaction = (work) => db.transaction((within) => work({ db: forBoss(within) }));

  async function setLease({ name, id }, transaction) {
    if (name === LEASES) return;
    const options = { ...optionsOf(LEASES), ...transaction, startAfter: LEASE_S };
    await boss.deleteJob(LEASES, id, transaction);
    await boss.send(LEASES, { name, id }, { ...options, id, singletonKey: id });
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
    /** Takes the next job of a queue, if any, and starts its lease. */
    claim: (name) =>
      inTransaction(async (transaction) => {
        const [job] = await boss.fetch(name, { ...transaction });
        if (job) await setLease(job, transaction);
        return job;
      }),
    renewLease: (job) => inTransaction((transaction) => setLease(job, transaction)),
    /** Ends a claimed job: as failed if there is an `error`, and otherwise as done. */
    release: ({ name, id }, error) =>
      inTransaction(async (transaction) => {
        if (error) await boss.fail(name, id, { message: error.message }, transaction);
        else await boss.complete(name, id, null, transaction);
        if (name !== LEASES) await boss.deleteJob(LEASES, id, transaction);
      }),
    close: () => boss.stop({ graceful: false }),
  };
}

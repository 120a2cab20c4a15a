import { setTimeout as sleep } from 'node:timers/promises';
import { renewLease } from '../models/jobs.js';
import { LEASE_S } from './queue.js';

const POLL_MS = 3000;
const RETRY_MS = 500;

/** An outcome that the database never heard of would have the job run again. */
async function report({ signal }, send) {
  for (;;) {
    try {
      return await send();
    } catch (error) {
      if (signal.aborted) throw error;
      await sleep(RETRY_MS);
    }
  }
}

async function runLeased(context, job) {
  // A renewal that fails is made up for by the next.
  const renew = () => renewLease(context.db, job).catch(() => {});
  const lease = setInterval(renew, (LEASE_S * 1000) / 4).unref();
  try {
    await context.jobs.definitions[job.name].run(context, job.data);
  } finally {
    clearInterval(lease);
  }
}

async function runNext(context, name) {
  const { boss } = context.jobs;
  const [job] = await boss.fetch(name, { includeMetadata: true });
  if (!job) return false;
  await runLeased(context, job).then(
    () => report(context, () => boss.complete(name, job.id)),
    (error) => {
      if (!context.signal.aborted) context.log.error(`Job ${name} failed`, error);
      return report(context, () => boss.fail(name, job.id, { message: error.message }));
    },
  );
  return true;
}

async function workQueue(context, notices, name) {
  const { signal, log } = context;
  let rest;
  const wake = () => rest.abort();
  notices.on(`job ${name}`, wake);
  signal.addEventListener('abort', wake);

  while (!signal.aborted) {
    rest = new AbortController();
    const ran = await runNext(context, name).catch((error) => log.error(`Queue ${name}`, error));
    if (!ran) await sleep(POLL_MS, null, { signal: rest.signal }).catch(() => {});
  }
}

/**
 * Works each queue, one job at a time, and resolves once the server stops. pg-boss's own `work`
 * does not await a job's completion, so a connection lost at that moment would have it run twice.
 */
export const workJobs = (context, notices) =>
  Promise.all(
    Object.keys(context.jobs.definitions).map((name) => workQueue(context, notices, name)),
  );

import { setTimeout as sleep } from 'node:timers/promises';
import { isConnectionLoss } from '../models/database.js';
import { LEASE_S } from './queue.js';

const POLL_MS = 3000;
const RETRY_MS = 500;

/** Tries until the database has recorded the outcome, because otherwise the job would run again. */
async function reportOutcome({ jobs, signal }, job, failure) {
  for (;;) {
    try {
      return await jobs.release(job, failure);
    } catch (error) {
      if (signal.aborted) throw error;
      await sleep(RETRY_MS);
    }
  }
}

async function runNext(context, name) {
  const { jobs, signal, log } = context;
  const job = await jobs.claim(name);
  if (!job) return false;
  // A renewal that fails is made up for by the next.
  const renew = () => jobs.renewLease(job).catch(() => {});
  const renewals = setInterval(renew, (LEASE_S * 1000) / 4).unref();
  let failure;
  try {
    await jobs.definitions[name].run(context, job.data);
  } catch (error) {
    if (!signal.aborted) log.error(`Job ${name} failed`, error);
    failure = error;
  }
  clearInterval(renewals);
  await reportOutcome(context, job, failure);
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
    const ran = await runNext(context, name).catch((error) => {
      if (!isConnectionLoss(error)) log.error(`Queue ${name}`, error);
    });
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

import { setTimeout as sleep } from 'node:timers/promises';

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

async function runNext(context, name) {
  const { boss, definitions } = context.jobs;
  const [job] = await boss.fetch(name, { includeMetadata: true });
  if (!job) return false;
  try {
    await definitions[name].run(context, job.data, { lastTry: job.retryCount >= job.retryLimit });
  } catch (error) {
    if (!context.signal.aborted) context.log.error(`Job ${name} failed`, error);
    await report(context, () => boss.fail(name, job.id, { message: error.message }));
    return true;
  }
  await report(context, () => boss.complete(name, job.id));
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
 * does not await a job's completion, so a lost connection at that moment would end the process.
 */
export const workJobs = (context, notices) =>
  Promise.all(
    Object.keys(context.jobs.definitions).map((name) => workQueue(context, notices, name)),
  );

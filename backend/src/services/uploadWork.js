import { setTimeout as sleep } from 'node:timers/promises';
import omit from 'lodash/omit.js';
import { z } from 'zod';
import { Problem } from '../../../domain/Problem.js';

const OUTCOME_KEPT_MS = 10 * 60_000;

const patience = z.object({ wait: z.coerce.number().min(0).max(240).optional() });

const runs = new Map();

function start(key, work) {
  const outcome = work();
  const run = { outcome, end: Promise.allSettled([outcome]) };
  const forget = () => runs.get(key) === run && runs.delete(key);
  run.end.then(() => setTimeout(forget, OUTCOME_KEPT_MS).unref());
  return runs.set(key, run).get(key);
}

/**
 * Resolves to what `work` makes of a request's file. If that was sent ahead as an upload, the work
 * may outlast the request: a repeat of it joins the work, and `?wait=` limits how long each waits.
 */
export async function workOnFile({ user, path, query }, work) {
  if (!query.upload) return work();
  const { wait } = patience.parse(query);
  const key = JSON.stringify([user.id, path, omit(query, 'sentAt', 'wait')]);
  const { outcome, end } = runs.get(key) ?? start(key, work);
  const timeout = wait === undefined ? end : sleep(1000 * wait, null, { ref: false });
  if (!(await Promise.race([end, timeout]))) {
    throw new Problem('in_progress', 'The server is still at work. Ask again.', { status: 409 });
  }
  runs.delete(key);
  return outcome;
}

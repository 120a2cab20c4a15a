import { Problem } from '../../../../domain/Problem.js';

const TASKS = new URL('./bcryptTasks.js', import.meta.url);
const MOST_WAITING = 500;

function run({ passwordWorkers }, task, argument) {
  if (passwordWorkers.waiting() >= MOST_WAITING) {
    throw new Problem('unavailable', 'The server is busy. Try again in a moment.');
  }
  return passwordWorkers.run(TASKS, task, argument);
}

export const hashPassword = (context, password) =>
  run(context, 'hash', { password, cost: context.config.passwordCost });

/** Takes as long without an account as with one, so that timing tells nobody which exist. */
export async function isPasswordOf(context, account, password) {
  if (account) return run(context, 'compare', { password, passwordHash: account.passwordHash });
  await hashPassword(context, password);
  return false;
}

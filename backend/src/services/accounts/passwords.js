import { Problem } from '../../../../domain/Problem.js';
import { sha256 } from '../digest.js';

const TASKS = new URL('./bcryptTasks.js', import.meta.url);
const MOST_WAITING = 500;
// Slow hashing protects passwords that can be guessed. Sixty random bits cannot.
const RANDOM_PASSWORD_COST = 4;

function run({ passwordWorkers }, task, argument) {
  if (passwordWorkers.waiting() >= MOST_WAITING) {
    throw new Problem('unavailable', 'The server is busy. Try again in a moment.');
  }
  return passwordWorkers.run(TASKS, task, argument);
}

export const hashPassword = (context, password) =>
  run(context, 'hash', { password, cost: context.config.passwordCost });

export const hashRandomPasswords = (context, passwords) =>
  run(context, 'hashAll', { passwords, cost: RANDOM_PASSWORD_COST });

export const hashOfChange = (changeId) => (changeId ? sha256(changeId) : null);

/** Whether the account's present password was set by the request with that `changeId`. */
export const wasSetBy = (account, changeId) =>
  Boolean(changeId) && account?.changeHash === hashOfChange(changeId);

/** Takes as long without an account as with one, so that timing tells nobody which exist. */
export async function isPasswordOf(context, account, password) {
  const cost = context.config.passwordCost;
  if (account)
    return run(context, 'compare', { password, passwordHash: account.passwordHash, cost });
  await hashPassword(context, password);
  return false;
}

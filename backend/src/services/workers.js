import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { Problem } from '../../../domain/Problem.js';

const IDLE_MS = 60_000;

/** Threads for work that would stall requests. They start when needed and end when idle. */
export function createWorkers(options) {
  const pool = new Piscina({
    filename: new URL('./workerEntry.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: Math.max(2, Math.min(4, availableParallelism() - 1)),
    idleTimeout: IDLE_MS,
    // Otherwise a thread is frozen between tasks, along with whatever a library still has to close.
    atomics: 'disabled',
    ...options,
  });
  // A thread that fails during a task rejects that task; one that fails while idle is replaced.
  pool.on('error', () => {});

  return {
    /** Calls the export `name` of the module at `url` with `argument`, in a thread. */
    async run(url, name, argument, options) {
      const { result, problem } = await pool.run({ url: String(url), name, argument }, options);
      if (problem) throw new Problem(problem.code, problem.message, problem.details);
      return result;
    },
    waiting: () => pool.queueSize,
    close: () => pool.destroy(),
  };
}

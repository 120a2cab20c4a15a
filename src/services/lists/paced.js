import { Problem } from '../../../domain/Problem.js';
import { breathe } from '../pacing.js';

const WORK_MS = 24;

/** Runs one of the importer's steps, pausing often enough that the screen answers a touch. */
export async function paced(steps, { signal, onProgress }) {
  for (let pauseAt = performance.now() + WORK_MS; !signal.aborted;) {
    const { done, value } = steps.next();
    if (done) return value;
    if (performance.now() < pauseAt) continue;
    onProgress(value);
    await breathe();
    pauseAt = performance.now() + WORK_MS;
  }
  throw new Problem('cancelled');
}

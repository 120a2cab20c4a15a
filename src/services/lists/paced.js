import { refuseIfAborted } from '../lifetime.js';
import { createPacer } from '../pacing.js';

/** Runs one of the importer's steps, pausing often enough that the screen answers a touch. */
export async function paced(steps, { signal, onProgress }) {
  const pace = createPacer();
  for (;;) {
    refuseIfAborted(signal);
    const { done, value } = steps.next();
    if (done) return value;
    onProgress(value);
    await pace();
  }
}

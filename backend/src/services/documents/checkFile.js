import { withBlobFile } from '../blobs.js';
import { createReader } from './readerProcess.js';

const TIMEOUT_MS = 60_000;

const checkers = new WeakMap();

async function verdictOf(asking) {
  try {
    await asking;
    return 'opens';
  } catch (error) {
    if (!error.byFile) throw error;
    return error.locked ? 'locked' : 'damaged';
  }
}

/**
 * Resolves to whether the blob `file` "opens", is "locked" by a password or is "damaged", as a
 * cut-off file is. Rejects if the reader crashed or overran its time. It waits for no reading.
 */
export function checkFile(context, { orgId, file, mime }) {
  if (!checkers.has(context)) checkers.set(context, { ask: createReader(context, TIMEOUT_MS) });
  const checker = checkers.get(context);
  return withBlobFile(context, orgId, file, (path) => {
    const check = () => verdictOf(checker.ask({ task: 'check', file: path, mime }));
    return (checker.last = Promise.resolve(checker.last).then(check, check));
  });
}

import { fork } from 'node:child_process';
import pick from 'lodash/pick.js';

const MAIN = new URL('./reader/main.js', import.meta.url);
const INHERITED = ['HOME', 'PATH', 'SystemRoot', 'TEMP', 'TMPDIR'];
// A reader takes a second to start, and an admin takes longer than that to pick the next file.
const IDLE_MS = 60_000;

/**
 * Returns `ask(request)`, which a process of its own answers. Unlike a thread, that may crash on a
 * file or run out of memory without harm to the server, and it knows none of its secrets.
 * An error has `byFile` set if the reader reported it, and `readerEnded` if it crashed or overran.
 */
export function createReader({ signal }, timeoutMs) {
  let child;
  let timer;
  const stop = () => {
    child?.kill('SIGKILL');
    child = undefined;
  };
  const stopIn = (ms) => {
    clearTimeout(timer);
    timer = setTimeout(stop, ms).unref();
  };
  signal.addEventListener('abort', stop);

  return async function ask(request) {
    signal.throwIfAborted();
    if (!child?.connected) {
      // Left to itself, glibc keeps the memory of the large pictures that it has freed.
      const env = { ...pick(process.env, INHERITED), MALLOC_MMAP_THRESHOLD_: '1048576' };
      child = fork(MAIN, { env, execArgv: [], stdio: 'ignore', serialization: 'advanced' });
    }
    const asked = child;
    stopIn(timeoutMs);
    try {
      const { result, failure } = await new Promise((resolve, reject) => {
        asked.removeAllListeners('error').on('error', reject).once('message', resolve);
        asked.removeAllListeners('exit').once('exit', (code, cause) => {
          const error = new Error(`The document reader ended with ${cause ?? code}`);
          reject(Object.assign(error, { readerEnded: true }));
        });
        asked.send(request);
      });
      if (failure) throw Object.assign(new Error(), failure, { byFile: true });
      return result;
    } finally {
      stopIn(IDLE_MS);
    }
  };
}

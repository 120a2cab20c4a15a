import { AsyncResource } from 'node:async_hooks';
import { after } from 'node:test';

let register = AsyncResource.bind(after);

/** Like `after`, but waits for every test file of the process, whichever of them calls it. */
export const afterAllFiles = (cleanUp) => register(cleanUp);

/** For a process that runs several files, between which node:test would think that it is done. */
export async function withAllFiles(runFiles) {
  const cleanUps = [];
  register = (cleanUp) => cleanUps.push(cleanUp);
  await runFiles();
  for (const cleanUp of cleanUps) await cleanUp();
}

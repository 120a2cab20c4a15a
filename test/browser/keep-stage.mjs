// Keeps the browser tests' stage running and following edits, so that single runs start at once.
import { rm, writeFile } from 'node:fs/promises';
import { runScript } from '../../dev/machine/advice.mjs';
import { buildStage, KEPT_STAGE } from './support/stage.mjs';

await runScript(async () => {
  await rm(KEPT_STAGE, { force: true });
  const stage = await buildStage({ followEdits: true });
  await writeFile(KEPT_STAGE, JSON.stringify(stage.facts));
  console.log(`The stage is ready (process ${process.pid}). Press Ctrl-C to stop.`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      await rm(KEPT_STAGE, { force: true });
      await stage.close();
      process.exit(0);
    });
  }
});

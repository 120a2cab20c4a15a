import { rm, writeFile } from 'node:fs/promises';
import { inRepo } from '../../../dev/machine/paths.mjs';
import { buildStage } from './stage.mjs';

/** Playwright's global setup. Its workers inherit the environment, and find the stage by it. */
export default async function setUp() {
  const stage = await buildStage();
  const file = inRepo(`.cache/stage-${process.pid}.json`);
  await writeFile(file, JSON.stringify(stage.facts));
  process.env.STAGE_FILE = file;
  return () => Promise.all([stage.close(), rm(file)]);
}

import { readFile, writeFile } from 'node:fs/promises';
import { inRepo } from '../../../dev/machine/paths.mjs';
import { buildStage, KEPT_STAGE } from './stage.mjs';

const factsFile = () => (process.env.KEPT_STAGE ? KEPT_STAGE : inRepo('.cache/run-stage.json'));

export const readStage = async () => JSON.parse(await readFile(factsFile(), 'utf8'));

export default async function setUp() {
  if (process.env.KEPT_STAGE) return undefined;
  const stage = await buildStage();
  await writeFile(factsFile(), JSON.stringify(stage.facts));
  return stage.close;
}

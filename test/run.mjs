// `npm test` runs every suite; `npm test -- unit browser` runs those named.
import { PassThrough } from 'node:stream';
import pLimit from 'p-limit';
import { Advice, runScript } from '../dev/machine/advice.mjs';
import { findChromium } from '../dev/machine/chromium.mjs';
import { checkPostgres } from '../dev/machine/postgres.mjs';
import { startNode } from '../dev/machine/processes.mjs';
import { appRuns, backendRuns, unitRuns } from './nodeRuns.mjs';

/** The processes of each suite, as `{ args, env }`. */
const SUITES = {
  unit: unitRuns,
  backend: backendRuns,
  app: appRuns,
  phone: () => [{ args: ['node_modules/jest/bin/jest.js'] }],
  browser: () => [{ args: ['node_modules/@playwright/test/cli.js', 'test'] }],
};

/** This many processes run beside the browser suite, which takes longest. */
const inTurn = pLimit(3);

/** Starts a process. What it prints waits in `output`, however much it is, until that is read. */
function start(name, { args, env }) {
  const output = new PassThrough();
  async function run() {
    const colors = process.stdout.isTTY && { FORCE_COLOR: '1' };
    const { child, ended } = startNode(args, { env: { ...env, ...colors } });
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => output.write(chunk));
    const code = await ended;
    output.end();
    return code === 0;
  }
  return { name, output, passed: name === 'browser' ? run() : inTurn(run) };
}

const startSuite = (name) => SUITES[name]().map((run) => start(name, run));

await runScript(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
  const unknown = names.find((name) => !SUITES[name]);
  if (unknown)
    throw new Advice(
      `There is no suite "${unknown}"; choose from ${Object.keys(SUITES).join(', ')}.`,
    );
  await checkPostgres();
  findChromium();

  const failed = [];
  for (const { name, output, passed } of names.flatMap(startSuite)) {
    console.log(`\n== ${name} tests ==\n`);
    for await (const chunk of output) process.stdout.write(chunk);
    if (!(await passed) && !failed.includes(name)) failed.push(name);
  }
  // Ending the process here would cut off what a slow pipe has not yet taken.
  process.exitCode = failed.length ? 1 : 0;
  console.log(
    failed.length ? `\nThese suites failed: ${failed.join(', ')}.` : '\nEvery suite passed.',
  );
});

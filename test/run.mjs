// `npm test` runs every suite; `npm test -- unit browser` runs those named.
import { readdirSync } from 'node:fs';
import { PassThrough } from 'node:stream';
import pLimit from 'p-limit';
import { Advice, runScript } from '../dev/machine/advice.mjs';
import { findChromium } from '../dev/machine/chromium.mjs';
import { inRepo } from '../dev/machine/paths.mjs';
import { checkPostgres } from '../dev/machine/postgres.mjs';
import { startNode } from '../dev/machine/processes.mjs';

const nodeTests = (...folders) => [
  '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
  '--disable-warning=ExperimentalWarning',
  '--test',
  '--test-reporter=spec',
  // Whatever waits for ever fails, and the run goes on.
  '--test-timeout=600000',
  // More files at once would use up a default PostgreSQL's connections.
  '--test-concurrency=3',
  ...folders.flatMap((folder) =>
    readdirSync(inRepo(folder), { recursive: true })
      .filter((file) => /\.test\.m?js$/.test(file) && !file.includes('node_modules'))
      .map((file) => `${folder}/${file}`),
  ),
];

const SUITES = {
  unit: nodeTests('domain'),
  backend: nodeTests('backend/test', 'test/contract'),
  app: nodeTests('test/app', 'test/project'),
  phone: ['node_modules/jest/bin/jest.js'],
  browser: ['node_modules/@playwright/test/cli.js', 'test'],
};

/** The Node suites take turns, beside the browser suite, which takes longest. */
const inTurn = pLimit(1);

/** Starts a suite. What it prints waits in `output`, however much it is, until that is read. */
function startSuite(name) {
  const output = new PassThrough();
  async function run() {
    const env = process.stdout.isTTY ? { FORCE_COLOR: '1' } : {};
    const { child, ended } = startNode(SUITES[name], { env });
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (chunk) => output.write(chunk));
    const code = await ended;
    output.end();
    return code === 0;
  }
  return { name, output, passed: name === 'browser' ? run() : inTurn(run) };
}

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
  for (const { name, output, passed } of names.map(startSuite)) {
    console.log(`\n== ${name} tests ==\n`);
    for await (const chunk of output) process.stdout.write(chunk);
    if (!(await passed)) failed.push(name);
  }
  // Ending the process here would cut off what a slow pipe has not yet taken.
  process.exitCode = failed.length ? 1 : 0;
  console.log(
    failed.length ? `\nThese suites failed: ${failed.join(', ')}.` : '\nEvery suite passed.',
  );
});

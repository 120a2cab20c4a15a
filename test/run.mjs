// `npm test` runs every suite; `npm test -- unit browser` runs those named.
import { readdirSync } from 'node:fs';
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
  for (const name of names) {
    console.log(`\n== ${name} tests ==\n`);
    if ((await startNode(SUITES[name], { show: true }).ended) !== 0) failed.push(name);
  }
  if (failed.length) throw new Advice(`\nThese suites failed: ${failed.join(', ')}.`);
  console.log('\nEvery suite passed.');
});

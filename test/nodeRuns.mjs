// Divides the Node suites' files among a few processes.
import { readdirSync, readFileSync } from 'node:fs';
import { posix, sep } from 'node:path';
import memoize from 'lodash/memoize.js';
import partition from 'lodash/partition.js';
import { inRepo } from '../dev/machine/paths.mjs';

const IMPORTED = /(?<=from ')\.[^']+(?=';$)/gm;

const testsIn = (folder) =>
  readdirSync(inRepo(folder), { recursive: true })
    .filter((file) => /\.test\.m?js$/.test(file) && !file.includes('node_modules'))
    .map((file) => posix.join(folder, ...file.split(sep)))
    .sort();

const usesBackend = memoize((file) => {
  const source = readFileSync(inRepo(file), 'utf8');
  const helpers = (source.match(IMPORTED) ?? [])
    .map((name) => posix.join(posix.dirname(file), name))
    .filter((name) => name.startsWith('test/'));
  return /(shared|start)Backend/.test(source) || helpers.some((name) => usesBackend(name));
});

const together = (files) => ({
  args: [
    '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
    '--disable-warning=ExperimentalWarning',
    '--test',
    '--test-reporter=spec',
    // Whatever waits for ever fails, and the run goes on. The hour is for all the files together.
    '--test-timeout=3600000',
    'test/together.mjs',
  ],
  env: { TEST_FILES: JSON.stringify(files) },
});

export const unitRuns = () => [together(testsIn('domain'))];

export const backendRuns = () => [together(['backend/test', 'test/contract'].flatMap(testsIn))];

/** Tests on virtual time get a process without a backend, whose timers they would take over. */
export const appRuns = () =>
  partition(['test/app', 'test/project'].flatMap(testsIn), usesBackend).map(together);

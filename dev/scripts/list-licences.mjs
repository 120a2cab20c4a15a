// Writes assets/licences.json, which About shows. Run it after changing the app's dependencies.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inRepo } from '../machine/paths.mjs';

const SHIPPED_AS_PICTURES = ['taktische-zeichen-core'];
const PACKAGE_OF = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function bundledFolders() {
  const out = mkdtempSync(join(tmpdir(), 'cordon-licences-'));
  const options = ['-p', 'android', '--source-maps', '--no-bytecode', '--output-dir', out];
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    MAPBOX_TOKEN: 'pk.none',
    BACKEND_URL: 'https://cordon.invalid',
  };
  try {
    execFileSync('npx', ['expo', 'export', ...options], { cwd: inRepo('.'), env });
    const map = readdirSync(out, { recursive: true }).find((name) => name.endsWith('.map'));
    return readJson(join(out, map)).sources.flatMap(
      (path) => path.match(PACKAGE_OF)?.[0].replace(/^.*?node_modules/, 'node_modules') ?? [],
    );
  } finally {
    rmSync(out, { recursive: true });
  }
}

function licenceText(folder) {
  const files = readdirSync(inRepo(folder)).filter((name) => /^(licen[sc]e|notice)/i.test(name));
  const text = files.map((name) => readFileSync(inRepo(`${folder}/${name}`), 'utf8')).join('\n\n');
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

const named = [
  ...Object.keys(readJson(inRepo('package.json')).dependencies),
  ...SHIPPED_AS_PICTURES,
];
const folders = new Set([...named.map((name) => `node_modules/${name}`), ...bundledFolders()]);
const found = new Map(
  [...folders].map((folder) => {
    const { name, license } = readJson(inRepo(`${folder}/package.json`));
    return [name, { name, licence: license, text: licenceText(folder) }];
  }),
);
const sorted = [...found.keys()].sort().map((name) => found.get(name));
const texts = [...new Set(sorted.map(({ text }) => text).filter(Boolean))];
const packages = sorted.map((each) => ({
  ...each,
  text: each.text ? texts.indexOf(each.text) : null,
}));
writeFileSync(inRepo('assets/licences.json'), `${JSON.stringify({ packages, texts }, null, 2)}\n`);

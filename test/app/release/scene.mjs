import { execFile, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { startBackendOn } from '../../../backend/test/support/released.js';
import { inRepo } from '../../../dev/machine/paths.mjs';
import { createFakeDevice } from '../../fakes/index.js';
import { openApp } from '../support/index.mjs';

async function captureToday(t) {
  const scratch = mkdtempSync(`${tmpdir()}/cordon-capture-`);
  t.after(() => rmSync(scratch, { recursive: true }));
  const folder = `${scratch}/release`;
  await promisify(execFile)(process.execPath, [
    inRepo('test/fixtures/capture-release.mjs'),
    folder,
  ]);
  return folder;
}

/** Each captured release, and a capture of today's code, which keeps that script working. */
export const RELEASES = [
  ...readdirSync(inRepo('test/fixtures'))
    .filter((name) => name.startsWith('release-'))
    .map((name) => ({ name, folderOf: () => inRepo('test/fixtures', name) })),
  {
    name: 'the next release',
    folderOf: captureToday,
    skip: spawnSync('pg_dump', ['--version']).error && 'pg_dump is not on the PATH',
  },
];

/** Today's app, offline, on the device captured in `folder`, and today's server on its database. */
export async function updateFrom(t, folder) {
  const captured = readFileSync(`${folder}/device.json`, 'utf8');
  const { madeAt, password, keychain, storage, mapPacks, files } = JSON.parse(captured);
  const backend = await startBackendOn(`${folder}/database.sql`);
  const token = backend.signAgain(keychain.token);

  const device = createFakeDevice({ config: { backendUrl: backend.url } });
  device.network.setConnected(false);
  device.clock.set(madeAt);
  for (const pair of Object.entries({ ...keychain, token })) await device.secrets.set(...pair);
  await device.storage.multiSet(Object.entries(storage));
  for (const pair of Object.entries(mapPacks)) device.mapPacks.stored.set(...pair);
  for (const [path, content] of Object.entries(files))
    await device.files.write(path, Buffer.from(content, 'base64'));

  const opening = openApp(t, { device });
  t.after(backend.close);
  return { app: await opening, backend, token, password, paths: Object.keys(files) };
}

import { readdirSync, readFileSync } from 'node:fs';
import { startBackendOn } from '../../../backend/test/support/released.js';
import { inRepo } from '../../../dev/machine/paths.mjs';
import { createFakeDevice } from '../../fakes/index.js';
import { openApp } from '../support/index.mjs';

export const RELEASES = readdirSync(inRepo('test/fixtures')).filter((name) =>
  name.startsWith('release-'),
);

/** Today's app, offline, on the device that `release` left, and today's server on its database. */
export async function updateFrom(t, release) {
  const captured = readFileSync(inRepo('test/fixtures', release, 'device.json'), 'utf8');
  const { madeAt, password, keychain, storage, mapPacks, files } = JSON.parse(captured);
  const backend = await startBackendOn(`${release}/database.sql`);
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

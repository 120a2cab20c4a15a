import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk.js';
import { requestsAs, runOperatorScript, startBackend } from '../machine/backend.mjs';
import { createDatabase, dropDatabase, renameDatabase } from '../machine/postgres.mjs';
import { seedLibrary } from './library.mjs';

const PUSH_SIZE = 200;

async function push(request, collection, items) {
  const updatedAt = new Date().toISOString();
  const pushed = [];
  for (const batch of chunk(items, PUSH_SIZE)) {
    const edits = batch.map((item) => ({ id: randomUUID(), ...item, baseVersion: 0, updatedAt }));
    const { results } = await request('POST', '/sync', { [collection]: edits });
    const refused = results.find((result) => result.status !== 'applied');
    if (refused)
      throw new Error(`The demo's ${collection} were refused: ${JSON.stringify(refused)}`);
    pushed.push(
      ...edits.map(({ baseVersion, ...edit }, at) => ({ ...edit, version: results[at].version })),
    );
  }
  return pushed;
}

async function fill({ database, url, town, logins: [admin, ...crew] }) {
  await runOperatorScript(
    database,
    'add-organization',
    ['--name', town.name, '--admin', admin.login],
    admin.password,
  );
  const request = await requestsAs(url, admin);
  const { user } = await request('GET', '/auth/check');
  await request('PATCH', `/admin/users/${user.id}`, { displayName: admin.displayName });
  for (const { login, ...account } of crew)
    await request('POST', '/admin/users', { ...account, username: login });
  await push(request, 'regions', town.regions);
  await push(request, 'hydrants', town.hydrants);
  const objects = await push(request, 'objects', town.objects);
  await Promise.all([
    runOperatorScript(database, 'load-map-data', ['--org', town.name, town.pbfPath]),
    seedLibrary({ request, objects, town }),
  ]);
}

/** Fills an empty database with the demo, through the operator's scripts and the API. */
export async function seedDemo({ database, town, logins }) {
  const backend = await startBackend({ database });
  try {
    await fill({ database, url: backend.url, town, logins });
  } finally {
    await backend.stop();
  }
}

/** The database gets its name last, so that an interrupted run leaves no half-filled demo. */
export async function createDemoDatabase({ name, town, logins }) {
  const database = `${name}_filling`;
  await dropDatabase(database);
  await createDatabase(database);
  await seedDemo({ database, town, logins });
  await renameDatabase(database, name);
}

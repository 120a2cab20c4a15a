import pg from 'pg';
import { hash } from '../../../backend/src/services/accounts/bcryptTasks.js';
import { seedRecords } from '../../../dev/demo/seedRecords.mjs';
import { withBackend } from '../../../dev/machine/backend.mjs';
import { fingerprint, withImports } from '../../../dev/machine/fingerprint.mjs';
import { databaseUrl } from '../../../dev/machine/postgres.mjs';
import { keptTemplate } from '../../../dev/machine/testDatabases.mjs';

const QUICKEST_PASSWORD_COST = 4;

// What decides how the demo's documents and map data are stored. The code between them, such as
// routes and sync, changes far more often, and the records' half is filled again when it does.
const sourcesOfFiles = () => [
  ...withImports(
    'dev/demo/seedFiles.mjs',
    'backend/src/services/documents/reader',
    'backend/src/services/mapData/buildTasks.js',
  ),
  'backend/src/services/documents',
  'backend/src/services/mapData',
  'backend/src/services/blobs.js',
  'backend/src/services/organizations.js',
  'backend/src/models/blobs.js',
  'backend/src/models/records.js',
  'backend/migrations',
  'backend/package.json',
];

const sourcesOfRecords = () =>
  withImports(import.meta.filename, 'backend/server.js', 'package-lock.json');

/** A hash names its own cost, so the server as it ships checks these in a millisecond. */
async function cheapenPasswords(database, logins) {
  const client = new pg.Client(databaseUrl(database));
  await client.connect();
  try {
    for (const { login, password } of logins) {
      await client.query('UPDATE users SET password_hash = $2 WHERE username = $1', [
        login,
        hash({ password, cost: QUICKEST_PASSWORD_COST }),
      ]);
    }
  } finally {
    await client.end();
  }
}

/** The demo's database. It is filled again each day, so that the times in it stay recent. */
export async function demoTemplate({ town, logins }) {
  const fill = (database, seed) =>
    withBackend(database, (url) => seed({ database, url, town, logins }));
  const { pbfPath, ...facts } = town;
  const files = await keptTemplate({
    mark: fingerprint([...sourcesOfFiles(), pbfPath], [facts, logins, new Date().toDateString()]),
    // Most runs need not load the libraries that draw the documents.
    fill: async (database) =>
      fill(database, (await import('../../../dev/demo/seedFiles.mjs')).seedFiles),
  });
  return keptTemplate({
    mark: fingerprint(sourcesOfRecords()),
    from: files,
    async fill(database) {
      await fill(database, seedRecords);
      await cheapenPasswords(database, logins);
    },
  });
}

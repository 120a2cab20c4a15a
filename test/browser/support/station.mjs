import pg from 'pg';
import { startBackend } from '../../../backend/test/support/index.js';
import { requestsAs } from '../../../dev/machine/backend.mjs';
import { LOOPBACK } from '../../../dev/machine/ports.mjs';
import { databaseUrl, dropDatabase } from '../../../dev/machine/postgres.mjs';
import { createThrowaway } from '../../../dev/machine/testDatabases.mjs';

async function removeDocuments(database) {
  const client = new pg.Client(databaseUrl(database));
  await client.connect();
  await client.query(`
    DELETE FROM records WHERE collection = 'documents';
    UPDATE records SET data = data || '{"documentIds": []}' WHERE collection = 'objects'`);
  await client.end();
}

/**
 * A real server on its own copy of the demo or, with `empty`, on a database that holds nothing.
 * Every device downloads all that it has, so the `documents` and `feeds` are there only if asked for.
 */
export async function openStation(stage, { empty, documents, feeds, tides }) {
  const database = await createThrowaway(empty ? undefined : stage.template);
  if (!empty && !documents) await removeDocuments(database);
  const backend = await startBackend({
    env: {
      ...(feeds && stage.feedSettings),
      ...(!tides && { GAUGES_TIDAL: undefined }),
      DATABASE_URL: databaseUrl(database),
      HOST: LOOPBACK,
      CORS_ORIGINS: stage.previewUrl,
    },
  });
  const loginOf = (role) => stage.logins.find((login) => login.role === role);
  return {
    database,
    url: backend.url,
    town: stage.town,
    loginOf,
    as: (role) => requestsAs(backend.url, loginOf(role)),
    stop: backend.close,
    async close() {
      await backend.close();
      await dropDatabase(database);
    },
  };
}

import { withBackend } from '../machine/backend.mjs';
import { createDatabase, dropDatabase, renameDatabase } from '../machine/postgres.mjs';
import { seedFiles } from './seedFiles.mjs';
import { seedRecords } from './seedRecords.mjs';

/**
 * Makes the database `name` and fills it through the operator's scripts and the API.
 * It gets its name last, so that an interrupted run leaves no half-filled demo.
 */
export async function createDemoDatabase({ name, town, logins }) {
  const database = `${name}_filling`;
  await dropDatabase(database);
  await createDatabase(database);
  await withBackend(database, async (url) => {
    for (const seed of [seedFiles, seedRecords]) await seed({ database, url, town, logins });
  });
  await renameDatabase(database, name);
}

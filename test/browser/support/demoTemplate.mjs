import pg from 'pg';
import { hash } from '../../../backend/src/services/accounts/bcryptTasks.js';
import { fingerprint } from '../../../dev/machine/fingerprint.mjs';
import { databaseUrl } from '../../../dev/machine/postgres.mjs';
import { keptTemplate } from '../../../dev/machine/testDatabases.mjs';

const QUICKEST_PASSWORD_COST = 4;
const SOURCES = [
  import.meta.filename,
  'backend/server.js',
  'backend/scripts',
  'backend/migrations',
  'package-lock.json',
];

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
export function demoTemplate({ town, logins }) {
  const { pbfPath, ...facts } = town;
  const today = new Date().toDateString();
  return keptTemplate(
    fingerprint([...SOURCES, pbfPath], [facts, logins, today]),
    async (database) => {
      const { seedDemo } = await import('../../../dev/demo/seed.mjs');
      await seedDemo({ database, town, logins });
      await cheapenPasswords(database, logins);
    },
  );
}

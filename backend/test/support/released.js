import { readFileSync } from 'node:fs';
import jwt from 'jsonwebtoken';
import pg from 'pg';
import { createDatabase, randomText, startBackend } from './index.js';

/** Today's backend on a copy of the database that a release left in the SQL file `dump`. */
export async function startBackendOn(dump, env) {
  const database = await createDatabase();
  const loader = new pg.Client(database.url);
  await loader.connect();
  await loader.query(readFileSync(dump, 'utf8'));
  await loader.end();

  const secret = randomText(32);
  const backend = await startBackend({
    env: { ...env, DATABASE_URL: database.url, JWT_SECRET: secret },
  });
  return {
    ...backend,
    /** A token with the release's claims, as if it had been issued just now with this secret. */
    signAgain(token) {
      const { iat, exp, ...claims } = jwt.decode(token);
      return jwt.sign(claims, secret, { expiresIn: exp - iat });
    },
    close: () => backend.close().then(database.drop),
  };
}

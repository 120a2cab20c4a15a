import { randomBytes } from 'node:crypto';
import { requestsAs, startBackend } from '../../../dev/machine/backend.mjs';
import { freePort } from '../../../dev/machine/ports.mjs';
import { dropDatabase } from '../../../dev/machine/postgres.mjs';
import { createThrowaway } from '../../../dev/machine/testDatabases.mjs';

/** A real server on its own copy of the demo or, with `empty`, on a database that holds nothing. */
export async function openStation(stage, { empty, tides } = {}) {
  const database = await createThrowaway(empty ? undefined : stage.template);
  const settings = {
    database,
    port: await freePort(),
    env: {
      ...(!empty && stage.feedSettings),
      ...(!tides && { GAUGES_TIDAL: undefined }),
      // Several stations and the Node suites share a default PostgreSQL's 100 connections.
      DATABASE_POOL: '4',
      NODE_ENV: 'production',
      JWT_SECRET: randomBytes(32).toString('hex'),
      CORS_ORIGINS: stage.previewUrl,
    },
  };
  let backend = await startBackend(settings);
  const loginOf = (role) => stage.logins.find((login) => login.role === role);
  const stop = () => backend.stop('SIGKILL');
  return {
    database,
    url: backend.url,
    town: stage.town,
    loginOf,
    as: (role) => requestsAs(backend.url, loginOf(role)),
    output: () => backend.output(),
    stop,
    async start() {
      backend = await startBackend(settings);
    },
    async close() {
      await stop();
      await dropDatabase(database);
    },
  };
}

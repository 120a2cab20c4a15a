import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import pg from 'pg';
import { freePort, LOOPBACK } from '../../dev/machine/ports.mjs';
import { databaseUrl } from '../../dev/machine/postgres.mjs';
import { startNode } from '../../dev/machine/processes.mjs';

const DEV = ['dev/scripts/dev.mjs'];
const TEST = ['test/run.mjs', 'unit'];

async function assertAdvises(commands, env, sentence) {
  for (const command of commands) {
    const run = startNode(command, { env });
    assert.equal(await run.ended, 1);
    assert.match(run.output(), sentence);
    assert.equal(run.output().trim().split('\n').length, 1);
  }
}

test('a server that does not answer gets one sentence', async () => {
  const DATABASE_URL = `postgres://postgres@${LOOPBACK}:${await freePort()}/postgres`;
  await assertAdvises([DEV, TEST], { DATABASE_URL }, /^No PostgreSQL server answers/);
});

test('a refused role, and one that may not create databases, each get one sentence', async (t) => {
  const role = `cordon_test_${randomBytes(4).toString('hex')}`;
  const { href } = Object.assign(new URL(databaseUrl('postgres')), {
    username: role,
    password: role,
  });
  await assertAdvises([TEST], { DATABASE_URL: href }, /^PostgreSQL refused the role/);

  const server = new pg.Pool({ connectionString: databaseUrl('postgres') });
  t.after(() => server.end());
  const made = await server.query(`CREATE ROLE ${role} LOGIN PASSWORD '${role}'`).catch(() => null);
  if (!made) return t.skip('this PostgreSQL role may not create another');
  await assertAdvises([DEV], { DATABASE_URL: href }, /may not create databases/).finally(() =>
    server.query(`DROP ROLE ${role}`),
  );
});

test('a busy port gets one sentence', async (t) => {
  const other = createServer().listen(0, LOOPBACK);
  t.after(() => other.close());
  await once(other, 'listening');
  await assertAdvises(
    [DEV],
    { PREVIEW_PORT: other.address().port },
    /^Port \d+ is busy.*PREVIEW_PORT/,
  );
});

test('a missing Chromium gets one sentence', () =>
  assertAdvises([TEST], { CHROMIUM_PATH: 'no-such-browser' }, /^Chromium was not found/));

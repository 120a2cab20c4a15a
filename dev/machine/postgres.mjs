import { userInfo } from 'node:os';
import pg from 'pg';
import { Advice } from './advice.mjs';

const EXAMPLE = 'postgres://USER:PASSWORD@localhost:5432/postgres';

function serverUrl() {
  const address = process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/postgres';
  if (!/^postgres(ql)?:/.test(address) || !URL.canParse(address)) {
    throw new Advice(`DATABASE_URL is not a PostgreSQL address; write it like ${EXAMPLE}.`);
  }
  const url = new URL(address);
  url.username ||= userInfo().username;
  if (url.pathname.length < 2) url.pathname = '/postgres';
  return url;
}

export function databaseUrl(name) {
  const url = serverUrl();
  url.pathname = `/${name}`;
  return url.href;
}

function adviseOnConnection(error, { host, username, pathname }) {
  if (error.code?.startsWith('28') || /password/i.test(error.message)) {
    return `PostgreSQL refused the role "${username}" or its password; set DATABASE_URL to a login that works, like ${EXAMPLE}.`;
  }
  if (error.code === '3D000') {
    return `PostgreSQL has no database "${pathname.slice(1)}"; end DATABASE_URL with one that exists, like /postgres.`;
  }
  return `No PostgreSQL server answers at ${host}; start one, or set DATABASE_URL to its address.`;
}

/** Runs `work` with a connection to the database that DATABASE_URL names. */
export async function withServer(work) {
  const url = serverUrl();
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error) => {
    throw new Advice(adviseOnConnection(error, url));
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

const onServer = (sql, values) =>
  withServer(async (client) => (await client.query(sql, values)).rows);

export async function checkPostgres() {
  const [{ role, allowed }] = await onServer(
    'SELECT rolname AS role, rolcreatedb OR rolsuper AS allowed FROM pg_roles WHERE rolname = current_user',
  );
  if (!allowed) {
    throw new Advice(
      `The role "${role}" may not create databases; have a superuser run ALTER ROLE "${role}" CREATEDB.`,
    );
  }
}

const quoted = pg.escapeIdentifier;

export const hasDatabase = async (name) =>
  (await onServer('SELECT FROM pg_database WHERE datname = $1', [name])).length > 0;

export const createDatabase = (name, template = 'template0') =>
  onServer(`CREATE DATABASE ${quoted(name)} TEMPLATE ${quoted(template)} ENCODING 'UTF8'`);

export const renameDatabase = (name, to) =>
  onServer(`ALTER DATABASE ${quoted(name)} RENAME TO ${quoted(to)}`);

export const dropDatabase = (name) =>
  onServer(`DROP DATABASE IF EXISTS ${quoted(name)} WITH (FORCE)`);

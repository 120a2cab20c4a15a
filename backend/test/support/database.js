import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/postgres';

const urlOf = (name) => Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;

/** Runs one statement on the PostgreSQL server, outside any test's database. */
export async function onServer(sql, values) {
  const client = new pg.Client(urlOf('postgres'));
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabase() {
  const name = `cordon_test_${randomBytes(6).toString('hex')}`;
  await onServer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return { name, url: urlOf(name), drop: () => onServer(`DROP DATABASE ${name} WITH (FORCE)`) };
}

import { randomBytes } from 'node:crypto';
import * as postgres from '../../../dev/machine/postgres.mjs';

export async function createDatabase() {
  const name = `cordon_test_${randomBytes(6).toString('hex')}`;
  await postgres.createDatabase(name);
  return { name, url: postgres.databaseUrl(name), drop: () => postgres.dropDatabase(name) };
}

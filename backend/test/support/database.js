import { databaseUrl, dropDatabase } from '../../../dev/machine/postgres.mjs';
import { createThrowaway } from '../../../dev/machine/testDatabases.mjs';
import { holdVersionsBack } from '../../src/models/commits.js';

export async function createDatabase() {
  const name = await createThrowaway();
  return { name, url: databaseUrl(name), drop: () => dropDatabase(name) };
}

/** Resolves to the function that puts one organization's records back to what they are now. */
export async function dumpRecords(database, orgId) {
  const { rows } = await database.query(
    `SELECT head, (SELECT json_agg(r)::text FROM records r WHERE org_id = $1) AS records,
       (SELECT json_agg(c)::text FROM commits c WHERE org_id = $1) AS commits
     FROM organizations WHERE id = $1`,
    [orgId],
  );
  return () =>
    database.transaction(async (db) => {
      // A real restore has no import under way.
      await holdVersionsBack(db, orgId);
      await db.query('UPDATE organizations SET head = $2 WHERE id = $1', [orgId, rows[0].head]);
      for (const table of ['records', 'commits']) {
        await db.query(`DELETE FROM ${table} WHERE org_id = $1`, [orgId]);
        const dumped = `json_populate_recordset(null::${table}, $1)`;
        await db.query(`INSERT INTO ${table} SELECT * FROM ${dumped}`, [rows[0][table]]);
      }
    });
}

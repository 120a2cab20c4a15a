import { CHANNEL } from './notices.js';

/** Enters a range of versions into the organization's history, and announces `notice` on commit. */
export const insertCommit = (db, orgId, { first, last, notice }) =>
  db.query({
    name: 'insert-commit',
    text: `WITH moved AS (UPDATE organizations SET head = $3 WHERE id = $1),
             entered AS (INSERT INTO commits VALUES ($1, $2, $3))
           SELECT pg_notify($4, $5)`,
    values: [orgId, first, last, CHANNEL, notice],
  });

/**
 * The `versions` that this database does not know, as after a restore from a backup. Each is
 * `{ version, kept }`, where `kept` is the last earlier version that it does know.
 */
export async function findLostVersions(db, orgId, versions) {
  if (versions.length === 0) return [];
  const { rows } = await db.query({
    name: 'find-lost-versions',
    text: `SELECT version, coalesce(last_version, 0) AS kept
           FROM unnest($2::bigint[]) version LEFT JOIN LATERAL (
             SELECT last_version FROM commits WHERE org_id = $1 AND first_version <= version
             ORDER BY first_version DESC LIMIT 1) latest ON true
           WHERE version < 0 OR version > coalesce(last_version, 0)`,
    values: [orgId, versions],
  });
  return rows;
}

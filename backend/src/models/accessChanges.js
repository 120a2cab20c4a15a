import { announce } from './notices.js';

/** Makes the organization's other changes of accounts and keys wait for this transaction. */
export const lockAccess = (db, orgId) =>
  db.query(`SELECT pg_advisory_xact_lock(hashtextextended('access ' || $1, 0))`, [orgId]);

/** Notes that `parts` of the account or key `id` changed, now or at their `times`. */
export async function noteChange(db, { orgId, id }, parts, times = {}) {
  // Positions must rise in commit order.
  await lockAccess(db, orgId);
  await db.query(
    `INSERT INTO access_changes (org_id, subject_id, part, at)
     SELECT $1, $2, part, coalesce(($4::jsonb ->> part)::timestamptz, clock_timestamp())
     FROM unnest($3::text[]) part`,
    [orgId, id, parts, times],
  );
  await announce(db, { topic: 'access', orgId });
}

/** Where the change with that mark stands, and whether it `isLast`. Null if there is none. */
export const findChange = (db, mark) =>
  db.row(
    `SELECT position, NOT EXISTS
       (SELECT FROM access_changes WHERE org_id = c.org_id AND position > c.position) AS "isLast"
     FROM access_changes c WHERE mark = $1`,
    [mark],
  );

/** The accounts and keys that changed after `position`, by their last change and with its `mark`. */
export const listChangedSubjects = (db, orgId, { position, limit }) =>
  db.rows(
    `SELECT subject_id AS id, mark FROM access_changes WHERE position IN
       (SELECT max(position) FROM access_changes WHERE org_id = $1 AND position > $2
        GROUP BY subject_id)
     ORDER BY position LIMIT $3`,
    [orgId, position, limit],
  );

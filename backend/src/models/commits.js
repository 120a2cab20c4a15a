import { CHANNEL } from './notices.js';

const HELD_BACK = `hashtextextended('versions ' || id, 0)`;

/**
 * Makes the organization's other writers wait for this transaction. Gives its last version, `head`,
 * its `lastNumbers`, and whether a long change is under way, so that the next one `isHeldBack`.
 */
export const lockHistory = (db, orgId) =>
  db.row({
    name: 'lock-history',
    text: `SELECT head, last_numbers AS "lastNumbers",
             NOT pg_try_advisory_xact_lock_shared(${HELD_BACK}) AS "isHeldBack"
           FROM organizations WHERE id = $1 FOR NO KEY UPDATE`,
    values: [orgId],
  });

export const putLastNumbers = (db, orgId, lastNumbers) =>
  db.query('UPDATE organizations SET last_numbers = $2 WHERE id = $1', [orgId, lastNumbers]);

/** Holds other writers' versions back until this transaction ends, and gives the last so far. */
export async function holdVersionsBack(db, orgId) {
  const ofOrganization = (column) =>
    db.row(`SELECT ${column} FROM organizations WHERE id = $1`, [orgId]);
  await ofOrganization(`pg_advisory_xact_lock(${HELD_BACK})`);
  return (await ofOrganization('head')).head;
}

/** Makes the transaction fail instead of waiting for a row, with an error that `isBlocked`. */
export const refuseToWait = (db) => db.query(`SET LOCAL lock_timeout = '25ms'`);

export const isBlocked = (error) => error.code === '55P03';

const NAMED_ROW = `SELECT FROM records
  WHERE org_id = $1 AND collection = named.collection AND id = named.id`;

/** Locks the records `named` that are free, and gives those that a long change holds. */
export const lockUnlessBusy = (db, orgId, named) =>
  db.rows(
    // OFFSET keeps this one index look-up for each id.
    `SELECT named.* FROM unnest($2::text[], $3::uuid[]) AS named (collection, id)
     WHERE EXISTS (${NAMED_ROW} OFFSET 0) AND NOT EXISTS (${NAMED_ROW} FOR UPDATE SKIP LOCKED)`,
    [orgId, named.map((one) => one.collection), named.map((one) => one.id)],
  );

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

const STATE = `key, feed, params, value, problem, fetched_at AS "fetchedAt", tried_at AS "triedAt",
  due_at <= now() AS due, asked_at < now() - interval '1 minute' AS "askedLongAgo",
  extract(epoch FROM now() - claimed_at)::float AS "refreshingForS"`;

export const findFeedState = (db, key) =>
  db.row(`SELECT ${STATE} FROM feed_states WHERE key = $1`, [key]);

export async function listFeedAreas(db, feed) {
  const { rows } = await db.query('SELECT params FROM feed_states WHERE feed = $1', [feed]);
  return rows.map(({ params }) => params);
}

export const listWantedStates = (db) =>
  db.rows(`SELECT key, feed FROM feed_states WHERE asked_at > now() - interval '1 hour'`);

/** Holds other transactions back from adding an area until this one ends. */
export const lockFeedAreas = (db) =>
  db.query(`SELECT pg_advisory_xact_lock(hashtext('feed areas'))`);

export const insertFeedState = (db, key, feed, params) =>
  db.query(
    'INSERT INTO feed_states (key, feed, params) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [key, feed, params],
  );

export const markAsked = (db, key) =>
  db.query('UPDATE feed_states SET asked_at = now() WHERE key = $1', [key]);

/** True for the one caller that may refresh. The claim expires, in case its server dies. */
export async function claimRefresh(db, key, { early }) {
  const { rowCount } = await db.query(
    `UPDATE feed_states SET claimed_at = now(), due_at = now() + interval '3 minutes'
     WHERE key = $1 AND (due_at <= now() OR $2 AND claimed_at IS NULL)`,
    [key, early],
  );
  return rowCount > 0;
}

/** Without a `value`, the last good one stays. */
export const finishRefresh = (db, key, { value = null, problem = null, dueInMs }) =>
  db.query(
    `UPDATE feed_states SET value = coalesce($2, value), problem = $3, claimed_at = NULL,
       fetched_at = CASE WHEN $2 IS NULL THEN fetched_at ELSE now() END,
       tried_at = now(), due_at = now() + $4 * interval '1 millisecond'
     WHERE key = $1`,
    [key, value, problem, dueInMs],
  );

export const deleteUnusedStates = (db, before) =>
  db.query('DELETE FROM feed_states WHERE greatest(asked_at, tried_at) < $1', [before]);

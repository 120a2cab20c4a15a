// Longer than a token lasts, and than a device may be used offline.
const KEPT = `interval '90 days'`;

export async function markSessionEnded(db, userId, sessionId) {
  const values = [userId, sessionId];
  await db.query(
    'INSERT INTO ended_sessions (user_id, session_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    values,
  );
  await db.query(
    `DELETE FROM devices WHERE user_id = $1 AND (session_id = $2 OR last_seen_at < now() - ${KEPT})`,
    values,
  );
  await db.query(`DELETE FROM ended_sessions WHERE user_id = $1 AND ended_at < now() - ${KEPT}`, [
    userId,
  ]);
}

/** `signOuts` has the time of each by its session's id. Resolves to whether any was new. */
export async function insertEndedSessions(db, userId, signOuts) {
  const { rowCount } = await db.query(
    `INSERT INTO ended_sessions (user_id, session_id, ended_at)
     SELECT $1, key, value::timestamptz FROM json_each_text($2)
     WHERE value::timestamptz > now() - ${KEPT} ON CONFLICT DO NOTHING`,
    [userId, signOuts],
  );
  return rowCount > 0;
}

export const writeDevice = (db, { user, sessionId }, { appVersion, ready, unsent }) =>
  db.query(
    `INSERT INTO devices (user_id, session_id, app_version, ready, unsent) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id, session_id)
     DO UPDATE SET app_version = $3, ready = $4, unsent = $5, last_seen_at = now()`,
    [user.id, sessionId, appVersion, ready, unsent],
  );

export const listDevices = (db, orgId) =>
  db.rows(
    `SELECT d.session_id AS id, u.id AS "userId", u.display_name AS "displayName", u.username,
       u.active, d.app_version AS "appVersion", d.ready, d.unsent,
       d.first_seen_at AS "firstSeenAt", d.last_seen_at AS "lastSeenAt"
     FROM devices d JOIN users u ON u.id = d.user_id
       LEFT JOIN ended_sessions e USING (user_id, session_id)
     WHERE u.org_id = $1 AND e.ended_at IS NULL AND d.last_seen_at > now() - ${KEPT}
     ORDER BY d.first_seen_at`,
    [orgId],
  );

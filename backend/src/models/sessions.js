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

export const listEndedSessions = (db, orgId) =>
  db.rows(
    `SELECT session_id AS id, user_id AS "userId", ended_at AS at
     FROM ended_sessions JOIN users ON users.id = user_id
     WHERE org_id = $1 AND ended_at > now() - ${KEPT} ORDER BY ended_at, session_id`,
    [orgId],
  );

/** Enters those of `sessions` that are the organization's, and gives the `userId` of each new one. */
export const insertEndedSessions = (db, orgId, sessions) =>
  db.rows(
    `INSERT INTO ended_sessions (user_id, session_id, ended_at)
     SELECT users.id, ended.id, least(ended.at, now())
     FROM jsonb_to_recordset($2) AS ended (id text, "userId" uuid, at timestamptz)
       JOIN users ON users.id = ended."userId" AND org_id = $1
     WHERE ended.at > now() - ${KEPT}
     ON CONFLICT DO NOTHING RETURNING user_id AS "userId"`,
    [orgId, JSON.stringify(sessions)],
  );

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

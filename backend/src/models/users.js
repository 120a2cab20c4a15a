const USER = `u.id, u.org_id AS "orgId", u.username, u.email, u.display_name AS "displayName",
  u.role, u.active, u.last_sync_at AS "lastSyncAt"`;

const ACCOUNTS = `SELECT ${USER}, u.password_hash AS "passwordHash", u.token_stamp AS "tokenStamp",
  u.change_hash AS "changeHash", o.name AS "orgName", o.head,
  ARRAY(SELECT session_id FROM ended_sessions WHERE user_id = u.id) AS "endedSessions"
  FROM users u JOIN organizations o ON o.id = u.org_id`;

/** An account is a user with what only the server may see, and the organization's last version. */
function toAccount(row) {
  if (!row) return null;
  const { passwordHash, tokenStamp, changeHash, endedSessions, orgName, head, ...user } = row;
  return { user, passwordHash, tokenStamp, changeHash, endedSessions, orgName, head };
}

export async function findAccounts(db, userIds) {
  const text = `${ACCOUNTS} WHERE u.id = ANY($1)`;
  return (await db.query({ name: 'find-accounts', text, values: [userIds] })).rows.map(toAccount);
}

export async function findAccountByLogin(db, login) {
  const text = `${ACCOUNTS} JOIN logins l ON l.user_id = u.id WHERE l.login = $1`;
  return toAccount(await db.row(text, [login]));
}

export async function findUser(db, orgId, id) {
  const text = `SELECT ${USER} FROM users u WHERE org_id = $1 AND id = $2`;
  return db.row(text, [orgId, id]);
}

export async function listUsers(db, orgId) {
  const text = `SELECT ${USER} FROM users u WHERE org_id = $1 ORDER BY created_at, username`;
  return db.rows(text, [orgId]);
}

/** The users whose present password was set by that change. */
export async function listUsersOfChange(db, orgId, changeHash) {
  const text = `SELECT ${USER} FROM users u WHERE org_id = $1 AND change_hash = $2`;
  return db.rows(text, [orgId, changeHash]);
}

export const listDisabledUsers = (db, orgId) =>
  db.rows(
    `SELECT id, coalesce(active_changed_at, created_at) AS at FROM users
     WHERE org_id = $1 AND NOT active ORDER BY id`,
    [orgId],
  );

/** Whether the user is active, and was not enabled after `at`. */
export async function isActiveSinceBefore(db, orgId, { id, at }) {
  const text = `SELECT FROM users WHERE org_id = $1 AND id = $2 AND active
    AND coalesce(active_changed_at < $3, true)`;
  return (await db.query(text, [orgId, id, at])).rowCount > 0;
}

export async function hasActiveAdmin(db, orgId) {
  const text = `SELECT FROM users WHERE org_id = $1 AND role = 'admin' AND active LIMIT 1`;
  return (await db.query(text, [orgId])).rowCount > 0;
}

export const insertUser = (
  db,
  orgId,
  { id, username, email, displayName, role },
  { passwordHash, changeHash },
) =>
  db.row(
    `INSERT INTO users AS u
       (org_id, username, email, display_name, role, password_hash, change_hash, id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, coalesce($8, gen_random_uuid()), clock_timestamp())
     RETURNING ${USER}`,
    [orgId, username, email, displayName, role, passwordHash, changeHash, id],
  );

export const writeUser = (db, { orgId, id, username, email, displayName, role, active }) =>
  db.query(
    `UPDATE users SET username = $3, email = $4, display_name = $5, role = $6, active = $7,
       active_changed_at = CASE WHEN active = $7 THEN active_changed_at ELSE clock_timestamp() END
     WHERE org_id = $1 AND id = $2`,
    [orgId, id, username, email, displayName, role, active],
  );

export const writePassword = (db, { orgId, id }, { passwordHash, changeHash }) =>
  db.query(
    `UPDATE users SET password_hash = $3, change_hash = $4, token_stamp = DEFAULT
     WHERE org_id = $1 AND id = $2`,
    [orgId, id, passwordHash, changeHash],
  );

/** The logins in use that are one of `stems`, with or without a number after it. */
export async function listLoginsLike(db, stems) {
  const text = `SELECT login FROM logins WHERE rtrim(login, '.0123456789') IN
    (SELECT rtrim(stem, '.0123456789') FROM unnest($1::text[]) stem)`;
  return (await db.rows(text, [stems])).map(({ login }) => login);
}

/** Makes `logins` the user's only ones, and returns those that somebody else holds. */
export async function claimLogins(db, userId, logins) {
  await db.query('DELETE FROM logins WHERE user_id = $1', [userId]);
  const { rows } = await db.query(
    `INSERT INTO logins (login, user_id) SELECT unnest($2::text[]), $1
     ON CONFLICT DO NOTHING RETURNING login`,
    [userId, logins],
  );
  return logins.filter((login) => !rows.some((row) => row.login === login));
}

export const markSynced = (db, userIds) =>
  db.query(
    `UPDATE users SET last_sync_at = now() WHERE id IN
       (SELECT id FROM users WHERE id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED)`,
    [userIds],
  );

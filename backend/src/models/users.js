const USER = `u.id, u.org_id AS "orgId", u.username, u.email, u.display_name AS "displayName",
  u.role, u.active, u.last_sync_at AS "lastSyncAt"`;

/** The parts of an account that change on their own, with their fields. */
export const PARTS = {
  profile: ['username', 'email', 'displayName'],
  role: ['role'],
  active: ['active'],
  password: ['passwordHash', 'changeHash', 'tokenStamp'],
};

const SECRETS = `u.password_hash AS "passwordHash", u.token_stamp AS "tokenStamp",
  u.change_hash AS "changeHash"`;

const ACCOUNTS = `SELECT ${USER}, ${SECRETS}, o.name AS "orgName", o.head,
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

/** All that makes these accounts, with the `times` of their parts, and their `signOuts` or null. */
export const readWholeUsers = (db, orgId, ids) =>
  db.rows(
    `SELECT ${USER}, ${SECRETS}, u.created_at AS "createdAt",
       (SELECT jsonb_object_agg(part, at ORDER BY at) FROM access_changes WHERE subject_id = u.id)
         AS times,
       (SELECT json_object_agg(session_id, ended_at) FROM ended_sessions WHERE user_id = u.id)
         AS "signOuts"
     FROM users u WHERE org_id = $1 AND id = ANY($2)`,
    [orgId, ids],
  );

export const putWholeUser = (db, user) =>
  db.query(
    `INSERT INTO users (id, org_id, created_at, username, email, display_name, role, active,
       password_hash, change_hash, token_stamp)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO UPDATE SET username = $4, email = $5, display_name = $6, role = $7,
       active = $8, password_hash = $9, change_hash = $10, token_stamp = $11`,
    ['id', 'orgId', 'createdAt', ...Object.values(PARTS).flat()].map((field) => user[field]),
  );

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
    `UPDATE users SET username = $3, email = $4, display_name = $5, role = $6, active = $7
     WHERE org_id = $1 AND id = $2`,
    [orgId, id, username, email, displayName, role, active],
  );

export const writePassword = (db, { orgId, id }, { passwordHash, changeHash }) =>
  db.query(
    `UPDATE users SET password_hash = $3, change_hash = $4, token_stamp = DEFAULT
     WHERE org_id = $1 AND id = $2`,
    [orgId, id, passwordHash, changeHash],
  );

export const endTokens = (db, { id }) =>
  db.query('UPDATE users SET change_hash = NULL, token_stamp = DEFAULT WHERE id = $1', [id]);

/** The logins in use that are one of `stems`, with or without a number after it. */
export async function listLoginsLike(db, stems) {
  const text = `SELECT login FROM logins WHERE rtrim(login, '.0123456789') IN
    (SELECT rtrim(stem, '.0123456789') FROM unnest($1::text[]) stem)`;
  return (await db.rows(text, [stems])).map(({ login }) => login);
}

export async function isLoginTaken(db, userId, logins) {
  const text = 'SELECT FROM logins WHERE user_id <> $1 AND login = ANY($2)';
  return (await db.query(text, [userId, logins])).rowCount > 0;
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

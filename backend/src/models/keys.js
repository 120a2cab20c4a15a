const KEY = `id, name, kind, ending, created_at AS "createdAt", last_used_at AS "lastUsedAt"`;

export const insertKey = (db, orgId, { name, kind, secretHash, ending }) =>
  db.row(
    `INSERT INTO intake_keys (org_id, name, kind, secret_hash, ending)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${KEY}`,
    [orgId, name, kind, secretHash, ending],
  );

export const listKeys = (db, orgId) =>
  db.rows(
    `SELECT ${KEY} FROM intake_keys WHERE org_id = $1 AND revoked_at IS NULL ORDER BY created_at`,
    [orgId],
  );

export const listRevokedKeys = (db, orgId) =>
  db.rows(
    `SELECT id, revoked_at AS at FROM intake_keys
     WHERE org_id = $1 AND revoked_at IS NOT NULL ORDER BY id`,
    [orgId],
  );

export const markKeyRevoked = (db, orgId, id) =>
  db.row(
    `UPDATE intake_keys SET revoked_at = now()
     WHERE org_id = $1 AND id = $2 AND revoked_at IS NULL RETURNING ${KEY}`,
    [orgId, id],
  );

/** Resolves to the valid key of that kind with that secret, or to null. */
export const markKeyUsed = (db, kind, secretHash) =>
  db.row(
    `UPDATE intake_keys SET last_used_at = now()
     WHERE kind = $1 AND secret_hash = $2 AND revoked_at IS NULL
     RETURNING id, org_id AS "orgId", name`,
    [kind, secretHash],
  );

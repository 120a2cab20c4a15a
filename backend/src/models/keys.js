const KEY = `id, name, kind, ending, created_at AS "createdAt", last_used_at AS "lastUsedAt"`;

/** A key that exists with that secret takes the name. If it is revoked, this resolves to null. */
export const saveKey = (db, orgId, { name, kind, secretHash, ending }) =>
  db.row(
    `INSERT INTO intake_keys (org_id, name, kind, secret_hash, ending)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (secret_hash) DO UPDATE SET name = $2 WHERE intake_keys.revoked_at IS NULL
     RETURNING ${KEY}, created_at = now() AS "isNew"`,
    [orgId, name, kind, secretHash, ending],
  );

export const listKeys = (db, orgId) =>
  db.rows(
    `SELECT ${KEY} FROM intake_keys WHERE org_id = $1 AND revoked_at IS NULL ORDER BY created_at`,
    [orgId],
  );

export const readWholeKeys = (db, orgId, ids) =>
  db.rows(
    `SELECT ${KEY}, org_id AS "orgId", secret_hash AS "secretHash", revoked_at AS "revokedAt"
     FROM intake_keys WHERE org_id = $1 AND id = ANY($2)`,
    [orgId, ids],
  );

/** Adds a key that is missing, or its revocation. Resolves to null if neither was. */
export const mergeWholeKey = (
  db,
  { id, orgId, name, kind, secretHash, ending, createdAt, revokedAt },
) =>
  db.row(
    `INSERT INTO intake_keys AS k (id, org_id, name, kind, secret_hash, ending, created_at, revoked_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET revoked_at = excluded.revoked_at
       WHERE k.revoked_at IS NULL AND excluded.revoked_at IS NOT NULL
     RETURNING id`,
    [id, orgId, name, kind, secretHash, ending, createdAt, revokedAt],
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

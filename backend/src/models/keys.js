const KEY = `id, name, kind, ending, created_at AS "createdAt", last_used_at AS "lastUsedAt"`;

export async function insertKey(db, orgId, { name, kind, secretHash, ending }) {
  const { rows } = await db.query(
    `INSERT INTO intake_keys (org_id, name, kind, secret_hash, ending)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${KEY}`,
    [orgId, name, kind, secretHash, ending],
  );
  return rows[0];
}

export async function listKeys(db, orgId) {
  const { rows } = await db.query(
    `SELECT ${KEY} FROM intake_keys WHERE org_id = $1 AND revoked_at IS NULL ORDER BY created_at`,
    [orgId],
  );
  return rows;
}

export async function markKeyRevoked(db, orgId, id) {
  const { rows } = await db.query(
    `UPDATE intake_keys SET revoked_at = now()
     WHERE org_id = $1 AND id = $2 AND revoked_at IS NULL RETURNING ${KEY}`,
    [orgId, id],
  );
  return rows[0] ?? null;
}

/** Resolves to the valid key of that kind with that secret, or to null. */
export async function markKeyUsed(db, kind, secretHash) {
  const { rows } = await db.query(
    `UPDATE intake_keys SET last_used_at = now()
     WHERE kind = $1 AND secret_hash = $2 AND revoked_at IS NULL
     RETURNING id, org_id AS "orgId", name`,
    [kind, secretHash],
  );
  return rows[0] ?? null;
}

import { collectionsWhere } from '../../../domain/collections.js';

export async function beginBlob(db, orgId) {
  const { rows } = await db.query('INSERT INTO blobs (org_id) VALUES ($1) RETURNING key', [orgId]);
  return rows[0].key;
}

/** Does not wait for the disk: `finishBlob` does, and with it for everything written before. */
export const insertChunk = (db, key, position, bytes) =>
  db.query({
    name: 'insert-chunk',
    text: `INSERT INTO blob_chunks SELECT $1, $2, $3
           FROM set_config('synchronous_commit', 'off', true)`,
    values: [key, position, bytes],
  });

export const finishBlob = (db, { key, sizeBytes, sha256, chunks }) =>
  db.query('UPDATE blobs SET size_bytes = $2, sha256 = $3, chunks = $4 WHERE key = $1', [
    key,
    sizeBytes,
    sha256,
    chunks,
  ]);

export const findBlob = (db, orgId, key) =>
  db.row(
    `SELECT key, size_bytes AS "sizeBytes", sha256, chunks FROM blobs
     WHERE org_id = $1 AND key = $2 AND sha256 IS NOT NULL`,
    [orgId, key],
  );

/** Resolves to null if the blob has been removed. */
export async function readChunk(db, orgId, key, { position, offset, length }) {
  const { rows } = await db.query({
    name: 'read-chunk',
    text: `SELECT substring(bytes FROM $4 FOR $5) AS bytes
           FROM blob_chunks JOIN blobs USING (key) WHERE org_id = $1 AND key = $2 AND position = $3`,
    values: [orgId, key, position, offset + 1, length],
  });
  return rows[0]?.bytes ?? null;
}

export const removeBlob = (db, orgId, key) =>
  db.query('DELETE FROM blobs WHERE org_id = $1 AND key = $2', [orgId, key]);

/**
 * Removes what a server had stored, whole or in part, when it was stopped before it could commit
 * the row that names it. A table that names blobs must be listed here.
 */
export const removeAbandonedBlobs = (db) =>
  db.query(
    `WITH keepers AS (
       SELECT data FROM records WHERE collection = ANY ($1)
       UNION ALL SELECT data FROM map_extracts
     ), kept AS (
       SELECT (jsonb_path_query(data, '$.*.key') #>> '{}') AS key FROM keepers
       UNION ALL SELECT blob_key::text FROM map_uploads
     )
     DELETE FROM blobs WHERE created_at < now() - interval '1 day'
       AND NOT EXISTS (SELECT FROM kept WHERE kept.key = blobs.key::text)`,
    [collectionsWhere(({ files }) => files.length > 0)],
  );

const FIELDS = 'id, size_bytes AS "sizeBytes", received_bytes AS "offset"';

export const insertUpload = (db, orgId, sizeBytes) =>
  db.row(`INSERT INTO uploads (org_id, size_bytes) VALUES ($1, $2) RETURNING ${FIELDS}`, [
    orgId,
    sizeBytes,
  ]);

export const findUpload = (db, orgId, id) =>
  db.row(`SELECT ${FIELDS} FROM uploads WHERE org_id = $1 AND id = $2`, [orgId, id]);

/**
 * Resolves to false if the upload is no longer at `offset`. It does not wait for the disk, since a
 * sender whose last parts were lost in a crash is told the earlier offset.
 */
export async function appendPart(db, { id, offset }, bytes) {
  const { rowCount } = await db.query({
    name: 'append-part',
    text: `WITH grown AS (
             UPDATE uploads SET received_bytes = received_bytes + length($3::bytea), touched_at = now()
             WHERE id = $1 AND received_bytes = $2 RETURNING id
           )
           INSERT INTO upload_parts SELECT id, $2, $3
           FROM grown, set_config('synchronous_commit', 'off', true)`,
    values: [id, offset, bytes],
  });
  return rowCount > 0;
}

/** The parts that begin within `length` bytes from `start`, joined, or null. */
export async function readParts(db, id, start, length) {
  const { bytes } = await db.row({
    name: 'read-upload-parts',
    text: `SELECT string_agg(bytes, '' ORDER BY start) AS bytes FROM upload_parts
           WHERE id = $1 AND start >= $2 AND start < $2 + $3`,
    values: [id, start, length],
  });
  return bytes;
}

export const removeUpload = (db, { id }) => db.query('DELETE FROM uploads WHERE id = $1', [id]);

export const removeAbandonedUploads = (db) =>
  db.query(`DELETE FROM uploads WHERE touched_at < now() - interval '7 days'`);

/**
 * The extract in service: `{ edition, filename, sizeBytes, loadedAt, bbox, roadKm, addressCount }`
 * and the blobs `roads`, `addresses` and `features` (what regions are cut from besides the roads).
 * Unless 1.0 loaded it, it also has the blobs `detail` and `boundaries`.
 */
export async function findExtract(db, orgId) {
  const { rows } = await db.query('SELECT data FROM map_extracts WHERE org_id = $1', [orgId]);
  return rows[0]?.data ?? null;
}

export const putExtract = (db, orgId, extract) =>
  db.query(
    'INSERT INTO map_extracts VALUES ($1, $2) ON CONFLICT (org_id) DO UPDATE SET data = $2',
    [orgId, JSON.stringify(extract)],
  );

export const findUpload = (db, orgId) =>
  db.row(
    'SELECT blob_key AS key, filename, status, progress, problem FROM map_uploads WHERE org_id = $1',
    [orgId],
  );

export const insertUpload = (db, orgId, { key, filename }) =>
  db.query('INSERT INTO map_uploads VALUES ($1, $2, $3)', [orgId, key, filename]);

export const setUploadProgress = (db, key, progress) =>
  db.query(
    `UPDATE map_uploads SET status = 'reading', progress = $2
     WHERE blob_key = $1 AND status <> 'failed'`,
    [key, progress],
  );

/** Keeps the reason and removes the file. */
export const failUpload = (db, key, problem) =>
  db.query(
    `WITH failed AS (UPDATE map_uploads SET status = 'failed', problem = $2 WHERE blob_key = $1)
     DELETE FROM blobs WHERE key = $1`,
    [key, problem],
  );

/** Removes the organization's upload with its file. */
export const removeUpload = (db, orgId) =>
  db.query(
    `WITH gone AS (DELETE FROM map_uploads WHERE org_id = $1 RETURNING blob_key)
     DELETE FROM blobs WHERE key IN (SELECT blob_key FROM gone)`,
    [orgId],
  );

/** The documents whose file is the blob `key`, deleted ones too. A kept conflict copy shares it. */
export async function listDocumentsOfFile(db, orgId, key) {
  const { rows } = await db.query({
    name: 'documents-of-file',
    text: `SELECT data FROM records WHERE org_id = $1 AND collection = 'documents'
           AND data ->> 'remoteKey' = $2 AND conflict_of IS NULL`,
    values: [orgId, key],
  });
  return rows.map((row) => row.data);
}

export async function listCopiesOf(db, { orgId, id }) {
  const rows = await db.rows(
    `SELECT data FROM records WHERE org_id = $1 AND collection = 'documents' AND conflict_of = $2`,
    [orgId, id],
  );
  return rows.map((row) => row.data);
}

export const removePages = (db, keys) =>
  db.query('DELETE FROM document_pages WHERE key = ANY ($1)', [keys]);

/** Adds nothing if the file has been removed meanwhile. */
export const insertPages = (db, key, count) =>
  db.query(
    `INSERT INTO document_pages (key, page)
     SELECT key, generate_series(1, $2::integer) FROM blobs WHERE key = $1 ON CONFLICT DO NOTHING`,
    [key, count],
  );

export const listPagesAt = (db, key, stage) =>
  db.rows(
    'SELECT page, text, boxes, incomplete FROM document_pages WHERE key = $1 AND stage = $2 ORDER BY page',
    [key, stage],
  );

export const listPages = (db, key) =>
  db.rows(
    `SELECT stage, text, boxes, incomplete, preview, reduced,
       width_pt AS "widthPt", height_pt AS "heightPt"
     FROM document_pages WHERE key = $1 ORDER BY page`,
    [key],
  );

export const updatePage = (
  db,
  key,
  { page, stage, text, boxes = '', incomplete = false, preview = '', reduced, widthPt, heightPt },
) =>
  db.query(
    `UPDATE document_pages
     SET stage = $3, text = $4, preview = $5, reduced = $6, boxes = $9, incomplete = $10,
       width_pt = coalesce($7, width_pt), height_pt = coalesce($8, height_pt)
     WHERE key = $1 AND page = $2`,
    [key, page, stage, text, preview, reduced, widthPt, heightPt, boxes, incomplete],
  );

export const clearPictures = (db, key) =>
  db.query(
    `UPDATE document_pages SET preview = '', reduced = NULL WHERE key = $1 AND preview <> ''`,
    [key],
  );

/** The earliest stage at which pages of a file wait to be read, if any do. */
export async function stageOf(db, key) {
  const rows = await db.rows('SELECT DISTINCT stage FROM document_pages WHERE key = $1', [key]);
  return ['unread', 'scanned'].find((stage) => rows.some((row) => row.stage === stage));
}

export const closePages = (db, key) =>
  db.query(
    `UPDATE document_pages SET stage = 'done', incomplete = true WHERE key = $1 AND stage <> 'done'`,
    [key],
  );

/** Marks the pages that an earlier version has read as unread, and lists their files. */
export const reopenOutdatedPages = (db) =>
  db.rows(
    `WITH reopened AS (
       UPDATE document_pages SET stage = 'unread' WHERE stage = 'outdated' RETURNING key
     )
     SELECT org_id AS "orgId", key AS "remoteKey" FROM blobs WHERE key IN (TABLE reopened)`,
  );

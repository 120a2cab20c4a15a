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

/** Adds nothing if the file has been removed meanwhile. */
export const insertPages = (db, key, count) =>
  db.query(
    `INSERT INTO document_pages (key, page)
     SELECT key, generate_series(1, $2::integer) FROM blobs WHERE key = $1 ON CONFLICT DO NOTHING`,
    [key, count],
  );

export const listPagesAt = (db, key, stage) =>
  db.rows('SELECT page, text FROM document_pages WHERE key = $1 AND stage = $2 ORDER BY page', [
    key,
    stage,
  ]);

export const listPages = (db, key) =>
  db.rows(
    `SELECT stage, text, preview, reduced, width_pt AS "widthPt", height_pt AS "heightPt"
     FROM document_pages WHERE key = $1 ORDER BY page`,
    [key],
  );

export const updatePage = (
  db,
  key,
  { page, stage, text, preview = '', reduced, widthPt, heightPt },
) =>
  db.query(
    `UPDATE document_pages
     SET stage = $3, text = $4, preview = $5, reduced = $6,
       width_pt = coalesce($7, width_pt), height_pt = coalesce($8, height_pt)
     WHERE key = $1 AND page = $2`,
    [key, page, stage, text, preview, reduced, widthPt, heightPt],
  );

export const clearPictures = (db, key) =>
  db.query(
    `UPDATE document_pages SET preview = '', reduced = NULL WHERE key = $1 AND preview <> ''`,
    [key],
  );

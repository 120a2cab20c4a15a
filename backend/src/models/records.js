const LIVE = 'NOT deleted AND conflict_of IS NULL';

/** The record with that id, even if it is deleted, or null. */
export async function findRecord(db, orgId, collection, id) {
  const { rows } = await db.query({
    name: 'find-record',
    text: 'SELECT data FROM records WHERE org_id = $1 AND collection = $2 AND id = $3',
    values: [orgId, collection, id],
  });
  return rows[0]?.data ?? null;
}

/** The records that contain `where`, without deleted ones and conflict copies, last written last. */
export async function listRecords(db, orgId, collection, where = {}) {
  const { rows } = await db.query(
    `SELECT data FROM records
     WHERE org_id = $1 AND collection = $2 AND ${LIVE} AND data @> $3
       AND ($4::text IS NULL OR data ->> 'incidentId' = $4)
     ORDER BY version`,
    [orgId, collection, where, where.incidentId],
  );
  return rows.map((row) => row.data);
}

/** The same for the records whose position lies in a box. */
export async function listRecordsIn(db, orgId, collection, [west, south, east, north]) {
  const { rows } = await db.query(
    `SELECT data FROM records
     WHERE org_id = $1 AND collection = $2 AND ${LIVE}
       AND data -> 'lon' BETWEEN $3::jsonb AND $4::jsonb
       AND data -> 'lat' BETWEEN $5::jsonb AND $6::jsonb
     ORDER BY version`,
    [orgId, collection, west, east, south, north],
  );
  return rows.map((row) => row.data);
}

/** Those of `numbers` that a record has, even a deleted one. */
export async function findTakenNumbers(db, orgId, collection, numbers) {
  const { rows } = await db.query(
    `SELECT data -> 'number' AS number FROM records
     WHERE org_id = $1 AND collection = $2 AND conflict_of IS NULL
       AND data ->> 'number' = ANY ($3::text[])`,
    [orgId, collection, numbers],
  );
  return rows.map((row) => row.number);
}

/**
 * A commit's rows for those of `named`, a list of `{ collection, id }`, that exist. With `lock`,
 * nobody else can write them until the transaction ends.
 */
export async function loadRows(db, orgId, named, { lock } = {}) {
  if (named.length === 0) return [];
  const { rows } = await db.query({
    name: lock ? 'lock-rows' : 'load-rows',
    // LIMIT keeps this one index look-up for each id, whatever the planner believes of the table.
    text: `SELECT found.* FROM unnest($2::text[], $3::uuid[]) AS named (collection, id),
           LATERAL (SELECT collection, data AS record, lineage FROM records
             WHERE org_id = $1 AND collection = named.collection AND id = named.id
             LIMIT 1 ${lock ? 'FOR UPDATE' : ''}) found`,
    values: [orgId, named.map((one) => one.collection), named.map((one) => one.id)],
  });
  return rows;
}

export const loadAllRows = (db, orgId, collections) =>
  db.rows(
    `SELECT collection, data AS record, lineage FROM records
     WHERE org_id = $1 AND collection = ANY ($2)`,
    [orgId, collections],
  );

export function storeRows(db, orgId, rows) {
  const entries = rows.map(({ collection, record, lineage }) => {
    const data = JSON.stringify(record);
    return `["${collection}",${data.length},${data},${JSON.stringify(lineage)}]`;
  });
  return db.query({
    name: 'store-rows',
    text: `INSERT INTO records
             (org_id, collection, size_bytes, data, lineage, id, version, deleted, conflict_of)
           SELECT $1, entry ->> 0, (entry -> 1)::integer, entry -> 2, entry -> 3,
             (entry #>> '{2,id}')::uuid, (entry #> '{2,version}')::bigint,
             (entry #> '{2,deleted}')::boolean, (entry #>> '{2,conflictOf}')::uuid
           FROM jsonb_array_elements($2) entry
           ON CONFLICT (org_id, collection, id) DO UPDATE SET
             size_bytes = excluded.size_bytes, data = excluded.data, lineage = excluded.lineage,
             version = excluded.version, deleted = excluded.deleted,
             conflict_of = excluded.conflict_of`,
    values: [orgId, `[${entries}]`],
  });
}

/**
 * The next records after version `since`, as `{ collection, json, last, newest }` for each
 * collection that has any. They stay JSON text, because the server only passes them on.
 * `newest` is the organization's last version. It comes from the same statement, because a record
 * that is changed between two statements moves past a version that the first one read.
 */
export const readPage = (db, orgId, { since, mostRecords, mostBytes }) =>
  db.rows({
    name: 'read-page',
    // A limit that the planner cannot see keeps it on the index, even before an import is analyzed.
    text: `SELECT collection, max(version) AS last,
             (SELECT max(version) FROM records WHERE org_id = $1) AS newest,
             '[' || string_agg(data::text, ',' ORDER BY version) || ']' AS json
           FROM (SELECT collection, data, version,
                   sum(size_bytes) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING)
                     - size_bytes AS bytes_before
                 FROM records WHERE org_id = $1 AND version > $2
                 ORDER BY version LIMIT (SELECT $3::integer)) page
           WHERE bytes_before < $4 GROUP BY collection`,
    values: [orgId, since, mostRecords, mostBytes],
  });

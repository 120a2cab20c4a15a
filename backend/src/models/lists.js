/** Makes the organization's other imports, on any server, wait for this transaction. */
export const lockImports = (db, orgId) =>
  db.query(`SELECT pg_advisory_xact_lock(hashtextextended('imports ' || $1, 0))`, [orgId]);

/** Runs `work`, which may leave the transaction idle for longer than is usually allowed. */
export async function whileIdle(db, work) {
  await db.query(`SET LOCAL idle_in_transaction_session_timeout = '15min'`);
  const result = await work();
  await db.query('SET LOCAL idle_in_transaction_session_timeout TO DEFAULT');
  return result;
}

/**
 * What rows are matched by, in pages of JSON text: `[id, lat, lon, ref, name, listed]` for each live
 * place. `listed` is what a list last said of it, if that differs from the place.
 */
export async function* readIdentities(db, orgId, collection) {
  await db.query(
    `DECLARE identities CURSOR FOR SELECT json_build_array(
       id, data -> 'lat', data -> 'lon', data -> 'ref', data -> 'name',
       CASE WHEN NOT data @> (data #> '{fromList,values}') THEN data #> '{fromList,values}' END
     )::text AS json
     FROM records WHERE org_id = $1 AND collection = $2 AND NOT deleted AND conflict_of IS NULL
     ORDER BY version`,
    [orgId, collection],
  );
  for (;;) {
    const rows = await db.rows('FETCH 2000 FROM identities');
    if (rows.length === 0) return;
    yield `[${rows.map(({ json }) => json)}]`;
  }
}

/** The places that were deleted after a list last touched them. */
export const listDeletedSinceList = (db, orgId, collection) =>
  db.rows(
    `SELECT id, data -> 'lat' AS lat, data -> 'lon' AS lon, data -> 'ref' AS ref,
       data -> 'name' AS name, data -> 'updatedAt' AS "updatedAt", data -> 'fromList' AS "fromList"
     FROM records WHERE org_id = $1 AND collection = $2 AND deleted AND conflict_of IS NULL
       AND data ->> 'updatedAt' <> data #>> '{fromList,at}'`,
    [orgId, collection],
  );

/** The open incidents, and the records of `collections` that belong to one or last beyond `now`. */
export async function listRecordsInForce(db, orgId, collections, now) {
  const { rows } = await db.query(
    `WITH live AS NOT MATERIALIZED (
       SELECT collection, id, data, version FROM records
       WHERE org_id = $1 AND NOT deleted AND conflict_of IS NULL
     ), running AS (
       SELECT * FROM live WHERE collection = 'incidents' AND data ->> 'status' = 'active'
     )
     SELECT * FROM running
     UNION ALL SELECT live.* FROM running JOIN live ON live.data ->> 'incidentId' = running.id::text
       WHERE live.collection = ANY($2)
     UNION ALL SELECT * FROM live
       WHERE collection = ANY($2) AND data ->> 'incidentId' IS NULL
         AND data ->> 'until' > $3 COLLATE "C"
     ORDER BY version`,
    [orgId, collections, now.toISOString()],
  );
  const recordsOf = (name) => rows.filter((row) => row.collection === name).map((row) => row.data);
  return Object.fromEntries(['incidents', ...collections].map((name) => [name, recordsOf(name)]));
}

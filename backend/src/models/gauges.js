/** `orgId` is null for the operator's source. Readings may repeat and come in any order. */
export const saveGaugeReadings = (db, orgId, readings) =>
  db.query(
    `WITH readings AS (
       SELECT *, date_bin('5 minutes', "measuredAt", 'epoch') AS slot
       FROM json_to_recordset($2) AS (id text, name text, lat float, lon float, tidal boolean,
         "levelCm" float, "measuredAt" timestamptz)
     ), saved AS (
       INSERT INTO gauges (org_id, id, name, lat, lon, tidal, measured_at)
       SELECT DISTINCT ON (id) $1::uuid, id, name, lat, lon, tidal, "measuredAt"
       FROM readings ORDER BY id, "measuredAt" DESC
       ON CONFLICT (org_id, id) DO UPDATE SET name = excluded.name, lat = excluded.lat,
         lon = excluded.lon, tidal = excluded.tidal,
         measured_at = greatest(gauges.measured_at, excluded.measured_at)
       RETURNING serial, id
     )
     INSERT INTO gauge_levels AS kept (gauge, slot, measured_at, level_cm)
     SELECT DISTINCT ON (serial, slot) serial, slot, "measuredAt", "levelCm"
     FROM readings JOIN saved USING (id) ORDER BY serial, slot, "measuredAt" DESC
     ON CONFLICT (gauge, slot) DO UPDATE
       SET measured_at = excluded.measured_at, level_cm = excluded.level_cm
       WHERE excluded.measured_at >= kept.measured_at AND excluded IS DISTINCT FROM kept`,
    [orgId, JSON.stringify(readings)],
  );

export const listGaugesBetween = (db, orgId, { south, north, shared }) =>
  db.rows(
    `SELECT serial, id, name, lat, lon, tidal, org_id IS NOT NULL AS own FROM gauges
     WHERE (org_id = $1 OR $2 AND org_id IS NULL) AND lat BETWEEN $3 AND $4`,
    [orgId, shared, south, north],
  );

/** For each gauge, `[ms, cm]` over the 48 hours up to its newest reading. */
export async function findLevels(db, serials) {
  const { rows } = await db.query(
    `SELECT gauge, json_agg(
       json_build_array((extract(epoch FROM levels.measured_at) * 1000)::bigint, level_cm)
       ORDER BY slot) AS levels
     FROM gauge_levels AS levels JOIN gauges ON serial = gauge
     WHERE gauge = ANY($1) AND levels.measured_at >= gauges.measured_at - interval '48 hours'
     GROUP BY gauge`,
    [serials],
  );
  return new Map(rows.map(({ gauge, levels }) => [gauge, levels]));
}

export const listOwnGauges = (db, orgId) =>
  db.rows(
    'SELECT id, name, measured_at AS "measuredAt" FROM gauges WHERE org_id = $1 ORDER BY name',
    [orgId],
  );

/** A gauge that stops reporting is kept for a week, so that users see it as stale. */
export async function deleteOldLevels(db) {
  await db.query(`DELETE FROM gauges WHERE measured_at < now() - interval '7 days'`);
  await db.query(
    `DELETE FROM gauge_levels AS levels USING gauges
     WHERE serial = gauge AND levels.measured_at < gauges.measured_at - interval '48 hours'`,
  );
}

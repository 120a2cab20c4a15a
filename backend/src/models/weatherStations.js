/** Keeps the newest reading of each station. */
export const saveWeatherReadings = (db, orgId, readings) =>
  db.query(
    `INSERT INTO weather_stations AS kept (org_id, id, measured_at, reading)
     SELECT DISTINCT ON (2) $1::uuid, reading->>'id', (reading->>'measuredAt')::timestamptz, reading
     FROM jsonb_array_elements($2) AS reading ORDER BY 2, 3 DESC
     ON CONFLICT (org_id, id) DO UPDATE
       SET measured_at = excluded.measured_at, reading = excluded.reading
       WHERE excluded.measured_at >= kept.measured_at`,
    [orgId, JSON.stringify(readings)],
  );

export async function listWeatherReadings(db, orgId) {
  const { rows } = await db.query(
    'SELECT reading FROM weather_stations WHERE org_id = $1 ORDER BY id',
    [orgId],
  );
  return rows.map(({ reading }) => reading);
}

export const deleteSilentStations = (db) =>
  db.query(`DELETE FROM weather_stations WHERE measured_at < now() - interval '7 days'`);

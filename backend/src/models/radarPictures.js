export const insertPicture = (db, stateKey, key, png) =>
  db.query(
    'INSERT INTO radar_pictures (state_key, key, png) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [stateKey, key, png],
  );

export async function findPicture(db, key) {
  const { rows } = await db.query('SELECT png FROM radar_pictures WHERE key = $1', [key]);
  return rows[0]?.png ?? null;
}

/** Removal waits 15 minutes, since a device may still be downloading from the previous list. */
export async function removePicturesExcept(db, stateKey, keys) {
  await db.query('UPDATE radar_pictures SET listed_at = now() WHERE key = ANY($1)', [keys]);
  await db.query(
    `DELETE FROM radar_pictures WHERE state_key = $1 AND listed_at < now() - interval '15 minutes'`,
    [stateKey],
  );
}

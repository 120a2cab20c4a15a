/** Resolves to null if the name is taken. */
export const insertOrganization = (db, name) =>
  db.row('INSERT INTO organizations (name) VALUES ($1) ON CONFLICT DO NOTHING RETURNING id, name', [
    name,
  ]);

export const findOrganization = (db, nameOrId) =>
  db.row('SELECT id, name FROM organizations WHERE lower($1) IN (lower(name), id::text)', [
    nameOrId.trim().normalize(),
  ]);

/** Makes the organization's other writers wait for this transaction, and returns its last version. */
export async function lockOrganization(db, orgId) {
  const { rows } = await db.query({
    name: 'lock-organization',
    text: 'SELECT head FROM organizations WHERE id = $1 FOR NO KEY UPDATE',
    values: [orgId],
  });
  return rows[0].head;
}

/** Resolves to null if the name is taken. */
export const insertOrganization = (db, name) =>
  db.row('INSERT INTO organizations (name) VALUES ($1) ON CONFLICT DO NOTHING RETURNING id, name', [
    name,
  ]);

export const findOrganization = (db, nameOrId) =>
  db.row('SELECT id, name FROM organizations WHERE lower($1) IN (lower(name), id::text)', [
    nameOrId.trim().normalize(),
  ]);

/** Keeps a running job from counting as abandoned. pg-boss 10 has no call for it. */
export const renewLease = (db, { name, id }) =>
  db.query(
    `UPDATE pgboss.job SET started_on = now()
     WHERE name = $1 AND id = $2 AND state = 'active'`,
    [name, id],
  );

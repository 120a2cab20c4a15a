/** The alarm with that fingerprint, if it last came within `withinMinutes`: `{ incidentId, alarm }`. */
export const findAlarm = (db, orgId, fingerprint, withinMinutes) =>
  db.row(
    `SELECT incident_id AS "incidentId", alarm FROM alarms
     WHERE org_id = $1 AND fingerprint = $2 AND received_at > now() - make_interval(mins => $3)`,
    [orgId, fingerprint, withinMinutes],
  );

export const putAlarm = (db, orgId, fingerprint, { incidentId, alarm }) =>
  db.query(
    `INSERT INTO alarms (org_id, fingerprint, incident_id, alarm) VALUES ($1, $2, $3, $4)
     ON CONFLICT (org_id, fingerprint)
     DO UPDATE SET incident_id = $3, alarm = $4, received_at = now()`,
    [orgId, fingerprint, incidentId, alarm],
  );

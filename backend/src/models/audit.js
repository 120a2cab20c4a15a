import { storable } from '../../../domain/schemas/fields.js';

const storableText = (_key, value) => (typeof value === 'string' ? storable(value) : value);

/** Adds to the record of admins' actions. An actor without a name is the server's operator. */
export const audit = (db, actor, action, details = {}) =>
  db.query(
    `INSERT INTO audit_entries (org_id, actor_id, actor_name, action, details)
     VALUES ($1, $2, $3, $4, $5)`,
    [actor.orgId, actor.id, actor.displayName, action, JSON.stringify(details, storableText)],
  );

/** The newest entries before the one with the id `before`. */
export const listAuditEntries = (db, orgId, { before, limit }) =>
  db.rows(
    `SELECT id, at, actor_id AS "actorId", actor_name AS "actorName", action, details
     FROM audit_entries WHERE org_id = $1 AND ($2::bigint IS NULL OR id < $2)
     ORDER BY id DESC LIMIT $3`,
    [orgId, before, limit],
  );

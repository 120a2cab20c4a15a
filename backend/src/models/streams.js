// Each of these is written as in the index that serves it.
const STREAM = `(CASE WHEN collection = 'incidents' THEN coalesce(conflict_of, id)::text
  ELSE coalesce(data ->> 'incidentId', 'standing') END COLLATE "C")`;
const END = `(coalesce(data ->> 'closedAt', data ->> 'updatedAt') COLLATE "C")`;
const START = `(((data ->> 'createdAt') || id::text) COLLATE "C")`;
const incidentsThatAre = (status) => `records WHERE org_id = $1 AND collection = 'incidents'
  AND NOT deleted AND conflict_of IS NULL AND data ->> 'status' = '${status}'`;
const latestOf = (stream) =>
  `(SELECT coalesce(max(version), 0) FROM records WHERE org_id = $1 AND ${STREAM} = ${stream})`;

/**
 * The streams that devices hold, most urgent first, as `{ stream, latest, incident }`. `incident`
 * is there for an open one that was written after version `since`. A stream may be listed twice.
 */
export const listKeptStreams = (db, orgId, { since, closedAfter, mostClosed }) =>
  db.rows({
    name: 'list-kept-streams',
    text: `SELECT stream, incident, ${latestOf('kept.stream')} AS latest FROM (
             SELECT id::text AS stream, 1 AS rank, ${START} AS at,
               CASE WHEN version > $2 THEN data END AS incident FROM ${incidentsThatAre('active')}
             UNION ALL SELECT 'standing', 2, '', NULL
             UNION ALL SELECT DISTINCT ${STREAM}, 3, '', NULL::jsonb FROM records
               WHERE org_id = $1 AND conflict_of IS NOT NULL AND NOT deleted
             UNION ALL (SELECT id::text, 4, ${END}, NULL FROM records
               WHERE org_id = $1 AND collection = 'incidents' AND conflict_of IS NULL
               AND (deleted OR data ->> 'status' = 'closed')
               AND ${END} > $3 ORDER BY ${END} DESC, records.id DESC LIMIT $4)) kept
           ORDER BY rank, at DESC, stream`,
    values: [orgId, since, closedAfter, mostClosed],
  });

/**
 * The next records of `streams`, a list of `[stream, since]`, filled in that order. Each row is
 * `{ stream, latest, collection, json, last }`; a stream with no records in the page has one row
 * without the last three. `latest` comes from the same statement, as in `readPage`.
 */
export const readStreams = (db, orgId, { streams, mostRecords, mostBytes }) =>
  db.rows({
    name: 'read-streams',
    text: `WITH asked AS (
             SELECT * FROM unnest($2::text[], $3::bigint[]) WITH ORDINALITY AS one (stream, since, rank)),
           page AS (
             SELECT rank, next.*, sum(size_bytes) OVER (ORDER BY rank, version ROWS UNBOUNDED PRECEDING)
               - size_bytes AS bytes_before
             FROM asked, LATERAL (SELECT collection, data, version, size_bytes FROM records
               WHERE org_id = $1 AND ${STREAM} = asked.stream AND version > asked.since
               ORDER BY version LIMIT (SELECT $4::integer)) next)
           SELECT stream, ${latestOf('asked.stream')} AS latest, filled.* FROM asked LEFT JOIN (
             SELECT rank, collection, max(version) AS last,
               string_agg(data::text, ',' ORDER BY version) AS json
             FROM page WHERE bytes_before < $5 GROUP BY rank, collection) filled USING (rank)`,
    values: [
      orgId,
      streams.map(([stream]) => stream),
      streams.map(([, since]) => since),
      mostRecords,
      mostBytes,
    ],
  });

/** Closed incidents as `{ incident, place }`, last begun first, from after the place `before`. */
export const listClosedIncidents = (db, orgId, { before = 'z', most }) =>
  db.rows(
    `SELECT data AS incident, ${START} AS place FROM ${incidentsThatAre('closed')} AND ${START} < $2
     ORDER BY ${START} DESC LIMIT $3`,
    [orgId, before, most],
  );

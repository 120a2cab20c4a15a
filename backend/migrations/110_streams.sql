-- Up Migration
-- The stream that a record travels in, as domain/sync/streams.js defines it.
CREATE INDEX records_stream ON records (
  org_id,
  (CASE WHEN collection = 'incidents' THEN coalesce(conflict_of, id)::text
    ELSE coalesce(data ->> 'incidentId', 'standing') END COLLATE "C"),
  version
);

-- These find the incidents that devices hold, and list the others, without reading the history.
CREATE INDEX incidents_by_end ON records (
  org_id, (coalesce(data ->> 'closedAt', data ->> 'updatedAt') COLLATE "C"), id
) WHERE collection = 'incidents' AND conflict_of IS NULL AND (deleted OR data ->> 'status' = 'closed');
CREATE INDEX incidents_by_start ON records (
  org_id, (data ->> 'status'), (((data ->> 'createdAt') || id::text) COLLATE "C")
) WHERE collection = 'incidents' AND NOT deleted AND conflict_of IS NULL;
CREATE INDEX open_conflicts ON records (org_id) WHERE conflict_of IS NOT NULL AND NOT deleted;

-- The planner passes over an index on an expression until it has its statistics.
ANALYZE records;

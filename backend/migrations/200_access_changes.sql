-- Up Migration
-- When each part of an account or a key was changed. Devices hold a `mark`, so a server that lacks
-- it was restored, and the times tell which of their copies are newer than its own.
CREATE TABLE access_changes (
  position bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  mark uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  subject_id uuid NOT NULL,
  part text NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX access_changes_org ON access_changes (org_id, position);
CREATE INDEX access_changes_subject ON access_changes (subject_id);

-- Not now(): an old dump is migrated again when it is restored, and must not count as the newest.
INSERT INTO access_changes (org_id, subject_id, part, at)
SELECT org_id, id, part, greatest(created_at, last_action)
FROM (
  SELECT org_id, id, created_at, unnest('{profile,role,active,password}'::text[]) AS part FROM users
  UNION ALL
  SELECT org_id, id, created_at, 'key' FROM intake_keys
) subjects
LEFT JOIN (SELECT org_id, max(at) AS last_action FROM audit_entries GROUP BY org_id) a USING (org_id);

ALTER TABLE users DROP COLUMN active_changed_at;

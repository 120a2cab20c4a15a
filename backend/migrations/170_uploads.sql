-- Up Migration
-- Files that arrive in parts. A route then reads one in place of its body.
CREATE TABLE uploads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  size_bytes bigint NOT NULL,
  received_bytes bigint NOT NULL DEFAULT 0,
  touched_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE upload_parts (
  id uuid NOT NULL REFERENCES uploads ON DELETE CASCADE,
  start bigint NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (id, start)
);
ALTER TABLE upload_parts ALTER bytes SET STORAGE EXTERNAL;

-- Up Migration
-- The extract that is in service: its facts and the blobs built from it.
CREATE TABLE map_extracts (
  org_id uuid PRIMARY KEY REFERENCES organizations,
  data jsonb NOT NULL
);

-- The latest upload, until it is in service. One that failed stays, to say why.
CREATE TABLE map_uploads (
  org_id uuid PRIMARY KEY REFERENCES organizations,
  blob_key uuid NOT NULL UNIQUE,
  filename text NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'reading', 'failed')),
  progress real NOT NULL DEFAULT 0,
  problem text
);

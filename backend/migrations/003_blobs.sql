-- Up Migration
CREATE TABLE blobs (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  -- These three are null until the last chunk is stored.
  size_bytes bigint,
  sha256 text,
  chunks text[],
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE blob_chunks (
  key uuid NOT NULL REFERENCES blobs ON DELETE CASCADE,
  position integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (key, position)
);
-- Uncompressed, so that a range is read without the rest of its chunk.
ALTER TABLE blob_chunks ALTER bytes SET STORAGE EXTERNAL;

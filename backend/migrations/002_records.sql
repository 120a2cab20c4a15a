-- Up Migration
-- Every synced record. `data` is the record as devices get it; `lineage` is for the merge rule.
CREATE TABLE records (
  org_id uuid NOT NULL,
  collection text COLLATE "C" NOT NULL,
  id uuid NOT NULL,
  version bigint NOT NULL,
  deleted boolean NOT NULL,
  conflict_of uuid,
  size_bytes integer NOT NULL,
  data jsonb NOT NULL,
  lineage jsonb NOT NULL,
  PRIMARY KEY (org_id, collection, id)
);
CREATE INDEX records_version ON records (org_id, version);
CREATE INDEX records_incident ON records (org_id, (data ->> 'incidentId'))
  WHERE data ->> 'incidentId' IS NOT NULL;

-- The versions that this database has handed out. A device that holds any other was ahead of the
-- dump that the database was restored from.
CREATE TABLE commits (
  org_id uuid NOT NULL,
  first_version bigint NOT NULL,
  last_version bigint NOT NULL,
  PRIMARY KEY (org_id, first_version)
);

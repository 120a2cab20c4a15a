-- Up Migration
CREATE INDEX records_remote_key ON records (org_id, (data ->> 'remoteKey'))
  WHERE collection = 'documents';

-- What has been read of each page of a document's file, so that a long reading can be resumed.
CREATE TABLE document_pages (
  key uuid NOT NULL REFERENCES blobs ON DELETE CASCADE,
  page integer NOT NULL,
  stage text NOT NULL DEFAULT 'unread' CHECK (stage IN ('unread', 'scanned', 'done')),
  text text NOT NULL DEFAULT '',
  -- These two are emptied once they are in blobs.
  preview text NOT NULL DEFAULT '',
  reduced bytea,
  width_pt integer,
  height_pt integer,
  PRIMARY KEY (key, page)
);

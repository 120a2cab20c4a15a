-- Up Migration
ALTER TABLE document_pages
  ADD COLUMN boxes bytea NOT NULL DEFAULT '',
  ADD COLUMN incomplete boolean NOT NULL DEFAULT false,
  DROP CONSTRAINT document_pages_stage_check,
  ADD CHECK (stage IN ('outdated', 'unread', 'scanned', 'done'));

-- The next server to start has these read again.
UPDATE document_pages SET stage = 'outdated';

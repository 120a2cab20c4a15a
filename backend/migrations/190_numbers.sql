-- Up Migration
-- For each collection whose records are numbered, the last number that was given.
ALTER TABLE organizations ADD COLUMN last_numbers jsonb NOT NULL DEFAULT '{}';

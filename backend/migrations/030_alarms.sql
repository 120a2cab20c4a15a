-- Up Migration
-- The latest alarm of each kind that dispatch sent, so that a repeat makes no second incident.
CREATE TABLE alarms (
  org_id uuid NOT NULL REFERENCES organizations,
  fingerprint text NOT NULL,
  incident_id uuid NOT NULL,
  alarm jsonb NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (org_id, fingerprint)
);

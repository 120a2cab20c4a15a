-- Up Migration

-- What a source last gave for one area, shared by all devices, organizations and servers.
CREATE TABLE feed_states (
  key text PRIMARY KEY,
  feed text NOT NULL,
  params jsonb NOT NULL,
  value jsonb,
  problem text,
  fetched_at timestamptz,
  tried_at timestamptz,
  claimed_at timestamptz,
  due_at timestamptz NOT NULL DEFAULT now(),
  asked_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE radar_pictures (
  key text PRIMARY KEY,
  state_key text NOT NULL REFERENCES feed_states ON DELETE CASCADE,
  png bytea NOT NULL,
  listed_at timestamptz NOT NULL DEFAULT now()
);

-- A gauge without an organization comes from the operator's source, and every organization sees it.
CREATE TABLE gauges (
  serial bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid REFERENCES organizations ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  tidal boolean NOT NULL,
  measured_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (org_id, id)
);
CREATE INDEX ON gauges (lat);

-- The newest reading of each five minutes.
CREATE TABLE gauge_levels (
  gauge bigint REFERENCES gauges ON DELETE CASCADE,
  slot timestamptz,
  measured_at timestamptz NOT NULL,
  level_cm double precision NOT NULL,
  PRIMARY KEY (gauge, slot)
);

CREATE TABLE weather_stations (
  org_id uuid REFERENCES organizations ON DELETE CASCADE,
  id text,
  measured_at timestamptz NOT NULL,
  reading jsonb NOT NULL,
  PRIMARY KEY (org_id, id)
);

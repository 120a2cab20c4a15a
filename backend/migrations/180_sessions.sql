-- Up Migration
-- A token names its sign-in, and works unless that is listed here.
CREATE TABLE ended_sessions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id text NOT NULL,
  ended_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, session_id)
);

-- What each signed-in app last said of itself.
CREATE TABLE devices (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id text NOT NULL,
  app_version text NOT NULL,
  ready boolean NOT NULL,
  unsent integer NOT NULL,
  first_seen_at timestamptz NOT NULL DEFAULT now(),
  last_seen_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, session_id)
);

ALTER TABLE users
  -- The hash of the `changeId` that set the password, by which a repeated request is recognized.
  ADD COLUMN change_hash text,
  ADD COLUMN active_changed_at timestamptz;
UPDATE users SET active_changed_at = now() WHERE NOT active;

-- Up Migration
CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- The version of the record written last. Writers lock this row, so versions rise in commit order.
  head bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX organizations_name ON organizations (lower(name));

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  username text NOT NULL,
  email text,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('member', 'commander', 'admin')),
  active boolean NOT NULL DEFAULT true,
  password_hash text NOT NULL,
  -- Tokens carry this value. A new password changes it, which ends them all.
  token_stamp uuid NOT NULL DEFAULT gen_random_uuid(),
  last_sync_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_org ON users (org_id);

-- Usernames and e-mail addresses in lower case. Either signs in, so they share one namespace.
CREATE TABLE logins (
  login text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users
);
CREATE INDEX logins_user ON logins (user_id);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE sign_in_attempts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE intake_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  kind text NOT NULL,
  secret_hash text NOT NULL UNIQUE,
  ending text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz,
  revoked_at timestamptz
);

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  at timestamptz NOT NULL DEFAULT now(),
  actor_id uuid,
  actor_name text,
  action text NOT NULL,
  details jsonb NOT NULL
);
CREATE INDEX audit_entries_org ON audit_entries (org_id, id);

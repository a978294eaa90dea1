-- Up Migration

CREATE TABLE members (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('manager', 'sales', 'member', 'finance')),
  job_title text,
  hourly_cost numeric(16, 2),
  bill_rate numeric(16, 2),
  hours_per_day numeric NOT NULL DEFAULT 8,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  deactivated_at timestamptz(3),
  PRIMARY KEY (workspace_id, id)
);
CALL isolate_table('members');
CALL track_table('members');

-- A member's sign-in. A member without one (imported, or deleted sign-in) only appears in history.
CREATE TABLE users (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text NOT NULL,
  reset_code_hash text UNIQUE,
  reset_expires_at timestamptz(3),
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, member_id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE
);
CALL isolate_table('users');

CREATE TABLE sessions (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON sessions (workspace_id, member_id);
CALL isolate_table('sessions');

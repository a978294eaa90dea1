-- Up Migration

-- Pending invitations. Accepting or revoking one deletes its row.
CREATE TABLE invitations (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  email text NOT NULL CHECK (email = lower(email)),
  role text NOT NULL CHECK (role IN ('manager', 'sales', 'member', 'finance')),
  inviter_id uuid NOT NULL,
  -- The mail job sets these three.
  code_hash text UNIQUE,
  expires_at timestamptz(3),
  mailed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, email),
  FOREIGN KEY (workspace_id, inviter_id) REFERENCES members
);
CALL isolate_table('invitations');
CALL track_table('invitations');

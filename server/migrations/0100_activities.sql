-- Up Migration

CREATE TABLE activities (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  deal_id uuid,
  -- Null on a deal's activity, which belongs to whichever account the deal has.
  account_id uuid,
  owner_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('meeting', 'demo', 'call', 'todo')),
  title text NOT NULL DEFAULT '',
  note text NOT NULL DEFAULT '',
  due_at timestamptz(3) NOT NULL,
  done boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, deal_id) REFERENCES deals ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, account_id) REFERENCES accounts ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, owner_id) REFERENCES members,
  CHECK (deal_id IS NULL OR account_id IS NULL)
);
CREATE INDEX ON activities (workspace_id, due_at, id);
CREATE INDEX ON activities (workspace_id, due_at, id) WHERE NOT done;
CREATE INDEX ON activities (workspace_id, owner_id, due_at, id);
CREATE INDEX ON activities (workspace_id, owner_id, due_at, id) WHERE NOT done;
CREATE INDEX ON activities (workspace_id, deal_id, done, due_at);
CREATE INDEX ON activities (workspace_id, account_id);
CALL isolate_table('activities');
CALL track_table('activities');

-- Up Migration

CREATE TABLE notifications (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  -- Orders the inbox; created_at can repeat.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  member_id uuid NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text,
  target_type text NOT NULL,
  -- No foreign key: a notification outlives its target, whose screen then says that it was removed.
  target_id uuid NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE
);
CREATE INDEX ON notifications (workspace_id, member_id, created_at, sequence_number);
CREATE INDEX ON notifications (workspace_id, member_id, created_at, sequence_number) WHERE NOT read;
CALL isolate_table('notifications');
CALL track_table('notifications');

-- Up Migration

CREATE TABLE allocations (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  project_id uuid NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  hours_per_day numeric NOT NULL CHECK (hours_per_day > 0),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members,
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects ON DELETE CASCADE,
  CHECK (end_date >= start_date)
);
CREATE INDEX ON allocations (workspace_id, start_date, id);
CREATE INDEX ON allocations (workspace_id, member_id, end_date);
CREATE INDEX ON allocations (workspace_id, project_id, end_date);
CALL isolate_table('allocations');
CALL track_table('allocations');

CREATE TABLE time_off (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  -- NULL for a holiday, which applies to every member.
  member_id uuid,
  type text NOT NULL CHECK (type IN ('vacation', 'sick', 'other')),
  start_date date NOT NULL,
  end_date date NOT NULL,
  note text NOT NULL DEFAULT '',
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members,
  CHECK (end_date >= start_date)
);
CREATE INDEX ON time_off (workspace_id, start_date, id);
CREATE INDEX ON time_off (workspace_id, member_id, end_date);
CALL isolate_table('time_off');
CALL track_table('time_off');

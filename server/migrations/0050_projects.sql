-- Up Migration

CREATE TABLE projects (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  account_id uuid,
  stage_id uuid NOT NULL,
  position double precision NOT NULL DEFAULT 0,
  name text NOT NULL,
  requirements text NOT NULL DEFAULT '',
  billing_type text NOT NULL DEFAULT 'hourly'
    CHECK (billing_type IN ('hourly', 'fixed', 'retainer', 'internal')),
  currency text NOT NULL,
  rate_to_base numeric NOT NULL DEFAULT 1 CHECK (rate_to_base > 0),
  bill_rate numeric(16, 2),
  fixed_price numeric(16, 2),
  budget_hours numeric,
  budget_cost numeric(16, 2),
  start_date date,
  end_date date,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'done', 'archived')),
  created_at timestamptz(3) NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (lower(name)) STORED,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, account_id) REFERENCES accounts ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, stage_id) REFERENCES stages,
  CHECK ((billing_type = 'internal') = (account_id IS NULL)),
  CHECK (end_date >= start_date)
);
CREATE INDEX ON projects (workspace_id, sort_name, id);
CREATE INDEX ON projects (workspace_id, status, sort_name, id);
CREATE INDEX ON projects (workspace_id, account_id);
CREATE INDEX ON projects (workspace_id, stage_id, position, id);
CALL isolate_table('projects');
CALL track_table('projects');

CREATE TABLE project_members (
  workspace_id uuid NOT NULL,
  project_id uuid NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (workspace_id, project_id, member_id),
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, member_id) REFERENCES members
);
CREATE INDEX ON project_members (workspace_id, member_id);
CALL isolate_table('project_members');

CREATE TABLE board_columns (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  project_id uuid NOT NULL,
  name text NOT NULL,
  position integer NOT NULL,
  -- A task that enters this column becomes done.
  marks_done boolean NOT NULL DEFAULT false,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects ON DELETE CASCADE
);
CREATE INDEX ON board_columns (workspace_id, project_id, position);
CALL isolate_table('board_columns');
CALL track_table('board_columns');

CREATE TABLE tasks (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  project_id uuid NOT NULL,
  column_id uuid NOT NULL,
  position double precision NOT NULL DEFAULT 0,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  assignee_id uuid,
  start_date date,
  end_date date,
  planned_hours numeric,
  done boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  -- One sort key for keyset paging: by end date, undated tasks last, then by position.
  due_order double precision NOT NULL GENERATED ALWAYS AS (
    (coalesce(end_date, date '2200-01-01') - date '1900-01-01') * 1e6 + position) STORED,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects ON DELETE CASCADE,
  -- Deferred, so that deleting a project can cascade to its columns before its tasks.
  FOREIGN KEY (workspace_id, column_id) REFERENCES board_columns DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (workspace_id, assignee_id) REFERENCES members,
  CHECK (end_date >= start_date)
);
CREATE INDEX ON tasks (workspace_id, due_order, id);
CREATE INDEX ON tasks (workspace_id, project_id, due_order, id) INCLUDE (done);
CREATE INDEX ON tasks (workspace_id, column_id, position, id);
CREATE INDEX ON tasks (workspace_id, assignee_id, done, due_order, id);
CALL isolate_table('tasks');
CALL track_table('tasks');

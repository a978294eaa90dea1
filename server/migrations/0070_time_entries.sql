-- Up Migration

CREATE TABLE time_entries (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  project_id uuid NOT NULL,
  task_id uuid,
  started_at timestamptz(3) NOT NULL,
  -- NULL while the timer runs.
  ended_at timestamptz(3),
  work_date date NOT NULL,
  minutes integer NOT NULL DEFAULT 0 CHECK (minutes >= 0),
  billable boolean NOT NULL,
  note text NOT NULL DEFAULT '',
  -- In the project's currency.
  bill_rate numeric(16, 2),
  -- In the base currency.
  hourly_cost numeric(16, 2),
  -- Set while the entry is on an invoice, which locks it.
  invoice_id uuid,
  invoice_line_id uuid,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members,
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects,
  FOREIGN KEY (workspace_id, task_id) REFERENCES tasks ON DELETE SET NULL (task_id),
  FOREIGN KEY (workspace_id, invoice_id) REFERENCES invoices,
  CHECK (ended_at >= started_at)
);
CREATE UNIQUE INDEX one_running_timer_per_member ON time_entries (workspace_id, member_id)
  WHERE ended_at IS NULL;
CREATE INDEX ON time_entries (workspace_id, started_at, id);
CREATE INDEX ON time_entries (workspace_id, member_id, started_at, id);
CREATE INDEX ON time_entries (workspace_id, project_id, started_at, id);
CREATE INDEX ON time_entries (workspace_id, task_id) WHERE task_id IS NOT NULL;
CREATE INDEX ON time_entries (workspace_id, invoice_id) WHERE invoice_id IS NOT NULL;
CALL isolate_table('time_entries');
CALL track_table('time_entries');

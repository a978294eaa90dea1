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
  is_timer boolean NOT NULL DEFAULT false,
  -- Set when a member edits the end, after which a late timer stop no longer changes it.
  is_end_edited boolean NOT NULL DEFAULT false,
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
CREATE INDEX ON time_entries (workspace_id, project_id, started_at)
  WHERE billable AND invoice_id IS NULL;
CALL isolate_table('time_entries');
CALL track_table('time_entries');

-- All-time sums of time_entries per project, so that reports need not scan every entry.
CREATE TABLE project_time_totals (
  workspace_id uuid NOT NULL,
  project_id uuid NOT NULL,
  minutes bigint NOT NULL,
  billable_minutes bigint NOT NULL,
  -- Sum of minutes * bill_rate over billable entries. Divided by 60 it is their value.
  rate_minutes numeric NOT NULL,
  -- Sum of minutes * hourly_cost. Divided by 60 it is their cost.
  cost_minutes numeric NOT NULL,
  PRIMARY KEY (workspace_id, project_id),
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects ON DELETE CASCADE
);
CALL isolate_table('project_time_totals');

-- Adds changed_rows to the totals, multiplied by the trigger's argument (1 or -1).
CREATE FUNCTION update_project_time_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  factor integer := TG_ARGV[0];
BEGIN
  INSERT INTO project_time_totals AS totals
    (workspace_id, project_id, minutes, billable_minutes, rate_minutes, cost_minutes)
  SELECT entries.workspace_id, entries.project_id,
    factor * sum(entries.minutes),
    factor * coalesce(sum(entries.minutes) FILTER (WHERE entries.billable), 0),
    factor * coalesce(sum(entries.minutes * entries.bill_rate) FILTER (WHERE entries.billable), 0),
    factor * coalesce(sum(entries.minutes * entries.hourly_cost), 0)
  FROM changed_rows AS entries
  -- The join skips rows that a workspace deletion is cascading to.
  JOIN workspaces ON workspaces.id = entries.workspace_id
  GROUP BY entries.workspace_id, entries.project_id
  ON CONFLICT (workspace_id, project_id) DO UPDATE
  SET minutes = totals.minutes + excluded.minutes,
    billable_minutes = totals.billable_minutes + excluded.billable_minutes,
    rate_minutes = totals.rate_minutes + excluded.rate_minutes,
    cost_minutes = totals.cost_minutes + excluded.cost_minutes;
  RETURN NULL;
END $$;

CREATE TRIGGER add_inserted_time AFTER INSERT ON time_entries
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_project_time_totals('1');
CREATE TRIGGER add_updated_time AFTER UPDATE ON time_entries
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_project_time_totals('1');
CREATE TRIGGER subtract_replaced_time AFTER UPDATE ON time_entries
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_project_time_totals('-1');
CREATE TRIGGER subtract_deleted_time AFTER DELETE ON time_entries
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_project_time_totals('-1');

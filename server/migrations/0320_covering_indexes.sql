-- Up Migration

-- These indexes hold every column that their sums read, which saves one table lookup per entry.

-- Uninvoiced work by project: the dashboard, the forecast and project finances.
DROP INDEX time_entries_workspace_id_project_id_started_at_idx;
CREATE INDEX uninvoiced_time_by_project ON time_entries (workspace_id, project_id, started_at)
  INCLUDE (ended_at, work_date, minutes, bill_rate, is_invoiced_externally)
  WHERE billable AND invoice_id IS NULL;

-- The tracked time of each row in a task list.
DROP INDEX time_entries_workspace_id_task_id_idx;
CREATE INDEX time_by_task ON time_entries (workspace_id, task_id) INCLUDE (minutes)
  WHERE task_id IS NOT NULL;

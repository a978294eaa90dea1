-- Up Migration

CREATE TABLE process_templates (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  -- [{ id, name }] in order. The id keeps a step's measurements across renaming and reordering.
  steps jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (lower(name)) STORED,
  PRIMARY KEY (workspace_id, id)
);
CREATE INDEX ON process_templates (workspace_id, sort_name, id);
CALL isolate_table('process_templates');
CALL track_table('process_templates');

CREATE TABLE process_runs (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  project_id uuid NOT NULL,
  template_id uuid,
  name text NOT NULL,
  status text NOT NULL DEFAULT 'running' CHECK (status IN ('running', 'finished', 'cancelled')),
  -- The index of the first unfinished step.
  step_index integer NOT NULL DEFAULT 0,
  started_at timestamptz(3) NOT NULL,
  finished_at timestamptz(3),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, template_id) REFERENCES process_templates
    ON DELETE SET NULL (template_id),
  CHECK ((status = 'finished') = (finished_at IS NOT NULL))
);
CREATE INDEX ON process_runs (workspace_id, started_at, id);
CREATE INDEX ON process_runs (workspace_id, project_id, started_at, id);
CREATE INDEX ON process_runs (workspace_id, template_id, started_at, id);
CALL isolate_table('process_runs');
CALL track_table('process_runs');

CREATE TABLE process_run_steps (
  workspace_id uuid NOT NULL,
  run_id uuid NOT NULL,
  step_index integer NOT NULL,
  template_step_id uuid NOT NULL,
  name text NOT NULL,
  finished_at timestamptz(3),
  finished_by_id uuid,
  -- From the finish of the previous step, or from the start of the run, to finished_at.
  duration_minutes integer,
  PRIMARY KEY (workspace_id, run_id, step_index),
  FOREIGN KEY (workspace_id, run_id) REFERENCES process_runs ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, finished_by_id) REFERENCES members
);
CALL isolate_table('process_run_steps');

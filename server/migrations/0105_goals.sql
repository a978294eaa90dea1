-- Up Migration

CREATE TABLE goals (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  -- The first day of the goal's month.
  start_date date NOT NULL CHECK (extract(day FROM start_date) = 1),
  metric text NOT NULL CHECK (metric IN ('wonValue', 'dealsWon')),
  -- An amount in the base currency, or a number of deals.
  target_value numeric NOT NULL CHECK (target_value > 0),
  PRIMARY KEY (workspace_id, id),
  -- Named so that a violation is reported on the `metric` field.
  CONSTRAINT goals_workspace_id_metric_key UNIQUE (workspace_id, start_date, member_id, metric),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members
);
CALL isolate_table('goals');
CALL track_table('goals');

-- Up Migration

CREATE TABLE pipelines (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('sales', 'project')),
  name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CALL isolate_table('pipelines');
CALL track_table('pipelines');

CREATE TABLE stages (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  pipeline_id uuid NOT NULL,
  name text NOT NULL,
  position integer NOT NULL,
  probability integer NOT NULL DEFAULT 0 CHECK (probability BETWEEN 0 AND 100),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, pipeline_id) REFERENCES pipelines ON DELETE CASCADE
);
CREATE INDEX ON stages (workspace_id, pipeline_id, position);
CALL isolate_table('stages');
CALL track_table('stages');

-- Up Migration

CREATE TABLE deals (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  account_id uuid NOT NULL,
  stage_id uuid NOT NULL,
  position double precision NOT NULL DEFAULT 0,
  owner_id uuid NOT NULL,
  title text NOT NULL,
  note text NOT NULL DEFAULT '',
  -- In the deal's currency, before VAT.
  value numeric(16, 2) NOT NULL DEFAULT 0,
  currency text NOT NULL,
  rate_to_base numeric NOT NULL DEFAULT 1 CHECK (rate_to_base > 0),
  is_lead boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'won', 'lost')),
  lost_reason text,
  expected_close date,
  -- The workspace date on which the deal was won or lost.
  closed_date date,
  -- The project that the won deal became.
  project_id uuid,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3),
  updated_by_id uuid,
  -- The sort key of lists: a closed deal by its closing date, an open one by its creation.
  sort_time timestamp(3) NOT NULL GENERATED ALWAYS AS (
    coalesce(closed_date::timestamp, created_at AT TIME ZONE 'UTC')) STORED,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, account_id) REFERENCES accounts ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, stage_id) REFERENCES stages,
  FOREIGN KEY (workspace_id, owner_id) REFERENCES members,
  FOREIGN KEY (workspace_id, updated_by_id) REFERENCES members,
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects ON DELETE SET NULL (project_id),
  CHECK ((status = 'open') = (closed_date IS NULL))
);
CREATE INDEX ON deals (workspace_id, sort_time, id);
CREATE INDEX ON deals (workspace_id, status, is_lead, sort_time, id);
CREATE INDEX ON deals (workspace_id, stage_id, position, id);
CREATE INDEX ON deals (workspace_id, stage_id, is_lead, position, id)
  INCLUDE (owner_id, value, rate_to_base) WHERE status = 'open';
CREATE INDEX ON deals (workspace_id, account_id);
CREATE INDEX ON deals (workspace_id, owner_id, status, closed_date);
CREATE INDEX ON deals (workspace_id, project_id) WHERE project_id IS NOT NULL;
CALL isolate_table('deals');
CALL track_table('deals');

CREATE TABLE deal_events (
  workspace_id uuid NOT NULL,
  -- Orders the events of one transaction, which share created_at.
  id bigint GENERATED ALWAYS AS IDENTITY,
  deal_id uuid NOT NULL,
  type text NOT NULL
    CHECK (type IN ('created', 'moved', 'qualified', 'unqualified', 'won', 'lost', 'reopened')),
  -- A copy, so that the history outlives a renamed or deleted stage.
  stage_name text NOT NULL,
  lost_reason text,
  member_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, deal_id, id),
  FOREIGN KEY (workspace_id, deal_id) REFERENCES deals ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, member_id) REFERENCES members
);
CALL isolate_table('deal_events');

-- Up Migration

CREATE TABLE invoices (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  account_id uuid NOT NULL,
  project_id uuid,
  number text,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'scheduled', 'sent', 'paid', 'void')),
  issue_date date,
  due_date date,
  paid_date date,
  period_start date,
  period_end date,
  note text NOT NULL DEFAULT '',
  currency text NOT NULL,
  rate_to_base numeric NOT NULL DEFAULT 1 CHECK (rate_to_base > 0),
  net numeric NOT NULL DEFAULT 0,
  vat numeric NOT NULL DEFAULT 0,
  total numeric NOT NULL DEFAULT 0,
  balance numeric NOT NULL DEFAULT 0,
  -- Both parties' details as they were when the invoice was sent. NULL until then.
  seller jsonb,
  buyer jsonb,
  created_at timestamptz(3) NOT NULL,
  sent_at timestamptz(3),
  sort_time timestamptz(3) NOT NULL GENERATED ALWAYS AS (coalesce(sent_at, created_at)) STORED,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, number),
  FOREIGN KEY (workspace_id, account_id) REFERENCES accounts,
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects
);
CREATE INDEX ON invoices (workspace_id, sort_time, id);
CREATE INDEX ON invoices (workspace_id, status, sort_time, id);
CREATE INDEX ON invoices (workspace_id, account_id, sort_time, id);
CREATE INDEX ON invoices (workspace_id, project_id);
CREATE INDEX ON invoices (workspace_id, paid_date) WHERE paid_date IS NOT NULL;
CALL isolate_table('invoices');
CALL track_table('invoices');

CREATE TABLE invoice_lines (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  position integer NOT NULL,
  -- The project whose work the line bills. An invoice for an account can cover several.
  project_id uuid,
  description text NOT NULL,
  qty numeric NOT NULL,
  unit text NOT NULL,
  unit_price numeric NOT NULL,
  vat_pct numeric NOT NULL,
  vat_exemption_reason text CHECK (vat_exemption_reason IN ('reverse_charge', 'exempt')),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, invoice_id) REFERENCES invoices ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects
);
CREATE INDEX ON invoice_lines (workspace_id, invoice_id, position);
CREATE INDEX ON invoice_lines (workspace_id, project_id) WHERE project_id IS NOT NULL;
CALL isolate_table('invoice_lines');

CREATE TABLE invoice_events (
  workspace_id uuid NOT NULL,
  -- Orders the events of one transaction, which share created_at.
  id bigint GENERATED ALWAYS AS IDENTITY,
  invoice_id uuid NOT NULL,
  type text NOT NULL,
  -- NULL when a job caused the event.
  member_id uuid,
  amount numeric,
  time_entry_count integer,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, invoice_id, id),
  FOREIGN KEY (workspace_id, invoice_id) REFERENCES invoices ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, member_id) REFERENCES members
);
CALL isolate_table('invoice_events');

CREATE TABLE payments (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  date date NOT NULL,
  -- In the invoice's currency. Negative for a refund.
  amount numeric NOT NULL CHECK (amount <> 0),
  note text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, invoice_id) REFERENCES invoices
);
CREATE INDEX ON payments (workspace_id, invoice_id, date, id);
CALL isolate_table('payments');
CALL track_table('payments');

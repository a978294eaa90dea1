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
  currency text NOT NULL,
  rate_to_base numeric NOT NULL DEFAULT 1 CHECK (rate_to_base > 0),
  net numeric NOT NULL DEFAULT 0,
  vat numeric NOT NULL DEFAULT 0,
  total numeric NOT NULL DEFAULT 0,
  balance numeric NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, number),
  FOREIGN KEY (workspace_id, account_id) REFERENCES accounts,
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects
);
CREATE INDEX ON invoices (workspace_id, account_id);
CREATE INDEX ON invoices (workspace_id, project_id);
CALL isolate_table('invoices');
CALL track_table('invoices');

CREATE TABLE invoice_lines (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  position integer NOT NULL,
  description text NOT NULL,
  qty numeric NOT NULL,
  unit text NOT NULL,
  unit_price numeric NOT NULL,
  vat_pct numeric NOT NULL,
  vat_exemption_reason text CHECK (vat_exemption_reason IN ('reverse_charge', 'exempt')),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, invoice_id) REFERENCES invoices ON DELETE CASCADE
);
CREATE INDEX ON invoice_lines (workspace_id, invoice_id, position);
CALL isolate_table('invoice_lines');

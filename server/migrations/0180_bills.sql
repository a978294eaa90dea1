-- Up Migration

CREATE TABLE bills (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('bill', 'expense')),
  submitter_id uuid NOT NULL,
  supplier text NOT NULL,
  description text NOT NULL DEFAULT '',
  date date NOT NULL,
  due_date date,
  -- For an expense, the date on which it was reimbursed.
  paid_date date,
  currency text NOT NULL,
  rate_to_base numeric NOT NULL CHECK (rate_to_base > 0),
  -- Includes VAT. Amounts are rounded to the minor unit of the bill's currency.
  amount numeric NOT NULL CHECK (amount > 0),
  vat_pct numeric NOT NULL DEFAULT 0,
  -- The amount before VAT.
  net numeric NOT NULL,
  receipt_file_id uuid,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, submitter_id) REFERENCES members,
  FOREIGN KEY (workspace_id, receipt_file_id) REFERENCES files
);
CREATE INDEX ON bills (workspace_id, date, id);
CREATE INDEX ON bills (workspace_id, submitter_id, date, id);
CREATE INDEX ON bills (workspace_id, paid_date);
CREATE INDEX ON bills (workspace_id, receipt_file_id) WHERE receipt_file_id IS NOT NULL;
CALL isolate_table('bills');
CALL track_table('bills');

-- A bill has no splits, or splits whose amounts and nets sum to its own.
CREATE TABLE splits (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  bill_id uuid NOT NULL,
  position integer NOT NULL DEFAULT 0,
  -- NULL for company overhead.
  project_id uuid,
  -- Both in the bill's currency: amount includes VAT, net does not.
  amount numeric NOT NULL CHECK (amount > 0),
  net numeric NOT NULL,
  billable boolean NOT NULL,
  -- Set while the split is on an invoice, which locks it.
  invoice_id uuid,
  invoice_line_id uuid,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, bill_id) REFERENCES bills ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects,
  FOREIGN KEY (workspace_id, invoice_id) REFERENCES invoices,
  CHECK (project_id IS NOT NULL OR NOT billable)
);
CREATE INDEX ON splits (workspace_id, bill_id, position);
CREATE INDEX ON splits (workspace_id, project_id);
CREATE INDEX ON splits (workspace_id, project_id) WHERE billable AND invoice_id IS NULL;
CREATE INDEX ON splits (workspace_id, invoice_id) WHERE invoice_id IS NOT NULL;
CALL isolate_table('splits');

-- Splits are part of their bill's row in GET /sync, and invoicing updates them on their own.
CREATE FUNCTION record_split_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO sync_changes (workspace_id, table_name, row_id)
  SELECT DISTINCT workspace_id, 'bills', bill_id FROM changed_rows
  ON CONFLICT (workspace_id, table_name, row_id) DO UPDATE SET version = excluded.version;
  RETURN NULL;
END $$;
CREATE TRIGGER record_updated_splits AFTER UPDATE ON splits REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION record_split_changes();

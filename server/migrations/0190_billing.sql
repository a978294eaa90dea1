-- Up Migration

ALTER TABLE invoices
  -- NULL unless the status is 'scheduled'. The invoice is sent on its issue_date.
  ADD scheduled_recipient_emails text[],
  ADD recurrence text NOT NULL DEFAULT 'none'
    CHECK (recurrence IN ('none', 'monthly', 'quarterly')),
  -- Every run is a whole number of periods after this date.
  ADD recurrence_anchor_date date,
  ADD recurrence_end_date date,
  ADD next_run date,
  -- The recurring invoice that created this one.
  ADD recurrence_source_id uuid,
  -- Set on a recurrence's draft whose rate_to_base is the source's, for lack of a current one.
  ADD is_rate_required boolean NOT NULL DEFAULT false,
  -- Sum of the totals of the invoice's credit notes.
  ADD credited_total numeric NOT NULL DEFAULT 0,
  -- Set when credit notes cancel the whole invoice, which releases its work.
  ADD is_credited boolean NOT NULL DEFAULT false,
  -- The document whose lines the invoice started from.
  ADD quote_id uuid,
  ADD order_id uuid,
  ADD FOREIGN KEY (workspace_id, quote_id) REFERENCES quotes ON DELETE SET NULL (quote_id),
  ADD FOREIGN KEY (workspace_id, order_id) REFERENCES orders ON DELETE SET NULL (order_id),
  ADD FOREIGN KEY (workspace_id, recurrence_source_id) REFERENCES invoices
    ON DELETE SET NULL (recurrence_source_id),
  ADD CHECK ((recurrence = 'none') = (next_run IS NULL));
CREATE INDEX ON invoices (workspace_id, quote_id) WHERE quote_id IS NOT NULL;
CREATE INDEX ON invoices (workspace_id, order_id) WHERE order_id IS NOT NULL;
CREATE INDEX ON invoices (workspace_id, next_run) WHERE next_run IS NOT NULL;
CREATE INDEX ON invoices (workspace_id, issue_date) WHERE status = 'scheduled';
CREATE INDEX ON invoices (workspace_id, recurrence_source_id)
  WHERE recurrence_source_id IS NOT NULL;

ALTER TABLE invoice_lines
  ADD kind text NOT NULL DEFAULT 'manual' CHECK (kind IN ('manual', 'time', 'split', 'instalment')),
  ADD product_id uuid,
  ADD FOREIGN KEY (workspace_id, product_id) REFERENCES products ON DELETE SET NULL (product_id);
CREATE INDEX ON invoice_lines (workspace_id, product_id) WHERE product_id IS NOT NULL;

ALTER TABLE invoice_events ADD split_count integer;

-- Amounts are positive and in the invoice's currency, at the invoice's rate_to_base.
CREATE TABLE credit_notes (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  number text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('full', 'partial', 'write_off')),
  date date NOT NULL,
  reason text NOT NULL,
  net numeric NOT NULL,
  vat numeric NOT NULL,
  total numeric NOT NULL CHECK (total > 0),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, number),
  FOREIGN KEY (workspace_id, invoice_id) REFERENCES invoices
);
CREATE INDEX ON credit_notes (workspace_id, invoice_id);
CREATE INDEX ON credit_notes (workspace_id, date, id);
CALL isolate_table('credit_notes');
CALL track_table('credit_notes');

CREATE TABLE credit_note_lines (
  workspace_id uuid NOT NULL,
  credit_note_id uuid NOT NULL,
  position integer NOT NULL,
  project_id uuid,
  description text NOT NULL,
  qty numeric NOT NULL,
  unit text NOT NULL,
  unit_price numeric NOT NULL,
  vat_pct numeric NOT NULL,
  vat_exemption_reason text,
  PRIMARY KEY (workspace_id, credit_note_id, position),
  FOREIGN KEY (workspace_id, credit_note_id) REFERENCES credit_notes ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects
);
CREATE INDEX ON credit_note_lines (workspace_id, project_id) WHERE project_id IS NOT NULL;
CALL isolate_table('credit_note_lines');

ALTER TABLE invoice_mails
  ADD is_reminder boolean NOT NULL DEFAULT false,
  -- Set when the mail carries this credit note instead of the invoice.
  ADD credit_note_id uuid,
  ADD FOREIGN KEY (workspace_id, credit_note_id) REFERENCES credit_notes ON DELETE CASCADE;

-- Every line of an invoice or, with kind 'credit' and a negative net, of a credit note.
-- A line without a project of its own belongs to the invoice's. The scale of invoices.net is the
-- number of fraction digits of the currency.
CREATE VIEW billed_lines WITH (security_invoker) AS
  WITH document_lines AS NOT MATERIALIZED (
    SELECT invoices.id AS invoice_id, invoices.account_id, invoices.status, invoices.is_credited,
      invoices.currency, invoices.rate_to_base, invoices.project_id AS invoice_project_id,
      lines.project_id AS line_project_id, lines.kind, lines.vat_pct,
      round(lines.qty * lines.unit_price, scale(invoices.net)) AS net
    FROM invoice_lines AS lines
    JOIN invoices ON invoices.id = lines.invoice_id
    UNION ALL
    SELECT invoices.id, invoices.account_id, invoices.status, invoices.is_credited,
      invoices.currency, invoices.rate_to_base, invoices.project_id,
      lines.project_id, 'credit', lines.vat_pct,
      -round(lines.qty * lines.unit_price, scale(invoices.net))
    FROM credit_note_lines AS lines
    JOIN credit_notes ON credit_notes.id = lines.credit_note_id
    JOIN invoices ON invoices.id = credit_notes.invoice_id)
  -- Two branches instead of coalesce, so that a condition on project_id can use an index.
  SELECT invoice_id, account_id, status, is_credited, currency, rate_to_base,
    line_project_id AS project_id, kind, vat_pct, net
  FROM document_lines
  WHERE line_project_id IS NOT NULL
  UNION ALL
  SELECT invoice_id, account_id, status, is_credited, currency, rate_to_base,
    invoice_project_id, kind, vat_pct, net
  FROM document_lines
  WHERE line_project_id IS NULL;
GRANT SELECT ON billed_lines TO pg_database_owner;

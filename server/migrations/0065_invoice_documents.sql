-- Up Migration

CREATE TABLE invoice_mails (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  invoice_id uuid NOT NULL,
  -- Orders mails that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  recipient_emails text[] NOT NULL,
  status text NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'delivered', 'failed')),
  created_at timestamptz(3) NOT NULL,
  delivered_at timestamptz(3),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, invoice_id) REFERENCES invoices ON DELETE CASCADE
);
CREATE INDEX ON invoice_mails (workspace_id, invoice_id, sequence_number);
CALL isolate_table('invoice_mails');

-- Clients read the mail status from the invoice, so a change of a mail is a change of its invoice.
CREATE FUNCTION record_invoice_mail_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO sync_changes (workspace_id, table_name, row_id)
  VALUES (NEW.workspace_id, 'invoices', NEW.invoice_id)
  ON CONFLICT (workspace_id, table_name, row_id) DO UPDATE SET version = excluded.version;
  RETURN NULL;
END $$;
CREATE TRIGGER record_invoice_change AFTER INSERT OR UPDATE ON invoice_mails
  FOR EACH ROW EXECUTE FUNCTION record_invoice_mail_change();

-- A stored hash cannot be turned back into a link, so each mail and each share adds a row.
CREATE TABLE invoice_links (
  workspace_id uuid NOT NULL,
  token_hash text PRIMARY KEY,
  invoice_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (workspace_id, invoice_id) REFERENCES invoices ON DELETE CASCADE
);
CREATE INDEX ON invoice_links (workspace_id, invoice_id);
CALL isolate_table('invoice_links');

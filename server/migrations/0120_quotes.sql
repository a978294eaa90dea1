-- Up Migration

CREATE TABLE quote_templates (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  cover_letter text NOT NULL DEFAULT '',
  validity_days integer NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CREATE INDEX ON quote_templates (workspace_id, lower(name), id);
CALL isolate_table('quote_templates');
CALL track_table('quote_templates');

CREATE TABLE quote_template_lines (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  template_id uuid NOT NULL,
  position integer NOT NULL,
  product_id uuid,
  description text NOT NULL,
  qty numeric NOT NULL,
  unit text NOT NULL,
  -- In the base currency.
  unit_price numeric NOT NULL,
  vat_pct numeric NOT NULL,
  vat_exemption_reason text CHECK (vat_exemption_reason IN ('reverse_charge', 'exempt')),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, template_id) REFERENCES quote_templates ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, product_id) REFERENCES products ON DELETE SET NULL (product_id)
);
CREATE INDEX ON quote_template_lines (workspace_id, template_id, position);
CALL isolate_table('quote_template_lines');

-- A counter, not max(sequence_number), so that a deleted quote's number is never reused.
CREATE TABLE quote_counters (
  workspace_id uuid PRIMARY KEY,
  last_number integer NOT NULL
);
CALL isolate_table('quote_counters');

CREATE TABLE quotes (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  sequence_number integer NOT NULL,
  number text NOT NULL GENERATED ALWAYS AS (
    'Q-' || lpad(sequence_number::text, greatest(4, length(sequence_number::text)), '0')) STORED,
  deal_id uuid NOT NULL,
  template_id uuid,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'pending', 'approved', 'rejected', 'sent', 'withdrawn')),
  -- Incremented by every edit of the content.
  revision integer NOT NULL DEFAULT 1,
  cover_letter text NOT NULL DEFAULT '',
  valid_until date NOT NULL,
  currency text NOT NULL,
  rate_to_base numeric NOT NULL DEFAULT 1 CHECK (rate_to_base > 0),
  net numeric NOT NULL DEFAULT 0,
  vat numeric NOT NULL DEFAULT 0,
  total numeric NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  submitter_id uuid,
  submitted_at timestamptz(3),
  -- The manager who approved or rejected the quote.
  approver_id uuid,
  reviewed_at timestamptz(3),
  comment text,
  -- The workspace date on which the quote was sent.
  sent_date date,
  -- Both parties' details as they were when the quote was sent. NULL until then.
  seller jsonb,
  buyer jsonb,
  -- Of the latest mail.
  recipient_emails text[] NOT NULL DEFAULT '{}',
  mail_status text CHECK (mail_status IN ('waiting', 'delivered', 'failed')),
  customer_response text CHECK (customer_response IN ('accepted', 'declined')),
  responder_name text,
  response_comment text,
  responded_at timestamptz(3),
  -- The member who entered the response. NULL when the customer used the link.
  response_recorder_id uuid,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, sequence_number),
  FOREIGN KEY (workspace_id, deal_id) REFERENCES deals ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, template_id) REFERENCES quote_templates
    ON DELETE SET NULL (template_id),
  FOREIGN KEY (workspace_id, submitter_id) REFERENCES members,
  FOREIGN KEY (workspace_id, approver_id) REFERENCES members,
  FOREIGN KEY (workspace_id, response_recorder_id) REFERENCES members
);
CREATE INDEX ON quotes (workspace_id, status, sequence_number);
CREATE INDEX ON quotes (workspace_id, deal_id, sequence_number);
CALL isolate_table('quotes');
CALL track_table('quotes');

CREATE TABLE quote_lines (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  quote_id uuid NOT NULL,
  position integer NOT NULL,
  product_id uuid,
  description text NOT NULL,
  qty numeric NOT NULL,
  unit text NOT NULL,
  unit_price numeric NOT NULL,
  vat_pct numeric NOT NULL,
  vat_exemption_reason text CHECK (vat_exemption_reason IN ('reverse_charge', 'exempt')),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, quote_id) REFERENCES quotes ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, product_id) REFERENCES products ON DELETE SET NULL (product_id)
);
CREATE INDEX ON quote_lines (workspace_id, quote_id, position);
CREATE INDEX ON quote_lines (workspace_id, product_id) WHERE product_id IS NOT NULL;
CALL isolate_table('quote_lines');

-- A stored hash cannot be turned back into a link, so each mail and each share adds a row.
CREATE TABLE quote_links (
  workspace_id uuid NOT NULL,
  token_hash text PRIMARY KEY,
  quote_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (workspace_id, quote_id) REFERENCES quotes ON DELETE CASCADE
);
CREATE INDEX ON quote_links (workspace_id, quote_id);
CALL isolate_table('quote_links');

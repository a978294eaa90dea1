-- Up Migration

CREATE TABLE accounts (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  vat_id text,
  street text,
  postal_code text,
  city text,
  country text,
  billing_email text,
  buyer_reference text,
  currency text NOT NULL,
  payment_term_days integer,
  default_vat_pct numeric,
  vat_exemption_reason text CHECK (vat_exemption_reason IN ('reverse_charge', 'exempt')),
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  -- Stored because row-level security keeps the planner from using an index on lower(name).
  sort_name text NOT NULL GENERATED ALWAYS AS (lower(name)) STORED,
  PRIMARY KEY (workspace_id, id)
);
CREATE INDEX ON accounts (workspace_id, archived, sort_name, id);
CALL isolate_table('accounts');
CALL track_table('accounts');

CREATE TABLE contacts (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  account_id uuid NOT NULL,
  name text NOT NULL,
  job_title text,
  email text,
  phone text,
  created_at timestamptz(3) NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (lower(name)) STORED,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, account_id) REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX ON contacts (workspace_id, sort_name, id);
CREATE INDEX ON contacts (workspace_id, account_id);
CALL isolate_table('contacts');
CALL track_table('contacts');

-- Up Migration

CREATE FUNCTION get_current_workspace_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('app.workspace_id', true), '')::uuid;

CREATE TABLE workspaces (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  base_currency text NOT NULL,
  time_zone text NOT NULL,
  legal_name text,
  street text,
  postal_code text,
  city text,
  country text,
  vat_id text,
  billing_email text,
  iban text,
  bic text,
  logo_file_id uuid,
  default_vat_pct numeric NOT NULL DEFAULT 0,
  payment_term_days integer NOT NULL DEFAULT 14,
  invoice_prefix text NOT NULL DEFAULT 'INV-',
  next_invoice_number integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL
);

-- Requests run as the built-in role pg_database_owner. It does not own the tables, so the policies
-- apply to it, and both a superuser and a plain database owner can assume it without CREATE ROLE.
ALTER TABLE workspaces ENABLE ROW LEVEL SECURITY;
CREATE POLICY workspace_isolation ON workspaces USING (id = (SELECT get_current_workspace_id()));
GRANT SELECT, INSERT, UPDATE, DELETE ON workspaces TO pg_database_owner;

-- Restricts a table to the transaction's workspace. The table needs a workspace_id column.
CREATE PROCEDURE isolate_table(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'ALTER TABLE %1$s
       ALTER workspace_id SET DEFAULT get_current_workspace_id(),
       ADD FOREIGN KEY (workspace_id) REFERENCES workspaces ON DELETE CASCADE,
       ENABLE ROW LEVEL SECURITY;
     CREATE POLICY workspace_isolation ON %1$s
       USING (workspace_id = (SELECT get_current_workspace_id()));
     GRANT SELECT, INSERT, UPDATE, DELETE ON %1$s TO pg_database_owner',
    table_name);
END $$;

-- Versions are drawn under the workspace lock, so within a workspace they follow commit order.
-- A CACHE above 1 would break that order across connections.
CREATE SEQUENCE sync_versions CACHE 1;
GRANT USAGE ON sync_versions TO pg_database_owner;

CREATE TABLE sync_changes (
  workspace_id uuid NOT NULL,
  table_name text NOT NULL,
  row_id uuid NOT NULL,
  version bigint NOT NULL DEFAULT nextval('sync_versions'),
  PRIMARY KEY (workspace_id, table_name, row_id)
);
CREATE INDEX ON sync_changes (workspace_id, version);
CALL isolate_table('sync_changes');
-- Deleting a workspace cascades to tracked tables, whose triggers then insert into sync_changes.
ALTER TABLE sync_changes DROP CONSTRAINT sync_changes_workspace_id_fkey;

CREATE FUNCTION record_sync_changes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO sync_changes (workspace_id, table_name, row_id)
  SELECT workspace_id, TG_TABLE_NAME, id FROM changed_rows
  ON CONFLICT (workspace_id, table_name, row_id) DO UPDATE SET version = excluded.version;
  RETURN NULL;
END $$;

-- Records every change of a table for GET /sync. The table needs an id column.
CREATE PROCEDURE track_table(table_name regclass) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER track_insert AFTER INSERT ON %1$s REFERENCING NEW TABLE AS changed_rows
       FOR EACH STATEMENT EXECUTE FUNCTION record_sync_changes();
     CREATE TRIGGER track_update AFTER UPDATE ON %1$s REFERENCING NEW TABLE AS changed_rows
       FOR EACH STATEMENT EXECUTE FUNCTION record_sync_changes();
     CREATE TRIGGER track_delete AFTER DELETE ON %1$s REFERENCING OLD TABLE AS changed_rows
       FOR EACH STATEMENT EXECUTE FUNCTION record_sync_changes()',
    table_name);
END $$;

CREATE FUNCTION record_workspace_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO sync_changes (workspace_id, table_name, row_id)
  VALUES (NEW.id, TG_TABLE_NAME, NEW.id)
  ON CONFLICT (workspace_id, table_name, row_id) DO UPDATE SET version = excluded.version;
  RETURN NULL;
END $$;
CREATE TRIGGER track_change AFTER INSERT OR UPDATE ON workspaces
  FOR EACH ROW EXECUTE FUNCTION record_workspace_change();

CREATE TABLE idempotency_keys (
  workspace_id uuid NOT NULL,
  member_id uuid NOT NULL,
  key text NOT NULL,
  request_target text NOT NULL,
  response json,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, member_id, key)
);
CALL isolate_table('idempotency_keys');

-- The layout that rate-limiter-flexible expects. Counters need not survive a crash.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- SECURITY DEFINER because pg_database_owner has no privileges on the job tables.
CREATE FUNCTION enqueue_job(job_name text, payload json, max_attempts integer) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog AS $$
BEGIN
  PERFORM graphile_worker.add_job(job_name, payload, max_attempts => max_attempts);
END $$;
REVOKE ALL ON FUNCTION enqueue_job FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enqueue_job TO pg_database_owner;

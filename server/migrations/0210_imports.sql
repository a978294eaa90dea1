-- Up Migration

-- Set on imported time that another system invoiced. It is never offered for invoicing.
ALTER TABLE time_entries ADD is_invoiced_externally boolean NOT NULL DEFAULT false;

-- The member that a manager chose for a person's name in a file, so that later imports agree.
CREATE TABLE member_aliases (
  workspace_id uuid NOT NULL,
  name text NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (workspace_id, name),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE
);
CALL isolate_table('member_aliases');

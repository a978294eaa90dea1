-- Up Migration

CREATE TABLE files (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  size integer NOT NULL,
  content_type text NOT NULL,
  storage_key text NOT NULL,
  uploader_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, uploader_id) REFERENCES members
);
CALL isolate_table('files');

ALTER TABLE workspaces ADD FOREIGN KEY (id, logo_file_id) REFERENCES files;

-- Up Migration

-- A sent document shows the logo that it was sent with. The foreign keys keep that file from being
-- pruned after the workspace replaces it.
ALTER TABLE invoices
  ADD logo_file_id uuid GENERATED ALWAYS AS ((seller ->> 'logoFileId')::uuid) STORED,
  ADD FOREIGN KEY (workspace_id, logo_file_id) REFERENCES files;
CREATE INDEX ON invoices (workspace_id, logo_file_id) WHERE logo_file_id IS NOT NULL;

ALTER TABLE quotes
  ADD logo_file_id uuid GENERATED ALWAYS AS ((seller ->> 'logoFileId')::uuid) STORED,
  ADD FOREIGN KEY (workspace_id, logo_file_id) REFERENCES files;
CREATE INDEX ON quotes (workspace_id, logo_file_id) WHERE logo_file_id IS NOT NULL;

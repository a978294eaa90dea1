-- Up Migration

ALTER TABLE tasks ADD COLUMN shared boolean NOT NULL DEFAULT false;

CREATE TABLE task_comments (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  task_id uuid NOT NULL,
  -- Orders comments that have the same created_at.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  author_id uuid,
  -- A copy of the contact's name, so that the comment outlives the contact and the link.
  customer_name text,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, task_id) REFERENCES tasks ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, author_id) REFERENCES members,
  CHECK ((author_id IS NULL) <> (customer_name IS NULL))
);
CREATE INDEX ON task_comments (workspace_id, task_id, sequence_number);
CALL isolate_table('task_comments');
CALL track_table('task_comments');

CREATE TABLE task_files (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  task_id uuid NOT NULL,
  file_id uuid NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, task_id) REFERENCES tasks ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, file_id) REFERENCES files
);
CREATE INDEX ON task_files (workspace_id, task_id);
CREATE INDEX ON task_files (workspace_id, file_id);
CALL isolate_table('task_files');
CALL track_table('task_files');

-- One contact's access to one board. Deleting the row revokes all of its tokens.
CREATE TABLE board_links (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  project_id uuid NOT NULL,
  contact_id uuid NOT NULL,
  creator_id uuid NOT NULL,
  mail_status text CHECK (mail_status IN ('waiting', 'delivered', 'failed')),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, project_id, contact_id),
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, contact_id) REFERENCES contacts ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, creator_id) REFERENCES members
);
CREATE INDEX ON board_links (workspace_id, contact_id);
CALL isolate_table('board_links');
CALL track_table('board_links');

-- A stored hash cannot be turned back into a URL, so each mail and each share adds a row.
CREATE TABLE board_link_tokens (
  workspace_id uuid NOT NULL,
  token_hash text PRIMARY KEY,
  link_id uuid NOT NULL,
  FOREIGN KEY (workspace_id, link_id) REFERENCES board_links ON DELETE CASCADE
);
CREATE INDEX ON board_link_tokens (workspace_id, link_id);
CALL isolate_table('board_link_tokens');

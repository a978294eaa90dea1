-- Up Migration

CREATE TABLE channels (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('news', 'project', 'topic')),
  project_id uuid,
  name text NOT NULL,
  description text,
  creator_id uuid,
  -- The time of the latest post or, before the first one, of a member's creating the channel.
  -- NULL until the first post in a project's channel.
  active_at timestamptz(3),
  -- Company news first, and last the project channels without a post, of which an import adds many.
  sort_time timestamptz(3) NOT NULL GENERATED ALWAYS AS (
    CASE kind
      WHEN 'news' THEN timestamptz '2200-01-01 00:00Z'
      ELSE coalesce(active_at, timestamptz '1970-01-01 00:00Z')
    END) STORED,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, project_id),
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, creator_id) REFERENCES members,
  CHECK ((kind = 'project') = (project_id IS NOT NULL))
);
CREATE INDEX ON channels (workspace_id, sort_time, id);
CALL isolate_table('channels');
CALL track_table('channels');

-- A trigger, so that an imported project and one made from a deal have a channel too.
-- The channel takes the project's id: a client can open it without a lookup.
CREATE FUNCTION upsert_project_channel() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO channels (workspace_id, id, kind, project_id, name)
  VALUES (NEW.workspace_id, NEW.id, 'project', NEW.id, NEW.name)
  ON CONFLICT (workspace_id, project_id) DO UPDATE SET name = excluded.name;
  RETURN NULL;
END $$;
CREATE TRIGGER create_channel AFTER INSERT ON projects
  FOR EACH ROW EXECUTE FUNCTION upsert_project_channel();
CREATE TRIGGER rename_channel AFTER UPDATE OF name ON projects
  FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION upsert_project_channel();

CREATE TABLE messages (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  -- Drawn under the workspace lock, so it follows commit order.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  channel_id uuid NOT NULL,
  author_id uuid NOT NULL,
  body text NOT NULL,
  -- [{ id, name }], with each name as body spells it, so that a mention outlives a rename.
  mentions jsonb NOT NULL DEFAULT '[]',
  file_id uuid,
  sent_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, channel_id) REFERENCES channels ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, author_id) REFERENCES members,
  FOREIGN KEY (workspace_id, file_id) REFERENCES files,
  CHECK (body <> '' OR file_id IS NOT NULL)
);
CREATE INDEX ON messages (workspace_id, channel_id, sequence_number) INCLUDE (id, sent_at);
CREATE INDEX ON messages (workspace_id, file_id) WHERE file_id IS NOT NULL;
CALL isolate_table('messages');
CALL track_table('messages');

-- A member's own state in a channel. The row is absent until they read, post or mute.
CREATE TABLE channel_states (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  channel_id uuid NOT NULL,
  member_id uuid NOT NULL,
  read_sequence_number bigint NOT NULL DEFAULT 0,
  muted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, channel_id, member_id),
  FOREIGN KEY (workspace_id, channel_id) REFERENCES channels ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE
);
CALL isolate_table('channel_states');
CALL track_table('channel_states');

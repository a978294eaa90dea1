-- Up Migration

CREATE TABLE integrations (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  category text NOT NULL,
  reach text NOT NULL CHECK (reach IN ('direct', 'automation')),
  format text NOT NULL CHECK (format IN ('event', 'text', 'discord', 'adaptiveCard')),
  enabled boolean NOT NULL DEFAULT false,
  destination_url text,
  -- Not hashed, because signing needs the secret itself.
  signing_secret text NOT NULL,
  -- NULL subscribes to every event type.
  event_types text[],
  last_sync timestamptz(3),
  -- Whether the latest delivery attempt failed.
  is_failing boolean NOT NULL DEFAULT false,
  sort_name text NOT NULL GENERATED ALWAYS AS (lower(name)) STORED,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, sort_name)
);
CREATE INDEX ON integrations (workspace_id) WHERE enabled AND destination_url IS NOT NULL;
CALL isolate_table('integrations');
CALL track_table('integrations');

-- One event for one integration. The id is the webhook-id of every attempt.
CREATE TABLE deliveries (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  integration_id uuid NOT NULL,
  event_type text NOT NULL,
  data json NOT NULL,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'delivered', 'failed', 'cancelled')),
  attempt_count integer NOT NULL DEFAULT 0,
  -- The next four describe the latest attempt.
  attempted_at timestamptz(3),
  response_status integer,
  error_code text,
  next_attempt_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, integration_id) REFERENCES integrations ON DELETE CASCADE
);
CREATE INDEX ON deliveries (workspace_id, integration_id, sequence_number);
CALL isolate_table('deliveries');

CREATE TABLE api_keys (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('manager', 'sales', 'member', 'finance')),
  -- The manager who created the key.
  member_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, member_id) REFERENCES members ON DELETE CASCADE
);
CALL isolate_table('api_keys');

-- Jobs of one named queue run serially, so a slow destination occupies at most one worker.
-- Priority 1 runs after the default of 0, so a backlog of events does not delay mail.
CREATE FUNCTION enqueue_delivery(delivery deliveries, delay_seconds integer) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    'deliver_event',
    json_build_object('workspaceId', delivery.workspace_id, 'deliveryId', delivery.id),
    queue_name => 'integration:' || delivery.integration_id,
    run_at => now() + make_interval(secs => delay_seconds),
    priority => 1);
END $$;
REVOKE ALL ON FUNCTION enqueue_delivery FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enqueue_delivery TO pg_database_owner;

-- Up Migration

-- One row per running graphile-worker pool, whose id is the locked_by value of its jobs.
CREATE TABLE worker_heartbeats (
  worker_id text PRIMARY KEY,
  recorded_at timestamptz NOT NULL
);

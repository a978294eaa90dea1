import type pg from 'pg';
import sql from 'sql-template-tag';
import { createQueryRunner } from '../database/queryRunner.ts';

// These statements use the database's clock, as graphile-worker does for locked_at.

export const HEARTBEAT_INTERVAL_MS = 10_000;
const EXPIRY_CUTOFF = sql`now() - interval '1 minute'`;

export async function recordHeartbeat(pool: pg.Pool, workerId: string): Promise<void> {
  await createQueryRunner(pool).execute(sql`
    INSERT INTO worker_heartbeats (worker_id, recorded_at) VALUES (${workerId}, now())
    ON CONFLICT (worker_id) DO UPDATE SET recorded_at = excluded.recorded_at`);
}

/**
 * Unlocks the jobs of workers without a heartbeat; graphile-worker itself waits four hours.
 * After a restart of PostgreSQL every heartbeat may be old, so workers first get time to renew it.
 */
export async function unlockAbandonedJobs(pool: pg.Pool): Promise<void> {
  const { execute } = createQueryRunner(pool);
  await execute(sql`
    DELETE FROM worker_heartbeats
    WHERE recorded_at < ${EXPIRY_CUTOFF} AND pg_postmaster_start_time() < ${EXPIRY_CUTOFF}`);
  await execute(sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < ${EXPIRY_CUTOFF}
      AND locked_by NOT IN (SELECT worker_id FROM worker_heartbeats)
    HAVING count(*) > 0`);
}

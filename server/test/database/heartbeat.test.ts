import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { recordHeartbeat, unlockAbandonedJobs } from '../../src/jobs/heartbeat.ts';
import { dependencies } from '../support/testServer.ts';

const { pool } = dependencies;

/** Returns the id of the worker that holds the new job. */
async function createLockedJob(lockAge) {
  const workerId = randomUUID();
  await pool.query("SELECT graphile_worker.add_job('sample')");
  await pool.query(
    'UPDATE graphile_worker._private_jobs SET locked_by = $1, locked_at = now() - $2::interval',
    [workerId, lockAge],
  );
  return workerId;
}

async function getLockHolder() {
  const { rows } = await pool.query('SELECT locked_by FROM graphile_worker.jobs');
  return rows[0].locked_by;
}

test('a job of a worker without a heartbeat is unlocked', async () => {
  await createLockedJob('2 minutes');

  await unlockAbandonedJobs(pool);

  expect(await getLockHolder()).toBeNull();
});

test('a long job of a worker with a heartbeat stays locked', async () => {
  const workerId = await createLockedJob('1 hour');
  await recordHeartbeat(pool, workerId);

  await unlockAbandonedJobs(pool);

  expect(await getLockHolder()).toBe(workerId);
});

test("a job locked before its worker's first heartbeat stays locked", async () => {
  const workerId = await createLockedJob('1 second');

  await unlockAbandonedJobs(pool);

  expect(await getLockHolder()).toBe(workerId);
});

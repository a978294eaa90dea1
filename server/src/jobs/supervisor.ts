import { EventEmitter } from 'node:events';
import { run as runWorker, type WorkerEvents } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, unlockAbandonedJobs } from './heartbeat.ts';
import type { Job } from './job.ts';
import { createWorkerOptions } from './worker.ts';

// When PostgreSQL is down as a job ends, graphile-worker cannot record the outcome. Without
// batching that is an unhandled rejection, which ends the process. With it, the worker shuts down.
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

interface Worker {
  id: string;
  isShuttingDown: boolean;
  stop(): Promise<void>;
}

async function createWorker(dependencies: Dependencies, jobs: Job[]): Promise<Worker> {
  const state = { id: '', isShuttingDown: false };
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    state.id = workerPool.id;
  });
  events.once('pool:gracefulShutdown', () => {
    state.isShuttingDown = true;
  });
  const options = { ...createWorkerOptions(dependencies, jobs), events, preset: BATCHING_PRESET };
  const runner = await runWorker(options);
  return Object.assign(state, { stop: () => runner.stop() });
}

/**
 * Runs the job worker with a heartbeat, and replaces it when a database outage has shut it down.
 * Returns a function that lets running jobs finish.
 */
export async function startWorker(
  dependencies: Dependencies,
  jobs: Job[],
): Promise<() => Promise<void>> {
  const { pool, logger } = dependencies;
  let worker: Worker | undefined;
  let pendingCheck: Promise<void> | undefined;

  function discardFailedWorker(): void {
    if (!worker?.isShuttingDown) {
      return;
    }
    logger.warn({ workerId: worker.id }, 'Job worker has shut down and is being replaced.');
    // Ends its cron timer. Not awaited: after several failed batches, stop() never settles.
    worker
      .stop()
      .catch((error: unknown) => logger.debug({ err: error }, 'Job worker had stopped.'));
    worker = undefined;
  }

  async function checkWorker(): Promise<void> {
    discardFailedWorker();
    worker ??= await createWorker(dependencies, jobs);
    await recordHeartbeat(pool, worker.id);
    await unlockAbandonedJobs(pool);
  }

  await checkWorker();
  const timer = setInterval(() => {
    pendingCheck ??= checkWorker()
      .catch((error: unknown) => logger.warn({ err: error }, 'Job worker check failed.'))
      .finally(() => {
        pendingCheck = undefined;
      });
  }, HEARTBEAT_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await pendingCheck;
    discardFailedWorker();
    await worker?.stop();
  };
}

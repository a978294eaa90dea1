import { Logger, parseCronItems, type RunnerOptions, type Task } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from './job.ts';

const WORKER_CONCURRENCY = 4;

export function createWorkerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload, helpers) => job.run(payload, dependencies, helpers),
  ]);
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
  );
  const logger = new Logger(() => (level, message) => {
    dependencies.logger[level === 'error' ? 'warn' : 'debug'](message);
  });
  return {
    pgPool: dependencies.pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
    logger,
  };
}

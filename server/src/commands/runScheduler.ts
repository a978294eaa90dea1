import { systemClock } from '../clock.ts';
import { parseConfiguration } from '../configuration.ts';
import { createDependencies } from '../dependencies.ts';
import { runScheduler } from '../features/scheduler/service.ts';

// One pass. The mails that it enqueues are delivered by a running server.
const dependencies = createDependencies(parseConfiguration(process.env), systemClock);
const failureCount = await runScheduler(dependencies);
await dependencies.pool.end();

console.log(`Scheduler pass finished with ${failureCount} failed invoices.`);
process.exitCode = failureCount === 0 ? 0 : 1;

import { z } from 'zod';
import { defineJob } from '../../jobs/job.ts';
import { runScheduler } from './service.ts';

export const schedulerJob = defineJob({
  name: 'run_invoice_scheduler',
  payload: z.object({}),
  schedule: '* * * * *',
  async run(_payload, dependencies) {
    await runScheduler(dependencies);
  },
});

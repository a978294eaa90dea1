import { z } from 'zod';
import type { Feature } from '../../feature.ts';
import { defineJob } from '../../jobs/job.ts';
import { pruneExpiredData } from './service.ts';

const pruningJob = defineJob({
  name: 'prune_expired_data',
  payload: z.object({}),
  schedule: '17 2 * * *',
  run: (_payload, dependencies) => pruneExpiredData(dependencies),
});

export const maintenanceFeature: Feature = { routes: [], jobs: [pruningJob] };

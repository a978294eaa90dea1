import type { Feature } from '../../feature.ts';
import { invoiceMailJob } from './mailJob.ts';
import { invoiceDocumentRoutes } from './routes.ts';

export const invoiceDocumentsFeature = {
  routes: invoiceDocumentRoutes,
  jobs: [invoiceMailJob],
} satisfies Feature;

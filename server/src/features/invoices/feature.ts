import type { Feature } from '../../feature.ts';
import { listCreditNotesByIds } from '../creditNotes/queries.ts';
import { creditNoteRoutes } from '../creditNotes/routes.ts';
import { creditNoteSchema } from '../creditNotes/schemas.ts';
import { invoiceDocumentsFeature } from '../invoiceDocuments/feature.ts';
import { listPaymentsByIds } from '../payments/queries.ts';
import { paymentRoutes } from '../payments/routes.ts';
import { paymentSchema } from '../payments/schemas.ts';
import { schedulerJob } from '../scheduler/job.ts';
import { uninvoicedWorkRoutes } from '../uninvoicedWork/routes.ts';
import { invoiceActionRoutes } from './actionRoutes.ts';
import { listInvoicesByIds } from './listQueries.ts';
import { invoiceRoutes } from './routes.ts';
import { invoiceListItemSchema } from './schemas.ts';

export const invoicesFeature: Feature = {
  routes: [
    ...invoiceRoutes,
    ...invoiceActionRoutes,
    ...creditNoteRoutes,
    ...paymentRoutes,
    ...uninvoicedWorkRoutes,
    ...invoiceDocumentsFeature.routes,
  ],
  jobs: [...invoiceDocumentsFeature.jobs, schedulerJob],
  syncSources: [
    {
      table: 'invoices',
      permission: 'invoices:read',
      schema: invoiceListItemSchema,
      listByIds: listInvoicesByIds,
    },
    {
      table: 'credit_notes',
      permission: 'invoices:read',
      schema: creditNoteSchema,
      listByIds: listCreditNotesByIds,
    },
    {
      table: 'payments',
      permission: 'invoices:read',
      schema: paymentSchema,
      listByIds: listPaymentsByIds,
    },
  ],
};

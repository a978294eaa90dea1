import type { Feature } from '../../feature.ts';
import { invoiceDocumentsFeature } from '../invoiceDocuments/feature.ts';
import { listPaymentsByIds } from '../payments/queries.ts';
import { paymentRoutes } from '../payments/routes.ts';
import { paymentSchema } from '../payments/schemas.ts';
import { uninvoicedWorkRoutes } from '../uninvoicedWork/routes.ts';
import { listInvoicesByIds } from './listQueries.ts';
import { invoiceRoutes } from './routes.ts';
import { invoiceListItemSchema } from './schemas.ts';

export const invoicesFeature: Feature = {
  routes: [
    ...invoiceRoutes,
    ...paymentRoutes,
    ...uninvoicedWorkRoutes,
    ...invoiceDocumentsFeature.routes,
  ],
  jobs: invoiceDocumentsFeature.jobs,
  syncSources: [
    {
      table: 'invoices',
      permission: 'invoices:read',
      schema: invoiceListItemSchema,
      listByIds: listInvoicesByIds,
    },
    {
      table: 'payments',
      permission: 'invoices:read',
      schema: paymentSchema,
      listByIds: listPaymentsByIds,
    },
  ],
};

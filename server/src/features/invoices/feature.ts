import type { Feature } from '../../feature.ts';
import { listPaymentsByIds } from '../payments/queries.ts';
import { paymentSchema } from '../payments/schemas.ts';
import { listInvoicesByIds } from './listQueries.ts';
import { invoiceListItemSchema } from './schemas.ts';

export const invoicesFeature: Feature = {
  routes: [],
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

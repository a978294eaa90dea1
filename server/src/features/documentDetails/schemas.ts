import { z } from 'zod';
import { MAX_DETAIL_BATCH_SIZE } from '../../domain/limits.ts';
import { idField } from '../../http/fields.ts';
import { invoiceSchema } from '../invoices/schemas.ts';
import { paymentSchema } from '../payments/schemas.ts';

export const detailBatchQuerySchema = z.strictObject({
  ids: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(idField).max(MAX_DETAIL_BATCH_SIZE))
    .describe(`At most ${MAX_DETAIL_BATCH_SIZE}, separated by commas. An unknown id is left out.`),
});

export const invoiceWithPaymentsSchema = invoiceSchema
  .extend({ payments: z.array(paymentSchema) })
  .meta({ id: 'InvoiceWithPayments' });

export type InvoiceWithPayments = z.infer<typeof invoiceWithPaymentsSchema>;

import { z } from 'zod';
import {
  dateField,
  idField,
  idParamsSchema,
  listQuerySchema,
  shortTextField,
  signedAmountField,
} from '../../http/fields.ts';

export const paymentSchema = z
  .object({
    id: z.string(),
    invoiceId: z.string(),
    date: z.string(),
    amount: z.string(),
    note: z.string(),
  })
  .meta({ id: 'Payment' });

const paymentAmountField = signedAmountField
  .refine(amount => Number(amount) !== 0, 'Expected an amount other than 0.')
  .describe("In the invoice's currency. Negative for a refund.");

export const paymentChangesSchema = z
  .strictObject({ date: dateField, amount: paymentAmountField, note: shortTextField })
  .partial();

export const newPaymentSchema = paymentChangesSchema.extend({
  id: idField.optional(),
  amount: paymentAmountField,
});

export const paymentParamsSchema = idParamsSchema.extend({ paymentId: idField });

export const paymentListQuerySchema = listQuerySchema.omit({ search: true });

export type Payment = z.infer<typeof paymentSchema>;
export type PaymentChanges = z.infer<typeof paymentChangesSchema>;
export type NewPayment = z.infer<typeof newPaymentSchema>;

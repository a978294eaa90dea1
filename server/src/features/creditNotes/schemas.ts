import { z } from 'zod';
import { MAX_LINE_COUNT } from '../../domain/limits.ts';
import { amountField, dateField, idField, noteField } from '../../http/fields.ts';
import { mailStatusSchema, recipientEmailsField } from '../../mail/schemas.ts';
import { invoiceListQuerySchema } from '../invoices/schemas.ts';

const kindSchema = z.enum(['full', 'partial', 'write_off']);

export const creditNoteSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    kind: kindSchema,
    invoiceId: z.string(),
    invoiceNumber: z.string(),
    accountName: z.string(),
    date: z.string(),
    reason: z.string(),
    currency: z.string(),
    rateToBase: z.string(),
    net: z.string(),
    vat: z.string(),
    total: z.string().describe('Positive, like net and vat.'),
    mailStatus: mailStatusSchema.nullable(),
  })
  .meta({ id: 'CreditNote' });

export const newCreditNoteSchema = z.strictObject({
  id: idField.optional(),
  kind: kindSchema
    .optional()
    .describe(
      '"full" credits what earlier credit notes have not, "partial" the amount or the lines, "write_off" the balance. Defaults to "partial" with amount or lineIds, else "full".',
    ),
  amount: amountField.optional().describe("With VAT, in the invoice's currency."),
  lineIds: z
    .array(idField)
    .min(1)
    .max(MAX_LINE_COUNT)
    .optional()
    .describe("Instead of amount: the invoice's lines to credit. Only for its first credit note."),
  date: dateField.optional(),
  reason: noteField.optional(),
  recipientEmails: recipientEmailsField.optional().describe('Without it no mail is sent.'),
});

export const creditNoteListQuerySchema = invoiceListQuerySchema
  .pick({ limit: true, cursor: true, search: true, accountId: true, projectId: true })
  .extend({
    invoiceId: idField.optional(),
    paidFrom: dateField.optional().describe('The first date of deduction from revenue.'),
    paidTo: dateField.optional().describe('The last date of deduction from revenue.'),
  });

export type CreditNote = z.infer<typeof creditNoteSchema>;
export type NewCreditNote = z.infer<typeof newCreditNoteSchema>;
export type CreditNoteListQuery = z.infer<typeof creditNoteListQuerySchema>;

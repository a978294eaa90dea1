import { z } from 'zod';
import { MAX_LINE_COUNT } from '../../domain/limits.ts';
import { RECURRENCES } from '../../domain/recurrence.ts';
import { TIME_GROUPINGS } from '../../domain/timeLines.ts';
import {
  amountField,
  currencyField,
  dateField,
  exchangeRateField,
  idField,
  noteField,
} from '../../http/fields.ts';
import { linesField } from '../lines/schemas.ts';

export const invoiceChangesSchema = z
  .strictObject({
    accountId: idField,
    projectId: idField.nullable(),
    issueDate: dateField.nullable(),
    dueDate: dateField.nullable(),
    periodStart: dateField.nullable(),
    periodEnd: dateField.nullable(),
    currency: currencyField,
    rateToBase: exchangeRateField,
    note: noteField,
    recurrence: z.enum(RECURRENCES).describe('Like the next two, also changes after sending.'),
    nextRun: dateField.describe('Defaults to one period after the issue date.'),
    recurrenceEndDate: dateField.nullable(),
    lines: linesField.describe(
      'Replaces all lines. A line that keeps its id keeps its time entries.',
    ),
  })
  .partial();

const instalmentSchema = z.strictObject({
  projectId: idField.describe('A fixed-price project of the account.'),
  amount: amountField.optional().describe('Before VAT. Defaults to the rest of the fixed price.'),
});

export const newInvoiceSchema = invoiceChangesSchema.extend({
  id: idField.optional(),
  accountId: idField.optional().describe('Required without quoteId and orderId.'),
  quoteId: idField
    .optional()
    .describe('An approved quote that supplies account, currency and lines.'),
  orderId: idField.optional().describe('A confirmed order that supplies the same.'),
  instalments: z.array(instalmentSchema).max(MAX_LINE_COUNT).optional(),
  includeUninvoiced: z.boolean().optional(),
  until: dateField.optional().describe('The last work or bill date that includeUninvoiced takes.'),
  groupBy: z.enum(TIME_GROUPINGS).optional(),
  excludedTimeEntryIds: z.array(idField).optional(),
  excludedSplitIds: z.array(idField).optional(),
});

export type InvoiceChanges = z.infer<typeof invoiceChangesSchema>;
export type NewInvoice = z.infer<typeof newInvoiceSchema>;
/** A `NewInvoice` whose account is known. */
export type DraftRequest = NewInvoice & { accountId: string };

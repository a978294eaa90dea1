import { z } from 'zod';
import { buyerSchema, sellerSchema } from '../../documents/partySchemas.ts';
import { versionSchema } from '../../documents/version.ts';
import { INVOICE_STATUS_FILTERS, INVOICE_STATUSES } from '../../domain/invoices.ts';
import { RECURRENCES } from '../../domain/recurrence.ts';
import { dateField, idField, listQuerySchema } from '../../http/fields.ts';
import { mailStatusSchema, recipientEmailsField } from '../../mail/schemas.ts';
import { productLineSchema } from '../lines/schemas.ts';

const invoiceLineSchema = productLineSchema
  .extend({
    kind: z.enum(['manual', 'time', 'split', 'instalment']),
    projectId: z.string().nullable(),
    timeEntryCount: z.int(),
    bill: z
      .object({ kind: z.enum(['bill', 'expense']), supplier: z.string(), date: z.string() })
      .nullable()
      .describe('The bill whose split the line locks.'),
  })
  .meta({ id: 'InvoiceLine' });

export const invoiceListItemSchema = z
  .object({
    id: z.string(),
    accountId: z.string(),
    accountName: z.string(),
    projectId: z.string().nullable(),
    projectName: z.string().nullable(),
    quoteId: z.string().nullable(),
    orderId: z.string().nullable(),
    number: z.string().nullable(),
    status: z.enum(INVOICE_STATUSES),
    issueDate: z.string().nullable(),
    dueDate: z.string().nullable(),
    paidDate: z.string().nullable(),
    overdueDayCount: z.int().describe('0 unless the invoice is sent and past its due date.'),
    currency: z.string(),
    rateToBase: z.string(),
    net: z.string(),
    vat: z.string(),
    total: z.string(),
    balance: z.string(),
    creditedTotal: z.string().describe('The sum of the credit notes, with VAT.'),
    isCredited: z.boolean().describe('Credit notes cancel the whole invoice.'),
    recurrence: z.enum(RECURRENCES),
    nextRun: z.string().nullable(),
    version: versionSchema,
  })
  .meta({ id: 'InvoiceListItem' });

const invoiceMailSchema = z
  .object({
    status: mailStatusSchema,
    recipientEmails: z.array(z.string()),
  })
  .meta({ id: 'InvoiceMail' });

export const invoiceSchema = invoiceListItemSchema
  .extend({
    periodStart: z.string().nullable(),
    periodEnd: z.string().nullable(),
    note: z.string(),
    paymentTermDays: z.int().describe('Sets the due date of a draft that is sent without one.'),
    seller: sellerSchema,
    buyer: buyerSchema,
    latestMail: z.union([invoiceMailSchema, z.null()]),
    scheduledRecipientEmails: z.array(z.string()).nullable(),
    recurrenceAnchorDate: z.string().nullable(),
    recurrenceEndDate: z.string().nullable(),
    recurrenceSourceId: z.string().nullable().describe('The recurring invoice that created this.'),
    canReplaceSource: z.boolean().describe('The source has further runs.'),
    isRateRequired: z.boolean().describe('rateToBase is outdated; sending needs a current one.'),
    lines: z.array(invoiceLineSchema),
  })
  .meta({ id: 'Invoice' });

const invoiceSumsSchema = z
  .object({ count: z.int(), net: z.string(), total: z.string(), balance: z.string() })
  .meta({ id: 'InvoiceSums' });

export const invoiceSummarySchema = invoiceSumsSchema
  .extend({
    currency: z.string(),
    creditNoteCount: z
      .int()
      .describe('With paidFrom or paidTo: the credit notes that net and total have deducted.'),
    byStatus: z
      .object({
        draft: invoiceSumsSchema,
        scheduled: invoiceSumsSchema,
        sent: invoiceSumsSchema,
        overdue: invoiceSumsSchema,
        paid: invoiceSumsSchema,
        void: invoiceSumsSchema,
        recurring: invoiceSumsSchema,
      })
      .describe('Ignores the status filter. "sent" includes "overdue".'),
  })
  .meta({ id: 'InvoiceSummary' });

export const invoiceEventSchema = z
  .object({
    id: z.int(),
    type: z.enum([
      'created',
      'sent',
      'mailed',
      'reminded',
      'voided',
      'scheduled',
      'unscheduled',
      'recurrence_set',
      'recurrence_stopped',
      'credited',
      'written_off',
      'time_linked',
      'time_released',
      'payment_recorded',
      'payment_changed',
      'payment_deleted',
    ]),
    memberName: z.string().nullable(),
    amount: z.string().nullable(),
    timeEntryCount: z.int().nullable(),
    splitCount: z.int().nullable(),
    createdAt: z.string(),
  })
  .meta({ id: 'InvoiceEvent' });

export const sendInvoiceSchema = z.strictObject({
  recipientEmails: recipientEmailsField
    .optional()
    .describe("Empty issues the invoice without mail. Defaults to the account's billing address."),
});

export const scheduleInvoiceSchema = sendInvoiceSchema.extend({ issueDate: dateField });

export const invoiceListQuerySchema = listQuerySchema.extend({
  status: z.enum(INVOICE_STATUS_FILTERS).optional(),
  accountId: idField.optional(),
  projectId: idField.optional(),
  quoteId: idField.optional(),
  orderId: idField.optional(),
  issuedFrom: dateField.optional(),
  issuedTo: dateField.optional(),
  paidFrom: dateField.optional(),
  paidTo: dateField.optional(),
});

export const invoiceFiltersSchema = invoiceListQuerySchema.omit({ limit: true, cursor: true });

export type InvoiceLine = z.infer<typeof invoiceLineSchema>;
export type InvoiceListItem = z.infer<typeof invoiceListItemSchema>;
export type Invoice = z.infer<typeof invoiceSchema>;
export type InvoiceSums = z.infer<typeof invoiceSumsSchema>;
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;
export type InvoiceEvent = z.infer<typeof invoiceEventSchema>;
export type InvoiceSchedule = z.infer<typeof scheduleInvoiceSchema>;
export type InvoiceListQuery = z.infer<typeof invoiceListQuerySchema>;
export type InvoiceFilters = z.infer<typeof invoiceFiltersSchema>;

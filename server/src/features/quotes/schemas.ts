import { z } from 'zod';
import { buyerSchema, sellerSchema } from '../../documents/partySchemas.ts';
import { versionSchema } from '../../documents/version.ts';
import { CUSTOMER_RESPONSES, QUOTE_STATUSES } from '../../domain/quotes.ts';
import {
  booleanParameter,
  currencyField,
  dateField,
  exchangeRateField,
  idField,
  listQuerySchema,
  nameField,
  noteField,
} from '../../http/fields.ts';
import { mailStatusSchema, recipientEmailsField } from '../../mail/schemas.ts';
import { linesField, productLineSchema } from '../lines/schemas.ts';

export const quoteListItemSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    dealId: z.string(),
    dealTitle: z.string(),
    accountId: z.string(),
    accountName: z.string(),
    status: z.enum(QUOTE_STATUSES),
    revision: z.int().describe('Incremented by every edit. An approval must name it.'),
    customerResponse: z.enum(CUSTOMER_RESPONSES).nullable(),
    validUntil: z.string(),
    submitterId: z.string().nullable(),
    submitterName: z.string().nullable(),
    submittedAt: z.string().nullable(),
    currency: z.string(),
    rateToBase: z.string(),
    net: z.string(),
    vat: z.string(),
    total: z.string(),
    version: versionSchema,
  })
  .meta({ id: 'QuoteListItem' });

export const quoteSchema = quoteListItemSchema
  .extend({
    templateId: z.string().nullable(),
    templateName: z.string().nullable(),
    coverLetter: z.string(),
    createdAt: z.string(),
    approverId: z.string().nullable(),
    approverName: z.string().nullable(),
    reviewedAt: z.string().nullable(),
    comment: z.string().nullable().describe("The approver's. A rejection's stays until submit."),
    sentDate: z.string().nullable(),
    recipientEmails: z.array(z.string()),
    mailStatus: mailStatusSchema.nullable(),
    responderName: z.string().nullable(),
    responseComment: z.string().nullable(),
    respondedAt: z.string().nullable(),
    responseRecorderId: z.string().nullable().describe('Null when the customer used the link.'),
    responseRecorderName: z.string().nullable(),
    seller: sellerSchema,
    buyer: buyerSchema,
    lines: z.array(productLineSchema),
  })
  .meta({ id: 'Quote' });

export const quoteSummarySchema = z
  .object({
    pendingCount: z.int(),
    rejectedCount: z.int(),
    approvedCount: z.int(),
    openCount: z.int().describe('Sent quotes that the customer can still answer.'),
    openNet: z.string().describe('Their sum before VAT, in the base currency.'),
  })
  .meta({ id: 'QuoteSummary' });

export const quoteChangesSchema = z
  .strictObject({
    templateId: idField.nullable(),
    coverLetter: noteField,
    validUntil: dateField,
    currency: currencyField,
    rateToBase: exchangeRateField,
    lines: linesField.describe('Replaces all lines.'),
  })
  .partial();

export const newQuoteSchema = quoteChangesSchema.extend({
  id: idField.optional(),
  dealId: idField,
  templateId: idField
    .nullable()
    .optional()
    .describe('Supplies coverLetter, lines and validUntil where the request omits them.'),
});

export const approvalSchema = z.strictObject({
  revision: z.int().min(1),
  comment: noteField.optional(),
});

export const rejectionSchema = approvalSchema.extend({ comment: noteField.min(1) });

export const sendQuoteSchema = z.strictObject({
  recipientEmails: recipientEmailsField
    .optional()
    .describe("Empty marks the quote as sent without mail. Defaults to the account's address."),
});

export const quoteResponseSchema = z.strictObject({
  response: z.enum(CUSTOMER_RESPONSES),
  name: nameField.describe('The person who answered for the customer.'),
  comment: noteField.optional(),
});

export const quoteListQuerySchema = listQuerySchema.extend({
  status: z.enum(QUOTE_STATUSES).optional(),
  customerResponse: z.enum(CUSTOMER_RESPONSES).optional(),
  open: booleanParameter.optional().describe('Whether the customer can still answer the quote.'),
  dealId: idField.optional(),
  accountId: idField.optional(),
});

export type QuoteListItem = z.infer<typeof quoteListItemSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type QuoteHeader = Omit<Quote, 'lines'>;
export type QuoteSummary = z.infer<typeof quoteSummarySchema>;
export type QuoteChanges = z.infer<typeof quoteChangesSchema>;
export type NewQuote = z.infer<typeof newQuoteSchema>;
export type QuoteReview = z.infer<typeof approvalSchema>;
export type QuoteResponse = z.infer<typeof quoteResponseSchema>;
export type QuoteListQuery = z.infer<typeof quoteListQuerySchema>;

import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../../domain/limits.ts';
import { TIME_GROUPINGS } from '../../domain/timeLines.ts';
import { VAT_EXEMPTION_REASONS } from '../../domain/totals.ts';
import { currencyField, dateField, idField } from '../../http/fields.ts';

const unratedTimeEntrySchema = z
  .object({
    id: z.string(),
    workDate: z.string(),
    minutes: z.int(),
    note: z.string(),
    projectId: z.string(),
    projectName: z.string(),
    taskId: z.string().nullable(),
    taskTitle: z.string().nullable(),
    memberId: z.string(),
    memberName: z.string(),
  })
  .meta({ id: 'UnratedTimeEntry' });

const billableTimeEntrySchema = unratedTimeEntrySchema
  .extend({ billRate: z.string() })
  .meta({ id: 'BillableTimeEntry' });

const proposedLineSchema = z
  .object({
    description: z.string(),
    qty: z.string(),
    unit: z.literal('hour'),
    unitPrice: z.string(),
    vatPct: z.string(),
    net: z.string(),
    minutes: z.int(),
    projectId: z.string(),
    timeEntryIds: z.array(z.string()),
  })
  .meta({ id: 'ProposedLine' });

const billableSplitSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['bill', 'expense']),
    supplier: z.string(),
    description: z.string(),
    date: z.string(),
    projectId: z.string(),
    projectName: z.string(),
    net: z.string().describe("Before VAT, in the bill's currency."),
    currency: z.string(),
    rateToBase: z.string(),
  })
  .meta({ id: 'BillableSplit' });

const openFixedPriceSchema = z
  .object({
    projectId: z.string(),
    projectName: z.string(),
    currency: z.string(),
    fixedPrice: z.string(),
    remainder: z.string().describe('The part that is on no invoice or draft.'),
  })
  .meta({ id: 'OpenFixedPrice' });

export const readyAccountSchema = z
  .object({
    accountId: z.string(),
    accountName: z.string(),
    currency: z.string(),
    oldestDate: z.string(),
    minutes: z.int(),
    splitCount: z.int(),
    net: z.string().describe("Splits in another currency are converted at the project's rate."),
    baseNet: z.string().describe("In the base currency, at the projects' rates."),
  })
  .meta({ id: 'ReadyAccount' });

export const readyAccountQuerySchema = z.strictObject({ until: dateField.optional() });

export const invoiceBatchSchema = z.strictObject({
  targets: z
    .array(z.strictObject({ accountId: idField, currency: currencyField }))
    .min(1)
    .max(MAX_PAGE_SIZE),
  until: dateField.optional(),
  groupBy: z.enum(TIME_GROUPINGS).optional(),
});

export const uninvoicedWorkSchema = z
  .object({
    accountId: z.string(),
    currency: z.string(),
    rateToBase: z.string().nullable().describe('Null when the invoice needs a manual rate.'),
    vatPct: z.string(),
    vatExemptionReason: z.enum(VAT_EXEMPTION_REASONS).nullable(),
    timeEntries: z.array(billableTimeEntrySchema),
    unratedTimeEntries: z
      .array(unratedTimeEntrySchema)
      .describe('Entries without a bill rate. No invoice takes them until they have one.'),
    splits: z.array(billableSplitSchema),
    fixedPrices: z.array(openFixedPriceSchema).describe('Billed on request; not in the totals.'),
    otherCurrencies: z.array(z.string()).describe('Work in these needs an invoice of its own.'),
    lines: z.array(proposedLineSchema).describe('The time lines. Each split adds one more.'),
    net: z.string(),
    vat: z.string(),
    total: z.string(),
  })
  .meta({ id: 'UninvoicedWork' });

export const uninvoicedWorkQuerySchema = z.strictObject({
  accountId: idField.optional().describe("Defaults to the project's account."),
  projectId: idField.optional(),
  currency: currencyField.optional().describe("Defaults to the project's, else the account's."),
  until: dateField.optional(),
  groupBy: z.enum(TIME_GROUPINGS).optional(),
});

export const nonBillableWorkSchema = z.strictObject({
  timeEntryIds: z.array(idField).default([]),
  splitIds: z.array(idField).default([]),
});

export type UnratedTimeEntry = z.infer<typeof unratedTimeEntrySchema>;
export type ReadyAccount = z.infer<typeof readyAccountSchema>;
export type InvoiceBatch = z.infer<typeof invoiceBatchSchema>;
export type NonBillableWork = z.infer<typeof nonBillableWorkSchema>;
export type UninvoicedWork = z.infer<typeof uninvoicedWorkSchema>;
export type UninvoicedWorkQuery = z.infer<typeof uninvoicedWorkQuerySchema>;

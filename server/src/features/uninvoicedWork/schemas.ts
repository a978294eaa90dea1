import { z } from 'zod';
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

export const uninvoicedWorkSchema = z
  .object({
    accountId: z.string(),
    currency: z.string(),
    vatPct: z.string(),
    vatExemptionReason: z.enum(VAT_EXEMPTION_REASONS).nullable(),
    timeEntries: z.array(billableTimeEntrySchema),
    unratedTimeEntries: z
      .array(unratedTimeEntrySchema)
      .describe('Entries without a bill rate. No invoice takes them until they have one.'),
    otherCurrencies: z.array(z.string()).describe('Work in these needs an invoice of its own.'),
    lines: z.array(proposedLineSchema),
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

export const nonBillableWorkSchema = z.strictObject({ timeEntryIds: z.array(idField).min(1) });

export type UnratedTimeEntry = z.infer<typeof unratedTimeEntrySchema>;
export type UninvoicedWork = z.infer<typeof uninvoicedWorkSchema>;
export type UninvoicedWorkQuery = z.infer<typeof uninvoicedWorkQuerySchema>;

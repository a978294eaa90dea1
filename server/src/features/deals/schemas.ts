import { z } from 'zod';
import { ACTIVITY_TYPES } from '../../domain/activities.ts';
import {
  amountField,
  booleanParameter,
  currencyField,
  dateField,
  exchangeRateField,
  idField,
  listQuerySchema,
  monthField,
  nameField,
  noteField,
} from '../../http/fields.ts';

const dealStatusSchema = z.enum(['open', 'won', 'lost']);

export const dealSchema = z
  .object({
    id: z.string(),
    accountId: z.string(),
    accountName: z.string(),
    pipelineId: z.string(),
    stageId: z.string(),
    stageName: z.string(),
    order: z.number(),
    ownerId: z.string(),
    ownerName: z.string(),
    title: z.string(),
    note: z.string(),
    value: z.string(),
    currency: z.string(),
    rateToBase: z.string(),
    isLead: z.boolean(),
    status: dealStatusSchema,
    lostReason: z.string().nullable(),
    expectedClose: z.string().nullable(),
    closedDate: z.string().nullable(),
    projectId: z.string().nullable(),
    updatedAt: z.string().nullable(),
    updatedById: z.string().nullable(),
    updatedByName: z.string().nullable(),
    nextActivityType: z.enum(ACTIVITY_TYPES).nullable(),
    nextActivityDueAt: z.string().nullable(),
  })
  .meta({ id: 'Deal' });

const dealEventSchema = z
  .object({
    id: z.int(),
    type: z.enum(['created', 'moved', 'qualified', 'unqualified', 'won', 'lost', 'reopened']),
    stageName: z.string(),
    lostReason: z.string().nullable(),
    memberName: z.string(),
    createdAt: z.string(),
  })
  .meta({ id: 'DealEvent' });

export const dealHistorySchema = z.object({ items: z.array(dealEventSchema) });

const dealTotalsSchema = z.object({
  dealCount: z.int(),
  leadCount: z.int(),
  total: z.string().describe('Sum of the deals in the base currency, without leads.'),
  value: z.string().describe("The total weighted by each stage's probability."),
});

export const pipelineSummarySchema = dealTotalsSchema
  .extend({
    stages: z.array(
      dealTotalsSchema.extend({
        id: z.string(),
        pipelineId: z.string(),
        pipelineName: z.string(),
        name: z.string(),
        probability: z.int(),
      }),
    ),
  })
  .meta({ id: 'PipelineSummary' });

export const dealChangesSchema = z
  .strictObject({
    accountId: idField,
    pipelineId: idField,
    stageId: idField,
    ownerId: idField,
    title: nameField,
    note: noteField,
    value: amountField,
    currency: currencyField,
    rateToBase: exchangeRateField,
    isLead: z.boolean(),
    expectedClose: dateField.nullable(),
  })
  .partial();

export const newDealSchema = dealChangesSchema.extend({
  id: idField.optional(),
  accountId: idField,
  stageId: idField,
  title: nameField,
});

export const dealMoveSchema = z.strictObject({ stageId: idField, beforeId: idField.nullish() });

export const dealLossSchema = z.strictObject({ lostReason: noteField.min(1) });

export const dealConversionSchema = z.strictObject({
  name: nameField.optional().describe("Defaults to the deal's title."),
  billingType: z.enum(['hourly', 'fixed', 'retainer']).optional(),
  billRate: amountField
    .nullable()
    .optional()
    .describe("Per hour, in the deal's currency. Without it each member's own rate applies."),
});

export const dealFilterSchema = z.strictObject({
  pipelineId: idField.optional(),
  ownerId: idField.optional(),
  status: dealStatusSchema.optional(),
  closedMonth: monthField.optional().describe('The month in which the deal was won or lost.'),
});

export const dealListQuerySchema = listQuerySchema.extend({
  ...dealFilterSchema.shape,
  accountId: idField.optional(),
  stageId: idField.optional(),
  isLead: booleanParameter.optional(),
});

export type Deal = z.infer<typeof dealSchema>;
export type DealEvent = z.infer<typeof dealEventSchema>;
export type PipelineSummary = z.infer<typeof pipelineSummarySchema>;
export type DealChanges = z.infer<typeof dealChangesSchema>;
export type NewDeal = z.infer<typeof newDealSchema>;
export type DealMove = z.infer<typeof dealMoveSchema>;
export type DealConversion = z.infer<typeof dealConversionSchema>;
export type DealFilter = z.infer<typeof dealFilterSchema>;
export type DealListQuery = z.infer<typeof dealListQuerySchema>;

/** The columns that a write sets. */
export type DealRecord = Omit<
  Deal,
  `${string}Name` | `updated${string}` | `nextActivity${string}` | 'pipelineId'
>;

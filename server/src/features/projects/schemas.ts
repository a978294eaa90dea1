import { z } from 'zod';
import { BILLING_TYPES, PROJECT_STATUSES } from '../../domain/projects.ts';
import {
  amountField,
  currencyField,
  dateField,
  exchangeRateField,
  hoursField,
  idField,
  listQuerySchema,
  nameField,
  noteField,
} from '../../http/fields.ts';

const MAX_TEAM_SIZE = 1000;

export const projectSchema = z
  .object({
    id: z.string(),
    accountId: z.string().nullable(),
    accountName: z.string().nullable(),
    pipelineId: z.string(),
    stageId: z.string(),
    stageName: z.string(),
    order: z.number(),
    name: z.string(),
    requirements: z.string(),
    billingType: z.enum(BILLING_TYPES),
    currency: z.string(),
    rateToBase: z.string(),
    billRate: z.string().nullable().optional(),
    fixedPrice: z.string().nullable().optional(),
    budgetHours: z.string().nullable(),
    budgetCost: z.string().nullable().optional(),
    start: z.string().nullable(),
    end: z.string().nullable(),
    status: z.enum(PROJECT_STATUSES),
    team: z.array(z.object({ id: z.string(), name: z.string(), jobTitle: z.string().nullable() })),
    trackedMinutes: z.int(),
    taskCount: z.int(),
    doneTaskCount: z.int(),
  })
  .meta({ id: 'Project' });

export const projectUsageSchema = z
  .object({ taskCount: z.int(), hasInvoices: z.boolean(), isDeletable: z.boolean() })
  .meta({ id: 'ProjectUsage' });

export const projectChangesSchema = z
  .strictObject({
    accountId: idField.nullable(),
    pipelineId: idField,
    stageId: idField,
    name: nameField,
    requirements: noteField,
    billingType: z.enum(BILLING_TYPES),
    currency: currencyField,
    rateToBase: exchangeRateField,
    billRate: amountField.nullable(),
    fixedPrice: amountField.nullable(),
    budgetHours: hoursField.nullable(),
    budgetCost: amountField.nullable(),
    start: dateField.nullable(),
    end: dateField.nullable(),
    status: z.enum(PROJECT_STATUSES),
    memberIds: z.array(idField).max(MAX_TEAM_SIZE),
  })
  .partial();

export const newProjectSchema = projectChangesSchema.extend({
  id: idField.optional(),
  name: nameField,
});

export const projectMoveSchema = z.strictObject({
  stageId: idField,
  beforeId: idField.nullish(),
});

export const projectListQuerySchema = listQuerySchema.extend({
  status: z.enum(PROJECT_STATUSES).optional().describe('Without it, all but archived projects.'),
  accountId: idField.optional(),
  pipelineId: idField.optional(),
  stageId: idField.optional(),
  memberId: idField.optional(),
  billingType: z.enum(BILLING_TYPES).optional(),
});

export const boardColumnSchema = z
  .object({
    id: z.string(),
    projectId: z.string(),
    name: z.string(),
    order: z.int(),
    marksDone: z.boolean(),
  })
  .meta({ id: 'BoardColumn' });

export type Project = z.infer<typeof projectSchema>;
export type ProjectUsage = z.infer<typeof projectUsageSchema>;
export type ProjectChanges = z.infer<typeof projectChangesSchema>;
export type NewProject = z.infer<typeof newProjectSchema>;
export type ProjectMove = z.infer<typeof projectMoveSchema>;
export type ProjectListQuery = z.infer<typeof projectListQuerySchema>;
export type BoardColumn = z.infer<typeof boardColumnSchema>;

/** The stored columns, including those that the caller's role may not read. Never a response. */
export type ProjectRecord = Required<
  Omit<
    Project,
    | 'accountName'
    | 'pipelineId'
    | 'stageName'
    | 'team'
    | 'trackedMinutes'
    | 'taskCount'
    | 'doneTaskCount'
  >
>;

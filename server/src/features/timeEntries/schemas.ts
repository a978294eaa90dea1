import { z } from 'zod';
import { MAX_BULK_PAGE_SIZE } from '../../domain/limits.ts';
import {
  booleanParameter,
  dateField,
  idField,
  instantField,
  listQuerySchema,
  noteField,
} from '../../http/fields.ts';
import { timeOffSchema } from '../timeOff/schemas.ts';

const DEFAULT_PAGE_SIZE = 50;

export const timeEntrySchema = z
  .object({
    id: z.string(),
    memberId: z.string(),
    memberName: z.string(),
    projectId: z.string(),
    projectName: z.string(),
    accountId: z.string().nullable(),
    accountName: z.string().nullable(),
    taskId: z.string().nullable(),
    taskTitle: z.string().nullable(),
    start: z.string(),
    end: z.string().nullable().describe('Null while the timer runs.'),
    workDate: z.string(),
    minutes: z.int(),
    billable: z.boolean(),
    note: z.string(),
    invoiceId: z.string().nullable().describe('An entry on an invoice is locked.'),
    isInvoicedExternally: z
      .boolean()
      .optional()
      .describe('Imported time that another system invoiced.'),
    currency: z.string().describe("The project's currency, which billRate is in."),
    billRate: z.string().nullable().optional(),
    hourlyCost: z.string().nullable().optional(),
  })
  .meta({ id: 'TimeEntry' });

export const timerSchema = z
  .object({
    runningEntry: z.union([timeEntrySchema, z.null()]),
    lastEntry: z.union([timeEntrySchema, z.null()]),
  })
  .meta({ id: 'Timer' });

const timeTotalsSchema = z.object({
  minutes: z.int(),
  billableMinutes: z.int(),
  billableValue: z.string().optional().describe('In the base currency.'),
});

const timeSummaryGroupSchema = timeTotalsSchema
  .extend({
    key: z.string().nullable().describe('A date or an id. Null for time without a task.'),
    name: z.string().nullable(),
  })
  .meta({ id: 'TimeSummaryGroup' });

export const timeSummarySchema = timeTotalsSchema
  .extend({ groups: z.array(timeSummaryGroupSchema) })
  .meta({ id: 'TimeSummary' });

export const repriceResultSchema = z
  .object({ updatedCount: z.int() })
  .meta({ id: 'RepriceResult' });

export const timeEntryChangesSchema = z
  .strictObject({
    projectId: idField,
    taskId: idField.nullable(),
    start: instantField,
    end: instantField,
    billable: z.boolean(),
    note: noteField,
    confirmLongEntry: z.boolean(),
  })
  .partial();

export const newTimeEntrySchema = timeEntryChangesSchema.extend({
  id: idField.optional(),
  memberId: idField.optional(),
  projectId: idField,
  start: instantField,
  end: instantField,
});

export const timerStartSchema = newTimeEntrySchema.omit({ memberId: true, end: true });

export const timerStopSchema = z.strictObject({
  id: idField,
  end: instantField,
  confirmLongEntry: z.boolean().optional(),
});

export const repriceRequestSchema = z.strictObject({
  memberId: idField.optional(),
  projectId: idField.optional(),
  from: dateField,
});

const timeEntryFilterSchema = z
  .strictObject({
    memberId: idField,
    projectId: idField,
    taskId: idField,
    accountId: idField,
    invoiceId: idField,
    from: dateField,
    to: dateField,
    billable: booleanParameter,
    uninvoiced: booleanParameter,
    running: booleanParameter,
    search: listQuerySchema.shape.search,
  })
  .partial();

export const timeEntryListQuerySchema = listQuerySchema.extend({
  ...timeEntryFilterSchema.shape,
  limit: z.coerce.number().int().min(1).max(MAX_BULK_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const timeSummaryQuerySchema = timeEntryFilterSchema.extend({
  groupBy: z.enum(['day', 'project', 'member', 'task']).default('project'),
});

export const timesheetSchema = z
  .object({
    id: z.string().describe("The member's id."),
    name: z.string(),
    hoursPerDay: z.string(),
    timeOff: z.array(timeOffSchema),
    days: z.array(z.object({ date: z.string(), minutes: z.int() })),
  })
  .meta({ id: 'Timesheet' });

export const timesheetQuerySchema = listQuerySchema.extend({
  ...timeEntryFilterSchema.pick({ memberId: true, projectId: true, billable: true }).shape,
  week: dateField.describe('Any date of the week.'),
});

export type Timesheet = z.infer<typeof timesheetSchema>;
export type TimesheetQuery = z.infer<typeof timesheetQuerySchema>;
export type TimeEntry = z.infer<typeof timeEntrySchema>;
export type Timer = z.infer<typeof timerSchema>;
export type TimeSummary = z.infer<typeof timeSummarySchema>;
export type TimeEntryChanges = z.infer<typeof timeEntryChangesSchema>;
export type NewTimeEntry = z.infer<typeof newTimeEntrySchema>;
export type TimerStart = z.infer<typeof timerStartSchema>;
export type TimerStop = z.infer<typeof timerStopSchema>;
export type RepriceRequest = z.infer<typeof repriceRequestSchema>;
export type TimeEntryFilter = z.infer<typeof timeEntryFilterSchema>;
export type TimeEntryListQuery = z.infer<typeof timeEntryListQuerySchema>;
export type TimeSummaryQuery = z.infer<typeof timeSummaryQuerySchema>;

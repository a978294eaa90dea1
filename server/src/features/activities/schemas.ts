import { z } from 'zod';
import { ACTIVITY_TYPES } from '../../domain/activities.ts';
import {
  booleanParameter,
  idField,
  instantField,
  listQuerySchema,
  noteField,
  shortTextField,
} from '../../http/fields.ts';

export const activitySchema = z
  .object({
    id: z.string(),
    type: z.enum(ACTIVITY_TYPES),
    title: z.string(),
    note: z.string(),
    dueAt: z.string(),
    done: z.boolean(),
    ownerId: z.string(),
    ownerName: z.string(),
    dealId: z.string().nullable(),
    dealTitle: z.string().nullable().optional().describe('Needs the permission sales:read.'),
    accountId: z.string().nullable().describe("With a deal, the deal's account."),
    accountName: z.string().nullable(),
  })
  .meta({ id: 'Activity' });

export const activityChangesSchema = z
  .strictObject({
    type: z.enum(ACTIVITY_TYPES),
    title: shortTextField,
    note: noteField,
    dueAt: instantField,
    done: z.boolean(),
    ownerId: idField,
    dealId: idField.nullable(),
    accountId: idField.nullable(),
  })
  .partial();

export const newActivitySchema = activityChangesSchema.extend({
  id: idField.optional(),
  type: z.enum(ACTIVITY_TYPES),
});

export const activityListQuerySchema = listQuerySchema.extend({
  ownerId: idField.optional(),
  dealId: idField.optional(),
  accountId: idField.optional(),
  type: z.enum(ACTIVITY_TYPES).optional(),
  done: booleanParameter.optional(),
  dueFrom: instantField.optional(),
  dueBefore: instantField.optional(),
  sort: z
    .enum(['dueAt', 'openFirst'])
    .default('dueAt')
    .describe('openFirst lists open activities from the earliest, then done ones from the latest.'),
});

export type Activity = z.infer<typeof activitySchema>;
export type ActivityChanges = z.infer<typeof activityChangesSchema>;
export type NewActivity = z.infer<typeof newActivitySchema>;
export type ActivityListQuery = z.infer<typeof activityListQuerySchema>;
export type ActivityRecord = Omit<Activity, 'ownerName' | 'dealTitle' | 'accountName'>;

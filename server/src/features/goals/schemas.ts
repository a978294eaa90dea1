import { z } from 'zod';
import { GOAL_METRICS } from '../../domain/goals.ts';
import { amountField, idField, listQuerySchema, monthField } from '../../http/fields.ts';

export const goalSchema = z
  .object({
    id: z.string(),
    memberId: z.string(),
    memberName: z.string(),
    period: z.string(),
    metric: z.enum(GOAL_METRICS),
    targetValue: z.string().describe('An amount in the base currency, or a number of deals.'),
    achievedValue: z.string().describe('What the member won in the month, in the same unit.'),
    prospectValue: z.string().describe("What the goal's prospects would add, in the same unit."),
  })
  .meta({ id: 'Goal' });

export const prospectSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    accountName: z.string(),
    stageName: z.string(),
    probability: z.number(),
    expectedClose: z.string().nullable(),
    baseValue: z.string(),
  })
  .meta({ id: 'GoalProspect' });

export const newGoalSchema = z.strictObject({
  memberId: idField,
  period: monthField,
  metric: z.enum(GOAL_METRICS),
  targetValue: amountField,
});

export const goalChangesSchema = newGoalSchema.partial();

export const goalCopySchema = z.strictObject({ fromPeriod: monthField, toPeriod: monthField });

export const goalCopyResultSchema = z.object({ createdCount: z.int() });

export const prospectListQuerySchema = listQuerySchema.omit({ search: true });

export const goalListQuerySchema = listQuerySchema.omit({ search: true }).extend({
  period: monthField.optional(),
  memberId: idField.optional(),
  metric: z.enum(GOAL_METRICS).optional(),
});

export type Goal = z.infer<typeof goalSchema>;
export type Prospect = z.infer<typeof prospectSchema>;
export type NewGoal = z.infer<typeof newGoalSchema>;
export type GoalChanges = z.infer<typeof goalChangesSchema>;
export type GoalCopy = z.infer<typeof goalCopySchema>;
export type GoalListQuery = z.infer<typeof goalListQuerySchema>;

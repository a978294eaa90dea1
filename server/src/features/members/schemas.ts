import { z } from 'zod';
import { MAX_HOURS_PER_DAY } from '../../domain/workspace.ts';
import { ROLES } from '../../domain/permissions.ts';
import {
  amountField,
  booleanParameter,
  hoursField,
  idField,
  listQuerySchema,
  nameField,
  shortTextField,
} from '../../http/fields.ts';

export const memberSchema = z
  .object({
    id: z.string(),
    workspaceId: z.string(),
    userId: z.string().nullable(),
    name: z.string(),
    email: z.string().nullable(),
    role: z.enum(ROLES),
    jobTitle: z.string().nullable(),
    hoursPerDay: z.string(),
    active: z.boolean(),
    billRate: z.string().nullable().optional(),
    hourlyCost: z.string().nullable().optional(),
  })
  .meta({ id: 'Member' });

export const memberListQuerySchema = listQuerySchema.extend({
  active: booleanParameter.optional(),
  role: z.enum(ROLES).optional(),
});

export const profileChangesSchema = z
  .strictObject({ name: nameField, jobTitle: shortTextField.nullable() })
  .partial();

export const memberChangesSchema = profileChangesSchema
  .extend({
    role: z.enum(ROLES),
    billRate: amountField.nullable(),
    hourlyCost: amountField.nullable(),
    hoursPerDay: hoursField.refine(
      hours => Number(hours) <= MAX_HOURS_PER_DAY,
      `Expected at most ${MAX_HOURS_PER_DAY}.`,
    ),
    active: z.boolean(),
    reassignToId: idField.meta({
      description: 'With `active: false`, the member who takes over the open work.',
    }),
  })
  .partial();

export const openWorkSchema = z
  .object({ dealCount: z.int(), taskCount: z.int() })
  .meta({ id: 'OpenWork' });

export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type MemberChanges = z.infer<typeof memberChangesSchema>;
export type OpenWork = z.infer<typeof openWorkSchema>;
export type Member = z.infer<typeof memberSchema>;
export type MemberListQuery = z.infer<typeof memberListQuerySchema>;

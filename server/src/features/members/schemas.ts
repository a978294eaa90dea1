import { z } from 'zod';
import { ROLES } from '../../domain/permissions.ts';
import { booleanParameter, listQuerySchema } from '../../http/fields.ts';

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

export type Member = z.infer<typeof memberSchema>;
export type MemberListQuery = z.infer<typeof memberListQuerySchema>;

import { z } from 'zod';
import { ROLES } from '../../domain/permissions.ts';
import { idField, listQuerySchema, nameField } from '../../http/fields.ts';

export const apiKeySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    role: z.enum(ROLES),
    memberId: z.string(),
    memberName: z.string(),
    createdAt: z.string(),
    lastUsedAt: z.string().nullable(),
  })
  .meta({ id: 'ApiKey' });
export type ApiKey = z.output<typeof apiKeySchema>;

export const createdApiKeySchema = apiKeySchema
  .extend({ token: z.string() })
  .meta({ id: 'CreatedApiKey' });
export type CreatedApiKey = z.output<typeof createdApiKeySchema>;

export const newApiKeySchema = z.strictObject({
  id: idField.optional(),
  name: nameField,
  role: z.enum(ROLES),
});
export type NewApiKey = z.output<typeof newApiKeySchema>;

export const apiKeyListQuerySchema = listQuerySchema.omit({ search: true });

import { z } from 'zod';
import { INTEGRATION_CATEGORIES } from '../../domain/integrations.ts';
import { booleanParameter, idField, listQuerySchema, nameField } from '../../http/fields.ts';
import { EVENT_TYPES } from './eventTypes.ts';

const MAX_URL_LENGTH = 2000;

const bodyFormatSchema = z.enum(['event', 'text', 'discord', 'adaptiveCard']);
export type BodyFormat = z.output<typeof bodyFormatSchema>;

/** Omits the destination URL, which is a credential in most apps. */
export const integrationSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    category: z.enum(INTEGRATION_CATEGORIES),
    reach: z.enum(['direct', 'automation']),
    format: bodyFormatSchema,
    enabled: z.boolean(),
    isConnected: z.boolean(),
    isFailing: z.boolean(),
    eventTypes: z.array(z.string()).nullable(),
    lastSync: z.string().nullable(),
  })
  .meta({ id: 'Integration' });
export type Integration = z.output<typeof integrationSchema>;

export const credentialsSchema = z
  .object({ destinationUrl: z.string().nullable(), signingSecret: z.string() })
  .meta({ id: 'IntegrationCredentials' });
export type Credentials = z.output<typeof credentialsSchema>;

export const integrationChangesSchema = z
  .strictObject({
    enabled: z.boolean(),
    destinationUrl: z
      .url({ protocol: /^https?$/, normalize: true })
      .max(MAX_URL_LENGTH)
      .nullable(),
    eventTypes: z
      .array(z.enum(EVENT_TYPES))
      .min(1)
      .max(EVENT_TYPES.length)
      .nullable()
      .describe('null subscribes to every event type.'),
    format: bodyFormatSchema,
  })
  .partial();
export type IntegrationChanges = z.output<typeof integrationChangesSchema>;

export const newIntegrationSchema = integrationChangesSchema.extend({
  id: idField.optional(),
  name: nameField,
});
export type NewIntegration = z.output<typeof newIntegrationSchema>;

export const integrationListQuerySchema = listQuerySchema.extend({
  limit: listQuerySchema.shape.limit.unwrap().default(100),
  category: z.enum(INTEGRATION_CATEGORIES).optional(),
  enabled: booleanParameter.optional(),
});
export type IntegrationListQuery = z.output<typeof integrationListQuerySchema>;

export const deliverySchema = z
  .object({
    id: z.string(),
    integrationId: z.string(),
    eventType: z.string(),
    data: z.record(z.string(), z.unknown()),
    status: z.enum(['pending', 'delivered', 'failed', 'cancelled']),
    attemptCount: z.int(),
    attemptedAt: z.string().nullable(),
    responseStatus: z.int().nullable(),
    errorCode: z.string().nullable(),
    nextAttemptAt: z.string().nullable(),
    createdAt: z.string(),
  })
  .meta({ id: 'IntegrationDelivery' });
export type Delivery = z.output<typeof deliverySchema>;

export const deliveryListQuerySchema = listQuerySchema.omit({ search: true });

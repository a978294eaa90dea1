import { z } from 'zod';
import { convertToCamelCase } from '../../database/queryRunner.ts';
import { MAX_BULK_PAGE_SIZE } from '../../domain/limits.ts';
import type { SyncSource } from '../../feature.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getSyncPage } from './service.ts';

const syncQuerySchema = z.strictObject({
  since: z
    .string()
    .regex(/^([0-9a-f]+\.\d{1,15})?$/, 'Expected the cursor of an earlier response.')
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_BULK_PAGE_SIZE).default(1000),
});

export function createSyncRoutes(sources: SyncSource[]): Route[] {
  const rowSchemasByTable = Object.fromEntries(
    sources.map(source => [convertToCamelCase(source.table), z.array(source.schema).optional()]),
  );
  const syncPageSchema = z
    .object({
      cursor: z.string(),
      hasMore: z.boolean(),
      changedRows: z.object(rowSchemasByTable),
      deletedIds: z.record(z.string(), z.array(z.string())),
    })
    .meta({ id: 'SyncPage' });

  return [
    defineRoute({
      operationId: 'getSyncPage',
      summary: 'Rows that changed after a cursor',
      method: 'get',
      path: '/sync',
      permission: 'workspace:use',
      query: syncQuerySchema,
      response: syncPageSchema,
      handler: ({ transaction, query }) => getSyncPage(transaction, sources, query),
    }),
  ];
}

import { z } from 'zod';
import { runReadTransaction } from '../../database/transaction.ts';
import type { FileOwner } from '../../feature.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineManualRoute, type Route } from '../../http/route.ts';
import { fileField } from '../../http/upload.ts';
import { getReadableFile } from './queries.ts';
import { fileSchema } from './schemas.ts';
import { sendFile, uploadFile } from './service.ts';

export function createFileRoutes(owners: FileOwner[]): Route[] {
  return [
    defineManualRoute({
      operationId: 'uploadFile',
      summary: 'Upload a file, to attach to a record by its id',
      method: 'post',
      path: '/files',
      permission: 'workspace:use',
      multipartBody: z.object({ file: fileField }),
      response: fileSchema,
      status: 201,
      handler: ({ dependencies, actor, request, response }) =>
        uploadFile(dependencies, actor, request, response),
    }),
    defineManualRoute({
      operationId: 'downloadFile',
      summary: 'Download a file of a record that the caller may read',
      method: 'get',
      path: '/files/{id}',
      permission: 'workspace:use',
      params: idParamsSchema,
      contentType: 'application/octet-stream',
      handler: async ({ dependencies, actor, params, response }) => {
        const file = await runReadTransaction(dependencies, actor, transaction =>
          getReadableFile(transaction, params.id, owners),
        );
        await sendFile(dependencies.fileStorage, file, response);
      },
    }),
  ];
}

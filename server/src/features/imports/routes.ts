import { MAX_IMPORT_BYTES } from '../../domain/limits.ts';
import { runIdempotently } from '../../http/idempotency.ts';
import { defineManualRoute } from '../../http/route.ts';
import { fileField, runWithTemporaryUpload } from '../../http/upload.ts';
import { parseInput } from '../../http/validation.ts';
import { runReadTransaction, runWriteTransaction } from '../../database/transaction.ts';
import { inspectImportFile } from './parsing/importFile.ts';
import { importOptionsSchema, importResultSchema } from './schemas.ts';
import { runImport } from './service.ts';

export const importRoute = defineManualRoute({
  operationId: 'importFile',
  summary: 'Preview or import a CSV file',
  method: 'post',
  path: '/imports',
  permission: 'settings:edit',
  multipartBody: importOptionsSchema.extend({ file: fileField }),
  response: importResultSchema,
  handler: ({ dependencies, actor, request, response }) =>
    runWithTemporaryUpload({ request, response, maxBytes: MAX_IMPORT_BYTES }, async filePath => {
      const options = parseInput(importOptionsSchema, request.body);
      // A malformed file is refused before the transaction, which holds the workspace lock.
      const file = await inspectImportFile(filePath, options, actor);
      if (options.dryRun) {
        return runReadTransaction(dependencies, actor, transaction =>
          runImport(transaction, file, options),
        );
      }
      return runWriteTransaction(dependencies, actor, transaction =>
        runIdempotently(transaction, request, () => runImport(transaction, file, options)),
      );
    }),
});

import { randomUUID } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import type { StorageEngine } from 'multer';
import { z } from 'zod';
import { runWriteTransaction, type MemberActor } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { MAX_FILE_BYTES } from '../../domain/limits.ts';
import { nameField } from '../../http/fields.ts';
import { runIdempotently } from '../../http/idempotency.ts';
import { receiveUpload } from '../../http/upload.ts';
import { parseInput } from '../../http/validation.ts';
import type { FileStorage } from '../../storage/fileStorage.ts';
import { insertFile } from './queries.ts';
import { fileSchema, type FileRow, type FileSummary } from './schemas.ts';

// Any other type is served as opaque bytes, so that an upload can never render as a page.
const PASSIVE_CONTENT_TYPE = /^(image\/(png|jpeg|gif|webp|heic)|application\/pdf)$/;

function createStorageEngine(fileStorage: FileStorage): StorageEngine {
  return {
    _handleFile(request, file, callback) {
      request.once('error', error => file.stream.destroy(error));
      fileStorage
        .write(file.stream)
        .then(({ storageKey, size }) => callback(null, { filename: storageKey, size }), callback);
    },
    _removeFile(_request, file, callback) {
      fileStorage.remove(file.filename).then(() => callback(null), callback);
    },
  };
}

export async function uploadFile(
  dependencies: Dependencies,
  actor: MemberActor,
  request: Request,
  response: Response,
): Promise<FileSummary> {
  const { fileStorage } = dependencies;
  const storageEngine = createStorageEngine(fileStorage);
  const upload = await receiveUpload(request, response, storageEngine, MAX_FILE_BYTES);

  let isInserted = false;
  try {
    const { name } = parseInput(z.object({ name: nameField }), { name: upload.originalname });
    const file: FileRow = {
      id: randomUUID(),
      name,
      size: upload.size,
      contentType: PASSIVE_CONTENT_TYPE.test(upload.mimetype)
        ? upload.mimetype
        : 'application/octet-stream',
      storageKey: upload.filename,
    };
    return await runWriteTransaction(dependencies, actor, transaction =>
      runIdempotently(transaction, request, async () => {
        await insertFile(transaction, file);
        isInserted = true;
        return fileSchema.parse(file);
      }),
    );
  } finally {
    if (!isInserted) {
      await fileStorage.remove(upload.filename);
    }
  }
}

export async function sendFile(
  fileStorage: FileStorage,
  file: FileRow,
  response: Response,
): Promise<void> {
  const content = await fileStorage.read(file.storageKey);
  response.attachment(file.name).type(file.contentType).set('Content-Length', String(file.size));
  await pipeline(content, response);
}

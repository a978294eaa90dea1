import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Request, Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { ApiError, InvalidFieldError } from '../errors.ts';

/** Documents the `file` field of a multipart body. */
export const fileField = z.string().meta({ format: 'binary' });

/** Receives the multipart field `file` into `storage`. Text fields arrive in `request.body`. */
export async function receiveUpload(
  request: Request,
  response: Response,
  storage: multer.StorageEngine,
  maxBytes: number,
): Promise<Express.Multer.File> {
  const parseMultipartBody = multer({
    storage,
    limits: { fileSize: maxBytes, fields: 20 },
    defParamCharset: 'utf8',
  }).single('file');
  const error = await new Promise<unknown>(resolve => {
    void parseMultipartBody(request, response, resolve);
  });

  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError('too_large', `The uploaded file exceeds ${maxBytes} bytes.`);
  }
  const isStorageFailure = error instanceof Error && 'syscall' in error;
  if (isStorageFailure) {
    throw new ApiError('unavailable', `File storage failed in ${String(error.syscall)}().`, [], {
      cause: error,
    });
  }
  if (error || !request.file) {
    throw new InvalidFieldError('file', 'Expected multipart/form-data with one field "file".');
  }
  return request.file;
}

/** Keeps the multipart field `file` in a private temporary directory while `callback` runs. */
export async function runWithTemporaryUpload<Result>(
  { request, response, maxBytes }: { request: Request; response: Response; maxBytes: number },
  callback: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'millrace-upload-'));
  try {
    const storage = multer.diskStorage({ destination: directory });
    const upload = await receiveUpload(request, response, storage, maxBytes);
    return await callback(upload.path);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

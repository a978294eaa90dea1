import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import { convertDatabaseError, isConnectionError } from '../database/databaseErrors.ts';
import { HTTP_STATUS_BY_ERROR_CODE } from '../domain/errorCodes.ts';
import { MAX_JSON_BODY_BYTES } from '../domain/limits.ts';
import { ApiError, InvalidFieldError } from '../errors.ts';

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE)),
    detail: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Problem' });

// Express and its body parser throw errors of this shape.
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof pg.DatabaseError) {
    return convertDatabaseError(error);
  }
  if (isConnectionError(error)) {
    return new ApiError('unavailable', 'The database is not reachable.');
  }
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) {
    return new ApiError('too_large', `The request body exceeds ${MAX_JSON_BODY_BYTES} bytes.`);
  }
  return (
    clientError && new InvalidFieldError('body', 'Expected well-formed JSON and URL encoding.')
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const hasClientDisconnected = response.destroyed && response.headersSent;
    if (hasClientDisconnected) {
      return;
    }
    const apiError = convertError(error) ?? new ApiError('internal_error', 'Unexpected error.');
    const status = HTTP_STATUS_BY_ERROR_CODE[apiError.code];
    if (status >= 500) {
      logger.error({ err: error }, 'Request failed.');
    }
    if (response.headersSent) {
      next(error);
      return;
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({
        title: STATUS_CODES[status],
        status,
        code: apiError.code,
        detail: apiError.message,
        errors: apiError.fieldErrors.length > 0 ? apiError.fieldErrors : undefined,
      });
  };
}

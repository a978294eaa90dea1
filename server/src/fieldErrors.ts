import type { ErrorCode } from './domain/errorCodes.ts';
import { ApiError } from './errors.ts';

/** A refusal with `code` that names the request field which caused it. */
export function createFieldError(code: ErrorCode, field: string, message: string): ApiError {
  return new ApiError(code, `Invalid ${field}: ${message}`, [{ field, message }]);
}

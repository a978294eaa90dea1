import type { ErrorCode, FieldError } from './domain/errorCodes.ts';

/** A refusal that the client receives as problem details. `detail` must contain no secret. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail: string,
    readonly fieldErrors: FieldError[] = [],
    options?: ErrorOptions,
  ) {
    super(detail, options);
  }
}

export class InvalidFieldError extends ApiError {
  constructor(field: string, message: string) {
    super('invalid_input', `Invalid ${field}: ${message}`, [{ field, message }]);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string, id: string) {
    super('not_found', `${resourceName} ${id} does not exist.`);
  }
}

/** A refusal with `code` that names the request field which caused it. */
export function createFieldError(code: ErrorCode, field: string, message: string): ApiError {
  return new ApiError(code, `Invalid ${field}: ${message}`, [{ field, message }]);
}

/** Returns `row`, or throws a 404 when the lookup found none. */
export function requireRow<Row>(row: Row | undefined, resourceName: string, id: string): Row {
  if (row === undefined) {
    throw new NotFoundError(resourceName, id);
  }
  return row;
}

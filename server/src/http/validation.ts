import type { z } from 'zod';
import type { FieldError } from '../domain/errorCodes.ts';
import { ApiError } from '../errors.ts';

const MAX_REPORTED_ERROR_COUNT = 50;

function convertIssue(issue: z.core.$ZodIssue): FieldError[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map(key => ({
      field: [...issue.path, key].join('.'),
      message: 'Unknown field.',
    }));
  }
  return [{ field: issue.path.join('.') || 'body', message: issue.message }];
}

/** Parses request input, or throws a 400 that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fieldErrors = result.error.issues.flatMap(convertIssue).slice(0, MAX_REPORTED_ERROR_COUNT);
  const fieldNames = [...new Set(fieldErrors.map(error => error.field))].join(', ');
  throw new ApiError('invalid_input', `Invalid request fields: ${fieldNames}.`, fieldErrors);
}

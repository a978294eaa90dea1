import type { RowErrorCode } from '../../domain/imports.ts';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import type { ImportError } from './schemas.ts';

/** Refuses one row of a file. `expectation` completes the sentence "Expected …". */
export class RowError extends Error {
  readonly value: string;

  constructor(
    readonly code: RowErrorCode,
    readonly field: string,
    value: string,
    expectation: string,
  ) {
    const shortValue = value.slice(0, MAX_NAME_LENGTH);
    super(`Field ${field} is "${shortValue}"; expected ${expectation}.`);
    this.value = shortValue;
  }
}

/** Describes a `RowError`, and rethrows any other error. */
export function convertRowError(error: unknown, rowNumber: number): ImportError {
  if (!(error instanceof RowError)) {
    throw error;
  }
  const { field, code, value, message } = error;
  return { rowNumber, field, code, value, message };
}

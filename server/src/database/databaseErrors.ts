import type pg from 'pg';
import { ApiError, InvalidFieldError } from '../errors.ts';
import { convertToCamelCase } from './queryRunner.ts';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const DATA_EXCEPTION_CLASS = '22';
const OPERATOR_INTERVENTION_CLASS = '57';

const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'EHOSTUNREACH'];
// pg reports a lost connection and a pool timeout without an error code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const isSocketError = 'code' in error && SOCKET_ERROR_CODES.includes(String(error.code));
  return isSocketError || CONNECTION_ERROR_MESSAGE.test(error.message);
}

/** Reads the field from a default constraint name, `<table>_workspace_id_<column>_fkey`. */
function getConstraintField(constraint: string): string {
  const column = constraint.match(/_workspace_id_(\w+)_f?key$/)?.[1];
  return convertToCamelCase(column ?? 'id');
}

/** The refusal that a violated constraint stands for, or undefined for an unexpected error. */
export function convertDatabaseError(error: pg.DatabaseError): ApiError | undefined {
  const { code = '', table, constraint = '' } = error;
  const field = getConstraintField(constraint);

  // Only the message tells a missing parent row from a parent row that is still referenced.
  if (code === FOREIGN_KEY_VIOLATION && error.message.startsWith('update or delete')) {
    return new ApiError('record_in_use', `Rows of ${table} still reference the record.`);
  }
  if (code === FOREIGN_KEY_VIOLATION) {
    const message = 'No record has this id.';
    return new ApiError('not_found', `Invalid ${field}: ${message}`, [{ field, message }]);
  }
  if (code === UNIQUE_VIOLATION) {
    const message = `Another row of ${table} has this value.`;
    return new ApiError('already_exists', `Invalid ${field}: ${message}`, [{ field, message }]);
  }
  if (code.startsWith(DATA_EXCEPTION_CLASS)) {
    return new InvalidFieldError(
      'body',
      `A value is malformed or out of range (SQLSTATE ${code}).`,
    );
  }
  if (code.startsWith(OPERATOR_INTERVENTION_CLASS)) {
    return new ApiError('unavailable', `The database is restarting (SQLSTATE ${code}).`);
  }
  return undefined;
}

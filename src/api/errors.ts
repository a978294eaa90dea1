import type { ErrorCode, FieldError } from '../../server/src/domain/errorCodes.ts';

/** The server's codes, plus failures that the app detects itself. */
export type FailureCode =
  ErrorCode | 'offline' | 'no_response' | 'dependency_refused' | 'file_missing';

export interface Failure {
  code: FailureCode;
  /** 0 when no response arrived. */
  status: number;
  detail: string;
  fieldErrors: FieldError[];
}

export class RequestError extends Error {
  readonly failure: Failure;

  constructor(failure: Pick<Failure, 'code' | 'detail'> & Partial<Failure>) {
    super(failure.detail);
    this.failure = { status: 0, fieldErrors: [], ...failure };
  }
}

/** A refusal in the user's words; `describeError` shows its message unchanged. */
export class UserFacingError extends Error {}

export function hasErrorCode(error: unknown, code: FailureCode): boolean {
  return error instanceof RequestError && error.failure.code === code;
}

/** Whether the record is gone or the member may no longer read it. */
export function isWithdrawalError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden');
}

/** Whether the same request may succeed later without any change. */
export function isTransient({ status }: Failure): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}

interface ProblemBody {
  code?: ErrorCode;
  detail?: string;
  errors?: FieldError[];
}

export function createResponseError(status: number, body: unknown): RequestError {
  const problem: ProblemBody = typeof body === 'object' && body !== null ? body : {};
  // A body without a code comes from a proxy or a captive portal, not from the server.
  const fallbackCode = status === 413 ? 'too_large' : 'unavailable';
  return new RequestError({
    code: problem.code ?? fallbackCode,
    status,
    detail: problem.detail ?? `The response has status ${status} and no problem details.`,
    fieldErrors: problem.errors ?? [],
  });
}

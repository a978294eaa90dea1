import type { Request } from 'express';
import sql from 'sql-template-tag';
import type { MemberTransaction } from '../database/transaction.ts';
import { MAX_NAME_LENGTH } from '../domain/limits.ts';
import { ApiError, InvalidFieldError } from '../errors.ts';

interface StoredResponse<Body> {
  requestTarget: string;
  response: Body;
}

/**
 * Runs `applyWrite` once per Idempotency-Key; a repeat returns the stored result.
 * The key commits with the write, so a refused request leaves it unused.
 */
export async function runIdempotently<Body>(
  transaction: MemberTransaction,
  request: Request,
  applyWrite: () => Promise<Body>,
): Promise<Body> {
  const key = request.get('Idempotency-Key');
  if (!key) {
    return applyWrite();
  }
  if (key.length > MAX_NAME_LENGTH) {
    throw new InvalidFieldError(
      'Idempotency-Key',
      `Expected at most ${MAX_NAME_LENGTH} characters.`,
    );
  }

  const requestTarget = `${request.method} ${request.path}`;
  const stored = await transaction.queryOptionalRow<StoredResponse<Body>>(sql`
    SELECT request_target, response
    FROM idempotency_keys
    WHERE member_id = ${transaction.memberId} AND key = ${key}`);
  if (stored && stored.requestTarget !== requestTarget) {
    throw new ApiError(
      'idempotency_key_reused',
      `Idempotency-Key "${key}" belongs to ${stored.requestTarget}, not ${requestTarget}.`,
    );
  }
  if (stored) {
    return stored.response;
  }

  const body = await applyWrite();
  transaction.executeOnCommit(sql`
    INSERT INTO idempotency_keys (member_id, key, request_target, response, created_at)
    VALUES (${transaction.memberId}, ${key}, ${requestTarget}, ${JSON.stringify(body)},
      ${transaction.now})`);
  return body;
}

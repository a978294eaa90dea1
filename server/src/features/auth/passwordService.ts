import { randomUUID } from 'node:crypto';
import { hashCode, InvalidCodeError } from '../../codes.ts';
import { createQueryRunner } from '../../database/queryRunner.ts';
import {
  runReadTransaction,
  runWriteTransaction,
  type MemberActor,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { InvalidFieldError } from '../../errors.ts';
import { mailPasswordResetJob } from './jobs.ts';
import { hashPassword, verifyPassword } from './passwordHashing.ts';
import {
  findCredentials,
  findEmailByResetCode,
  findPasswordHash,
  updatePasswordHash,
} from './queries.ts';
import {
  PASSWORD_CONFIRMATION_LIMIT,
  PASSWORD_RESET_LIMIT,
  resetSignInAttempts,
} from './rateLimits.ts';
import type { PasswordChange, PasswordReset, Session } from './schemas.ts';
import { createSession } from './service.ts';
import { deleteOtherSessions } from './sessionQueries.ts';

/** Refuses with a 400, since a 401 would tell the client that its session ended. */
export async function confirmPassword(
  dependencies: Dependencies,
  actor: MemberActor,
  currentPassword: string,
): Promise<void> {
  await dependencies.rateLimiter.consume(PASSWORD_CONFIRMATION_LIMIT, actor.memberId);
  const passwordHash = await runReadTransaction(dependencies, actor, transaction =>
    findPasswordHash(transaction, actor.memberId),
  );
  if (!passwordHash || !(await verifyPassword(passwordHash, currentPassword))) {
    throw new InvalidFieldError('currentPassword', 'The password is incorrect.');
  }
}

export async function changePassword(
  dependencies: Dependencies,
  actor: MemberActor,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  await confirmPassword(dependencies, actor, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await runWriteTransaction(dependencies, actor, async transaction => {
    await updatePasswordHash(transaction, actor.memberId, passwordHash);
    await deleteOtherSessions(transaction);
  });
}

/** The job looks the address up, so neither the response nor its timing depends on it. */
export async function requestPasswordReset(
  { pool, rateLimiter }: Dependencies,
  email: string,
): Promise<void> {
  await rateLimiter.consume(PASSWORD_RESET_LIMIT, email);
  await mailPasswordResetJob.enqueue(createQueryRunner(pool), { email });
}

export async function resetPassword(
  dependencies: Dependencies,
  clientAddress: string,
  input: PasswordReset,
): Promise<Session> {
  const { pool, clock, rateLimiter } = dependencies;
  const codeHash = hashCode(input.code);
  const email = await findEmailByResetCode(createQueryRunner(pool), codeHash, clock.now());
  const credentials = email && (await findCredentials(pool, email));
  if (!credentials || !credentials.active) {
    throw new InvalidCodeError();
  }
  const passwordHash = await hashPassword(input.password);
  await resetSignInAttempts(rateLimiter, email, clientAddress);

  const actor: MemberActor = { ...credentials, sessionId: randomUUID() };
  return runWriteTransaction(dependencies, actor, async transaction => {
    // Read again under the lock: a concurrent request may have used the code.
    if (!(await findEmailByResetCode(transaction, codeHash, transaction.now))) {
      throw new InvalidCodeError();
    }
    await updatePasswordHash(transaction, actor.memberId, passwordHash);
    await deleteOtherSessions(transaction);
    return createSession(transaction, input.deviceName);
  });
}

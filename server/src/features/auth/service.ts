import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import {
  runWriteTransaction,
  type MemberActor,
  type MemberTransaction,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import type { Feature } from '../../feature.ts';
import { generateToken, hashToken } from '../../secrets.ts';
import { getMember, insertMember } from '../members/queries.ts';
import { encodeSyncCursor, getLatestPosition } from '../sync/queries.ts';
import { getWorkspace, insertWorkspace } from '../workspace/queries.ts';
import { hashPassword, verifyPassword } from './passwordHashing.ts';
import { findCredentials, findPasswordHash, insertUser } from './queries.ts';
import { consumeSignInAttempt, resetSignInAttempts } from './rateLimits.ts';
import type { Session, SessionState, SignIn, SignUp } from './schemas.ts';
import { insertSession } from './sessionQueries.ts';

const SESSION_LIFETIME_DAYS = 90;

// Verified for an unknown address, so that the response time does not reveal whether it exists.
const decoyPasswordHash = hashPassword(generateToken());

export async function getSessionState(transaction: MemberTransaction): Promise<SessionState> {
  return {
    member: await getMember(transaction, transaction.memberId),
    workspace: await getWorkspace(transaction),
    syncCursor: encodeSyncCursor(await getLatestPosition(transaction)),
  };
}

export async function createSession(
  transaction: MemberTransaction,
  deviceName?: string,
): Promise<Session> {
  const token = generateToken();
  const expiresAt = addDays(transaction.now, SESSION_LIFETIME_DAYS);
  await insertSession(transaction, { tokenHash: hashToken(token), expiresAt, deviceName });
  return { token, ...(await getSessionState(transaction)) };
}

/** Creates the member and the sign-in that `transaction` acts for. */
export async function registerMember(
  transaction: MemberTransaction,
  { name, email, passwordHash }: { name: string; email: string; passwordHash: string },
): Promise<void> {
  const { memberId, role } = transaction;
  await insertMember(transaction, { id: memberId, name, role });
  if (!(await insertUser(transaction, { memberId, email, passwordHash }))) {
    const message = 'The address already belongs to a workspace.';
    throw new ApiError('email_taken', message, [{ field: 'email', message }]);
  }
}

export async function signUp(
  dependencies: Dependencies,
  features: Feature[],
  input: SignUp,
): Promise<Session> {
  if (!dependencies.configuration.ALLOW_SIGN_UP) {
    throw new ApiError('sign_up_closed', 'ALLOW_SIGN_UP is false.');
  }
  const passwordHash = await hashPassword(input.password);
  const actor: MemberActor = {
    workspaceId: randomUUID(),
    memberId: randomUUID(),
    sessionId: randomUUID(),
    role: 'manager',
    timeZone: input.timeZone,
    baseCurrency: input.baseCurrency,
  };
  return runWriteTransaction(dependencies, actor, async transaction => {
    await insertWorkspace(transaction, input.workspaceName);
    await registerMember(transaction, { name: input.name, email: input.email, passwordHash });
    for (const feature of features) {
      await feature.createDefaults?.(transaction);
    }
    return createSession(transaction, input.deviceName);
  });
}

export async function signIn(
  dependencies: Dependencies,
  clientAddress: string,
  input: SignIn,
): Promise<Session> {
  const { pool, rateLimiter } = dependencies;
  await consumeSignInAttempt(rateLimiter, input.email, clientAddress);
  const credentials = await findCredentials(pool, input.email);
  const passwordHash = credentials?.passwordHash ?? (await decoyPasswordHash);
  const isPasswordValid = await verifyPassword(passwordHash, input.password);
  if (!credentials?.active || !isPasswordValid) {
    throw new ApiError('invalid_credentials', 'No active member has this email and password.');
  }
  await resetSignInAttempts(rateLimiter, input.email, clientAddress);

  const actor: MemberActor = { ...credentials, sessionId: randomUUID() };
  return runWriteTransaction(dependencies, actor, async transaction => {
    if ((await findPasswordHash(transaction, actor.memberId)) !== passwordHash) {
      throw new ApiError('invalid_credentials', 'The password changed during its verification.');
    }
    return createSession(transaction, input.deviceName);
  });
}

import { runWriteTransaction, type MemberActor } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deactivateMember, requireActiveManager } from '../members/queries.ts';
import { stopRunningTimer } from '../timeEntries/timerQueries.ts';
import { deleteWorkspace } from '../workspace/queries.ts';
import { removeStoredFilesJob } from './jobs.ts';
import { confirmPassword } from './passwordService.ts';
import { deleteUser } from './queries.ts';
import { deleteMemberSessions } from './sessionQueries.ts';

/** The member row stays, deactivated, because time entries and invoices refer to it. */
export async function deleteOwnSignIn(
  dependencies: Dependencies,
  actor: MemberActor,
  currentPassword: string,
): Promise<void> {
  await confirmPassword(dependencies, actor, currentPassword);
  await runWriteTransaction(dependencies, actor, async transaction => {
    await deactivateMember(transaction, actor.memberId);
    await requireActiveManager(transaction);
    await stopRunningTimer(transaction, actor.memberId);
    await deleteMemberSessions(transaction, actor.memberId);
    await deleteUser(transaction, actor.memberId);
  });
}

export async function deleteOwnWorkspace(
  dependencies: Dependencies,
  actor: MemberActor,
  currentPassword: string,
): Promise<void> {
  await confirmPassword(dependencies, actor, currentPassword);
  await runWriteTransaction(dependencies, actor, async transaction => {
    const storageKeys = await deleteWorkspace(transaction);
    await removeStoredFilesJob.enqueue(transaction, { storageKeys });
  });
}

import { getSystemActor, runWriteTransaction } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  deleteExpiredRateLimits,
  deleteExpiredRows,
  deleteUnattachedFiles,
  listFileReferences,
  listWorkspaceIds,
  type FileReference,
} from './queries.ts';

async function pruneWorkspace(
  dependencies: Dependencies,
  workspaceId: string,
  fileReferences: FileReference[],
): Promise<void> {
  const actor = await getSystemActor(dependencies, workspaceId);
  const storageKeys = await runWriteTransaction(dependencies, actor, async transaction => {
    await deleteExpiredRows(transaction);
    return deleteUnattachedFiles(transaction, fileReferences);
  });
  // After the commit, so that a rollback cannot leave a row without its bytes.
  for (const storageKey of storageKeys) {
    await dependencies.fileStorage.remove(storageKey);
  }
}

/** A workspace that fails is logged and skipped until the next run. */
export async function pruneExpiredData(dependencies: Dependencies): Promise<void> {
  const { pool, clock, logger } = dependencies;
  await deleteExpiredRateLimits(pool, clock.now());
  const fileReferences = await listFileReferences(pool);
  for (const workspaceId of await listWorkspaceIds(pool)) {
    try {
      await pruneWorkspace(dependencies, workspaceId, fileReferences);
    } catch (error) {
      logger.error({ err: error, workspaceId }, 'Pruning a workspace failed.');
    }
  }
}

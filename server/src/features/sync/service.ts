import { convertToCamelCase } from '../../database/queryRunner.ts';
import type { MemberTransaction } from '../../database/transaction.ts';
import { hasPermission } from '../../domain/permissions.ts';
import { ApiError } from '../../errors.ts';
import type { SyncSource } from '../../feature.ts';
import { encodeSyncCursor, getLatestPosition, listChanges, type SyncPosition } from './queries.ts';

interface SyncPage {
  cursor: string;
  hasMore: boolean;
  changedRows: Record<string, unknown[]>;
  deletedIds: Record<string, string[]>;
}

function getCursorVersion(cursor: string, latestPosition: SyncPosition): number {
  const [epoch, versionText] = cursor.split('.');
  const version = Number(versionText);
  if (epoch !== latestPosition.epoch || version > latestPosition.version) {
    throw new ApiError(
      'cursor_expired',
      `Cursor "${cursor}" predates a restore or a role change; request /sync without since.`,
    );
  }
  return version;
}

/** A changed row that the caller may not read is reported as deleted. */
export async function getSyncPage(
  transaction: MemberTransaction,
  sources: SyncSource[],
  { since, limit }: { since?: string; limit: number },
): Promise<SyncPage> {
  const latestPosition = await getLatestPosition(transaction);
  const afterVersion = since ? getCursorVersion(since, latestPosition) : 0;
  const changes = await listChanges(transaction, afterVersion, limit);
  const version = changes.at(-1)?.version ?? afterVersion;
  const page: SyncPage = {
    cursor: encodeSyncCursor({ epoch: latestPosition.epoch, version }),
    hasMore: version < latestPosition.version,
    changedRows: {},
    deletedIds: {},
  };

  for (const source of sources) {
    const ids = changes
      .filter(change => change.tableName === source.table)
      .map(({ rowId }) => rowId);
    const shouldRead = ids.length > 0 && hasPermission(transaction.role, source.permission);
    const rows = shouldRead ? await source.listByIds(transaction, ids) : [];
    const visibleIds = new Set(rows.map(row => row.id));
    const deletedIds = ids.filter(id => !visibleIds.has(id));
    if (rows.length > 0) {
      page.changedRows[convertToCamelCase(source.table)] = rows;
    }
    if (deletedIds.length > 0) {
      page.deletedIds[convertToCamelCase(source.table)] = deletedIds;
    }
  }
  return page;
}

import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import type { BoardColumn } from './schemas.ts';

const SELECT_BOARD_COLUMNS = sql`
  SELECT id, project_id, name, position AS order, marks_done
  FROM board_columns`;

export function listBoardColumns(
  transaction: Transaction,
  projectId: string,
): Promise<BoardColumn[]> {
  return transaction.queryRows(
    sql`${SELECT_BOARD_COLUMNS} WHERE project_id = ${projectId} ORDER BY position`,
  );
}

export function listBoardColumnsByIds(
  transaction: Transaction,
  ids: string[],
): Promise<BoardColumn[]> {
  return transaction.queryRows(sql`${SELECT_BOARD_COLUMNS} WHERE id = ANY(${ids})`);
}

export async function insertDefaultBoardColumns(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO board_columns (id, project_id, name, position, marks_done)
    SELECT gen_random_uuid(), ${projectId}, name, position, marks_done
    FROM (
      VALUES ('To do', 0, false), ('In progress', 1, false), ('Review', 2, false), ('Done', 3, true)
    ) AS defaults (name, position, marks_done)`);
}

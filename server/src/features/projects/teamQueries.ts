import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors.ts';

export async function replaceTeam(
  transaction: Transaction,
  projectId: string,
  memberIds: string[],
): Promise<void> {
  await transaction.execute(sql`DELETE FROM project_members WHERE project_id = ${projectId}`);
  const insertedCount = await transaction.execute(sql`
    INSERT INTO project_members (project_id, member_id)
    SELECT ${projectId}, id FROM members WHERE id = ANY(${memberIds})`);
  if (insertedCount < new Set(memberIds).size) {
    const message = 'No member has one of these ids.';
    throw new ApiError('not_found', `Invalid memberIds: ${message}`, [
      { field: 'memberIds', message },
    ]);
  }
}

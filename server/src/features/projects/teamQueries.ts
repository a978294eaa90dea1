import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import { createFieldError } from '../../errors.ts';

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
    throw createFieldError('not_found', 'memberIds', 'No member has one of these ids.');
  }
}

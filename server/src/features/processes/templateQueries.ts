import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type PageRequest, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { NewProcessTemplate, ProcessTemplate, ProcessTemplateChanges } from './schemas.ts';

const TEMPLATE_COLUMNS = sql`id, name, steps`;

function serializeSteps(steps: NewProcessTemplate['steps']): string {
  return JSON.stringify(steps.map(({ id = randomUUID(), name }) => ({ id, name })));
}

export async function listProcessTemplates(
  transaction: Transaction,
  { search, cursor, limit }: PageRequest & { search?: string },
): Promise<Page<ProcessTemplate>> {
  const rows = await transaction.queryRows<Sortable<ProcessTemplate>>(sql`
    SELECT ${TEMPLATE_COLUMNS}, sort_name AS sort_key
    FROM process_templates
    WHERE ${combineConditions([
      search && sql`name ILIKE ${createSearchPattern(search)}`,
      cursor && sql`(sort_name, id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY sort_name, id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listProcessTemplatesByIds(
  transaction: Transaction,
  ids: string[],
): Promise<ProcessTemplate[]> {
  return transaction.queryRows(
    sql`SELECT ${TEMPLATE_COLUMNS} FROM process_templates WHERE id = ANY(${ids})`,
  );
}

export async function getProcessTemplate(
  transaction: Transaction,
  templateId: string,
): Promise<ProcessTemplate> {
  const [template] = await listProcessTemplatesByIds(transaction, [templateId]);
  return requireRow(template, 'Process template', templateId);
}

export function insertProcessTemplate(
  transaction: Transaction,
  { id = randomUUID(), name, steps }: NewProcessTemplate,
): Promise<ProcessTemplate> {
  return transaction.queryRow(sql`
    INSERT INTO process_templates (id, name, steps, created_at)
    VALUES (${id}, ${name}, ${serializeSteps(steps)}, ${transaction.now})
    RETURNING ${TEMPLATE_COLUMNS}`);
}

export async function updateProcessTemplate(
  transaction: Transaction,
  templateId: string,
  changes: ProcessTemplateChanges,
): Promise<ProcessTemplate> {
  const { name, steps } = { ...(await getProcessTemplate(transaction, templateId)), ...changes };
  return transaction.queryRow(sql`
    UPDATE process_templates
    SET name = ${name}, steps = ${serializeSteps(steps)}
    WHERE id = ${templateId}
    RETURNING ${TEMPLATE_COLUMNS}`);
}

export async function deleteProcessTemplate(
  transaction: Transaction,
  templateId: string,
): Promise<void> {
  await getProcessTemplate(transaction, templateId);
  await transaction.execute(sql`DELETE FROM process_templates WHERE id = ${templateId}`);
}

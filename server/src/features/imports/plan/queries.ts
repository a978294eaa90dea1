import sql, { raw } from 'sql-template-tag';
import type { Transaction } from '../../../database/transaction.ts';
import { CURRENT_BUYER, CURRENT_SELLER } from '../../../documents/parties.ts';
import { insertDefaultBoardColumns } from '../../projects/boardColumnQueries.ts';
import { normalizeName } from '../names.ts';
import { PLANNED_TABLES, type ImportPlan, type PlannedRow, type PlannedTable } from './plan.ts';

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function listIds(rows: PlannedRow[]): string[] {
  return rows.map(row => String(row.id));
}

async function insertRows(
  transaction: Transaction,
  table: PlannedTable,
  rows: PlannedRow[],
): Promise<void> {
  const keys = Object.keys(rows[0] ?? {});
  const columnsByKey = keys.map(key => [key, convertToSnakeCase(key)] as const);
  const columnList = raw(keys.map(convertToSnakeCase).join(', '));
  const records = rows.map(row =>
    Object.fromEntries(columnsByKey.map(([key, column]) => [column, row[key]])),
  );
  await transaction.execute(sql`
    INSERT INTO ${raw(table)} (${columnList})
    SELECT ${columnList}
    FROM json_populate_recordset(NULL::${raw(table)}, ${JSON.stringify(records)})`);
}

/** Creates the default columns for the first project and copies them to the others. */
async function insertProjects(
  transaction: Transaction,
  table: PlannedTable,
  rows: PlannedRow[],
): Promise<void> {
  await insertRows(transaction, table, rows);
  const [firstId = '', ...otherIds] = listIds(rows);
  await insertDefaultBoardColumns(transaction, firstId);
  await transaction.execute(sql`
    INSERT INTO board_columns (id, project_id, name, position, marks_done)
    SELECT gen_random_uuid(), copies.project_id, name, position, marks_done
    FROM board_columns, unnest(${otherIds}::uuid[]) AS copies (project_id)
    WHERE board_columns.project_id = ${firstId}`);
}

/** The tasks of imported time are history, so they are done. */
async function insertTasks(
  transaction: Transaction,
  _table: PlannedTable,
  rows: PlannedRow[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO tasks (id, project_id, column_id, position, title, done, created_at)
    SELECT id, "projectId", (
        SELECT id FROM board_columns
        WHERE project_id = input."projectId"
        ORDER BY marks_done DESC, position DESC
        LIMIT 1),
      input.position, title, true, ${transaction.now}
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS input (id uuid, "projectId" uuid, position integer, title text)`);
}

/** Freezes both parties' details, as sending does. */
async function insertInvoices(
  transaction: Transaction,
  table: PlannedTable,
  rows: PlannedRow[],
): Promise<void> {
  await insertRows(transaction, table, rows);
  await transaction.execute(sql`
    UPDATE invoices
    SET (seller, buyer) = (
      SELECT ${CURRENT_SELLER}, ${CURRENT_BUYER}
      FROM accounts, workspaces
      WHERE accounts.id = invoices.account_id)
    WHERE id = ANY(${listIds(rows)})`);
}

const SPECIAL_INSERTS: Partial<Record<PlannedTable, typeof insertRows>> = {
  projects: insertProjects,
  tasks: insertTasks,
  invoices: insertInvoices,
};

async function replaceMemberAliases({ transaction, options, people }: ImportPlan): Promise<void> {
  const chosenNames = new Set(Object.keys(options.people ?? {}).map(normalizeName));
  const aliases = people
    .map(({ name, memberId }) => ({ name: normalizeName(name), memberId }))
    .filter(alias => chosenNames.has(alias.name));
  const names = aliases.map(alias => alias.name);
  await transaction.execute(sql`DELETE FROM member_aliases WHERE name = ANY(${names})`);
  await transaction.execute(sql`
    INSERT INTO member_aliases (name, member_id)
    SELECT name, member_id
    FROM unnest(${names}::text[], ${aliases.map(alias => alias.memberId)}::uuid[]) AS input (name, member_id)
    WHERE member_id IS NOT NULL`);
}

export async function beginImport(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`SAVEPOINT import_start`);
  // The triggers that publish integration events skip imported history.
  await transaction.execute(sql`SELECT set_config('app.is_importing', 'on', true)`);
}

export async function insertPlannedRows(plan: ImportPlan): Promise<void> {
  for (const table of PLANNED_TABLES.filter(name => plan.getRows(name).length > 0)) {
    await (SPECIAL_INSERTS[table] ?? insertRows)(plan.transaction, table, plan.getRows(table));
  }
}

/** Removes the rows of all batches since `beginImport`. */
export async function rollBackImport(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`ROLLBACK TO SAVEPOINT import_start`);
}

export async function finishImport(plan: ImportPlan): Promise<void> {
  const { transaction, raisedCounter } = plan;
  await replaceMemberAliases(plan);
  if (raisedCounter) {
    await transaction.execute(
      sql`UPDATE workspaces SET next_invoice_number = ${raisedCounter.nextValue}`,
    );
  }
}

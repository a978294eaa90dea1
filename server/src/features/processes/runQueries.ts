import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { ProcessRun, ProcessRunListQuery, ProcessTemplate } from './schemas.ts';

const RUN_COLUMNS = sql`
  id, project_id, template_id, name, status, step_index, started_at, finished_at,
  (SELECT name FROM projects WHERE id = process_runs.project_id) AS project_name,
  (SELECT json_agg(json_build_object(
      'name', steps.name,
      'finishedAt', to_char(steps.finished_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'finishedByName', (SELECT name FROM members WHERE id = steps.finished_by_id),
      'durationMinutes', steps.duration_minutes) ORDER BY steps.step_index)
    FROM process_run_steps AS steps
    WHERE steps.run_id = process_runs.id) AS steps`;

export interface StepCompletion {
  finishedAt: string;
  finishedById: string;
  durationMinutes: number;
}

export async function listProcessRuns(
  transaction: Transaction,
  { projectId, templateId, status, search, cursor, limit }: ProcessRunListQuery,
): Promise<Page<ProcessRun>> {
  const rows = await transaction.queryRows<Sortable<ProcessRun>>(sql`
    SELECT ${RUN_COLUMNS}, started_at AS sort_key
    FROM process_runs
    WHERE ${combineConditions([
      projectId && sql`project_id = ${projectId}`,
      templateId && sql`template_id = ${templateId}`,
      status && sql`status = ${status}`,
      search && sql`name ILIKE ${createSearchPattern(search)}`,
      cursor && sql`(started_at, id) < (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY started_at DESC, id DESC
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listProcessRunsByIds(
  transaction: Transaction,
  ids: string[],
): Promise<ProcessRun[]> {
  return transaction.queryRows(sql`SELECT ${RUN_COLUMNS} FROM process_runs WHERE id = ANY(${ids})`);
}

export async function getProcessRun(transaction: Transaction, runId: string): Promise<ProcessRun> {
  const [run] = await listProcessRunsByIds(transaction, [runId]);
  return requireRow(run, 'Process run', runId);
}

/** Copies the template's name and steps, so that editing the template does not change the run. */
export async function insertProcessRun(
  transaction: Transaction,
  run: Pick<ProcessRun, 'id' | 'projectId'>,
  { id: templateId, name, steps }: ProcessTemplate,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO process_runs (id, project_id, template_id, name, started_at)
    VALUES (${run.id}, ${run.projectId}, ${templateId}, ${name}, ${transaction.now})`);
  await transaction.execute(sql`
    INSERT INTO process_run_steps (run_id, step_index, template_step_id, name)
    SELECT ${run.id}, ordinal - 1, id, name
    FROM unnest(${steps.map(step => step.id)}::uuid[], ${steps.map(step => step.name)}::text[])
      WITH ORDINALITY AS steps (id, name, ordinal)`);
}

export async function updateProcessRun(
  transaction: Transaction,
  runId: string,
  { status, stepIndex, finishedAt }: Pick<ProcessRun, 'status' | 'stepIndex' | 'finishedAt'>,
): Promise<ProcessRun> {
  return transaction.queryRow(sql`
    UPDATE process_runs
    SET status = ${status}, step_index = ${stepIndex}, finished_at = ${finishedAt}
    WHERE id = ${runId}
    RETURNING ${RUN_COLUMNS}`);
}

/** A null `completion` makes the step unfinished. */
export async function updateStepCompletion(
  transaction: Transaction,
  runId: string,
  stepIndex: number,
  completion: StepCompletion | null,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE process_run_steps
    SET finished_at = ${completion?.finishedAt},
      finished_by_id = ${completion?.finishedById},
      duration_minutes = ${completion?.durationMinutes}
    WHERE run_id = ${runId} AND step_index = ${stepIndex}`);
}

export async function deleteProcessRun(transaction: Transaction, runId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM process_runs WHERE id = ${runId}`);
}

import sql, { type Sql } from 'sql-template-tag';
import {
  combineConditions,
  createSearchPattern,
  selectIfPermitted,
} from '../../database/fragments.ts';
import { createPage, type Page, type Sortable } from '../../database/paging.ts';
import type { CardTable } from '../../database/positions.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { Project, ProjectListQuery, ProjectRecord, ProjectUsage } from './schemas.ts';

export const PROJECT_CARDS: CardTable = { table: 'projects', groupColumn: 'stage_id' };

const UNRESTRICTED_COLUMNS = sql`
  projects.id, projects.account_id, projects.stage_id, projects.position AS order, projects.name,
  projects.requirements, projects.billing_type, projects.currency, projects.rate_to_base,
  projects.budget_hours, projects.start_date AS start, projects.end_date AS end, projects.status`;

function selectProjects({ role }: Transaction, sortColumn = sql`projects.sort_name`): Sql {
  return sql`
    SELECT ${UNRESTRICTED_COLUMNS}, ${sortColumn} AS sort_key, accounts.name AS account_name,
      stages.pipeline_id, stages.name AS stage_name,
      (SELECT coalesce(json_agg(json_build_object('id', id, 'name', name, 'jobTitle', job_title)
          ORDER BY name), '[]')
        FROM project_members
        JOIN members ON members.id = project_members.member_id
        WHERE project_id = projects.id) AS team,
      coalesce((SELECT minutes FROM project_time_totals WHERE project_id = projects.id), 0)
        AS tracked_minutes,
      (SELECT count(*) FROM tasks WHERE project_id = projects.id) AS task_count,
      (SELECT count(*) FROM tasks WHERE project_id = projects.id AND done) AS done_task_count
      ${selectIfPermitted(role, 'billRates:read', sql`projects.bill_rate, projects.fixed_price`)}
      ${selectIfPermitted(role, 'costs:read', sql`projects.budget_cost`)}
    FROM projects
    JOIN stages ON stages.id = projects.stage_id
    LEFT JOIN accounts ON accounts.id = projects.account_id`;
}

export async function listProjects(
  transaction: Transaction,
  query: ProjectListQuery,
): Promise<Page<Project>> {
  const { search, status, accountId, pipelineId, stageId, memberId, billingType, cursor } = query;
  const sortColumn = stageId ? sql`projects.position` : sql`projects.sort_name`;
  const rows = await transaction.queryRows<Sortable<Project>>(sql`
    ${selectProjects(transaction, sortColumn)}
    WHERE ${combineConditions([
      status ? sql`projects.status = ${status}` : sql`projects.status <> 'archived'`,
      accountId && sql`projects.account_id = ${accountId}`,
      pipelineId && sql`stages.pipeline_id = ${pipelineId}`,
      stageId && sql`projects.stage_id = ${stageId}`,
      billingType && sql`projects.billing_type = ${billingType}`,
      memberId &&
        sql`projects.id IN (SELECT project_id FROM project_members WHERE member_id = ${memberId})`,
      search &&
        sql`concat_ws(' ', projects.sort_name, accounts.sort_name)
          LIKE (SELECT lower(${createSearchPattern(search)}))`,
      cursor && sql`(${sortColumn}, projects.id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY ${sortColumn}, projects.id
    LIMIT ${query.limit + 1}`);
  return createPage(rows, query.limit);
}

export function listProjectsByIds(transaction: Transaction, ids: string[]): Promise<Project[]> {
  return transaction.queryRows(sql`${selectProjects(transaction)} WHERE projects.id = ANY(${ids})`);
}

export async function getProject(transaction: Transaction, projectId: string): Promise<Project> {
  const project = await transaction.queryOptionalRow<Project>(
    sql`${selectProjects(transaction)} WHERE projects.id = ${projectId}`,
  );
  return requireRow(project, 'Project', projectId);
}

/** Cheaper than `getProject`, and independent of the caller's role. For business rules. */
export async function getProjectRecord(
  transaction: Transaction,
  projectId: string,
): Promise<ProjectRecord> {
  const project = await transaction.queryOptionalRow<ProjectRecord>(sql`
    SELECT ${UNRESTRICTED_COLUMNS}, bill_rate, fixed_price, budget_cost
    FROM projects
    WHERE id = ${projectId}`);
  return requireRow(project, 'Project', projectId);
}

/** What deleting the project would remove, and whether financial history prevents it. */
export async function getProjectUsage(
  transaction: Transaction,
  projectId: string,
): Promise<ProjectUsage> {
  const usage = await transaction.queryOptionalRow<ProjectUsage>(sql`
    SELECT
      (SELECT count(*) FROM tasks WHERE project_id = projects.id) AS task_count,
      billing.has_invoices,
      NOT billing.has_invoices
        AND NOT EXISTS (SELECT FROM splits WHERE project_id = projects.id)
        AND NOT EXISTS (SELECT FROM time_entries WHERE project_id = projects.id) AS is_deletable
    FROM projects
    CROSS JOIN LATERAL (
      SELECT EXISTS (SELECT FROM invoices WHERE project_id = projects.id)
        OR EXISTS (SELECT FROM invoice_lines WHERE project_id = projects.id) AS has_invoices
    ) AS billing
    WHERE id = ${projectId}`);
  return requireRow(usage, 'Project', projectId);
}

export async function insertProject(
  transaction: Transaction,
  project: ProjectRecord,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO projects (id, account_id, stage_id, position, name, requirements, billing_type,
      currency, rate_to_base, bill_rate, fixed_price, budget_hours, budget_cost, start_date,
      end_date, status, created_at)
    VALUES (${project.id}, ${project.accountId}, ${project.stageId}, ${project.order},
      ${project.name}, ${project.requirements}, ${project.billingType}, ${project.currency},
      ${project.rateToBase}, ${project.billRate}, ${project.fixedPrice}, ${project.budgetHours},
      ${project.budgetCost}, ${project.start}, ${project.end}, ${project.status},
      ${transaction.now})`);
}

export async function updateProject(
  transaction: Transaction,
  project: ProjectRecord,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE projects
    SET account_id = ${project.accountId},
      stage_id = ${project.stageId},
      position = ${project.order},
      name = ${project.name},
      requirements = ${project.requirements},
      billing_type = ${project.billingType},
      currency = ${project.currency},
      rate_to_base = ${project.rateToBase},
      bill_rate = ${project.billRate},
      fixed_price = ${project.fixedPrice},
      budget_hours = ${project.budgetHours},
      budget_cost = ${project.budgetCost},
      start_date = ${project.start},
      end_date = ${project.end},
      status = ${project.status}
    WHERE id = ${project.id}`);
}

/** Foreign keys refuse with `record_in_use` when the project has time, splits or invoices. */
export async function deleteProject(transaction: Transaction, projectId: string): Promise<void> {
  await getProjectRecord(transaction, projectId);
  await transaction.execute(sql`DELETE FROM projects WHERE id = ${projectId}`);
}

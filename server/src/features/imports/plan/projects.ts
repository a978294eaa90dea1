import sql from 'sql-template-tag';
import type { BillingType, ProjectStatus } from '../../../domain/projects.ts';
import { createKey, indexRows } from '../names.ts';
import { loadAccountResolver } from './accounts.ts';
import type { ImportPlan } from './plan.ts';
import { loadRateResolver } from './rates.ts';
import { loadCardAllocator } from './stages.ts';

export interface ProjectReference {
  id: string;
  billingType: BillingType;
  currency: string;
  rateToBase: string;
  billRate?: string | null;
}

interface NewProject {
  name: string;
  /** A project without an account is internal. */
  account: string | null;
  currency: string | null;
  rateToBase?: string | null;
  billingType?: BillingType | null;
  stage?: string | null;
  status?: ProjectStatus;
}

export interface ProjectResolver {
  /** Without `account`, any project of that name matches, an internal one first. */
  findProject(name: string, account: string | null): ProjectReference | undefined;
  planProject(project: NewProject, otherColumns?: object): ProjectReference;
}

export async function loadProjectResolver(plan: ImportPlan): Promise<ProjectResolver> {
  const { baseCurrency, now, today } = plan.transaction;
  const { findAccount, resolveAccount } = await loadAccountResolver(plan);
  const resolveRate = await loadRateResolver(plan);
  const allocateCard = await loadCardAllocator(plan, 'project');
  const rows = await plan.transaction.queryRows<
    ProjectReference & { name: string; account: string | null }
  >(sql`
    SELECT projects.id, projects.name, accounts.name AS account, billing_type, projects.currency,
      rate_to_base, bill_rate
    FROM projects
    LEFT JOIN accounts ON accounts.id = projects.account_id
    ORDER BY account_id IS NOT NULL, status = 'archived', projects.created_at, projects.id`);
  const projects = new Map<string, ProjectReference>([
    ...indexRows(rows, row => createKey(row.name, null)),
    ...indexRows(rows, row => createKey(row.name, row.account)),
  ]);

  return {
    findProject: (name, account) => projects.get(createKey(name, account)),
    planProject(input, otherColumns) {
      const { name, account, status = 'active' } = input;
      const currency = input.currency ?? findAccount(account ?? '')?.currency ?? baseCurrency;
      // Resolved first, so that a refused row plans no account and no stage.
      const rateToBase = resolveRate(currency, today, input.rateToBase);
      const { stageId, position } = allocateCard({
        stageName: input.stage ?? null,
        isFinished: status !== 'active',
      });
      const billingType: BillingType = account ? (input.billingType ?? 'hourly') : 'internal';
      const { id } = plan.addRow('projects', {
        ...otherColumns,
        name,
        accountId: account ? resolveAccount(account).id : null,
        billingType,
        stageId,
        position,
        status,
        currency,
        rateToBase,
        createdAt: now,
      });
      const project = { id, billingType, currency, rateToBase };
      projects.set(createKey(name, account), project);
      return project;
    },
  };
}

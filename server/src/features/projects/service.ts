import { randomUUID } from 'node:crypto';
import { allocateCardPosition } from '../../database/positions.ts';
import { requirePermission, type Transaction } from '../../database/transaction.ts';
import { createFieldError, InvalidFieldError } from '../../errors.ts';
import { requireDateOrder } from '../../rules.ts';
import { listAccountsByIds } from '../accounts/queries.ts';
import { resolveStage } from '../pipelines/queries.ts';
import { resolveRateToBase } from '../rates/queries.ts';
import { fillMissingRates } from '../timeEntries/rateQueries.ts';
import { insertDefaultBoardColumns } from './boardColumnQueries.ts';
import {
  getProject,
  getProjectRecord,
  getProjectUsage,
  insertProject,
  PROJECT_CARDS,
  updateProject,
} from './queries.ts';
import type { NewProject, Project, ProjectChanges, ProjectMove, ProjectRecord } from './schemas.ts';
import { replaceTeam } from './teamQueries.ts';

const PROJECT_DEFAULTS = {
  accountId: null,
  requirements: '',
  billingType: 'hourly',
  billRate: null,
  fixedPrice: null,
  budgetHours: null,
  budgetCost: null,
  start: null,
  end: null,
  status: 'active',
} as const;

function authorizeFields(transaction: Transaction, fields: ProjectChanges): void {
  if (fields.budgetCost !== undefined) {
    requirePermission(transaction, 'costs:edit');
  }
}

function validateProject({ billingType, accountId, start, end }: ProjectRecord): void {
  if (billingType === 'internal' && accountId) {
    throw new InvalidFieldError('accountId', 'Expected null when billingType is "internal".');
  }
  if (billingType !== 'internal' && !accountId) {
    throw new InvalidFieldError('accountId', 'Required unless billingType is "internal".');
  }
  requireDateOrder({ start, end }, 'start', 'end');
}

/** Stored rates are in the project's currency, and invoices name its account. */
async function protectHistory(
  transaction: Transaction,
  stored: ProjectRecord,
  changed: ProjectRecord,
): Promise<void> {
  const isCurrencyChanged = changed.currency !== stored.currency;
  const isAccountChanged = changed.accountId !== stored.accountId;
  if (!isCurrencyChanged && !isAccountChanged) {
    return;
  }
  const { isDeletable, hasInvoices } = await getProjectUsage(transaction, stored.id);
  if (isCurrencyChanged ? !isDeletable : hasInvoices) {
    const field = isCurrencyChanged ? 'currency' : 'accountId';
    throw createFieldError(
      'record_in_use',
      field,
      'Time entries, splits or invoices depend on the stored value.',
    );
  }
}

async function getDefaultCurrency(
  transaction: Transaction,
  accountId?: string | null,
): Promise<string> {
  const [account] = accountId ? await listAccountsByIds(transaction, [accountId]) : [];
  return account?.currency ?? transaction.baseCurrency;
}

function allocateProjectPosition(
  transaction: Transaction,
  projectId: string,
  { stageId, beforeId }: ProjectMove,
): Promise<number> {
  const destination = { cardId: projectId, groupId: stageId, beforeId };
  return allocateCardPosition(transaction, PROJECT_CARDS, destination);
}

export async function createProject(transaction: Transaction, input: NewProject): Promise<Project> {
  authorizeFields(transaction, input);
  const id = input.id ?? randomUUID();
  const { id: stageId } = await resolveStage(transaction, 'project', input);
  const currency = input.currency ?? (await getDefaultCurrency(transaction, input.accountId));
  const project: ProjectRecord = {
    ...PROJECT_DEFAULTS,
    ...input,
    id,
    stageId,
    order: await allocateProjectPosition(transaction, id, { stageId }),
    currency,
    rateToBase: await resolveRateToBase(transaction, {
      ...input,
      currency,
      date: transaction.today,
    }),
  };
  validateProject(project);

  await insertProject(transaction, project);
  await insertDefaultBoardColumns(transaction, id);
  await replaceTeam(transaction, id, input.memberIds ?? []);
  return getProject(transaction, id);
}

export async function changeProject(
  transaction: Transaction,
  projectId: string,
  changes: ProjectChanges,
): Promise<Project> {
  authorizeFields(transaction, changes);
  const stored = await getProjectRecord(transaction, projectId);
  const project = { ...stored, ...changes };
  if (changes.billingType === 'internal') {
    project.accountId = changes.accountId ?? null;
  }
  validateProject(project);
  await protectHistory(transaction, stored, project);

  if (project.currency !== stored.currency || changes.rateToBase) {
    const rateRequest = { ...changes, currency: project.currency, date: transaction.today };
    project.rateToBase = await resolveRateToBase(transaction, rateRequest);
  }
  if (changes.stageId ?? changes.pipelineId) {
    project.stageId = (await resolveStage(transaction, 'project', changes)).id;
  }
  if (project.stageId !== stored.stageId) {
    project.order = await allocateProjectPosition(transaction, projectId, project);
  }

  await updateProject(transaction, project);
  if (changes.billRate) {
    await fillMissingRates(transaction, { projectId });
  }
  if (changes.memberIds) {
    await replaceTeam(transaction, projectId, changes.memberIds);
  }
  return getProject(transaction, projectId);
}

export async function moveProject(
  transaction: Transaction,
  projectId: string,
  move: ProjectMove,
): Promise<Project> {
  const project = await getProjectRecord(transaction, projectId);
  const { id: stageId } = await resolveStage(transaction, 'project', move);
  const order = await allocateProjectPosition(transaction, projectId, move);
  await updateProject(transaction, { ...project, stageId, order });
  return getProject(transaction, projectId);
}

import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import { allocateCardPosition } from '../../database/positions.ts';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount } from '../../domain/money.ts';
import { ApiError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { resolveStage } from '../pipelines/queries.ts';
import { insertDefaultBoardColumns } from '../projects/boardColumnQueries.ts';
import { getProject, insertProject, PROJECT_CARDS } from '../projects/queries.ts';
import type { Project } from '../projects/schemas.ts';
import { getDealRecord, updateDeal } from './queries.ts';
import { getSoldScope } from './documentQueries.ts';
import type { DealConversion } from './schemas.ts';

interface Pricing {
  currency: string;
  rateToBase: string;
}

/** The project takes its currency from the quote, which can differ from the deal's. */
function convertBillRate(billRate: string, deal: Pricing, project: Pricing): string {
  if (deal.currency === project.currency) {
    return billRate;
  }
  const baseRate = new Big(billRate).times(deal.rateToBase);
  return roundAmount(baseRate.div(project.rateToBase), project.currency);
}

export async function convertDealToProject(
  transaction: Transaction,
  dealId: string,
  { name, billingType = 'hourly', billRate }: DealConversion,
): Promise<Project> {
  const deal = await getDealRecord(transaction, dealId);
  requireStatus('Deal', deal, ['won']);
  if (deal.projectId) {
    throw new ApiError('already_exists', `Deal ${dealId} already has project ${deal.projectId}.`);
  }

  const projectId = randomUUID();
  const scope = await getSoldScope(transaction, dealId);
  const { id: stageId } = await resolveStage(transaction, 'project', {});
  const destination = { cardId: projectId, groupId: stageId };
  await insertProject(transaction, {
    id: projectId,
    accountId: deal.accountId,
    stageId,
    order: await allocateCardPosition(transaction, PROJECT_CARDS, destination),
    name: name ?? deal.title,
    // Not the deal's note: every member reads a project, but only some read deals.
    requirements: '',
    billingType,
    currency: scope.currency,
    rateToBase: scope.rateToBase,
    billRate: billRate ? convertBillRate(billRate, deal, scope) : null,
    fixedPrice: billingType === 'fixed' ? scope.price : null,
    budgetHours: scope.hours,
    budgetCost: null,
    start: transaction.today,
    end: null,
    status: 'active',
  });
  await insertDefaultBoardColumns(transaction, projectId);
  await updateDeal(transaction, { ...deal, projectId });
  return getProject(transaction, projectId);
}

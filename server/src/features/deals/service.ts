import { randomUUID } from 'node:crypto';
import { allocateCardPosition } from '../../database/positions.ts';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { ApiError, createFieldError, InvalidFieldError } from '../../errors.ts';
import { requireStatus } from '../../rules.ts';
import { getAccount } from '../accounts/queries.ts';
import { getMember } from '../members/queries.ts';
import { resolveStage } from '../pipelines/queries.ts';
import { resolveRateToBase } from '../rates/queries.ts';
import { insertDealEvent } from './eventQueries.ts';
import {
  DEAL_CARDS,
  deleteDeal,
  getDeal,
  getDealRecord,
  insertDeal,
  updateDeal,
} from './queries.ts';
import { getDealCommitments, resetQuoteApprovals } from './documentQueries.ts';
import type { Deal, DealChanges, DealEvent, DealMove, DealRecord, NewDeal } from './schemas.ts';

const DEAL_DEFAULTS = {
  note: '',
  value: '0',
  isLead: false,
  status: 'open',
  lostReason: null,
  expectedClose: null,
  closedDate: null,
  projectId: null,
} as const;

async function requireActiveOwner(transaction: Transaction, ownerId: string): Promise<void> {
  if (!(await getMember(transaction, ownerId)).active) {
    throw new InvalidFieldError('ownerId', 'Expected an active member.');
  }
}

/** Quotes and orders take their customer from the deal, so they would change with it. */
async function requireChangeableAccount(transaction: Transaction, dealId: string): Promise<void> {
  const { hasSentQuote, hasConfirmedOrder } = await getDealCommitments(transaction, dealId);
  if (hasSentQuote || hasConfirmedOrder) {
    const message = `Deal ${dealId} has a sent quote or a confirmed order; accountId is immutable.`;
    throw createFieldError('deal_account_locked', 'accountId', message);
  }
}

function allocateDealPosition(
  transaction: Transaction,
  dealId: string,
  { stageId, beforeId }: DealMove,
): Promise<number> {
  const destination = { cardId: dealId, groupId: stageId, beforeId };
  return allocateCardPosition(transaction, DEAL_CARDS, destination);
}

function listEventTypes(stored: DealRecord, changed: DealRecord): DealEvent['type'][] {
  const types: DealEvent['type'][] = [];
  if (changed.stageId !== stored.stageId) {
    types.push('moved');
  }
  if (changed.isLead !== stored.isLead) {
    types.push(changed.isLead ? 'unqualified' : 'qualified');
  }
  if (changed.status !== stored.status) {
    types.push(changed.status === 'open' ? 'reopened' : changed.status);
  }
  return types;
}

/** Writes `changed` and adds its differences from `stored` to the history. */
async function saveDeal(
  transaction: Transaction,
  stored: DealRecord,
  changed: DealRecord,
): Promise<Deal> {
  await updateDeal(transaction, changed);
  for (const type of listEventTypes(stored, changed)) {
    await insertDealEvent(transaction, changed, type);
  }
  return getDeal(transaction, changed.id);
}

export async function createDeal(transaction: MemberTransaction, input: NewDeal): Promise<Deal> {
  const id = input.id ?? randomUUID();
  const account = await getAccount(transaction, input.accountId);
  await resolveStage(transaction, 'sales', input);
  if (input.ownerId) {
    await requireActiveOwner(transaction, input.ownerId);
  }
  const currency = input.currency ?? account.currency;
  const deal: DealRecord = {
    ...DEAL_DEFAULTS,
    ownerId: transaction.memberId,
    ...input,
    id,
    order: await allocateDealPosition(transaction, id, input),
    currency,
    rateToBase: await resolveRateToBase(transaction, {
      ...input,
      currency,
      date: transaction.today,
    }),
  };

  await insertDeal(transaction, deal);
  await insertDealEvent(transaction, deal, 'created');
  return getDeal(transaction, id);
}

export async function changeDeal(
  transaction: Transaction,
  dealId: string,
  changes: DealChanges,
): Promise<Deal> {
  const stored = await getDealRecord(transaction, dealId);
  const deal = { ...stored, ...changes };
  if (deal.ownerId !== stored.ownerId) {
    await requireActiveOwner(transaction, deal.ownerId);
  }
  if (deal.accountId !== stored.accountId) {
    await requireChangeableAccount(transaction, dealId);
    await resetQuoteApprovals(transaction, dealId);
  }
  if (deal.currency !== stored.currency || changes.rateToBase) {
    const entry = { ...changes, currency: deal.currency, date: transaction.today };
    deal.rateToBase = await resolveRateToBase(transaction, entry);
  }
  if (changes.stageId ?? changes.pipelineId) {
    deal.stageId = (await resolveStage(transaction, 'sales', changes)).id;
  }
  if (deal.isLead !== stored.isLead) {
    requireStatus('Deal', stored, ['open']);
  }
  if (deal.stageId !== stored.stageId) {
    requireStatus('Deal', stored, ['open']);
    deal.order = await allocateDealPosition(transaction, dealId, deal);
  }
  return saveDeal(transaction, stored, deal);
}

export async function moveDeal(
  transaction: Transaction,
  dealId: string,
  move: DealMove,
): Promise<Deal> {
  const deal = await getDealRecord(transaction, dealId);
  requireStatus('Deal', deal, ['open']);
  const { id: stageId } = await resolveStage(transaction, 'sales', move);
  const order = await allocateDealPosition(transaction, dealId, move);
  return saveDeal(transaction, deal, { ...deal, stageId, order });
}

/** Winning a lead also qualifies it. */
export async function winDeal(transaction: Transaction, dealId: string): Promise<Deal> {
  const deal = await getDealRecord(transaction, dealId);
  requireStatus('Deal', deal, ['open']);
  const closedDate = transaction.today;
  return saveDeal(transaction, deal, { ...deal, status: 'won', isLead: false, closedDate });
}

export async function loseDeal(
  transaction: Transaction,
  dealId: string,
  lostReason: string,
): Promise<Deal> {
  const deal = await getDealRecord(transaction, dealId);
  requireStatus('Deal', deal, ['open']);
  const closedDate = transaction.today;
  return saveDeal(transaction, deal, { ...deal, status: 'lost', lostReason, closedDate });
}

export async function reopenDeal(transaction: Transaction, dealId: string): Promise<Deal> {
  const deal = await getDealRecord(transaction, dealId);
  requireStatus('Deal', deal, ['won', 'lost']);
  const reopened: DealRecord = { ...deal, status: 'open', lostReason: null, closedDate: null };
  return saveDeal(transaction, deal, reopened);
}

/** A foreign key also refuses with `record_in_use` when the deal has orders. */
export async function removeDeal(transaction: Transaction, dealId: string): Promise<void> {
  if ((await getDealCommitments(transaction, dealId)).hasSentQuote) {
    throw new ApiError('record_in_use', `Deal ${dealId} has a quote with status "sent".`);
  }
  await deleteDeal(transaction, dealId);
}

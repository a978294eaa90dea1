import sql from 'sql-template-tag';
import type { ImportField } from '../../../domain/imports.ts';
import { DuplicateMatcher } from '../duplicateMatcher.ts';
import { createKey, normalizeKeyword } from '../names.ts';
import { EXCHANGE_RATE_RANGE, type RowReader } from '../parsing/rowReader.ts';
import { loadAccountResolver } from '../plan/accounts.ts';
import { loadMemberResolver } from '../plan/members.ts';
import { loadRateResolver } from '../plan/rates.ts';
import { loadCardAllocator } from '../plan/stages.ts';
import type { Importer } from './importer.ts';

type DealStatus = 'open' | 'won' | 'lost';

type DealValues = {
  title: string;
  account: string;
  value: string;
  currency: string | null;
  rateToBase: string | null;
  pipeline: string | null;
  stage: string | null;
  status: DealStatus;
  owner: string | null;
  expectedClose: string | null;
  closedDate: string | null;
  lostReason: string | null;
  note: string;
};

const STATUS_KEYWORDS = {
  open: ['active', 'inprogress'],
  won: ['closedwon'],
  lost: ['closedlost'],
};

/** Salesforce and HubSpot state the outcome as a stage. */
function findStageOutcome(stage: string | null): DealStatus | undefined {
  const keyword = normalizeKeyword(stage ?? '');
  return (['won', 'lost'] as const).find(
    status => status === keyword || STATUS_KEYWORDS[status].includes(keyword),
  );
}

function createDealKey({ account, title }: Pick<DealValues, 'account' | 'title'>): string {
  return createKey(account, title);
}

export const dealImporter: Importer<DealValues> = {
  readRow(reader: RowReader<ImportField<'deals'>>) {
    const title = reader.readRequiredText('title');
    const stage = reader.readText('stage');
    const stageOutcome = findStageOutcome(stage);
    const status = stageOutcome ?? reader.readChoice('status', STATUS_KEYWORDS) ?? 'open';
    const expectedClose = reader.readDate('expectedClose');
    return {
      title,
      account: reader.readText('account') ?? title,
      value: reader.readDecimal('value') ?? '0',
      currency: reader.readCurrency('currency', ['value']),
      rateToBase: reader.readDecimal('rateToBase', EXCHANGE_RATE_RANGE),
      pipeline: reader.readText('pipeline'),
      stage: stageOutcome ? null : stage,
      status,
      owner: reader.readText('owner'),
      expectedClose,
      closedDate: status === 'open' ? null : (reader.readDate('closedDate') ?? expectedClose),
      lostReason: status === 'lost' ? reader.readText('lostReason') : null,
      note: reader.readNote('note'),
    };
  },

  async loadPlanner(plan) {
    const { baseCurrency, memberId, now, today } = plan.transaction;
    const { resolveAccount } = await loadAccountResolver(plan);
    const resolveMember = await loadMemberResolver(plan);
    const resolveRate = await loadRateResolver(plan);
    const allocateCard = await loadCardAllocator(plan, 'sales');
    const storedDeals = await plan.transaction.queryRows<Pick<DealValues, 'account' | 'title'>>(sql`
      SELECT accounts.name AS account, title
      FROM deals
      JOIN accounts ON accounts.id = deals.account_id`);
    const duplicates = new DuplicateMatcher();
    storedDeals.forEach(deal => duplicates.addStoredKey(createDealKey(deal)));

    return {
      planRecord(values) {
        if (duplicates.matchKey(createDealKey(values))) {
          return 'duplicate';
        }
        const { account, owner, pipeline, stage, ...columns } = values;
        const currency = values.currency ?? baseCurrency;
        const isFinished = values.status !== 'open';
        const closedDate = isFinished ? (values.closedDate ?? today) : null;
        const rateToBase = resolveRate(currency, closedDate ?? today, values.rateToBase);
        const { stageName, ...card } = allocateCard({
          pipelineName: pipeline,
          stageName: stage,
          isFinished,
        });
        const deal = plan.addRow('deals', {
          ...columns,
          ...card,
          accountId: resolveAccount(account).id,
          ownerId: resolveMember(owner).id,
          currency,
          rateToBase,
          closedDate,
          createdAt: now,
        });
        plan
          .getRows('deal_events')
          .push({ dealId: deal.id, type: 'created', stageName, memberId, createdAt: now });
        return 'new';
      },
    };
  },
};

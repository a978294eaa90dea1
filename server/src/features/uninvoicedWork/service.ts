import type { Transaction } from '../../database/transaction.ts';
import { buildTimeLines } from '../../domain/timeLines.ts';
import { calculateDocumentTotals, calculateLineAmounts } from '../../domain/totals.ts';
import { buildSplitLine } from '../../domain/workLines.ts';
import { ApiError, InvalidFieldError, requireRow } from '../../errors.ts';
import { getBillingDefaults, getProjectAccountId } from '../invoices/defaultsQueries.ts';
import { findRateToBase } from '../rates/queries.ts';
import { listOpenFixedPrices } from './fixedPriceQueries.ts';
import {
  clearBillableFlags,
  getUninvoicedTime,
  listTimeEntryLinks,
  type InvoiceLink,
} from './queries.ts';
import type { NonBillableWork, UninvoicedWork, UninvoicedWorkQuery } from './schemas.ts';
import { clearSplitBillableFlags, listSplitLinks, listUninvoicedSplits } from './splitQueries.ts';

/** What `POST /invoices` with `includeUninvoiced` and the same parameters would bill. */
export async function getUninvoicedWork(
  transaction: Transaction,
  query: UninvoicedWorkQuery,
): Promise<UninvoicedWork> {
  const { projectId, until, groupBy } = query;
  const accountId =
    query.accountId ?? (projectId && (await getProjectAccountId(transaction, projectId)));
  if (!accountId) {
    throw new InvalidFieldError('accountId', 'Expected accountId or a customer projectId.');
  }

  const defaults = await getBillingDefaults(transaction, { ...query, accountId });
  const { currency, vatPct } = defaults;
  const scope = { accountId, projectId, currency, until };
  const time = await getUninvoicedTime(transaction, scope);
  const allSplits = await listUninvoicedSplits(transaction, scope);
  const allFixedPrices = await listOpenFixedPrices(transaction, scope);
  const rateToBase =
    (await findRateToBase(transaction, currency, transaction.today)) ?? defaults.projectRateToBase;

  const splits = allSplits.filter(split => split.projectCurrency === currency);
  const lines = buildTimeLines(time.timeEntries, groupBy ?? 'project').map(line => ({
    ...line,
    vatPct,
    ...calculateLineAmounts({ ...line, vatPct }, currency),
  }));
  // A split implies a project in `currency`, and therefore a rate.
  const splitLines = rateToBase
    ? splits.map(split => ({ ...buildSplitLine(split, { currency, rateToBase }), vatPct }))
    : [];
  const currencies = new Set([
    ...time.otherCurrencies,
    ...allSplits.map(split => split.projectCurrency),
    ...allFixedPrices.map(price => price.currency),
  ]);
  return {
    accountId,
    ...defaults,
    ...time,
    ...calculateDocumentTotals([...lines, ...splitLines], currency),
    rateToBase,
    lines,
    splits,
    fixedPrices: allFixedPrices.filter(price => price.currency === currency),
    otherCurrencies: [...currencies].filter(code => code !== currency),
  };
}

function requireUninvoiced(resourceName: string, ids: string[], links: InvoiceLink[]): void {
  const linksById = new Map(links.map(link => [link.id, link]));
  for (const id of ids) {
    const { invoiceId } = requireRow(linksById.get(id), resourceName, id);
    if (invoiceId) {
      throw new ApiError('record_locked', `${resourceName} ${id} is on invoice ${invoiceId}.`);
    }
  }
}

export async function markWorkNonBillable(
  transaction: Transaction,
  { timeEntryIds, splitIds }: NonBillableWork,
): Promise<void> {
  requireUninvoiced(
    'Time entry',
    timeEntryIds,
    await listTimeEntryLinks(transaction, timeEntryIds),
  );
  requireUninvoiced('Split', splitIds, await listSplitLinks(transaction, splitIds));

  await clearBillableFlags(transaction, timeEntryIds);
  await clearSplitBillableFlags(transaction, splitIds);
}

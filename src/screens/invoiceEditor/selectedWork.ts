import Big from 'big.js';
import { getFractionDigits, roundAmount } from '../../../server/src/domain/money.ts';
import { buildTimeLines } from '../../../server/src/domain/timeLines.ts';
import type { PricedLine } from '../../../server/src/domain/totals.ts';
import { buildSplitLine, type OpenFixedPrice } from '../../../server/src/domain/workLines.ts';
import type { UninvoicedWork } from '../../api/invoices';
import { formatMoney, parseDecimal } from '../../utils/numbers';
import type { CreatorValues } from './creatorValues';

/** Undefined unless `text` is a number above 0. */
export function parseExchangeRate(text: string): string | undefined {
  const rate = parseDecimal(text);
  return rate && Number(rate) > 0 ? rate : undefined;
}

/** The invoice's currency, with the typed rate once that is a number above 0. */
export function getConversion(
  work: UninvoicedWork,
  values: CreatorValues,
): { currency: string; rateToBase: string } {
  return {
    currency: work.currency,
    rateToBase: parseExchangeRate(values.rateToBase) ?? work.rateToBase ?? '1',
  };
}

/** An empty field is valid: it leaves the fixed price for later. */
export function describeInstalmentProblem(
  { projectId, remainder, currency }: OpenFixedPrice,
  values: CreatorValues,
): string | undefined {
  const amount = parseDecimal(values.amountsByProjectId[projectId]?.trim() || '0');
  if (amount === null || new Big(amount).lt(0)) {
    return 'Enter an amount, without thousands separators.';
  }
  if (!new Big(amount).eq(roundAmount(amount, currency))) {
    return `Use at most ${getFractionDigits(currency)} decimals.`;
  }
  return new Big(amount).gt(remainder)
    ? `Enter at most ${formatMoney(remainder, currency)}.`
    : undefined;
}

export function buildInstalments(
  work: UninvoicedWork,
  values: CreatorValues,
): { projectId: string; amount: string }[] {
  return work.fixedPrices
    .filter(price => !describeInstalmentProblem(price, values))
    .map(({ projectId }) => ({
      projectId,
      amount: parseDecimal(values.amountsByProjectId[projectId] ?? '') ?? '0',
    }))
    .filter(({ amount }) => Number(amount) > 0);
}

/** The lines that the invoice would get. */
export function buildSelectedLines(work: UninvoicedWork, values: CreatorValues): PricedLine[] {
  const excludedIds = new Set([...values.excludedTimeEntryIds, ...values.excludedSplitIds]);
  const entries = work.timeEntries.filter(entry => !excludedIds.has(entry.id));
  const splits = work.splits.filter(split => !excludedIds.has(split.id));
  return [
    ...buildInstalments(work, values).map(({ amount }) => ({ qty: '1', unitPrice: amount })),
    ...buildTimeLines(entries, values.groupBy),
    ...splits.map(split => buildSplitLine(split, getConversion(work, values))),
  ].map(line => ({ ...line, vatPct: work.vatPct }));
}

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';
import { addDaysToDate } from '../../domain/periods.ts';
import {
  applyQuoteTemplate,
  DEFAULT_VALIDITY_DAYS,
  EDITABLE_STATUSES,
} from '../../domain/quotes.ts';
import { calculateDocumentTotals } from '../../domain/totals.ts';
import { requireStatus } from '../../rules.ts';
import { getAccount } from '../accounts/queries.ts';
import { getDealRecord } from '../deals/queries.ts';
import type { DealRecord } from '../deals/schemas.ts';
import { getVatDefaults, replaceLines } from '../lines/queries.ts';
import { buildLineRecords } from '../lines/rules.ts';
import type { LineInput, LineRecord } from '../lines/schemas.ts';
import { getMember } from '../members/queries.ts';
import { getQuoteTemplate } from '../quoteTemplates/queries.ts';
import { findRateToBase, resolveRateToBase } from '../rates/queries.ts';
import {
  deleteQuote,
  getQuote,
  getQuoteHeader,
  insertQuote,
  QUOTE_LINES,
  updateQuote,
} from './queries.ts';
import { NO_REVIEW } from './rules.ts';
import type { NewQuote, Quote, QuoteChanges } from './schemas.ts';

type Pricing = Pick<Quote, 'currency' | 'rateToBase'>;

/** The entered rate, else today's from the rate table, else `fallback`'s in the same currency. */
async function resolvePricing(
  transaction: Transaction,
  { currency, rateToBase }: { currency: string; rateToBase?: string },
  fallback: Pricing,
): Promise<Pricing> {
  const date = transaction.today;
  if (rateToBase || currency !== fallback.currency) {
    return {
      currency,
      rateToBase: await resolveRateToBase(transaction, { currency, date, rateToBase }),
    };
  }
  const tableRate = await findRateToBase(transaction, currency, date);
  return { currency, rateToBase: tableRate ?? fallback.rateToBase };
}

async function loadTemplateContent(
  transaction: MemberTransaction,
  templateId: string | null,
  deal: DealRecord,
  pricing: Pricing,
): Promise<{ coverLetter: string; lines: LineInput[]; validityDays: number }> {
  if (!templateId) {
    return { coverLetter: '', lines: [], validityDays: DEFAULT_VALIDITY_DAYS };
  }
  const template = await getQuoteTemplate(transaction, templateId);
  const account = await getAccount(transaction, deal.accountId);
  const sender = await getMember(transaction, transaction.memberId);
  const context = { ...pricing, account, dealTitle: deal.title, senderName: sender.name };
  return { ...applyQuoteTemplate(template, context), validityDays: template.validityDays };
}

export async function createQuote(
  transaction: MemberTransaction,
  request: NewQuote,
): Promise<Quote> {
  const deal = await getDealRecord(transaction, request.dealId);
  const { id = randomUUID(), templateId = null, currency = deal.currency, rateToBase } = request;
  const pricing = await resolvePricing(transaction, { currency, rateToBase }, deal);
  const defaults = await loadTemplateContent(transaction, templateId, deal, pricing);
  const vatDefaults = await getVatDefaults(transaction, deal.accountId);
  const lines = buildLineRecords(request.lines ?? defaults.lines, vatDefaults);

  await insertQuote(transaction, {
    id,
    dealId: deal.id,
    templateId,
    coverLetter: request.coverLetter ?? defaults.coverLetter,
    validUntil: request.validUntil ?? addDaysToDate(transaction.today, defaults.validityDays),
    ...pricing,
    ...calculateDocumentTotals(lines, currency),
  });
  await replaceLines(transaction, QUOTE_LINES, id, lines);
  return getQuote(transaction, id);
}

/** What an approval covers, in a form that `isDeepStrictEqual` can compare. */
function listApprovedValues(quote: Omit<Quote, 'lines'>, lines: LineRecord[]): unknown[] {
  return [
    [quote.templateId, quote.coverLetter, quote.validUntil, quote.currency, quote.rateToBase],
    ...lines.map(line => [
      [line.productId, line.description, line.qty, line.unit],
      [line.unitPrice, line.vatPct, line.vatExemptionReason],
    ]),
  ];
}

/** Returns the quote to draft, unless `changes` equal the stored content. */
export async function changeQuote(
  transaction: Transaction,
  quoteId: string,
  changes: QuoteChanges,
): Promise<Quote> {
  const stored = await getQuote(transaction, quoteId);
  requireStatus('Quote', stored, EDITABLE_STATUSES);
  const merged = { ...stored, ...changes };
  const { currency } = merged;
  const keepsPricing = currency === stored.currency && merged.rateToBase === stored.rateToBase;
  const pricing = keepsPricing
    ? {}
    : await resolvePricing(transaction, { currency, rateToBase: changes.rateToBase }, stored);
  const vatDefaults = await getVatDefaults(transaction, stored.accountId);
  const lines = buildLineRecords(merged.lines, vatDefaults, stored.lines);
  const edited = { ...merged, ...pricing, ...calculateDocumentTotals(lines, currency) };
  if (
    isDeepStrictEqual(listApprovedValues(edited, lines), listApprovedValues(stored, stored.lines))
  ) {
    return stored;
  }

  await updateQuote(transaction, {
    ...edited,
    // A rejection's comment stays, because it says what the edit must achieve.
    ...(stored.status === 'approved' && NO_REVIEW),
    status: 'draft',
    revision: stored.revision + 1,
    submitterId: null,
    submittedAt: null,
  });
  await replaceLines(transaction, QUOTE_LINES, quoteId, lines);
  return getQuote(transaction, quoteId);
}

/** A new draft with the source's content and a new validity period. */
export async function copyQuote(transaction: MemberTransaction, sourceId: string): Promise<Quote> {
  const source = await getQuote(transaction, sourceId);
  const { dealId, templateId, coverLetter, lines, currency } = source;
  const tableRate = await findRateToBase(transaction, currency, transaction.today);
  const rateToBase = tableRate ? undefined : source.rateToBase;
  return createQuote(transaction, { dealId, templateId, coverLetter, lines, currency, rateToBase });
}

export async function removeQuote(transaction: Transaction, quoteId: string): Promise<void> {
  requireStatus('Quote', await getQuoteHeader(transaction, quoteId), EDITABLE_STATUSES);
  await deleteQuote(transaction, quoteId);
}

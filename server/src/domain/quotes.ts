import Big from 'big.js';
import { roundAmount } from './money.ts';
import type { VatExemptionReason } from './totals.ts';

export const QUOTE_STATUSES = [
  'draft',
  'pending',
  'approved',
  'rejected',
  'sent',
  'withdrawn',
] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const UNAPPROVED_STATUSES: readonly QuoteStatus[] = ['draft', 'pending', 'rejected'];
export const EDITABLE_STATUSES: readonly QuoteStatus[] = [...UNAPPROVED_STATUSES, 'approved'];

export const CUSTOMER_RESPONSES = ['accepted', 'declined'] as const;
export type CustomerResponse = (typeof CUSTOMER_RESPONSES)[number];

export const DEFAULT_VALIDITY_DAYS = 30;
export const MAX_VALIDITY_DAYS = 365;

/** `status`, with `sent` refined by the customer's response and the validity date. */
export type QuoteState = QuoteStatus | CustomerResponse | 'expired';

export function getQuoteState(
  quote: { status: QuoteStatus; customerResponse: CustomerResponse | null; validUntil: string },
  today: string,
): QuoteState {
  if (quote.status !== 'sent') {
    return quote.status;
  }
  return quote.customerResponse ?? (quote.validUntil < today ? 'expired' : 'sent');
}

/** The word printed across a quote that is not a valid offer. */
export function getQuoteWatermark(status: QuoteStatus): string | null {
  if (status === 'withdrawn') {
    return 'Void';
  }
  return UNAPPROVED_STATUSES.includes(status) ? 'Draft' : null;
}

/** Whether an order or an invoice may start from the quote. */
export function isQuoteBillable(quote: {
  status: QuoteStatus;
  customerResponse: CustomerResponse | null;
}): boolean {
  const { status, customerResponse } = quote;
  return (status === 'approved' || status === 'sent') && customerResponse !== 'declined';
}

/** Converts a list price in the base currency to a document's currency. */
export function convertListPrice(
  price: string,
  { currency, rateToBase }: { currency: string; rateToBase: string },
): string {
  const rate = new Big(rateToBase);
  return rate.eq(1) ? price : roundAmount(new Big(price).div(rate), currency);
}

interface TemplateLine {
  unitPrice: string;
  vatPct: string;
  vatExemptionReason: VatExemptionReason | null;
}

export interface TemplateContext {
  account: {
    name: string;
    defaultVatPct: string | null;
    vatExemptionReason: VatExemptionReason | null;
  };
  dealTitle: string;
  senderName: string;
  currency: string;
  rateToBase: string;
}

/** Fills in the placeholders, converts the prices and applies the account's own VAT, if any. */
export function applyQuoteTemplate<Line extends TemplateLine>(
  template: { coverLetter: string; defaultLines: readonly Line[] },
  context: TemplateContext,
): { coverLetter: string; lines: Line[] } {
  const { name, defaultVatPct, vatExemptionReason } = context.account;
  const valuesByPlaceholder: Record<string, string> = {
    '{customer}': name,
    '{deal}': context.dealTitle,
    '{sender}': context.senderName,
  };
  return {
    coverLetter: template.coverLetter.replace(
      /\{\w+\}/g,
      placeholder => valuesByPlaceholder[placeholder] ?? placeholder,
    ),
    lines: template.defaultLines.map(line => ({
      ...line,
      unitPrice: convertListPrice(line.unitPrice, context),
      ...(defaultVatPct !== null && { vatPct: defaultVatPct, vatExemptionReason }),
    })),
  };
}

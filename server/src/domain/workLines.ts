import Big from 'big.js';
import { roundAmount } from './money.ts';

/** In the project's currency, before VAT. */
export interface OpenFixedPrice {
  projectId: string;
  projectName: string;
  currency: string;
  fixedPrice: string;
  /** The part of `fixedPrice` that is on no invoice or draft. */
  remainder: string;
}

export function describeInstalment(price: OpenFixedPrice, amount: string): string {
  const { projectName, fixedPrice, remainder } = price;
  if (new Big(amount).eq(fixedPrice)) {
    return projectName;
  }
  const label = new Big(amount).eq(remainder) ? 'Final instalment' : 'Instalment';
  const sharePct = new Big(amount).times(100).div(fixedPrice).round(1).toFixed();
  return `${projectName} · ${label}, ${sharePct}%`;
}

/** A project's share of a bill or an expense. */
export interface BillableSplit {
  id: string;
  kind: 'bill' | 'expense';
  supplier: string;
  description: string;
  date: string;
  projectId: string;
  projectName: string;
  /** Before VAT, in the bill's currency. */
  net: string;
  currency: string;
  rateToBase: string;
}

/** The split before VAT, in the invoice's currency. */
function convertSplit(
  split: BillableSplit,
  invoice: { currency: string; rateToBase: string },
): string {
  if (split.currency === invoice.currency) {
    return split.net;
  }
  return roundAmount(
    new Big(split.net).times(split.rateToBase).div(invoice.rateToBase),
    invoice.currency,
  );
}

export function buildSplitLine(
  split: BillableSplit,
  invoice: { currency: string; rateToBase: string },
): { description: string; qty: string; unit: 'piece'; unitPrice: string } {
  const description = split.description || split.supplier;
  return { description, qty: '1', unit: 'piece', unitPrice: convertSplit(split, invoice) };
}

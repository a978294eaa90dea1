import Big from 'big.js';
import { roundAmount, sumAmounts } from './money.ts';

export const LINE_UNITS = ['piece', 'hour', 'day', 'month'] as const;
export type LineUnit = (typeof LINE_UNITS)[number];

export const VAT_EXEMPTION_REASONS = ['reverse_charge', 'exempt'] as const;
export type VatExemptionReason = (typeof VAT_EXEMPTION_REASONS)[number];

export interface PricedLine {
  qty: string;
  unitPrice: string;
  vatPct: string;
}

export interface LineAmounts {
  net: string;
  vat: string;
}

export interface VatSubtotal extends LineAmounts {
  vatPct: string;
}

export interface DocumentTotals extends LineAmounts {
  total: string;
  vatSubtotals: VatSubtotal[];
}

export function calculateLineAmounts(line: PricedLine, currency: string): LineAmounts {
  const net = roundAmount(new Big(line.qty).times(line.unitPrice), currency);
  const vat = roundAmount(new Big(net).times(line.vatPct).div(100), currency);
  return { net, vat };
}

function sumLineAmounts(lines: readonly LineAmounts[], currency: string): LineAmounts {
  return {
    net: roundAmount(sumAmounts(lines.map(line => line.net)), currency),
    vat: roundAmount(sumAmounts(lines.map(line => line.vat)), currency),
  };
}

/** Totals of a quote, order or invoice. Net and VAT are rounded per line, then summed. */
export function calculateDocumentTotals(
  lines: readonly PricedLine[],
  currency: string,
): DocumentTotals {
  const lineAmounts = lines.map(line => ({
    vatPct: new Big(line.vatPct).toFixed(),
    ...calculateLineAmounts(line, currency),
  }));
  const vatSubtotals = [...new Set(lineAmounts.map(line => line.vatPct))].map(vatPct => {
    const linesAtRate = lineAmounts.filter(line => line.vatPct === vatPct);
    return { vatPct, ...sumLineAmounts(linesAtRate, currency) };
  });
  const { net, vat } = sumLineAmounts(lineAmounts, currency);
  return { net, vat, total: roundAmount(new Big(net).plus(vat), currency), vatSubtotals };
}

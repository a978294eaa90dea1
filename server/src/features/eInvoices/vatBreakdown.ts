import Big from 'big.js';
import type { DocumentLine } from '../../documents/salesDocument.ts';
import { calculateDocumentTotals, type LineAmounts } from '../../domain/totals.ts';
import type { EInvoice } from './schemas.ts';

export interface VatCategory {
  /** UNCL 5305. */
  code: 'S' | 'Z' | 'E' | 'AE';
  vatPct: string;
  exemptionReasonCode?: string;
  exemptionReason?: string;
}

export interface VatBreakdown extends LineAmounts {
  category: VatCategory;
}

export function getVatCategory(line: DocumentLine): VatCategory {
  const vatPct = new Big(line.vatPct).toFixed();
  if (vatPct !== '0') {
    return { code: 'S', vatPct };
  }
  switch (line.vatExemptionReason) {
    case 'reverse_charge':
      return {
        code: 'AE',
        vatPct,
        exemptionReasonCode: 'VATEX-EU-AE',
        exemptionReason: 'Reverse charge',
      };
    case 'exempt':
      return { code: 'E', vatPct, exemptionReason: 'Exempt from VAT' };
    // BR-Z-10 forbids an exemption reason on zero-rated lines.
    case null:
      return { code: 'Z', vatPct };
  }
}

/** One entry per category and rate. VAT is the sum of per-line VAT, as in the app and the PDF. */
export function listVatBreakdowns({ lines, currency }: EInvoice): VatBreakdown[] {
  const groupsByKey = new Map<string, { category: VatCategory; lines: DocumentLine[] }>();
  for (const line of lines) {
    const category = getVatCategory(line);
    const key = `${category.code}/${category.vatPct}`;
    const group = groupsByKey.get(key) ?? { category, lines: [] };
    group.lines.push(line);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()].map(group => {
    const { net, vat } = calculateDocumentTotals(group.lines, currency);
    return { category: group.category, net, vat };
  });
}

import Big from 'big.js';
import type { DocumentLine } from '../../documents/salesDocument.ts';
import { roundAmount } from '../../domain/money.ts';
import { calculateDocumentTotals } from '../../domain/totals.ts';
import type { Invoice } from '../invoices/schemas.ts';

export type CreditLine = DocumentLine & { projectId: string | null };

/** The invoice's lines less the earlier credits, so that all its credit notes cancel it exactly. */
export function buildRemainderLines(invoice: Invoice, creditedLines: CreditLine[]): CreditLine[] {
  const reversedLines = creditedLines.map(line => ({
    ...line,
    description: 'Already credited',
    qty: new Big(line.qty).neg().toFixed(),
  }));
  return [...invoice.lines, ...reversedLines];
}

function getGroupKey({ projectId, vatPct, vatExemptionReason }: CreditLine): string {
  return `${projectId}/${Number(vatPct)}/${vatExemptionReason}`;
}

/**
 * Lines whose total with VAT is exactly `amount`, shared between the invoice's projects and VAT
 * rates in proportion to what `creditedLines` leave of each. A total that no rounded net amount
 * gives gets a rounding line.
 */
export function buildProportionalLines(
  invoice: Invoice,
  creditedLines: CreditLine[],
  { amount, description }: { amount: string; description: string },
): CreditLine[] {
  const { lines, currency } = invoice;
  const remainderLines = buildRemainderLines(invoice, creditedLines);
  const { total } = calculateDocumentTotals(remainderLines, currency);
  const baseLine = { description, qty: '1', unit: 'piece' } as const;
  const linesByGroupKey = new Map(lines.map(line => [getGroupKey(line), line]));
  const shareLines = [...linesByGroupKey].map(
    ([key, { projectId, vatPct, vatExemptionReason }]) => {
      const groupLines = remainderLines.filter(line => getGroupKey(line) === key);
      const { net } = calculateDocumentTotals(groupLines, currency);
      const unitPrice = roundAmount(new Big(net).times(amount).div(total), currency);
      return { ...baseLine, projectId, vatPct, vatExemptionReason, unitPrice };
    },
  );
  const roundingLine = {
    ...baseLine,
    description: 'Rounding',
    projectId: null,
    vatPct: '0',
    vatExemptionReason: null,
    unitPrice: new Big(amount).minus(calculateDocumentTotals(shareLines, currency).total).toFixed(),
  };
  return [...shareLines, roundingLine].filter(line => Number(line.unitPrice) !== 0);
}

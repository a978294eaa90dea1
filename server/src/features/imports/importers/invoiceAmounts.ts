import Big from 'big.js';
import type { ImportField } from '../../../domain/imports.ts';
import { roundAmount } from '../../../domain/money.ts';
import { calculateLineAmounts } from '../../../domain/totals.ts';
import { MAX_AMOUNT, type RowReader } from '../parsing/rowReader.ts';

type Reader = RowReader<ImportField<'invoices'>>;

export type InvoiceAmounts = { net: string; vat: string; vatPct: string; total: string };

export const SIGNED_RANGE = { min: -MAX_AMOUNT };
const MAX_PERCENT_DIGITS = 16;

function calculateVat(net: string, vatPct: string, currency: string): string {
  return calculateLineAmounts({ qty: '1', unitPrice: net, vatPct }, currency).vat;
}

/** The shortest percentage that turns `net` into exactly `vat`, so that the line adds up. */
function findVatPct(net: string, vat: string, currency: string): string | undefined {
  const exactPct = Number(net) === 0 ? new Big(0) : new Big(vat).times(100).div(net);
  for (let digitCount = 0; digitCount <= MAX_PERCENT_DIGITS; digitCount += 1) {
    const vatPct = exactPct.round(digitCount).toFixed();
    if (new Big(calculateVat(net, vatPct, currency)).eq(vat)) {
      return exactPct.gte(0) && exactPct.lte(100) ? vatPct : undefined;
    }
  }
  return undefined;
}

function deriveNet(total: string, vat: string | null, vatPct: string): Big {
  return vat === null
    ? new Big(total).times(100).div(new Big(vatPct).plus(100))
    : new Big(total).minus(vat);
}

/** Completes the amounts from those that the row has. A total alone has no VAT. */
export function readInvoiceAmounts(reader: Reader, currency: string): InvoiceAmounts {
  const statedVat = reader.readDecimal('vat', SIGNED_RANGE);
  const statedTotal = reader.readDecimal('total', SIGNED_RANGE);
  const statedPct = reader.readDecimal('vatPct', { fractionDigits: 4, max: 100 }) ?? '0';
  const net = roundAmount(
    reader.readDecimal('net', SIGNED_RANGE) ??
      deriveNet(statedTotal ?? reader.refuseEmptyField('total'), statedVat, statedPct),
    currency,
  );
  const total = roundAmount(
    statedTotal ?? new Big(net).plus(statedVat ?? calculateVat(net, statedPct, currency)),
    currency,
  );
  const vat = roundAmount(new Big(total).minus(net), currency);
  const vatPct =
    calculateVat(net, statedPct, currency) === vat ? statedPct : findVatPct(net, vat, currency);
  if (vatPct === undefined || (statedVat !== null && !new Big(statedVat).eq(vat))) {
    return reader.refuseField('total_mismatch', 'total', `net ${net} plus VAT of 0 to 100 percent`);
  }
  return { net, vat, vatPct, total };
}

import Big from 'big.js';
import { ApiError } from '../../errors.ts';
import { findCountryCode, findPrefixedVatId } from './countryCodes.ts';
import type { EInvoice, EInvoiceCheck, MissingField, VatMismatch } from './schemas.ts';
import { getVatCategory, listVatBreakdowns } from './vatBreakdown.ts';

/** BR-S-09 and BR-CO-17 accept a difference below this, in the document's currency. */
const VAT_TOLERANCE = '1.00';

const MESSAGES_BY_FIELD: Record<MissingField, string> = {
  'seller.country': "Expected the workspace's country.",
  'seller.vatId': "Expected the workspace's VAT id with a country prefix.",
  'buyer.country': "Expected the account's country.",
  'buyer.vatId': "Expected the account's VAT id with a country prefix, for reverse charge.",
  lines: 'Expected at least 1 line.',
};

function listMissingFields({ seller, buyer, lines }: EInvoice): MissingField[] {
  const hasReverseCharge = lines.some(line => getVatCategory(line).code === 'AE');
  const fields: (MissingField | false)[] = [
    !findCountryCode(seller.country) && 'seller.country',
    !findPrefixedVatId(seller.vatId) && 'seller.vatId',
    !findCountryCode(buyer.country) && 'buyer.country',
    hasReverseCharge && !findPrefixedVatId(buyer.vatId) && 'buyer.vatId',
    lines.length === 0 && 'lines',
  ];
  return fields.filter(field => field !== false);
}

function listVatMismatches(eInvoice: EInvoice): VatMismatch[] {
  return listVatBreakdowns(eInvoice)
    .map(({ category: { vatPct }, net, vat }) => ({
      vatPct,
      lineVat: vat,
      // The standard rounds to 2 decimals in every currency.
      expectedVat: new Big(net).times(vatPct).div(100).toFixed(2, Big.roundHalfUp),
    }))
    .filter(({ lineVat, expectedVat }) =>
      new Big(lineVat).minus(expectedVat).abs().gte(VAT_TOLERANCE),
    );
}

export function checkEInvoice(eInvoice: EInvoice): EInvoiceCheck {
  const missingFields = listMissingFields(eInvoice);
  const vatMismatches = listVatMismatches(eInvoice);
  const isReady = missingFields.length === 0 && vatMismatches.length === 0;
  return { isReady, missingFields, vatMismatches };
}

export function requireConformance(eInvoice: EInvoice): void {
  const { missingFields, vatMismatches } = checkEInvoice(eInvoice);
  if (missingFields.length > 0) {
    throw new ApiError(
      'details_incomplete',
      `Document ${eInvoice.number} lacks fields that EN 16931 requires: ${missingFields.join(', ')}.`,
      missingFields.map(field => ({ field, message: MESSAGES_BY_FIELD[field] })),
    );
  }
  const [mismatch] = vatMismatches;
  if (mismatch) {
    throw new ApiError(
      'vat_mismatch',
      `Per-line VAT at ${mismatch.vatPct}% sums to ${mismatch.lineVat}; EN 16931 expects less than ${VAT_TOLERANCE} from ${mismatch.expectedVat}.`,
    );
  }
}

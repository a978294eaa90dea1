import Big from 'big.js';
import type { Buyer, Seller } from '../../documents/partySchemas.ts';
import type { DocumentLine } from '../../documents/salesDocument.ts';
import { calculateLineAmounts, type LineUnit } from '../../domain/totals.ts';
import { findCountryCode, findPrefixedVatId } from './countryCodes.ts';
import { getVatCategory, type VatBreakdown } from './vatBreakdown.ts';
import type { XmlElement } from './xml.ts';

/** UN/ECE Recommendation 20. */
const UNIT_CODES: Record<LineUnit, string> = {
  piece: 'C62',
  hour: 'HUR',
  day: 'DAY',
  month: 'MON',
};

const VAT_SCHEME = { 'cbc:ID': 'VAT' };

export function buildAmount(amount: string, currency: string): XmlElement {
  return { '@currencyID': currency, '#': amount };
}

export function buildParty(party: Seller | Buyer): XmlElement {
  const vatId = findPrefixedVatId(party.vatId);
  const email = party.billingEmail;
  return {
    'cac:Party': {
      'cbc:EndpointID': email && { '@schemeID': 'EM', '#': email },
      'cac:PostalAddress': {
        'cbc:StreetName': party.street,
        'cbc:CityName': party.city,
        'cbc:PostalZone': party.postalCode,
        'cac:Country': { 'cbc:IdentificationCode': findCountryCode(party.country) },
      },
      'cac:PartyTaxScheme': vatId && { 'cbc:CompanyID': vatId, 'cac:TaxScheme': VAT_SCHEME },
      'cac:PartyLegalEntity': { 'cbc:RegistrationName': party.name },
    },
  };
}

export function buildTaxSubtotal(
  { category, net, vat }: VatBreakdown,
  currency: string,
): XmlElement {
  return {
    'cbc:TaxableAmount': buildAmount(net, currency),
    'cbc:TaxAmount': buildAmount(vat, currency),
    'cac:TaxCategory': {
      'cbc:ID': category.code,
      'cbc:Percent': category.vatPct,
      'cbc:TaxExemptionReasonCode': category.exemptionReasonCode,
      'cbc:TaxExemptionReason': category.exemptionReason,
      'cac:TaxScheme': VAT_SCHEME,
    },
  };
}

export function buildLine(
  line: DocumentLine,
  options: { lineNumber: number; quantityName: string; currency: string },
): XmlElement {
  const { lineNumber, quantityName, currency } = options;
  const category = getVatCategory(line);
  const price = new Big(line.unitPrice);
  // BR-27 forbids a negative price, so a discount has a negative quantity instead.
  const quantity = new Big(line.qty).times(price.lt(0) ? -1 : 1);
  return {
    'cbc:ID': String(lineNumber),
    [quantityName]: { '@unitCode': UNIT_CODES[line.unit], '#': quantity.toFixed() },
    'cbc:LineExtensionAmount': buildAmount(calculateLineAmounts(line, currency).net, currency),
    'cac:Item': {
      'cbc:Name': line.description,
      'cac:ClassifiedTaxCategory': {
        'cbc:ID': category.code,
        'cbc:Percent': category.vatPct,
        'cac:TaxScheme': VAT_SCHEME,
      },
    },
    'cac:Price': { 'cbc:PriceAmount': buildAmount(price.abs().toFixed(), currency) },
  };
}

import { calculateDocumentTotals } from '../../domain/totals.ts';
import type { EInvoice } from './schemas.ts';
import { buildAmount, buildLine, buildParty, buildTaxSubtotal } from './ublElements.ts';
import { listVatBreakdowns } from './vatBreakdown.ts';
import { serializeXml, type XmlElement } from './xml.ts';

const NAMESPACE_PREFIX = 'urn:oasis:names:specification:ubl:schema:xsd';
/** UNCL 4461. */
const CREDIT_TRANSFER_CODE = '30';

// Type codes are from UNCL 1001.
const INVOICE_SYNTAX = { name: 'Invoice', typeCode: '380', quantityName: 'cbc:InvoicedQuantity' };
const CREDIT_NOTE_SYNTAX = {
  name: 'CreditNote',
  typeCode: '381',
  quantityName: 'cbc:CreditedQuantity',
};

/** BR-CL-08 reads the first `#...#` of a note as its subject code. AAI is general information. */
function formatNote(note: string): string {
  return /#.{3}#/su.test(note) ? `#AAI#${note}` : note;
}

function buildPeriod({ periodStart, periodEnd }: EInvoice): XmlElement | undefined {
  return periodStart || periodEnd
    ? { 'cbc:StartDate': periodStart, 'cbc:EndDate': periodEnd }
    : undefined;
}

function buildPaymentMeans({ seller, number, creditedInvoice }: EInvoice): XmlElement | undefined {
  if (!seller.iban || creditedInvoice) {
    return undefined;
  }
  return {
    'cbc:PaymentMeansCode': CREDIT_TRANSFER_CODE,
    'cbc:PaymentID': number,
    'cac:PayeeFinancialAccount': {
      'cbc:ID': seller.iban.replace(/\s/g, ''),
      'cac:FinancialInstitutionBranch': seller.bic && { 'cbc:ID': seller.bic },
    },
  };
}

/** UBL 2.1. The XML schema fixes the order of the elements. */
export function renderUbl(eInvoice: EInvoice): string {
  const { currency, lines, creditedInvoice } = eInvoice;
  const { name, typeCode, quantityName } = creditedInvoice ? CREDIT_NOTE_SYNTAX : INVOICE_SYNTAX;
  const { net, vat, total } = calculateDocumentTotals(lines, currency);
  const namespaces = {
    xmlns: `${NAMESPACE_PREFIX}:${name}-2`,
    'xmlns:cac': `${NAMESPACE_PREFIX}:CommonAggregateComponents-2`,
    'xmlns:cbc': `${NAMESPACE_PREFIX}:CommonBasicComponents-2`,
  };
  return serializeXml(name, namespaces, {
    'cbc:CustomizationID': 'urn:cen.eu:en16931:2017',
    'cbc:ID': eInvoice.number,
    'cbc:IssueDate': eInvoice.issueDate,
    'cbc:DueDate': eInvoice.dueDate,
    [`cbc:${name}TypeCode`]: typeCode,
    'cbc:Note': formatNote(eInvoice.note),
    'cbc:DocumentCurrencyCode': currency,
    'cbc:BuyerReference': eInvoice.buyer.buyerReference,
    'cac:InvoicePeriod': buildPeriod(eInvoice),
    'cac:BillingReference': creditedInvoice && {
      'cac:InvoiceDocumentReference': {
        'cbc:ID': creditedInvoice.number,
        'cbc:IssueDate': creditedInvoice.issueDate,
      },
    },
    'cac:AccountingSupplierParty': buildParty(eInvoice.seller),
    'cac:AccountingCustomerParty': buildParty(eInvoice.buyer),
    'cac:PaymentMeans': buildPaymentMeans(eInvoice),
    'cac:PaymentTerms': creditedInvoice && {
      'cbc:Note': `Credited against invoice ${creditedInvoice.number}.`,
    },
    'cac:TaxTotal': {
      'cbc:TaxAmount': buildAmount(vat, currency),
      'cac:TaxSubtotal': listVatBreakdowns(eInvoice).map(breakdown =>
        buildTaxSubtotal(breakdown, currency),
      ),
    },
    'cac:LegalMonetaryTotal': {
      'cbc:LineExtensionAmount': buildAmount(net, currency),
      'cbc:TaxExclusiveAmount': buildAmount(net, currency),
      'cbc:TaxInclusiveAmount': buildAmount(total, currency),
      'cbc:PayableAmount': buildAmount(total, currency),
    },
    [`cac:${name}Line`]: lines.map((line, index) =>
      buildLine(line, { lineNumber: index + 1, quantityName, currency }),
    ),
  });
}

import Big from 'big.js';
import type { DocumentBanner } from '../../documents/documentTemplate.ts';
import { formatDate, formatIban, formatMoney } from '../../documents/formatting.ts';
import type { DocumentField, DocumentLine, SalesDocument } from '../../documents/salesDocument.ts';
import type { CreditNote } from '../creditNotes/schemas.ts';
import type { Invoice } from '../invoices/schemas.ts';

const WATERMARKS_BY_STATUS: Record<Invoice['status'], string | null> = {
  draft: 'Draft',
  scheduled: 'Draft',
  sent: null,
  paid: null,
  void: 'Void',
};

function formatPeriod({ periodStart, periodEnd }: Invoice): string | null {
  if (periodStart && periodEnd) {
    return `${formatDate(periodStart)} – ${formatDate(periodEnd)}`;
  }
  if (periodStart) {
    return `From ${formatDate(periodStart)}`;
  }
  return periodEnd && `Until ${formatDate(periodEnd)}`;
}

function buildSettlementFields(invoice: Invoice): DocumentField[] {
  const { status, total, balance, creditedTotal, currency } = invoice;
  const reductions = [
    { label: 'Credited', amount: new Big(creditedTotal) },
    { label: 'Paid', amount: new Big(total).minus(creditedTotal).minus(balance) },
  ].filter(({ amount }) => !amount.eq(0));
  if (status === 'void' || reductions.length === 0) {
    return [];
  }
  return [
    ...reductions.map(({ label, amount }) => ({
      label,
      value: formatMoney(amount.neg().toFixed(), currency),
    })),
    { label: 'Balance due', value: formatMoney(balance, currency) },
  ];
}

/** Undefined when there is nothing to pay or no bank account to pay to. */
function buildPaymentFields(invoice: Invoice): DocumentField[] | undefined {
  const { status, seller } = invoice;
  if (!seller.iban || status === 'paid' || status === 'void') {
    return undefined;
  }
  return [
    { label: 'IBAN', value: formatIban(seller.iban) },
    { label: 'BIC', value: seller.bic },
    { label: 'Reference', value: invoice.number },
    { label: 'Amount', value: formatMoney(invoice.balance, invoice.currency) },
  ];
}

export function buildInvoiceDocument(invoice: Invoice, logoDataUri: string | null): SalesDocument {
  const { seller, buyer, issueDate, dueDate } = invoice;
  return {
    title: 'Invoice',
    number: invoice.number,
    currency: invoice.currency,
    logoDataUri,
    seller: { ...seller, email: seller.billingEmail },
    buyer,
    fields: [
      { label: 'Issue date', value: issueDate && formatDate(issueDate) },
      { label: 'Due date', value: dueDate && formatDate(dueDate) },
      { label: 'Period', value: formatPeriod(invoice) },
      { label: 'Your reference', value: buyer.buyerReference },
      { label: 'Project', value: invoice.projectName },
    ],
    lines: invoice.lines,
    settlementFields: buildSettlementFields(invoice),
    paymentFields: buildPaymentFields(invoice),
    note: invoice.note,
    watermark: WATERMARKS_BY_STATUS[invoice.status],
  };
}

/** Takes the parties from `invoiceDocument`, so both documents name the same ones. */
export function buildCreditNoteDocument(
  creditNote: CreditNote & { lines: DocumentLine[] },
  { currency, logoDataUri, seller, buyer }: SalesDocument,
): SalesDocument {
  const total = formatMoney(creditNote.total, currency);
  return {
    title: 'Credit note',
    number: creditNote.number,
    currency,
    logoDataUri,
    seller,
    buyer,
    fields: [
      { label: 'Issue date', value: formatDate(creditNote.date) },
      { label: 'Credits invoice', value: creditNote.invoiceNumber },
    ],
    coverLetter: `We have credited ${total} on invoice ${creditNote.invoiceNumber}.`,
    lines: creditNote.lines,
    note: creditNote.reason,
  };
}

/** What the customer needs to know first: whether to pay, how much and when. */
export function describeInvoiceState(invoice: Invoice): Omit<DocumentBanner, 'pdfUrl'> {
  const { status, seller, dueDate, paidDate } = invoice;
  if (status === 'void') {
    const message = `${seller.name} has cancelled this invoice. There is nothing to pay.`;
    return { tone: 'danger', heading: 'Void', message };
  }
  if (invoice.isCredited && status === 'paid') {
    const message = `${seller.name} has credited this invoice in full. There is nothing to pay.`;
    return { tone: 'neutral', heading: 'Credited', message };
  }
  if (status === 'paid') {
    const message = paidDate ? `Settled on ${formatDate(paidDate)}. Thank you.` : 'Thank you.';
    return { tone: 'success', heading: 'Paid', message };
  }

  const balance = formatMoney(invoice.balance, invoice.currency);
  const dueText = dueDate ? `on ${formatDate(dueDate)}` : 'on receipt';
  return invoice.overdueDayCount > 0
    ? { tone: 'danger', heading: `${balance} overdue`, message: `Payment was due ${dueText}.` }
    : { tone: 'neutral', heading: `${balance} to pay`, message: `Payment is due ${dueText}.` };
}

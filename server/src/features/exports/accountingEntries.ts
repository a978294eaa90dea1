import type { Transaction } from '../../database/transaction.ts';
import type { DateRange } from '../../domain/periods.ts';
import { createCsvStream } from '../../http/csv.ts';
import { listBills } from '../bills/listQueries.ts';
import {
  iterateDocuments,
  iteratePayments,
  listVatByRate,
  type DocumentRow,
  type PaymentRow,
  type VatRow,
} from './accountingQueries.ts';
import { createNumberColumn, createTextColumn, type ExportColumn } from './columns.ts';
import { BILL_COLUMNS } from './financeColumns.ts';
import { iteratePages } from './pages.ts';
import type { ZipEntry } from './zip.ts';

function createDocumentColumns(baseCurrency: string): ExportColumn<DocumentRow>[] {
  return [
    createTextColumn('Number', 'number'),
    createTextColumn('Type', 'type'),
    createTextColumn('Status', 'status'),
    createTextColumn('Date', 'date'),
    createTextColumn('Due date', 'dueDate'),
    createTextColumn('Credits invoice', 'creditedInvoiceNumber'),
    createTextColumn('Customer', 'buyerName'),
    createTextColumn('Customer VAT ID', 'buyerVatId'),
    createTextColumn('Customer country', 'buyerCountry'),
    createNumberColumn('Net', 'net'),
    createNumberColumn('VAT', 'vat'),
    createNumberColumn('Total', 'total'),
    createTextColumn('Currency', 'currency'),
    createNumberColumn('Exchange rate', 'rateToBase'),
    createNumberColumn(`Net in ${baseCurrency}`, 'baseNet'),
    createNumberColumn(`VAT in ${baseCurrency}`, 'baseVat'),
    createNumberColumn(`Total in ${baseCurrency}`, 'baseTotal'),
  ];
}

function createVatColumns(baseCurrency: string): ExportColumn<VatRow>[] {
  return [
    createTextColumn('Type', 'direction'),
    createNumberColumn('VAT %', 'vatPct'),
    createTextColumn('Reason for 0%', 'vatExemptionReason'),
    createNumberColumn(`Net in ${baseCurrency}`, 'baseNet'),
    createNumberColumn(`VAT in ${baseCurrency}`, 'baseVat'),
  ];
}

function createPaymentColumns(baseCurrency: string): ExportColumn<PaymentRow>[] {
  return [
    createTextColumn('Date', 'date'),
    createTextColumn('Invoice', 'invoiceNumber'),
    createTextColumn('Customer', 'buyerName'),
    createNumberColumn('Amount', 'amount'),
    createTextColumn('Currency', 'currency'),
    createNumberColumn('Exchange rate', 'rateToBase'),
    createNumberColumn(`Amount in ${baseCurrency}`, 'baseAmount'),
    createTextColumn('Note', 'note'),
  ];
}

export async function* generateAccountingEntries(
  transaction: Transaction,
  period: DateRange,
): AsyncGenerator<ZipEntry> {
  const { baseCurrency } = transaction;
  const documents = iterateDocuments(transaction, period);
  yield {
    path: 'invoices.csv',
    content: createCsvStream(createDocumentColumns(baseCurrency), documents),
  };

  const vatRows = await listVatByRate(transaction, period);
  yield {
    path: 'vat-by-rate.csv',
    content: createCsvStream(createVatColumns(baseCurrency), vatRows),
  };

  const payments = iteratePayments(transaction, period);
  yield {
    path: 'payments.csv',
    content: createCsvStream(createPaymentColumns(baseCurrency), payments),
  };

  const bills = iteratePages(page => listBills(transaction, { ...period, ...page }));
  yield { path: 'bills.csv', content: createCsvStream(BILL_COLUMNS, bills) };
}

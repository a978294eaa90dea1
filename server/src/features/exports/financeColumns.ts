import Big from 'big.js';
import { roundAmount } from '../../domain/money.ts';
import type { Bill } from '../bills/schemas.ts';
import type { InvoiceListItem } from '../invoices/schemas.ts';
import { createNumberColumn, createTextColumn, type ExportColumn } from './columns.ts';

export const INVOICE_COLUMNS: ExportColumn<InvoiceListItem>[] = [
  createTextColumn('Number', 'number'),
  createTextColumn('Account', 'accountName'),
  createTextColumn('Project', 'projectName'),
  createTextColumn('Status', 'status'),
  createTextColumn('Issue date', 'issueDate'),
  createTextColumn('Due date', 'dueDate'),
  createTextColumn('Paid date', 'paidDate'),
  createNumberColumn('Net', 'net'),
  createNumberColumn('VAT', 'vat'),
  createNumberColumn('Total', 'total'),
  createNumberColumn('Credited', 'creditedTotal'),
  createNumberColumn('Balance', 'balance'),
  createTextColumn('Currency', 'currency'),
  createNumberColumn('Exchange rate', 'rateToBase'),
  createTextColumn('ID', 'id'),
];

export const BILL_COLUMNS: ExportColumn<Bill>[] = [
  createTextColumn('Date', 'date'),
  createTextColumn('Type', 'kind'),
  createTextColumn('Supplier', 'supplier'),
  createTextColumn('Description', 'description'),
  createTextColumn('Submitted by', 'submitterName'),
  createTextColumn('Due date', 'dueDate'),
  createTextColumn('Paid date', 'paidDate'),
  createNumberColumn('VAT %', 'vatPct'),
  createNumberColumn('Net', 'net'),
  {
    header: 'VAT',
    isNumeric: true,
    getValue: bill => roundAmount(new Big(bill.amount).minus(bill.net), bill.currency),
  },
  createNumberColumn('Total', 'amount'),
  createTextColumn('Currency', 'currency'),
  createNumberColumn('Exchange rate', 'rateToBase'),
  {
    header: 'Projects',
    getValue: bill => bill.splits.flatMap(split => split.projectName ?? []).join('; '),
  },
  createTextColumn('Receipt', 'receiptName'),
  createTextColumn('ID', 'id'),
];

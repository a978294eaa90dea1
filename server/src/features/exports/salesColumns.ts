import type { Account } from '../accounts/schemas.ts';
import type { Activity } from '../activities/schemas.ts';
import type { Contact } from '../contacts/schemas.ts';
import type { Deal } from '../deals/schemas.ts';
import type { OrderHeader } from '../orders/schemas.ts';
import type { Product } from '../products/schemas.ts';
import type { QuoteListItem } from '../quotes/schemas.ts';
import { createNumberColumn, createTextColumn, type ExportColumn } from './columns.ts';

export const ACCOUNT_COLUMNS: ExportColumn<Account>[] = [
  createTextColumn('Name', 'name'),
  createTextColumn('VAT ID', 'vatId'),
  createTextColumn('Street', 'street'),
  createTextColumn('Postal code', 'postalCode'),
  createTextColumn('City', 'city'),
  createTextColumn('Country', 'country'),
  createTextColumn('Billing email', 'billingEmail'),
  createTextColumn('Buyer reference', 'buyerReference'),
  createTextColumn('Currency', 'currency'),
  createNumberColumn('Payment terms', 'paymentTermDays'),
  createNumberColumn('VAT %', 'defaultVatPct'),
  createTextColumn('Archived', 'archived'),
  createTextColumn('ID', 'id'),
];

export const CONTACT_COLUMNS: ExportColumn<Contact>[] = [
  createTextColumn('Name', 'name'),
  createTextColumn('Account', 'accountName'),
  createTextColumn('Job title', 'jobTitle'),
  createTextColumn('Email', 'email'),
  createTextColumn('Phone', 'phone'),
  createTextColumn('ID', 'id'),
];

export const DEAL_COLUMNS: ExportColumn<Deal>[] = [
  createTextColumn('Title', 'title'),
  createTextColumn('Account', 'accountName'),
  createTextColumn('Stage', 'stageName'),
  createTextColumn('Status', 'status'),
  createTextColumn('Lead', 'isLead'),
  createTextColumn('Owner', 'ownerName'),
  createNumberColumn('Value', 'value'),
  createTextColumn('Currency', 'currency'),
  createNumberColumn('Exchange rate', 'rateToBase'),
  createTextColumn('Expected close', 'expectedClose'),
  createTextColumn('Closed date', 'closedDate'),
  createTextColumn('Lost reason', 'lostReason'),
  createTextColumn('Note', 'note'),
  createTextColumn('ID', 'id'),
];

export const ACTIVITY_COLUMNS: ExportColumn<Activity>[] = [
  createTextColumn('Due', 'dueAt'),
  createTextColumn('Type', 'type'),
  createTextColumn('Title', 'title'),
  createTextColumn('Done', 'done'),
  createTextColumn('Owner', 'ownerName'),
  createTextColumn('Account', 'accountName'),
  createTextColumn('Deal', 'dealTitle'),
  createTextColumn('Note', 'note'),
  createTextColumn('ID', 'id'),
];

export const QUOTE_COLUMNS: ExportColumn<QuoteListItem>[] = [
  createTextColumn('Number', 'number'),
  createTextColumn('Account', 'accountName'),
  createTextColumn('Deal', 'dealTitle'),
  createTextColumn('Status', 'status'),
  createTextColumn('Customer response', 'customerResponse'),
  createTextColumn('Valid until', 'validUntil'),
  createTextColumn('Submitted by', 'submitterName'),
  createNumberColumn('Net', 'net'),
  createNumberColumn('VAT', 'vat'),
  createNumberColumn('Total', 'total'),
  createTextColumn('Currency', 'currency'),
  createNumberColumn('Exchange rate', 'rateToBase'),
  createTextColumn('ID', 'id'),
];

export const PRODUCT_COLUMNS: ExportColumn<Product>[] = [
  createTextColumn('Name', 'name'),
  createTextColumn('SKU', 'sku'),
  createTextColumn('Type', 'type'),
  createTextColumn('Unit', 'unit'),
  createNumberColumn('Price', 'price'),
  createNumberColumn('Stock', 'stock'),
  createTextColumn('Archived', 'archived'),
  createTextColumn('ID', 'id'),
];

export const ORDER_COLUMNS: ExportColumn<OrderHeader>[] = [
  createTextColumn('Number', 'number'),
  createTextColumn('Account', 'accountName'),
  createTextColumn('Deal', 'dealTitle'),
  createTextColumn('Status', 'status'),
  createTextColumn('Delivery date', 'deliveryDate'),
  createNumberColumn('Net', 'net'),
  createNumberColumn('VAT', 'vat'),
  createNumberColumn('Total', 'total'),
  createTextColumn('Currency', 'currency'),
  createNumberColumn('Exchange rate', 'rateToBase'),
  createTextColumn('Note', 'note'),
  createTextColumn('ID', 'id'),
];

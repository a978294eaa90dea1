import type { Row, Schemas } from '../types/api';
import { getInvoiceQuery } from './invoices';
import { getOrderQuery } from './orders';
import { getPaymentsQuery } from './payments';
import { getQuoteQuery } from './quotes';
import { createRequest, type ApiRequest } from './request';

/** The list row or the detail of an invoice, a quote or an order. */
export interface DocumentRow extends Row {
  version: number;
}

/** A resource whose detail has lines that its list rows lack. */
export interface DocumentSource<Detail extends DocumentRow = DocumentRow> {
  listUrl: string;
  createBatchRequest(ids: string[]): ApiRequest<{ items: Detail[] }>;
  /** The responses that the detail screen requests, by URL. */
  getResponses(detail: Detail): Record<string, object>;
}

const invoiceSource: DocumentSource<Schemas['InvoiceWithPayments']> = {
  listUrl: '/invoices',
  createBatchRequest: ids =>
    createRequest('get', '/invoice-details', { query: { ids: ids.join(',') } }),
  getResponses: ({ payments, ...invoice }) => ({
    [getInvoiceQuery(invoice.id).request.url]: invoice,
    [getPaymentsQuery(invoice.id).request.url]: { items: payments, nextCursor: null },
  }),
};

const quoteSource: DocumentSource = {
  listUrl: '/quotes',
  createBatchRequest: ids =>
    createRequest('get', '/quote-details', { query: { ids: ids.join(',') } }),
  getResponses: quote => ({ [getQuoteQuery(quote.id).request.url]: quote }),
};

const orderSource: DocumentSource = {
  listUrl: '/orders',
  createBatchRequest: ids =>
    createRequest('get', '/order-details', { query: { ids: ids.join(',') } }),
  getResponses: order => ({ [getOrderQuery(order.id).request.url]: order }),
};

export const DOCUMENT_SOURCES: DocumentSource[] = [invoiceSource, quoteSource, orderSource];

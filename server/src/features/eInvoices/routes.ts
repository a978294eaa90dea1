import type { Response } from 'express';
import { runReadTransaction } from '../../database/transaction.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineManualRoute, defineRoute } from '../../http/route.ts';
import { checkEInvoice, requireConformance } from './rules.ts';
import { eInvoiceCheckSchema, type EInvoice } from './schemas.ts';
import {
  createUblFile,
  loadCreditNoteContent,
  loadInvoiceContent,
  UBL_CONTENT_TYPE,
} from './service.ts';

function sendUbl(response: Response, eInvoice: EInvoice): void {
  requireConformance(eInvoice);
  const { filename, contentType, content } = createUblFile(eInvoice);
  response.attachment(filename).type(contentType).send(content);
}

export const eInvoiceRoutes = [
  defineManualRoute({
    operationId: 'getInvoiceUbl',
    summary: 'Download a sent invoice as UBL 2.1 that conforms to EN 16931',
    method: 'get',
    path: '/invoices/{id}/ubl',
    permission: 'invoices:read',
    params: idParamsSchema,
    contentType: UBL_CONTENT_TYPE,
    handler: async ({ dependencies, actor, params, response }) => {
      const eInvoice = await runReadTransaction(dependencies, actor, transaction =>
        loadInvoiceContent(transaction, params.id),
      );
      sendUbl(response, eInvoice);
    },
  }),
  defineRoute({
    operationId: 'checkInvoiceUbl',
    summary: "List what prevents a sent invoice's UBL",
    method: 'get',
    path: '/invoices/{id}/ubl-check',
    permission: 'invoices:read',
    params: idParamsSchema,
    response: eInvoiceCheckSchema,
    handler: async ({ transaction, params }) =>
      checkEInvoice(await loadInvoiceContent(transaction, params.id)),
  }),
  defineManualRoute({
    operationId: 'getCreditNoteUbl',
    summary: 'Download a credit note as UBL 2.1 that conforms to EN 16931',
    method: 'get',
    path: '/credit-notes/{id}/ubl',
    permission: 'invoices:read',
    params: idParamsSchema,
    contentType: UBL_CONTENT_TYPE,
    handler: async ({ dependencies, actor, params, response }) => {
      const eInvoice = await runReadTransaction(dependencies, actor, transaction =>
        loadCreditNoteContent(transaction, params.id),
      );
      sendUbl(response, eInvoice);
    },
  }),
  defineRoute({
    operationId: 'checkCreditNoteUbl',
    summary: "List what prevents a credit note's UBL",
    method: 'get',
    path: '/credit-notes/{id}/ubl-check',
    permission: 'invoices:read',
    params: idParamsSchema,
    response: eInvoiceCheckSchema,
    handler: async ({ transaction, params }) =>
      checkEInvoice(await loadCreditNoteContent(transaction, params.id)),
  }),
];

import { runWriteTransaction } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { renderSalesDocument } from '../../documents/documentTemplate.ts';
import { serveLinkPage } from '../../documents/linkPage.ts';
import { documentLinkSchema, linkParamsSchema } from '../../documents/linkSchemas.ts';
import { sendPage } from '../../documents/page.ts';
import { sendDocumentPdf } from '../../documents/pdfDownload.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineManualRoute, definePublicRoute, type Route } from '../../http/route.ts';
import { recordLinkResponse } from '../quotes/responseService.ts';
import { renderQuotePage } from './quotePage.ts';
import { responseFormSchema } from './schemas.ts';
import { createQuoteLink, getQuoteUrl, loadQuote, resolveQuoteLink } from './service.ts';

function getPdfUrl(dependencies: Dependencies, token: string): string | null {
  return dependencies.pdfRenderer && `${getQuoteUrl(dependencies, token)}/pdf`;
}

export const quoteDocumentRoutes: Route[] = [
  defineManualRoute({
    operationId: 'getQuoteDocument',
    summary: 'Get a quote as printable HTML, watermarked until it is approved',
    method: 'get',
    path: '/quotes/{id}/document',
    permission: 'sales:read',
    params: idParamsSchema,
    contentType: 'text/html',
    handler: async ({ dependencies, actor, params, response }) => {
      const { document } = await loadQuote(dependencies, actor, params.id);
      sendPage(response, renderSalesDocument(document));
    },
  }),
  // Manual, because `defineRoute` would store the token in the idempotent response.
  defineManualRoute({
    operationId: 'createQuoteLink',
    summary: "Create a link to a sent quote's page for the customer",
    method: 'post',
    path: '/quotes/{id}/link',
    permission: 'sales:edit',
    params: idParamsSchema,
    response: documentLinkSchema,
    status: 201,
    handler: async ({ dependencies, actor, params }) => ({
      url: await createQuoteLink(dependencies, actor, params.id),
    }),
  }),
  definePublicRoute({
    operationId: 'getQuotePage',
    summary: "The customer's page of a quote",
    method: 'get',
    path: '/quote-links/{token}',
    params: linkParamsSchema,
    contentType: 'text/html',
    handler: ({ dependencies, params, request, response }) =>
      serveLinkPage({ dependencies, request, response }, async () => {
        const { actor, quoteId } = await resolveQuoteLink(dependencies, params.token);
        const loadedQuote = await loadQuote(dependencies, actor, quoteId);
        sendPage(response, renderQuotePage(loadedQuote, getPdfUrl(dependencies, params.token)));
      }),
  }),
  definePublicRoute({
    operationId: 'respondToQuote',
    summary: "Accept or decline a quote; redirects to the customer's page",
    method: 'post',
    path: '/quote-links/{token}',
    params: linkParamsSchema,
    body: responseFormSchema,
    contentType: 'text/html',
    handler: ({ dependencies, params, body, request, response }) =>
      serveLinkPage({ dependencies, request, response }, async () => {
        const { actor, quoteId } = await resolveQuoteLink(dependencies, params.token);
        if (!body.name) {
          const loadedQuote = await loadQuote(dependencies, actor, quoteId);
          const pdfUrl = getPdfUrl(dependencies, params.token);
          sendPage(response.status(400), renderQuotePage(loadedQuote, pdfUrl, body));
          return;
        }
        await runWriteTransaction(dependencies, actor, transaction =>
          recordLinkResponse(transaction, quoteId, body),
        );
        response.redirect(303, getQuoteUrl(dependencies, params.token));
      }),
  }),
  definePublicRoute({
    operationId: 'downloadQuotePdf',
    summary: "The customer's PDF of a quote; redirects to the page when Chromium is absent",
    method: 'get',
    path: '/quote-links/{token}/pdf',
    params: linkParamsSchema,
    contentType: 'application/pdf',
    handler: ({ dependencies, params, request, response }) =>
      serveLinkPage({ dependencies, request, response }, async () => {
        const { actor, quoteId } = await resolveQuoteLink(dependencies, params.token);
        const { document } = await loadQuote(dependencies, actor, quoteId);
        const pageUrl = getQuoteUrl(dependencies, params.token);
        await sendDocumentPdf(dependencies, response, { id: quoteId, document, pageUrl });
      }),
  }),
];

import type { Response } from 'express';
import type { Dependencies } from '../dependencies.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import { renderDocumentPdf } from './pdfQueue.ts';
import { getPdfFileName, type SalesDocument } from './salesDocument.ts';

/** Per document, so one customer's downloads cannot block another's. */
export const PDF_DOWNLOAD_LIMIT: RateLimit = {
  name: 'pdf_download',
  maxCount: 10,
  windowSeconds: 60,
};

/** Sends the PDF, or redirects to `pageUrl` when Chromium is absent. */
export async function sendDocumentPdf(
  { pdfRenderer, rateLimiter }: Dependencies,
  response: Response,
  { id, document, pageUrl }: { id: string; document: SalesDocument; pageUrl: string },
): Promise<void> {
  if (!pdfRenderer) {
    response.redirect(pageUrl);
    return;
  }
  await rateLimiter.consume(PDF_DOWNLOAD_LIMIT, id);
  const pdf = await renderDocumentPdf(pdfRenderer, document);
  response.attachment(getPdfFileName(document)).send(pdf);
}

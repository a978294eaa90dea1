import type { Dependencies } from '../dependencies.ts';
import { renderDocumentPdf } from '../documents/pdfQueue.ts';
import { getPdfFileName, type SalesDocument } from '../documents/salesDocument.ts';
import { ApiError } from '../errors.ts';
import type { MailAttachment } from './mailer.ts';

/**
 * The document's PDF, or nothing when Chromium is absent or fails: the mail's link still shows the
 * document. A full PDF queue throws, so that the job retries.
 */
export async function createDocumentAttachments(
  { pdfRenderer, logger }: Dependencies,
  document: SalesDocument,
): Promise<MailAttachment[]> {
  if (!pdfRenderer) {
    return [];
  }
  try {
    const content = await renderDocumentPdf(pdfRenderer, document);
    return [{ filename: getPdfFileName(document), content, contentType: 'application/pdf' }];
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    logger.warn({ err: error }, 'PDF rendering failed; the mail carries only the link.');
    return [];
  }
}

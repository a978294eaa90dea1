import PQueue from 'p-queue';
import { ApiError } from '../errors.ts';
import { renderSalesDocument } from './documentTemplate.ts';
import type { PdfRenderer } from './pdfRenderer.ts';
import type { SalesDocument } from './salesDocument.ts';

// Each rendering is a Chromium process of a few hundred megabytes.
const MAX_CONCURRENT_RENDER_COUNT = 2;
const MAX_WAITING_RENDER_COUNT = 20;

const renderQueue = new PQueue({ concurrency: MAX_CONCURRENT_RENDER_COUNT });

/** Renders with bounded concurrency, and throws a 429 when the queue is full. */
export async function renderDocumentPdf(
  pdfRenderer: PdfRenderer,
  document: SalesDocument,
): Promise<Buffer> {
  if (renderQueue.size >= MAX_WAITING_RENDER_COUNT) {
    throw new ApiError(
      'rate_limited',
      `The PDF queue holds its maximum of ${MAX_WAITING_RENDER_COUNT} documents.`,
    );
  }
  return renderQueue.add(() => pdfRenderer.render(renderSalesDocument(document)), {
    throwOnTimeout: true,
  });
}

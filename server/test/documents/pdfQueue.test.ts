import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { renderDocumentPdf } from '../../src/documents/pdfQueue.ts';
import { buildSalesDocument } from '../factories/documents.ts';

async function renderConcurrently(documentCount) {
  let runningCount = 0;
  let maxRunningCount = 0;
  const pdfRenderer = {
    async render() {
      runningCount += 1;
      maxRunningCount = Math.max(maxRunningCount, runningCount);
      await setImmediate();
      runningCount -= 1;
      return Buffer.from('%PDF');
    },
  };
  const results = await Promise.allSettled(
    Array.from({ length: documentCount }, () =>
      renderDocumentPdf(pdfRenderer, buildSalesDocument()),
    ),
  );
  return { maxRunningCount, errors: results.flatMap(result => result.reason ?? []) };
}

test('at most two documents render at once', async () => {
  const { maxRunningCount } = await renderConcurrently(6);

  expect(maxRunningCount).toBe(2);
});

test('a document beyond the capacity of the queue is refused as rate limited', async () => {
  const { errors } = await renderConcurrently(23);

  expect(errors).toMatchObject([{ code: 'rate_limited' }]);
});

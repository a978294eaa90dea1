import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { createAccount, LINES } from './invoices.ts';

const WRITERS_PER_CLIENT = 4;
const MAX_INVOICES_PER_WRITER = 500;
const MAX_ATTEMPT_COUNT = 600;
const RETRY_DELAY_MS = 200;
const NO_RESPONSE = { status: 0 };

/**
 * Creates and sends invoices through each of `clients` until `stop`. Like the app, a writer
 * repeats a failed request with the same idempotency key, and never an acknowledged one.
 */
export async function startInvoiceLoad(clients, recipientEmails = []) {
  const { id: accountId } = await createAccount(clients[0]);
  const acknowledgedInvoices = [];
  const failureStatuses = new Set();
  const testEnd = new AbortController();
  let isStopping = false;

  async function postUntilAcknowledged(client, path, body) {
    const idempotencyKey = randomUUID();
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const result = await client
        .post(path, body, idempotencyKey)
        .then(async response => ({
          ok: response.ok,
          status: response.status,
          body: await response.json(),
        }))
        .catch(() => NO_RESPONSE);
      if (result.ok) {
        return result.body;
      }
      failureStatuses.add(result.status);
      await sleep(RETRY_DELAY_MS, undefined, { signal: testEnd.signal });
    }
    throw new Error(`POST ${path} failed ${MAX_ATTEMPT_COUNT} times.`);
  }

  async function runWriter(client) {
    for (let count = 0; count < MAX_INVOICES_PER_WRITER && !isStopping; count += 1) {
      const draft = await postUntilAcknowledged(client, '/invoices', { accountId, lines: LINES });
      acknowledgedInvoices.push(
        await postUntilAcknowledged(client, `/invoices/${draft.id}/send`, { recipientEmails }),
      );
    }
  }

  const writers = clients.flatMap(client =>
    Array.from({ length: WRITERS_PER_CLIENT }, () => runWriter(client)),
  );
  const outcomes = Promise.allSettled(writers);
  onTestFinished(() => {
    isStopping = true;
    testEnd.abort();
  });

  return {
    acknowledgedInvoices,
    /** Status 0 stands for a request without a response. */
    failureStatuses,
    async waitForInvoices(additionalCount) {
      const expectedCount = acknowledgedInvoices.length + additionalCount;
      await expect.poll(() => acknowledgedInvoices.length).toBeGreaterThanOrEqual(expectedCount);
    },
    async stop() {
      isStopping = true;
      await outcomes;
      await Promise.all(writers);
    },
  };
}

/** The database holds exactly the acknowledged invoices, complete and numbered without a gap. */
export async function expectIntactInvoices(cluster, { acknowledgedInvoices }) {
  const rows = await cluster.queryRows(`
    SELECT id, number, status, total::float,
      (SELECT count(*)::integer FROM invoice_lines WHERE invoice_id = invoices.id) AS "lineCount"
    FROM invoices
    ORDER BY id`);
  const expectedRows = acknowledgedInvoices
    .map(({ id, number, total }) => ({
      id,
      number,
      status: 'sent',
      total: Number(total),
      lineCount: LINES.length,
    }))
    .sort((first, second) => first.id.localeCompare(second.id));
  const counters = rows.map(row => Number(row.number.match(/\d+$/)[0]));

  expect(rows).toEqual(expectedRows);
  expect(counters.sort((first, second) => first - second)).toEqual(
    rows.map((_row, index) => index + 1),
  );
}

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatInvoiceNumber } from '../../../src/domain/invoices.ts';
import { buildLine, createWorkspaceWithTime, getInvoice } from '../../factories/invoices.ts';
import { getBody } from '../../support/clients.ts';

const ENTRY_MINUTES = [60, 120, 180, 240];

// Each entry has its own duration and, grouped by entry, its own line, so qty identifies it.
const ACTIONS = {
  create: ({ manager, project, entries, index }) =>
    manager.post('/invoices', {
      accountId: project.accountId,
      includeUninvoiced: true,
      groupBy: 'entry',
      excludedTimeEntryIds: entries.slice(0, index).map(entry => entry.id),
      lines: [buildLine()],
    }),
  edit: ({ manager, path, invoice }) =>
    manager.patch(path, {
      lines: invoice.lines.slice(1).map(({ id, description, qty, unit, unitPrice }) => ({
        id,
        description,
        qty,
        unit,
        unitPrice,
      })),
    }),
  send: ({ manager, path }) => manager.post(`${path}/send`, { recipientEmails: [] }),
  pay: ({ manager, path }) => manager.post(`${path}/payments`, { amount: '50' }),
  creditPart: ({ manager, path }) => manager.post(`${path}/credit-notes`, { amount: '33.33' }),
  creditAll: ({ manager, path }) => manager.post(`${path}/credit-notes`, {}),
  writeOff: ({ manager, path }) => manager.post(`${path}/credit-notes`, { kind: 'write_off' }),
  void: ({ manager, path }) => manager.post(`${path}/void`),
  delete: ({ manager, path }) => manager.delete(path),
};

const stepsArbitrary = fc.array(
  fc.record({
    // Most actions need a sent invoice, so the two that lead to one are more frequent.
    action: fc.constantFrom('create', 'send', 'send', ...Object.keys(ACTIONS)),
    index: fc.nat(ENTRY_MINUTES.length - 1),
  }),
  { minLength: 15, maxLength: 25 },
);

async function listItems(manager, path) {
  return (await getBody(manager.get(path))).items;
}

async function runSteps(steps) {
  const workspace = await createWorkspaceWithTime(ENTRY_MINUTES);
  const { manager } = workspace;
  const invoicesById = new Map();
  for (const { action, index } of steps) {
    const invoice = [...invoicesById.values()].at(-1 - (index % invoicesById.size || 0));
    const runAction = invoice ? ACTIONS[action] : ACTIONS.create;
    const response = await runAction({
      ...workspace,
      index,
      invoice,
      path: `/invoices/${invoice?.id}`,
    });
    expect(response.status).toBeLessThan(500);
    if (response.status === 204) {
      invoicesById.delete(invoice.id);
    } else if (response.body.lines) {
      invoicesById.set(response.body.id, response.body);
    }
  }
  const invoices = await Promise.all(
    [...invoicesById.values()].map(invoice => getInvoice(manager, invoice)),
  );
  return { invoices, creditNotes: await listItems(manager, '/credit-notes') };
}

function checkProperty(assertInvariant) {
  const property = fc.asyncProperty(stepsArbitrary, async steps =>
    assertInvariant(await runSteps(steps)),
  );
  return fc.assert(property, { seed: 20270111, numRuns: 12 });
}

test(
  'after any sequence of actions no time entry is on two effective invoices',
  () =>
    checkProperty(({ invoices }) => {
      const billedQuantities = invoices
        .filter(invoice => invoice.status !== 'void' && !invoice.isCredited)
        .flatMap(invoice => invoice.lines.filter(line => line.kind === 'time'))
        .map(line => Number(line.qty));

      expect(billedQuantities).toEqual([...new Set(billedQuantities)]);
    }),
  120_000,
);

test(
  'after any sequence of actions no number is repeated or skipped',
  () =>
    checkProperty(({ invoices, creditNotes }) => {
      const numbers = [...invoices, ...creditNotes]
        .flatMap(document => document.number ?? [])
        .sort();

      expect(numbers).toEqual(
        numbers.map((_number, index) => formatInvoiceNumber('INV-', index + 1)),
      );
    }),
  120_000,
);

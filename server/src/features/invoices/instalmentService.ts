import Big from 'big.js';
import type { Transaction } from '../../database/transaction.ts';
import { describeInstalment } from '../../domain/workLines.ts';
import { InvalidFieldError } from '../../errors.ts';
import { listOpenFixedPrices } from '../uninvoicedWork/fixedPriceQueries.ts';
import { getProjectAccountId, type BillingDefaults } from './defaultsQueries.ts';
import type { DraftRequest } from './draftSchemas.ts';
import type { StoredLine } from './lineQueries.ts';
import { completeLine } from './rules.ts';

/** One line for each of the request's shares of a fixed price. */
export async function buildInstalmentLines(
  transaction: Transaction,
  { accountId, projectId, instalments = [] }: DraftRequest,
  defaults: BillingDefaults,
): Promise<StoredLine[]> {
  if (instalments.length === 0) {
    return [];
  }
  const { currency } = defaults;
  const fixedPrices = await listOpenFixedPrices(transaction, { accountId, projectId });
  const lines: StoredLine[] = [];

  for (const [index, instalment] of instalments.entries()) {
    // Answers 404 for an unknown project.
    await getProjectAccountId(transaction, instalment.projectId);
    const price = fixedPrices.find(candidate => candidate.projectId === instalment.projectId);
    if (price?.currency !== currency || lines.some(line => line.projectId === price.projectId)) {
      throw new InvalidFieldError(
        `instalments.${index}.projectId`,
        `Expected, once, a project of the invoice with an uninvoiced fixed price in ${currency}.`,
      );
    }
    const unitPrice = instalment.amount ?? price.remainder;
    if (new Big(unitPrice).eq(0) || new Big(unitPrice).gt(price.remainder)) {
      throw new InvalidFieldError(
        `instalments.${index}.amount`,
        `Expected above 0 and at most ${price.remainder}.`,
      );
    }
    const description = describeInstalment(price, unitPrice);
    lines.push({
      ...completeLine({ description, qty: '1', unit: 'piece', unitPrice }, defaults),
      kind: 'instalment',
      projectId: price.projectId,
    });
  }
  return lines;
}

import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import { normalizeAmount } from '../../amounts.ts';
import type { Transaction } from '../../database/transaction.ts';
import { roundAmount, sumAmounts } from '../../domain/money.ts';
import type { BillingType } from '../../domain/projects.ts';
import { allocateAmount, calculateRemainder } from '../../domain/splits.ts';
import { createFieldError } from '../../errors.ts';
import type { BillRecord, SplitInput, SplitRecord } from './schemas.ts';
import { getBillingTypes, replaceSplits } from './splitQueries.ts';

/** Overhead and internal projects have no account to invoice. */
function resolveBillable(billable: boolean | undefined, billingType?: BillingType): boolean {
  if (!billingType || billingType === 'internal') {
    return false;
  }
  return billable ?? billingType === 'hourly';
}

async function buildSplits(
  transaction: Transaction,
  currency: string,
  inputs: SplitInput[],
): Promise<SplitRecord[]> {
  const projectIds = inputs.flatMap(input => input.projectId ?? []);
  const billingTypes = await getBillingTypes(transaction, projectIds);
  return inputs.map(({ projectId = null, amount, billable }, index) => {
    const billingType = projectId ? billingTypes.get(projectId) : undefined;
    if (projectId && !billingType) {
      throw createFieldError('not_found', `splits.${index}.projectId`, 'No project has this id.');
    }
    return {
      id: randomUUID(),
      projectId,
      amount: normalizeAmount(amount, currency, `splits.${index}.amount`),
      net: '0',
      billable: resolveBillable(billable, billingType),
      invoiceId: null,
    };
  });
}

function requireExactSum({ amount, currency }: BillRecord, splits: SplitRecord[]): void {
  const sum = sumAmounts(splits.map(split => split.amount));
  if (splits.length > 0 && !sum.eq(amount)) {
    const message = `The splits sum to ${roundAmount(sum, currency)}; expected ${amount}.`;
    throw createFieldError('split_mismatch', 'splits', message);
  }
}

/** Substitutes each stored split for the new one that equals it. Invoiced ones must all recur. */
function retainUnchangedSplits(splits: SplitRecord[], storedSplits: SplitRecord[]): SplitRecord[] {
  const unmatchedSplits = new Set([
    ...storedSplits.filter(stored => stored.invoiceId),
    ...storedSplits.filter(stored => !stored.invoiceId),
  ]);
  const retainedSplits = splits.map(split => {
    const match = [...unmatchedSplits].find(
      stored =>
        stored.projectId === split.projectId &&
        stored.billable === split.billable &&
        new Big(stored.amount).eq(split.amount),
    );
    if (!match) {
      return split;
    }
    unmatchedSplits.delete(match);
    return { ...match, amount: split.amount };
  });

  const removedSplit = [...unmatchedSplits].find(stored => stored.invoiceId);
  if (removedSplit) {
    const message = `Split ${removedSplit.id} is on an invoice; expected it unchanged.`;
    throw createFieldError('record_locked', 'splits', message);
  }
  return retainedSplits;
}

/** Invoiced splits keep their net; the others share the rest of the bill's. */
function allocateNet({ net, currency }: BillRecord, splits: SplitRecord[]): SplitRecord[] {
  const openSplits = splits.filter(split => !split.invoiceId);
  const invoicedNets = splits.filter(split => split.invoiceId).map(split => split.net);
  const openNets = allocateAmount(
    calculateRemainder(net, invoicedNets),
    openSplits.map(split => split.amount),
    currency,
  );
  return splits.map(split => ({ ...split, net: openNets[openSplits.indexOf(split)] ?? split.net }));
}

export async function saveSplits(
  transaction: Transaction,
  bill: BillRecord,
  inputs: SplitInput[],
  storedSplits: SplitRecord[] = [],
): Promise<void> {
  if (inputs.length === 0 && storedSplits.length === 0) {
    return;
  }
  const builtSplits = await buildSplits(transaction, bill.currency, inputs);
  const splits = retainUnchangedSplits(builtSplits, storedSplits);
  requireExactSum(bill, splits);
  await replaceSplits(transaction, bill.id, allocateNet(bill, splits));
}

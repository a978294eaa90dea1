import { sumAmounts } from '../../../server/src/domain/money.ts';
import { allocateAmount, calculateNetAmount } from '../../../server/src/domain/splits.ts';
import type { Bill, Split } from '../../api/bills';

export type SplitTarget = Pick<Split, 'projectId' | 'projectName' | 'accountName' | 'billable'> &
  Partial<Pick<Split, 'invoiceId'>>;

export function hasInvoicedSplit({ splits }: Pick<Bill, 'splits'>): boolean {
  return splits.some(split => split.invoiceId);
}

export function sumProjectSplits(
  { splits }: Bill,
  projectId: string,
  field: 'amount' | 'net',
): string {
  const projectSplits = splits.filter(split => split.projectId === projectId);
  return sumAmounts(projectSplits.map(split => split[field])).toFixed();
}

/** The splits as they show until the server answers with their ids. */
export function buildSplits(
  { vatPct, currency }: Pick<Bill, 'vatPct' | 'currency'>,
  targets: (SplitTarget & { amount: string })[],
): Split[] {
  return targets.map((target, index) => ({
    id: `unsaved-${index}`,
    projectId: target.projectId,
    projectName: target.projectName,
    accountName: target.accountName,
    billable: target.billable,
    invoiceId: target.invoiceId ?? null,
    amount: target.amount,
    net: calculateNetAmount(target.amount, vatPct, currency),
  }));
}

/** Divides the new amount in the proportions of `splits`, dropping those that round to 0. */
export function rescaleSplits(
  price: Pick<Bill, 'amount' | 'vatPct' | 'currency'>,
  splits: Split[],
): Split[] {
  const weights = splits.map(split => split.amount);
  const amounts = allocateAmount(price.amount, weights, price.currency);
  const targets = splits.map((split, index) => ({ ...split, amount: amounts[index] ?? '0' }));
  return buildSplits(
    price,
    targets.filter(target => Number(target.amount) > 0),
  );
}

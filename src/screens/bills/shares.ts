import Big from 'big.js';
import { getFractionDigits } from '../../../server/src/domain/money.ts';
import {
  allocateAmount,
  allocateByWeight,
  calculateRemainder,
} from '../../../server/src/domain/splits.ts';
import type { Bill } from '../../api/bills';
import type { SplitTarget } from '../../components/bills/splitRows';
import { formatAmountInput } from '../../utils/amountInput';
import { formatNumber, parseDecimal } from '../../utils/numbers';

const PERCENT_FRACTION_DIGITS = 4;

export type ShareUnit = 'amount' | 'percent';

/** A split in the editor. */
export interface Share extends SplitTarget {
  /** Typed text, in the editor's unit. */
  text: string;
}

export interface SplitDraft {
  unit: ShareUnit;
  shares: Share[];
}

type BillTotal = Pick<Bill, 'amount' | 'currency'>;

export function formatShareOfTotal(amount: string, total: string): string {
  return `${formatNumber((Number(amount) / Number(total)) * 100, 1)}%`;
}

function getUnitTotal(unit: ShareUnit, bill: BillTotal): string {
  return unit === 'amount' ? bill.amount : '100';
}

export function getUnitFractionDigits(unit: ShareUnit, bill: BillTotal): number {
  return unit === 'amount' ? getFractionDigits(bill.currency) : PERCENT_FRACTION_DIGITS;
}

/** Text that is not a positive number counts as 0. */
function parseShare({ text }: Share): string {
  const value = parseDecimal(text);
  return value && Number(value) > 0 ? value : '0';
}

/** In the draft's unit; negative when the shares exceed the bill. */
export function getRemainder({ unit, shares }: SplitDraft, bill: BillTotal): Big {
  return calculateRemainder(getUnitTotal(unit, bill), shares.map(parseShare));
}

/** The shares in `targetUnit`. Shares that cover the bill exactly still do afterwards. */
export function getShareValues(
  draft: SplitDraft,
  bill: BillTotal,
  targetUnit: ShareUnit,
): string[] {
  const values = draft.shares.map(parseShare);
  if (targetUnit === draft.unit) {
    return values;
  }
  const targetTotal = getUnitTotal(targetUnit, bill);
  const fractionDigits = getUnitFractionDigits(targetUnit, bill);
  if (getRemainder(draft, bill).eq(0)) {
    return allocateByWeight(targetTotal, values, fractionDigits);
  }
  return values.map(value =>
    new Big(value).times(targetTotal).div(getUnitTotal(draft.unit, bill)).toFixed(fractionDigits),
  );
}

export function changeUnit(draft: SplitDraft, bill: BillTotal, unit: ShareUnit): SplitDraft {
  const values = getShareValues(draft, bill, unit);
  const shares = draft.shares.map((share, index) => ({
    ...share,
    text: formatAmountInput(values[index]),
  }));
  return { unit, shares };
}

/** Switches to amounts, since thirds have no exact percentage. Invoiced shares stay. */
export function splitEvenly({ shares }: SplitDraft, bill: BillTotal): SplitDraft {
  const openShares = shares.filter(share => !share.invoiceId);
  const invoicedAmounts = shares.filter(share => share.invoiceId).map(parseShare);
  const amounts = allocateAmount(
    calculateRemainder(bill.amount, invoicedAmounts),
    openShares.map(() => '1'),
    bill.currency,
  );
  const evenShares = shares.map(share =>
    share.invoiceId
      ? share
      : { ...share, text: formatAmountInput(amounts[openShares.indexOf(share)]) },
  );
  return { unit: 'amount', shares: evenShares };
}

export function replaceShare(draft: SplitDraft, share: Share, changes: Partial<Share>): SplitDraft {
  const shares = draft.shares.map(other => (other === share ? { ...share, ...changes } : other));
  return { ...draft, shares };
}

/** The new share starts with what is not allocated yet. */
export function addShare(draft: SplitDraft, bill: BillTotal, target: SplitTarget): SplitDraft {
  const remainder = getRemainder(draft, bill);
  const text = remainder.gt(0) ? formatAmountInput(remainder.toFixed()) : '';
  return { ...draft, shares: [...draft.shares, { ...target, text }] };
}

/** The last share that can absorb the remainder and stay above 0. */
export function findBalancingShare(draft: SplitDraft, bill: BillTotal): Share | undefined {
  const remainder = getRemainder(draft, bill);
  return draft.shares
    .filter(share => !share.invoiceId && remainder.plus(parseShare(share)).gt(0))
    .pop();
}

export function addRemainder(draft: SplitDraft, bill: BillTotal, share: Share): SplitDraft {
  const value = getRemainder(draft, bill).plus(parseShare(share));
  return replaceShare(draft, share, { text: formatAmountInput(value.toFixed()) });
}

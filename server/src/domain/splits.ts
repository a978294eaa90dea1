import Big from 'big.js';
import { getFractionDigits, roundAmount, sumAmounts } from './money.ts';

export const MAX_SPLIT_COUNT = 100;

/** The part of `amount` that remains without the VAT that it includes. */
export function calculateNetAmount(amount: string, vatPct: string, currency: string): string {
  return roundAmount(new Big(amount).times(100).div(new Big(vatPct).plus(100)), currency);
}

/**
 * Divides `total` in proportion to `weights` by largest remainder, so that the parts sum to it
 * exactly. The lower index wins a tie. The sum of `weights` must be above 0.
 */
export function allocateByWeight(
  total: Big | string,
  weights: readonly string[],
  fractionDigits: number,
): string[] {
  const unitsPerWhole = 10 ** fractionDigits;
  const totalUnits = new Big(total).times(unitsPerWhole);
  const weightSum = sumAmounts(weights);
  const parts = weights.map((weight, index) => {
    const dividend = totalUnits.times(weight);
    const remainder = dividend.mod(weightSum);
    return { index, remainder, units: dividend.minus(remainder).div(weightSum) };
  });

  const leftoverUnitCount = totalUnits.minus(sumAmounts(parts.map(part => part.units))).toNumber();
  const roundedUpParts = [...parts]
    .sort((first, second) => second.remainder.cmp(first.remainder) || first.index - second.index)
    .slice(0, leftoverUnitCount);
  return parts.map(part =>
    part.units
      .plus(roundedUpParts.includes(part) ? 1 : 0)
      .div(unitsPerWhole)
      .toFixed(fractionDigits),
  );
}

/** `allocateByWeight` in the minor unit of `currency`. */
export function allocateAmount(
  amount: Big | string,
  weights: readonly string[],
  currency: string,
): string[] {
  return allocateByWeight(amount, weights, getFractionDigits(currency));
}

/** The part of `total` that `parts` leave unallocated; negative when they exceed it. */
export function calculateRemainder(total: Big | string, parts: readonly string[]): Big {
  return new Big(total).minus(sumAmounts(parts));
}

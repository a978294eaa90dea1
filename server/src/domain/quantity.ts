import Big from 'big.js';
import { formatMinutes } from './duration.ts';
import type { LineUnit } from './totals.ts';

const QUANTITY_FRACTION_DIGITS = 6;

/** The `qty` of an hour line: 50 minutes are `0.833333`. */
export function convertMinutesToQuantity(minutes: number): string {
  return new Big(minutes).div(60).round(QUANTITY_FRACTION_DIGITS, Big.roundHalfUp).toFixed();
}

/** The inverse of `convertMinutesToQuantity`. Null when `qty` is not a whole number of minutes. */
export function convertQuantityToMinutes(qty: string): number | null {
  const minutes = new Big(qty).times(60).round(0, Big.roundHalfUp).toNumber();
  return new Big(qty).eq(convertMinutesToQuantity(minutes)) ? minutes : null;
}

/**
 * A line's quantity with its unit: `0:50 h`, `2 days`, `3`.
 * Hours that are not whole minutes stay decimal, so that quantity × price equals the printed net.
 */
export function formatQuantity(
  { qty, unit }: { qty: string; unit: LineUnit },
  formatDecimal: (decimal: string) => string = decimal => decimal,
): string {
  const decimalText = formatDecimal(new Big(qty).toFixed());
  if (unit === 'piece') {
    return decimalText;
  }
  if (unit === 'hour') {
    const minutes = convertQuantityToMinutes(qty);
    return `${minutes === null ? decimalText : formatMinutes(minutes)} h`;
  }
  return `${decimalText} ${unit}${new Big(qty).abs().eq(1) ? '' : 's'}`;
}

import { formatDecimalInput } from './numbers';

/** The initial text of a money field. Pads a single decimal: `602.4` becomes `602.40`. */
export function formatAmountInput(value: string | null | undefined): string {
  return formatDecimalInput(value).replace(/[.,]\d$/, fraction => `${fraction}0`);
}

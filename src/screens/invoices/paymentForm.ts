import Big from 'big.js';
import { object, type ObjectSchema } from 'yup';
import { getFractionDigits } from '../../../server/src/domain/money.ts';
import type { Invoice } from '../../api/invoices';
import type { Payment } from '../../api/payments';
import { formatMoney, parseDecimal } from '../../utils/numbers';
import { createChoiceRule, createDecimalRule, createTextRule } from '../../utils/validation';

// The form's amount is always positive. For a refund it is negated when it is sent.

export function applySign(amount: string, isRefund: boolean): string {
  return new Big(amount).times(isRefund ? -1 : 1).toFixed();
}

/** The invoice's balance without `payment`, which is being edited. */
export function calculateOpenBalance(invoice: Invoice, payment: Payment | undefined): Big {
  return new Big(invoice.balance).plus(payment?.amount ?? 0);
}

export function createPaymentSchema(
  { currency, total, creditedTotal }: Invoice,
  openBalance: Big,
  isRefund: boolean,
): ObjectSchema<{ amount: string; date: string; note: string | null }> {
  const refundableAmount = new Big(new Big(total).gt(0) ? total : 0)
    .minus(creditedTotal)
    .minus(openBalance)
    .toNumber();
  return object({
    amount: createDecimalRule({
      fractionDigits: getFractionDigits(currency),
      max: isRefund ? refundableAmount : undefined,
    })
      .required('Enter the amount.')
      .notOneOf(['0'], 'Enter an amount above zero.'),
    date: createChoiceRule().required('Choose a date.'),
    note: createTextRule(),
  });
}

/** What the typed amount would leave, or undefined while it is not a number. */
export function describeOutcome(
  amountText: string,
  isRefund: boolean,
  openBalance: Big,
  currency: string,
): string | undefined {
  const amount = parseDecimal(amountText);
  if (!amount) {
    return undefined;
  }
  const balance = openBalance.minus(applySign(amount, isRefund));
  const difference = formatMoney(balance.abs().toFixed(), currency);
  if (balance.eq(0)) {
    return 'Settles the invoice.';
  }
  return balance.gt(0) ? `Leaves ${difference} to pay.` : `Leaves ${difference} overpaid.`;
}

import Big from 'big.js';
import { array, string, type InferType, type ObjectSchema } from 'yup';
import { getFractionDigits } from '../../../server/src/domain/money.ts';
import { calculateDocumentTotals } from '../../../server/src/domain/totals.ts';
import type { Invoice } from '../../api/invoices';
import { describeLockedWork } from '../../components/invoices/invoiceLabels';
import { sendFormSchema } from '../../components/invoices/sendForm';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { createChoiceRule, createDecimalRule, createNoteRule } from '../../utils/validation';

export type CreditBasis = 'amount' | 'lines';

interface CreditValues extends InferType<typeof sendFormSchema> {
  basis: CreditBasis;
  amount: string | null;
  lineIds: string[];
  reason: string;
}

export function getUncreditedTotal({ total, creditedTotal }: Invoice): Big {
  return new Big(total).minus(creditedTotal);
}

/** With VAT. */
export function calculateLineTotal({ lines, currency }: Invoice, lineIds: string[]): string {
  const chosenLines = lines.filter(line => lineIds.includes(line.id));
  return calculateDocumentTotals(chosenLines, currency).total;
}

function isCreditable(invoice: Invoice, amount: string): boolean {
  return new Big(amount).gt(0) && getUncreditedTotal(invoice).gte(amount);
}

export function createCreditSchema(invoice: Invoice): ObjectSchema<CreditValues> {
  const amountRule = createDecimalRule({
    fractionDigits: getFractionDigits(invoice.currency),
    max: getUncreditedTotal(invoice).toNumber(),
  })
    .required('Enter the amount.')
    .notOneOf(['0'], 'Enter an amount above zero.');

  return sendFormSchema.shape({
    basis: createChoiceRule<CreditBasis>().required(),
    amount: string()
      .nullable()
      .defined()
      .when('basis', { is: 'amount', then: () => amountRule }),
    lineIds: array(string().required())
      .required()
      .when('basis', {
        is: 'lines',
        then: rule =>
          rule.test(
            'creditable',
            'Choose lines that add up to more than zero and at most the invoice’s total.',
            lineIds => isCreditable(invoice, calculateLineTotal(invoice, lineIds)),
          ),
      }),
    reason: createNoteRule(),
  });
}

/** What crediting `amount` would do, or undefined while it is not a creditable amount. */
export function describeOutcome(invoice: Invoice, amount: string | null): string | undefined {
  if (!amount || !isCreditable(invoice, amount)) {
    return undefined;
  }
  const balance = new Big(invoice.balance).minus(amount);
  const difference = formatMoney(balance.abs().toFixed(), invoice.currency);
  const isFull = getUncreditedTotal(invoice).eq(amount);
  const lockedWork = isFull && describeLockedWork(invoice.lines);
  return joinParts(
    [
      `Credits ${isFull ? 'the whole invoice' : formatMoney(amount, invoice.currency)}.`,
      lockedWork && `Its ${lockedWork} can be invoiced again.`,
      balance.gt(0) && `Leaves ${difference} to pay.`,
      balance.lt(0) && `Leaves ${difference} to refund.`,
    ],
    ' ',
  );
}

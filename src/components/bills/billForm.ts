import { boolean, mixed, object, type ObjectSchema } from 'yup';
import { getFractionDigits } from '../../../server/src/domain/money.ts';
import type { Bill } from '../../api/bills';
import type { LocalFile } from '../../services/deviceServices';
import { formatAmountInput } from '../../utils/amountInput';
import { formatDecimalInput } from '../../utils/numbers';
import {
  createChoiceRule,
  createDecimalRule,
  createNoteRule,
  createPercentRule,
  createTextRule,
} from '../../utils/validation';
import { createReference, createReferenceRule, type Reference } from '../forms/RecordField';
import { createRateToBaseRule } from '../rates/rateRules';
import type { SplitTarget } from './splitRows';

/** A newly picked file, the name of the one that the bill already has, or none. */
export type ReceiptValue = LocalFile | Pick<LocalFile, 'name'> | null;

/** The values that have the same name and meaning in the form and the API. */
export const PLAIN_FIELDS = [
  'supplier',
  'description',
  'date',
  'dueDate',
  'paidDate',
  'amount',
  'currency',
  'rateToBase',
  'vatPct',
] as const;

export interface BillValues extends Pick<Bill, (typeof PLAIN_FIELDS)[number]> {
  submitter: Reference;
  /** Takes the whole amount. Unused while the bill has several splits. */
  project: Reference | null;
  accountName: SplitTarget['accountName'];
  billable: boolean;
  receipt: ReceiptValue;
}

export function getPickedFile(receipt: ReceiptValue | undefined): LocalFile | null {
  return receipt && 'uri' in receipt ? receipt : null;
}

export function createBillSchema(baseCurrency: string): ObjectSchema<BillValues> {
  return object({
    supplier: createTextRule().required('Enter who was paid.'),
    description: createNoteRule(),
    date: createChoiceRule().required('Choose a date.'),
    dueDate: createChoiceRule().test(
      'order',
      'Choose a day on or after the bill’s date.',
      (dueDate, { parent }) => !dueDate || dueDate >= parent.date,
    ),
    paidDate: createChoiceRule(),
    amount: createDecimalRule()
      .required('Enter the amount.')
      .test('positive', 'Enter an amount above zero.', amount => Number(amount) !== 0)
      .test(
        'minorUnit',
        'This currency has no decimals.',
        (amount, { parent }) => getFractionDigits(parent.currency) > 0 || !amount?.includes('.'),
      ),
    currency: createChoiceRule().required('Choose a currency.'),
    rateToBase: createRateToBaseRule(baseCurrency),
    vatPct: createPercentRule().required('Enter the VAT, or 0.'),
    submitter: createReferenceRule().required('Choose who paid.'),
    project: createReferenceRule(),
    accountName: createChoiceRule(),
    billable: boolean().defined(),
    receipt: mixed<NonNullable<ReceiptValue>>().nullable().defined(),
  });
}

export function getBillValues(bill: Bill): BillValues {
  const [split] = bill.splits;
  return {
    supplier: bill.supplier,
    description: bill.description,
    date: bill.date,
    dueDate: bill.dueDate,
    paidDate: bill.paidDate,
    amount: bill.amount && formatAmountInput(bill.amount),
    currency: bill.currency,
    rateToBase: formatDecimalInput(bill.rateToBase),
    vatPct: formatDecimalInput(bill.vatPct),
    submitter: { id: bill.submitterId, name: bill.submitterName },
    project: createReference(split?.projectId, split?.projectName),
    accountName: split?.accountName ?? null,
    billable: split?.billable ?? false,
    receipt: bill.receiptName ? { name: bill.receiptName } : null,
  };
}

import { object } from 'yup';
import { MAX_PAYMENT_TERM_DAYS } from '../../../server/src/domain/limits.ts';
import type { VatExemptionReason } from '../../../server/src/domain/totals.ts';
import type { Account } from '../../api/accounts';
import { formatDecimalInput } from '../../utils/numbers';
import {
  createChoiceRule,
  createEmailRule,
  createIntegerRule,
  createPercentRule,
  createTextRule,
} from '../../utils/validation';

export const VAT_EXEMPTION_LABELS: Record<VatExemptionReason, string> = {
  reverse_charge: 'Reverse charge',
  exempt: 'Exempt from VAT',
};

export const accountFormSchema = object({
  name: createTextRule().required('Enter the account’s name.'),
  billingEmail: createEmailRule(),
  street: createTextRule(),
  postalCode: createTextRule(),
  city: createTextRule(),
  country: createChoiceRule(),
  vatId: createTextRule(),
  buyerReference: createTextRule(),
  currency: createChoiceRule().required('Choose a currency.'),
  paymentTermDays: createIntegerRule(0, MAX_PAYMENT_TERM_DAYS),
  defaultVatPct: createPercentRule(),
  vatExemptionReason: createChoiceRule<VatExemptionReason>(),
});

type AccountFormValues = Record<keyof typeof accountFormSchema.fields, string | null>;

export function getAccountFormValues(account: Partial<Account>): AccountFormValues {
  return {
    name: account.name ?? '',
    billingEmail: account.billingEmail ?? '',
    street: account.street ?? '',
    postalCode: account.postalCode ?? '',
    city: account.city ?? '',
    country: account.country ?? null,
    vatId: account.vatId ?? '',
    buyerReference: account.buyerReference ?? '',
    currency: account.currency ?? null,
    paymentTermDays: formatDecimalInput(account.paymentTermDays),
    defaultVatPct: formatDecimalInput(account.defaultVatPct),
    vatExemptionReason: account.vatExemptionReason ?? null,
  };
}

import { useState, type ReactElement } from 'react';
import { object, string } from 'yup';
import { MAX_PAYMENT_TERM_DAYS } from '../../../server/src/domain/limits.ts';
import {
  MAX_INVOICE_NUMBER,
  MAX_INVOICE_PREFIX_LENGTH,
} from '../../../server/src/domain/workspace.ts';
import { FieldRow } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormDialog';
import { DecimalField, TextField } from '../../components/forms/TextField';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { formatDecimalInput } from '../../utils/numbers';
import { createIntegerRule, createPercentRule, createTextRule } from '../../utils/validation';
import { useSaveWorkspace } from './useSaveWorkspace';

const invoicingFormSchema = object({
  iban: createTextRule(),
  bic: createTextRule(),
  defaultVatPct: createPercentRule().required('Enter a VAT rate, or 0.'),
  paymentTermDays: createIntegerRule(0, MAX_PAYMENT_TERM_DAYS).required('Enter a number of days.'),
  invoicePrefix: string()
    .trim()
    .max(MAX_INVOICE_PREFIX_LENGTH, `Use at most ${MAX_INVOICE_PREFIX_LENGTH} characters.`)
    .defined(),
});

export function InvoicingFormDialog({ onClose }: { onClose(): void }): ReactElement {
  const { workspace } = useSession();
  const saveWorkspace = useSaveWorkspace();
  // Fixed at mount: an invoice sent meanwhile must not make the untouched field invalid.
  const [minNumber] = useState(workspace.nextInvoiceNumber);
  const form = useForm({
    initialValues: {
      iban: workspace.iban ?? '',
      bic: workspace.bic ?? '',
      defaultVatPct: formatDecimalInput(workspace.defaultVatPct),
      paymentTermDays: String(workspace.paymentTermDays),
      invoicePrefix: workspace.invoicePrefix,
      nextInvoiceNumber: String(minNumber),
    },
    schema: invoicingFormSchema.shape({
      nextInvoiceNumber: createIntegerRule(minNumber, MAX_INVOICE_NUMBER)
        .min(minNumber, `Enter ${minNumber} or more. Numbers are never reused.`)
        .required('Enter a number.'),
    }),
    onSubmit: (_values, changes) => saveWorkspace(changes).then(onClose),
  });
  return (
    <FormDialog form={form} title="Invoicing" onClose={onClose}>
      <FieldRow minWidth={200}>
        <TextField name="iban" label="IBAN" autoCapitalize="characters" autoCorrect={false} />
        <TextField name="bic" label="BIC" autoCapitalize="characters" autoCorrect={false} />
      </FieldRow>
      <FieldRow>
        <DecimalField name="defaultVatPct" label="Default VAT" suffix="%" />
        <TextField name="paymentTermDays" label="Payment terms" suffix="days" inputMode="numeric" />
      </FieldRow>
      <FieldRow>
        <TextField
          name="invoicePrefix"
          label="Number prefix"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          name="nextInvoiceNumber"
          label="Next number"
          hint="Can be raised, never lowered."
          inputMode="numeric"
        />
      </FieldRow>
    </FormDialog>
  );
}

import type { ReactElement } from 'react';
import { createAccount, updateAccount, type Account } from '../../api/accounts';
import { useDeviceServices } from '../../context/deviceServices';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSaveChange } from '../../hooks/useSaveChange';
import { formatDecimalInput, parseDecimal } from '../../utils/numbers';
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS } from '../../utils/regions';
import { FieldRow } from '../forms/Field';
import { FormDialog } from '../forms/FormDialog';
import { SelectField } from '../forms/SelectField';
import { DecimalField, EmailField, TextField } from '../forms/TextField';
import { accountFormSchema, getAccountFormValues, VAT_EXEMPTION_LABELS } from './accountForm';

const VAT_EXEMPTION_OPTIONS = Object.entries(VAT_EXEMPTION_LABELS).map(([value, label]) => ({
  value,
  label,
}));

interface AccountFormDialogProps {
  /** The account to edit; without it the form creates one. */
  row?: Account;
  name?: string;
  onCreated?: (account: Account) => void;
  onClose(): void;
}

export function AccountFormDialog({
  row,
  name,
  onCreated,
  onClose,
}: AccountFormDialogProps): ReactElement {
  const { workspace } = useSession();
  const { createUuid } = useDeviceServices();
  const saveChange = useSaveChange();
  const form = useForm({
    initialValues: getAccountFormValues(
      row ?? { name, currency: workspace.baseCurrency, country: workspace.country },
    ),
    schema: accountFormSchema,
    async onSubmit(values, changes) {
      if (row) {
        await saveChange(updateAccount(row, changes), 'Account saved');
      } else {
        const account = { id: createUuid(), archived: false, ...values };
        await saveChange(createAccount(account), 'Account added');
        onCreated?.(account);
      }
      onClose();
    },
  });
  const isZeroRated = parseDecimal(form.values.defaultVatPct ?? '') === '0';

  return (
    <FormDialog
      form={form}
      title={row ? 'Edit account' : 'New account'}
      width={600}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoCapitalize="words" autoFocus={!row} />
      <FieldRow minWidth={220}>
        <EmailField name="billingEmail" label="Billing e-mail" />
        <TextField name="street" label="Street address" />
      </FieldRow>
      <FieldRow>
        <TextField name="postalCode" label="Postal code" autoCapitalize="characters" />
        <TextField name="city" label="City" />
        <SelectField name="country" label="Country" options={COUNTRY_OPTIONS} noneLabel="Not set" />
      </FieldRow>
      <FieldRow>
        <TextField name="vatId" label="VAT ID" autoCapitalize="characters" autoCorrect={false} />
        <TextField name="buyerReference" label="Buyer reference" />
      </FieldRow>
      <FieldRow>
        <SelectField name="currency" label="Currency" options={CURRENCY_OPTIONS} />
        <TextField
          name="paymentTermDays"
          label="Payment terms"
          suffix="days"
          inputMode="numeric"
          placeholder={String(workspace.paymentTermDays)}
        />
        <DecimalField
          name="defaultVatPct"
          label="VAT rate"
          suffix="%"
          placeholder={formatDecimalInput(workspace.defaultVatPct)}
        />
      </FieldRow>
      {isZeroRated && (
        <SelectField
          name="vatExemptionReason"
          label="Reason for 0%"
          options={VAT_EXEMPTION_OPTIONS}
          noneLabel="Not stated"
        />
      )}
    </FormDialog>
  );
}

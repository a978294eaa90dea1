import type { ReactElement } from 'react';
import { object } from 'yup';
import {
  createExchangeRate,
  deleteExchangeRate,
  updateExchangeRate,
  type ExchangeRate,
} from '../../api/rates';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormDialog';
import { SelectField } from '../../components/forms/SelectField';
import { DecimalField } from '../../components/forms/TextField';
import { createRateRule } from '../../components/rates/rateRules';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { formatDecimalInput } from '../../utils/numbers';
import { CURRENCY_OPTIONS } from '../../utils/regions';
import { createChoiceRule } from '../../utils/validation';

const rateFormSchema = object({
  currency: createChoiceRule().required('Choose a currency.'),
  date: createChoiceRule().required('Choose a date.'),
  rateToBase: createRateRule().required('Enter the exchange rate.'),
});

interface ExchangeRateFormDialogProps {
  /** The rate to edit; without it the form adds one. */
  row?: ExchangeRate;
  onClose(): void;
}

export function ExchangeRateFormDialog(props: ExchangeRateFormDialogProps): ReactElement {
  const { row, onClose } = props;
  const { baseCurrency } = useSession().workspace;
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const today = useToday();
  const currencyOptions = CURRENCY_OPTIONS.filter(option => option.value !== baseCurrency);
  const form = useForm({
    initialValues: {
      currency: row?.currency ?? currencyOptions[0]?.value,
      date: row?.date ?? today,
      rateToBase: formatDecimalInput(row?.rateToBase),
    },
    schema: rateFormSchema,
    async onSubmit(values, changes) {
      await sendRequest(row ? updateExchangeRate(row.id, changes) : createExchangeRate(values));
      showToast('Rate saved');
      onClose();
    },
  });

  async function confirmDeletion(rate: ExchangeRate): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete the ${rate.currency} rate of ${formatDate(rate.date)}?`,
      message: 'Deals, bills and invoices keep the rate that they were saved with.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteExchangeRate(rate.id));
      showToast('Rate deleted');
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      title={row ? 'Edit rate' : 'New rate'}
      width={440}
      onDelete={row && (() => confirmDeletion(row))}
      onClose={onClose}
    >
      <FieldRow>
        <SelectField name="currency" label="Currency" options={currencyOptions} />
        <DateField name="date" label="Date" />
      </FieldRow>
      <DecimalField
        name="rateToBase"
        label="Rate"
        suffix={baseCurrency}
        hint={`How much 1 ${form.values.currency} is worth. Saved records keep their own rate.`}
      />
    </FormDialog>
  );
}

import type { ReactElement } from 'react';
import { object } from 'yup';
import {
  createFixedCost,
  deleteFixedCost,
  updateFixedCost,
  type FixedCost,
} from '../../api/cashPlan';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormDialog';
import { DecimalField, TextField } from '../../components/forms/TextField';
import { createEndDateRule } from '../../components/projects/endDateRule';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { formatAmountInput } from '../../utils/amountInput';
import { createChoiceRule, createDecimalRule, createTextRule } from '../../utils/validation';

const fixedCostFormSchema = object({
  name: createTextRule().required('Enter a name.'),
  amount: createDecimalRule().required('Enter the monthly amount.'),
  start: createChoiceRule().required('Choose a date.'),
  end: createEndDateRule(),
});

interface FixedCostFormDialogProps {
  /** The cost to edit; without it the form adds one. */
  row?: FixedCost;
  onClose(): void;
}

export function FixedCostFormDialog({ row, onClose }: FixedCostFormDialogProps): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const today = useToday();
  const form = useForm({
    initialValues: {
      name: row?.name ?? '',
      amount: formatAmountInput(row?.amount),
      start: row?.start ?? today,
      end: row?.end ?? null,
    },
    schema: fixedCostFormSchema,
    async onSubmit(values, changes) {
      await sendRequest(row ? updateFixedCost(row.id, changes) : createFixedCost(values));
      showToast('Fixed cost saved');
      onClose();
    },
  });

  async function confirmDeletion(cost: FixedCost): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${cost.name}?`,
      message:
        'It also leaves the past months of the cash flow. To keep those, give it an end date.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteFixedCost(cost.id));
      showToast('Fixed cost deleted');
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      title={row ? 'Edit fixed cost' : 'New fixed cost'}
      width={480}
      onDelete={row && (() => confirmDeletion(row))}
      onClose={onClose}
    >
      <TextField name="name" label="Name" placeholder="Salaries" />
      <DecimalField name="amount" label="Amount a month" suffix={baseCurrency} hint="With VAT." />
      <FieldRow>
        <DateField name="start" label="First payment" />
        <DateField name="end" label="Until" noneLabel="No end" minDate={form.values.start} />
      </FieldRow>
    </FormDialog>
  );
}

import type { ReactElement } from 'react';
import { object } from 'yup';
import { setOpeningBalance, type OpeningBalance } from '../../api/cashPlan';
import { DateField } from '../../components/forms/DateField';
import { FormDialog } from '../../components/forms/FormDialog';
import { DecimalField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { formatAmountInput } from '../../utils/amountInput';
import { createChoiceRule, createDecimalRule } from '../../utils/validation';

interface OpeningBalanceFormDialogProps {
  row?: OpeningBalance;
  onClose(): void;
}

export function OpeningBalanceFormDialog({
  row,
  onClose,
}: OpeningBalanceFormDialogProps): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const today = useToday();
  const form = useForm({
    initialValues: { amount: formatAmountInput(row?.amount), date: row?.date ?? today },
    schema: object({
      amount: createDecimalRule({ allowsNegative: true }).required('Enter the balance.'),
      date: createChoiceRule()
        .required('Choose a date.')
        .test('past', 'Choose today or an earlier day.', date => date <= today),
    }),
    async onSubmit(values) {
      await sendRequest(setOpeningBalance(values));
      showToast('Opening balance saved');
      onClose();
    },
  });
  return (
    <FormDialog form={form} title="Opening balance" width={440} onClose={onClose}>
      <DecimalField name="amount" label="Balance" suffix={baseCurrency} allowsNegative />
      <DateField
        name="date"
        label="Date"
        hint="Payments made on this day and later are added to the balance."
      />
    </FormDialog>
  );
}

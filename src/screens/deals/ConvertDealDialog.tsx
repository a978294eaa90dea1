import type { ReactElement } from 'react';
import { object } from 'yup';
import { convertDealToProject, type Deal } from '../../api/deals';
import { ChipField } from '../../components/forms/ChipField';
import { FormDialog } from '../../components/forms/FormDialog';
import { DecimalField, TextField } from '../../components/forms/TextField';
import { BILLING_TYPE_LABELS } from '../../components/projects/projectLabels';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useNavigator } from '../../hooks/useNavigator';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createChoiceRule, createDecimalRule, createTextRule } from '../../utils/validation';

const BILLING_TYPES = ['hourly', 'fixed', 'retainer'] as const;
const BILLING_OPTIONS = BILLING_TYPES.map(value => ({ value, label: BILLING_TYPE_LABELS[value] }));

const conversionSchema = object({
  name: createTextRule().required('Enter the project’s name.'),
  billingType: createChoiceRule<(typeof BILLING_TYPES)[number]>().required(),
  billRate: createDecimalRule().when('billingType', ([billingType], rule) =>
    billingType === 'hourly' ? rule : rule.optional().strip(),
  ),
});

interface ConvertDealDialogProps {
  deal: Deal;
  onClose(): void;
}

export function ConvertDealDialog({ deal, onClose }: ConvertDealDialogProps): ReactElement {
  const { showToast } = useFeedback();
  const navigator = useNavigator();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { name: deal.title, billingType: 'hourly', billRate: '' },
    schema: conversionSchema,
    async onSubmit(values) {
      const project = await sendRequest(convertDealToProject(deal.id, values));
      onClose();
      showToast('Project created');
      navigator.navigate('ProjectDetail', { projectId: project.id });
    },
  });
  const hint =
    form.values.billingType === 'fixed'
      ? 'The price and the hours come from the quote. Without one, the price is the deal’s value.'
      : 'The budget of hours comes from the deal’s quote, if it has one.';

  return (
    <FormDialog
      form={form}
      title="Start a project"
      subtitle={deal.accountName}
      submitLabel="Create project"
      onClose={onClose}
    >
      <TextField name="name" label="Project name" />
      <ChipField name="billingType" label="Billing" options={BILLING_OPTIONS} hint={hint} />
      {form.values.billingType === 'hourly' && (
        <DecimalField
          name="billRate"
          label="Hourly rate"
          suffix={deal.currency}
          hint="Leave empty to use each person’s rate."
        />
      )}
    </FormDialog>
  );
}

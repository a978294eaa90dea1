import type { ReactElement } from 'react';
import { object } from 'yup';
import type { DateRange } from '../../../server/src/domain/periods.ts';
import { countMonthsBetween } from '../../../server/src/domain/recurrence.ts';
import { MAX_REPORT_MONTH_COUNT } from '../../../server/src/domain/reports.ts';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormDialog';
import { useForm } from '../../hooks/useForm';
import { createChoiceRule } from '../../utils/validation';

const DATE_RULE = createChoiceRule().required('Choose a date.');

const daySchema = object({ from: DATE_RULE, to: DATE_RULE });

const rangeSchema = object({
  from: DATE_RULE,
  to: DATE_RULE.test(
    'order',
    'Choose a day on or after the first one.',
    (to, { parent }) => to >= (parent as DateRange).from,
  ).test(
    'length',
    `Choose at most ${MAX_REPORT_MONTH_COUNT} months.`,
    (to, { parent }) => countMonthsBetween((parent as DateRange).from, to) < MAX_REPORT_MONTH_COUNT,
  ),
});

interface PeriodFormDialogProps {
  range: DateRange;
  isSingleDay: boolean;
  onChange(range: DateRange): void;
  onClose(): void;
}

export function PeriodFormDialog(props: PeriodFormDialogProps): ReactElement {
  const { range, isSingleDay, onChange, onClose } = props;
  const form = useForm({
    initialValues: range,
    schema: isSingleDay ? daySchema : rangeSchema,
    async onSubmit({ from, to }) {
      onChange({ from: isSingleDay ? to : from, to });
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title="Custom period"
      submitLabel="Show report"
      width={440}
      onClose={onClose}
    >
      {isSingleDay ? (
        <DateField name="to" label="Balances on" />
      ) : (
        <FieldRow>
          <DateField name="from" label="First day" />
          <DateField name="to" label="Last day" minDate={form.values.from} />
        </FieldRow>
      )}
    </FormDialog>
  );
}

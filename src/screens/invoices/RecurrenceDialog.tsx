import type { ReactElement } from 'react';
import { object } from 'yup';
import { findFirstRun } from '../../../server/src/domain/recurrence.ts';
import { updateInvoice } from '../../api/invoices';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormDialog';
import { Notice } from '../../components/ui/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { createChoiceRule } from '../../utils/validation';
import type { InvoiceDialogProps } from './dialogProps';
import { listRepeatedLines } from './recurrenceText';

const PERIOD_OPTIONS = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'quarterly', label: 'Quarterly' },
] as const;
type Period = (typeof PERIOD_OPTIONS)[number]['value'];

const RECURRENCE_SCHEMA = object({
  recurrence: createChoiceRule<Period>().required(),
  nextRun: createChoiceRule().required('Choose a date.'),
  recurrenceEndDate: createChoiceRule().test(
    'not-before-next-run',
    'Choose the date of the next draft or a later one.',
    (endDate, { parent }) => !endDate || endDate >= parent.nextRun,
  ),
});

export function RecurrenceDialog({ invoice, onClose }: InvoiceDialogProps): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const today = useToday();
  const getDefaultRun = (period: Period): string =>
    invoice.nextRun ?? findFirstRun(period, invoice.issueDate ?? today, today);
  const initialPeriod: Period = invoice.recurrence === 'none' ? 'monthly' : invoice.recurrence;

  const form = useForm({
    initialValues: {
      recurrence: initialPeriod,
      nextRun: getDefaultRun(initialPeriod),
      recurrenceEndDate: invoice.recurrenceEndDate,
    },
    schema: RECURRENCE_SCHEMA,
    async onSubmit({ recurrence, nextRun, recurrenceEndDate }) {
      // Without nextRun the server keeps the day of the month, also where February clamps it.
      const chosenRun = nextRun === getDefaultRun(recurrence) ? undefined : nextRun;
      await sendRequest(
        updateInvoice(invoice.id, { recurrence, nextRun: chosenRun, recurrenceEndDate }),
      );
      showToast(`Next draft on ${formatDate(nextRun)}`);
      onClose();
    },
  });
  const { recurrence, nextRun } = form.values;
  const repeatedLineCount = listRepeatedLines(invoice).length;

  function changePeriod(period: Period): void {
    const isDefaultRun = nextRun === getDefaultRun(recurrence);
    void form.setValues({
      ...form.values,
      recurrence: period,
      nextRun: isDefaultRun ? getDefaultRun(period) : nextRun,
    });
  }

  return (
    <FormDialog form={form} title="Repeat invoice" subtitle={invoice.accountName} onClose={onClose}>
      <SegmentedControl
        label="How often"
        options={PERIOD_OPTIONS}
        value={recurrence}
        onChange={changePeriod}
      />
      <FieldRow minWidth={160}>
        <DateField name="nextRun" label="Next draft" minDate={today} />
        <DateField name="recurrenceEndDate" label="Until" noneLabel="No end" minDate={nextRun} />
      </FieldRow>
      {repeatedLineCount < invoice.lines.length && (
        <Notice
          tone="warning"
          title="Time, costs and instalments don’t repeat"
          message={
            repeatedLineCount > 0
              ? 'Each new draft has only the lines that you wrote yourself.'
              : 'This invoice has nothing else, so each new draft starts empty.'
          }
        />
      )}
      <Text variant="caption">
        You get a new draft to review each time. Nothing is sent without you.
      </Text>
    </FormDialog>
  );
}

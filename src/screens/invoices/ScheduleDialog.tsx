import type { ReactElement } from 'react';
import { addMonthsToDate } from '../../../server/src/domain/recurrence.ts';
import { getMonth } from '../../../server/src/domain/periods.ts';
import { scheduleInvoice } from '../../api/invoices';
import { DateField } from '../../components/forms/DateField';
import { FormDialog } from '../../components/forms/FormDialog';
import { SwitchField } from '../../components/forms/SwitchField';
import { RecipientsField } from '../../components/invoices/RecipientsField';
import {
  createMailValues,
  getRecipientEmails,
  sendFormSchema,
} from '../../components/invoices/sendForm';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { createChoiceRule } from '../../utils/validation';
import type { InvoiceDialogProps } from './dialogProps';

export function ScheduleDialog({ invoice, onClose }: InvoiceDialogProps): ReactElement {
  const { issueDate, dueDate } = invoice;
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const today = useToday();
  const nextMonthStart = addMonthsToDate(`${getMonth(today)}-01`, 1);

  const form = useForm({
    initialValues: {
      ...createMailValues(invoice),
      issueDate: issueDate && issueDate > today ? issueDate : nextMonthStart,
    },
    schema: sendFormSchema.shape({
      issueDate: createChoiceRule()
        .required('Choose a date.')
        .test(
          'not-after-due-date',
          'This is after the draft’s due date. Choose an earlier date, or edit the draft.',
          date => !dueDate || date <= dueDate,
        ),
    }),
    async onSubmit(values) {
      await sendRequest(scheduleInvoice(invoice.id, values.issueDate, getRecipientEmails(values)));
      showToast(`Scheduled for ${formatDate(values.issueDate)}`);
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title="Schedule invoice"
      subtitle={joinParts([invoice.accountName, formatMoney(invoice.total, invoice.currency)])}
      submitLabel="Schedule invoice"
      onClose={onClose}
    >
      <DateField
        name="issueDate"
        label="Send on"
        hint="The invoice gets its number on that day."
        minDate={today}
      />
      <SwitchField
        name="sendsMail"
        label="Send by e-mail"
        hint="The customer gets a link and a PDF."
      />
      {form.values.sendsMail && <RecipientsField name="recipients" accountId={invoice.accountId} />}
    </FormDialog>
  );
}

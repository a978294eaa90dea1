import type { ReactElement } from 'react';
import { sendReminder } from '../../api/invoices';
import { FormDialog } from '../../components/forms/FormDialog';
import { RecipientsField } from '../../components/invoices/RecipientsField';
import {
  createMailValues,
  getRecipientEmails,
  sendFormSchema,
} from '../../components/invoices/sendForm';
import { Facts } from '../../components/ui/Facts';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import type { InvoiceDialogProps } from './dialogProps';

export function ReminderDialog({ invoice, onClose }: InvoiceDialogProps): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: createMailValues(invoice),
    schema: sendFormSchema,
    async onSubmit(values) {
      await sendRequest(sendReminder(invoice.id, getRecipientEmails(values)));
      showToast('Reminder sent');
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={`Remind about ${invoice.number}`}
      submitLabel="Send reminder"
      onClose={onClose}
    >
      <Facts
        facts={[
          { label: 'Customer', value: invoice.buyer.name },
          { label: 'To pay', value: formatMoney(invoice.balance, invoice.currency) },
          { label: 'Due', value: invoice.dueDate && formatDate(invoice.dueDate) },
        ]}
      />
      <RecipientsField name="recipients" accountId={invoice.accountId} />
      <Text variant="caption">
        The reminder has the open amount, your bank details and the invoice as a PDF.
      </Text>
    </FormDialog>
  );
}

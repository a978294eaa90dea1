import type { ReactElement } from 'react';
import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import { mailInvoice, sendInvoice, type Invoice } from '../../api/invoices';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { FormDialog } from '../forms/FormDialog';
import { SwitchField } from '../forms/SwitchField';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { RecipientsField } from './RecipientsField';
import { createMailValues, getRecipientEmails, sendFormSchema } from './sendForm';

function describeMissingDetails({ seller, buyer }: Invoice): string {
  const missingDetails = [
    !seller.street && 'your company’s address',
    !seller.iban && 'your bank details',
    !buyer.street && 'the customer’s address',
  ];
  return joinParts(missingDetails, ', ');
}

interface SendInvoiceDialogProps {
  invoice: Invoice;
  onClose(): void;
}

/** Sends a draft, or mails an issued invoice again. */
export function SendInvoiceDialog({ invoice, onClose }: SendInvoiceDialogProps): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const today = useToday();
  const isDraft = invoice.number === null;
  const issueDate = invoice.issueDate ?? today;
  const dueDate = invoice.dueDate ?? addDaysToDate(issueDate, invoice.paymentTermDays);
  const missingDetails = isDraft && describeMissingDetails(invoice);

  const form = useForm({
    initialValues: createMailValues(invoice),
    schema: sendFormSchema,
    async onSubmit(values) {
      const emails = getRecipientEmails(values);
      const { number } = await sendRequest(
        isDraft ? sendInvoice(invoice.id, emails) : mailInvoice(invoice.id, emails),
      );
      showToast(`Invoice ${number} ${values.sendsMail ? 'sent' : 'issued'}`);
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={isDraft ? 'Send invoice' : `E-mail ${invoice.number}`}
      submitLabel={form.values.sendsMail ? 'Send invoice' : 'Issue invoice'}
      onClose={onClose}
    >
      <Facts
        facts={[
          { label: 'Customer', value: invoice.buyer.name },
          { label: 'Total', value: formatMoney(invoice.total, invoice.currency) },
          { label: 'Dated', value: issueDate !== today && formatDate(issueDate) },
          { label: 'Due', value: formatDate(dueDate) },
        ]}
      />
      {dueDate < issueDate && (
        <Notice title="The due date has passed" message="Edit the draft and choose a later one." />
      )}
      {missingDetails ? (
        <Notice
          tone="warning"
          title="Some details are missing"
          message={`The invoice will go out without: ${missingDetails}.`}
        />
      ) : null}
      {isDraft && (
        <SwitchField
          name="sendsMail"
          label="Send by e-mail"
          hint="The customer gets a link and a PDF."
        />
      )}
      {form.values.sendsMail && <RecipientsField name="recipients" accountId={invoice.accountId} />}
      {isDraft && (
        <Text variant="caption">
          The invoice gets the next number and can’t be edited afterwards.
        </Text>
      )}
    </FormDialog>
  );
}

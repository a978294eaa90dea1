import { useState, type ReactElement } from 'react';
import { mailQuote, sendQuote, type Quote } from '../../api/quotes';
import { FormDialog } from '../../components/forms/FormDialog';
import { SwitchField } from '../../components/forms/SwitchField';
import { RecipientsField } from '../../components/invoices/RecipientsField';
import { parseRecipients, sendFormSchema } from '../../components/invoices/sendForm';
import { Facts } from '../../components/ui/Facts';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';

/** Sends an approved quote, or mails a sent one again. */
export function SendQuoteDialog(props: { quote: Quote; onClose(): void }): ReactElement {
  // Fixed at mount: sending refetches the quote before the dialog closes.
  const [quote] = useState(props.quote);
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const isFirstSend = quote.status === 'approved';

  const form = useForm({
    initialValues: {
      sendsMail: true,
      recipients: quote.recipientEmails.join(', ') || (quote.buyer.billingEmail ?? ''),
    },
    schema: sendFormSchema,
    async onSubmit({ sendsMail, recipients }) {
      const emails = sendsMail ? parseRecipients(recipients) : [];
      await sendRequest(isFirstSend ? sendQuote(quote.id, emails) : mailQuote(quote.id, emails));
      showToast(`${quote.number} ${sendsMail ? 'sent' : 'marked as sent'}`);
      props.onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={`Send ${quote.number}`}
      submitLabel={form.values.sendsMail ? 'Send quote' : 'Mark as sent'}
      onClose={props.onClose}
    >
      <Facts
        facts={[
          { label: 'Customer', value: quote.buyer.name },
          { label: 'Total', value: formatMoney(quote.total, quote.currency) },
          { label: 'Valid until', value: formatDate(quote.validUntil) },
        ]}
      />
      {isFirstSend && (
        <SwitchField
          name="sendsMail"
          label="Send by e-mail"
          hint="Turn this off to share the link or the PDF yourself."
        />
      )}
      {form.values.sendsMail && <RecipientsField name="recipients" accountId={quote.accountId} />}
      {isFirstSend && (
        <Text variant="caption">
          The customer accepts or declines through the link. A sent quote can’t be edited.
        </Text>
      )}
    </FormDialog>
  );
}

import type { ReactElement } from 'react';
import { mailCreditNote, type CreditNote } from '../../api/creditNotes';
import type { Invoice } from '../../api/invoices';
import { FormDialog } from '../../components/forms/FormDialog';
import { RecipientsField } from '../../components/invoices/RecipientsField';
import {
  createMailValues,
  getRecipientEmails,
  sendFormSchema,
} from '../../components/invoices/sendForm';
import { Facts } from '../../components/ui/Facts';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatMoney } from '../../utils/numbers';

interface MailCreditNoteDialogProps {
  creditNote: CreditNote;
  invoice: Invoice;
  onClose(): void;
}

export function MailCreditNoteDialog(props: MailCreditNoteDialogProps): ReactElement {
  const { creditNote, invoice, onClose } = props;
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { ...createMailValues(invoice), sendsMail: true },
    schema: sendFormSchema,
    async onSubmit(values) {
      await sendRequest(mailCreditNote(creditNote.id, getRecipientEmails(values)));
      showToast(`Credit note ${creditNote.number} sent`);
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={`E-mail ${creditNote.number}`}
      submitLabel="Send credit note"
      onClose={onClose}
    >
      <Facts
        facts={[
          { label: 'Customer', value: invoice.buyer.name },
          { label: 'Credited', value: formatMoney(creditNote.total, creditNote.currency) },
        ]}
      />
      <RecipientsField name="recipients" accountId={invoice.accountId} />
    </FormDialog>
  );
}

import type { ReactElement } from 'react';
import { createCreditNote } from '../../api/creditNotes';
import { ChipField } from '../../components/forms/ChipField';
import { FormDialog } from '../../components/forms/FormDialog';
import { SwitchField } from '../../components/forms/SwitchField';
import { DecimalField, TextField } from '../../components/forms/TextField';
import { hasCreditNotes } from '../../components/invoices/invoiceLabels';
import { RecipientsField } from '../../components/invoices/RecipientsField';
import { createMailValues, getRecipientEmails } from '../../components/invoices/sendForm';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatAmountInput } from '../../utils/amountInput';
import { parseDecimal } from '../../utils/numbers';
import {
  calculateLineTotal,
  createCreditSchema,
  describeOutcome,
  getUncreditedTotal,
} from './creditForm';
import { CreditLinesField } from './CreditLinesField';
import type { InvoiceDialogProps } from './dialogProps';

const BASIS_OPTIONS = [
  { value: 'amount', label: 'An amount' },
  { value: 'lines', label: 'Chosen lines' },
] as const;

export function CreditNoteDialog({ invoice, onClose }: InvoiceDialogProps): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const uncreditedTotal = getUncreditedTotal(invoice);
  const canChooseLines = invoice.lines.length > 1 && !hasCreditNotes(invoice);

  const form = useForm({
    initialValues: {
      ...createMailValues(invoice),
      basis: 'amount',
      amount: formatAmountInput(uncreditedTotal.toFixed()),
      lineIds: [],
      reason: '',
    },
    schema: createCreditSchema(invoice),
    async onSubmit({ basis, amount, lineIds, reason, ...mailValues }) {
      const isPartialAmount = basis === 'amount' && amount && !uncreditedTotal.eq(amount);
      const { number } = await sendRequest(
        createCreditNote(invoice.id, {
          amount: isPartialAmount ? amount : undefined,
          lineIds: basis === 'lines' ? lineIds : undefined,
          reason,
          recipientEmails: getRecipientEmails(mailValues),
        }),
      );
      showToast(`Credit note ${number} issued`);
      onClose();
    },
  });
  const { basis, amount, lineIds, sendsMail } = form.values;

  return (
    <FormDialog
      form={form}
      title={`Credit ${invoice.number}`}
      subtitle={invoice.accountName}
      submitLabel="Issue credit note"
      onClose={onClose}
    >
      {canChooseLines && <ChipField name="basis" label="What to credit" options={BASIS_OPTIONS} />}
      {basis === 'lines' ? (
        <CreditLinesField
          name="lineIds"
          label="Lines, with VAT"
          hint={describeOutcome(invoice, calculateLineTotal(invoice, lineIds))}
          invoice={invoice}
        />
      ) : (
        <DecimalField
          name="amount"
          label={`Amount with VAT (${invoice.currency})`}
          hint={describeOutcome(invoice, parseDecimal(amount))}
        />
      )}
      <TextField name="reason" label="Reason" placeholder="Printed on the credit note" />
      <SwitchField name="sendsMail" label="Send by e-mail" hint="The customer gets a PDF." />
      {sendsMail && <RecipientsField name="recipients" accountId={invoice.accountId} />}
      <Text variant="caption">
        The credit note gets the next invoice number and can’t be changed afterwards.
      </Text>
    </FormDialog>
  );
}

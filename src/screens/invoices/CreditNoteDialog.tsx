import Big from 'big.js';
import type { ReactElement } from 'react';
import { getFractionDigits } from '../../../server/src/domain/money.ts';
import { createCreditNote } from '../../api/creditNotes';
import type { Invoice } from '../../api/invoices';
import { FormDialog } from '../../components/forms/FormDialog';
import { SwitchField } from '../../components/forms/SwitchField';
import { DecimalField, TextField } from '../../components/forms/TextField';
import { describeLockedWork } from '../../components/invoices/invoiceLabels';
import { RecipientsField } from '../../components/invoices/RecipientsField';
import {
  createMailValues,
  getRecipientEmails,
  sendFormSchema,
} from '../../components/invoices/sendForm';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatAmountInput } from '../../utils/amountInput';
import { formatMoney, parseDecimal } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { createDecimalRule, createNoteRule } from '../../utils/validation';

/** What the typed amount would do, or undefined while it is not a creditable amount. */
function describeOutcome(
  invoice: Invoice,
  amountText: string,
  uncreditedTotal: Big,
): string | undefined {
  const amount = parseDecimal(amountText);
  if (!amount || uncreditedTotal.lt(amount)) {
    return undefined;
  }
  const balance = new Big(invoice.balance).minus(amount);
  const difference = formatMoney(balance.abs().toFixed(), invoice.currency);
  const isFull = uncreditedTotal.eq(amount);
  const lockedWork = isFull && describeLockedWork(invoice.lines);
  return joinParts(
    [
      isFull && 'Credits the whole invoice; enter less to credit a part.',
      lockedWork && `Its ${lockedWork} can be invoiced again.`,
      balance.gt(0) && `Leaves ${difference} to pay.`,
      balance.lt(0) && `Leaves ${difference} to refund.`,
    ],
    ' ',
  );
}

export function CreditNoteDialog({
  invoice,
  onClose,
}: {
  invoice: Invoice;
  onClose(): void;
}): ReactElement {
  const { currency } = invoice;
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const uncreditedTotal = new Big(invoice.total).minus(invoice.creditedTotal);

  const form = useForm({
    initialValues: {
      ...createMailValues(invoice),
      amount: formatAmountInput(uncreditedTotal.toFixed()),
      reason: '',
    },
    schema: sendFormSchema.shape({
      amount: createDecimalRule({
        fractionDigits: getFractionDigits(currency),
        max: uncreditedTotal.toNumber(),
      })
        .required('Enter the amount.')
        .notOneOf(['0'], 'Enter an amount above zero.'),
      reason: createNoteRule(),
    }),
    async onSubmit({ amount, reason, ...mailValues }) {
      const { number } = await sendRequest(
        createCreditNote(invoice.id, {
          amount: uncreditedTotal.eq(amount) ? undefined : amount,
          reason,
          recipientEmails: getRecipientEmails(mailValues),
        }),
      );
      showToast(`Credit note ${number} issued`);
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={`Credit ${invoice.number}`}
      subtitle={invoice.accountName}
      submitLabel="Issue credit note"
      onClose={onClose}
    >
      <DecimalField
        name="amount"
        label={`Amount with VAT (${currency})`}
        hint={describeOutcome(invoice, form.values.amount, uncreditedTotal)}
      />
      <TextField name="reason" label="Reason" placeholder="Printed on the credit note" />
      <SwitchField name="sendsMail" label="Send by e-mail" hint="The customer gets a PDF." />
      {form.values.sendsMail && <RecipientsField name="recipients" accountId={invoice.accountId} />}
      <Text variant="caption">
        The credit note gets the next invoice number and can’t be changed afterwards.
      </Text>
    </FormDialog>
  );
}

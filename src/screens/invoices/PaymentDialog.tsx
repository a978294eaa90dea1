import Big from 'big.js';
import type { ReactElement } from 'react';
import type { Invoice } from '../../api/invoices';
import { createPayment, deletePayment, updatePayment, type Payment } from '../../api/payments';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormDialog';
import { DecimalField, TextField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { formatAmountInput } from '../../utils/amountInput';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import {
  applySign,
  calculateOpenBalance,
  createPaymentSchema,
  describeOutcome,
} from './paymentForm';

interface PaymentDialogProps {
  invoice: Invoice;
  /** The payment or refund to edit; without it the form records one. */
  payment?: Payment;
  isRefund?: boolean;
  onClose(): void;
}

export function PaymentDialog(props: PaymentDialogProps): ReactElement {
  const { invoice, payment, onClose } = props;
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const today = useToday();
  const openBalance = calculateOpenBalance(invoice, payment);
  const isRefund = payment ? new Big(payment.amount).lt(0) : Boolean(props.isRefund);
  const noun = isRefund ? 'Refund' : 'Payment';
  const initialAmount = applySign(payment?.amount ?? openBalance.toFixed(), isRefund);

  const form = useForm({
    initialValues: {
      amount: new Big(initialAmount).gt(0) ? formatAmountInput(initialAmount) : '',
      date: payment?.date ?? today,
      note: payment?.note ?? '',
    },
    schema: createPaymentSchema(invoice, openBalance, isRefund),
    async onSubmit({ amount, date, note }, changes) {
      const fields = { amount: applySign(amount, isRefund), date, note: note ?? '' };
      const changedFields = Object.fromEntries(
        Object.entries(fields).filter(([name]) => name in changes),
      );
      await sendRequest(
        payment ? updatePayment(payment, changedFields) : createPayment(invoice.id, fields),
      );
      showToast(`${noun} ${payment ? 'saved' : 'recorded'}`);
      onClose();
    },
  });

  async function confirmDeletion(storedPayment: Payment): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete the ${noun.toLowerCase()} of ${formatDate(storedPayment.date)}?`,
      message: `The balance of ${invoice.number} becomes ${formatMoney(openBalance.toFixed(), invoice.currency)}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deletePayment(storedPayment));
      showToast(`${noun} deleted`);
      onClose();
    }
  }

  return (
    <FormDialog
      form={form}
      title={`${payment ? 'Edit' : 'Record'} ${noun.toLowerCase()}`}
      onDelete={payment && (() => confirmDeletion(payment))}
      onClose={onClose}
    >
      <FieldRow minWidth={200}>
        <DecimalField
          name="amount"
          label={`Amount (${invoice.currency})`}
          hint={describeOutcome(form.values.amount, isRefund, openBalance, invoice.currency)}
        />
        <DateField name="date" label="Date" />
      </FieldRow>
      <TextField name="note" label="Note" placeholder="Such as the bank’s reference" />
    </FormDialog>
  );
}

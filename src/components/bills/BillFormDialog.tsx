import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import type { Bill } from '../../api/bills';
import type { Project } from '../../api/projects';
import { useDeviceServices } from '../../context/deviceServices';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useToday } from '../../hooks/useToday';
import { formatMoney } from '../../utils/numbers';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/Field';
import { FormDialog } from '../forms/FormDialog';
import { DecimalField, TextField } from '../forms/TextField';
import { MemberField } from '../members/MemberField';
import { CurrencyFields } from '../rates/CurrencyFields';
import { Notice } from '../ui/Notice';
import { AllocationFields, getAllocationValues } from './AllocationFields';
import { buildCreation, buildUpdate, createBlankBill } from './billChanges';
import { createBillSchema, getBillValues } from './billForm';
import { BILL_KIND_APPEARANCES } from './billLabels';
import { ReceiptField } from './ReceiptField';
import { hasInvoicedSplit } from './splitRows';

interface BillFormDialogProps {
  /** The bill to edit; without it the form creates one of `kind`, allocated to `project`. */
  row?: Bill;
  kind?: Bill['kind'];
  project?: Project;
  onCreated?(billId: string): void;
  onClose(): void;
}

export function BillFormDialog(props: BillFormDialogProps): ReactElement {
  const { row, kind = 'bill', project, onCreated, onClose } = props;
  const session = useSession();
  const date = useToday();
  const saveChange = useSaveChange();
  const { createUuid } = useDeviceServices();
  const [bill] = useState(() => row ?? createBlankBill(session, { id: createUuid(), kind, date }));
  const isLocked = hasInvoicedSplit(bill);
  const hasSeveralSplits = bill.splits.length > 1;

  const form = useForm({
    initialValues: { ...getBillValues(bill), ...(project && getAllocationValues(project)) },
    schema: createBillSchema(session.workspace.baseCurrency),
    async onSubmit(values, changes) {
      const change = row ? buildUpdate(row, values, changes) : buildCreation(bill, values);
      await saveChange(change, `${BILL_KIND_APPEARANCES[bill.kind].label} saved`);
      onClose();
      onCreated?.(bill.id);
    },
  });

  return (
    <FormDialog form={form} title={`${row ? 'Edit' : 'New'} ${bill.kind}`} onClose={onClose}>
      <ReceiptField name="receipt" />
      {isLocked ? (
        <Notice
          tone="neutral"
          icon={Lock}
          title={`${formatMoney(bill.amount, bill.currency)} is locked`}
          message="A share of it is on an invoice, so the amount, currency and VAT can’t change."
        />
      ) : (
        <CurrencyFields date={form.values.date}>
          <DecimalField
            name="amount"
            label="Amount with VAT"
            hint={hasSeveralSplits ? 'The shares keep their proportions.' : undefined}
            autoFocus={!row}
          />
        </CurrencyFields>
      )}
      <TextField name="supplier" label="Supplier" autoCapitalize="words" />
      <FieldRow minWidth={120}>
        <DateField name="date" label="Date" />
        {!isLocked && <DecimalField name="vatPct" label="VAT" suffix="%" />}
      </FieldRow>
      {!isLocked && !hasSeveralSplits && <AllocationFields />}
      {bill.kind === 'bill' && (
        <FieldRow minWidth={120}>
          <DateField name="dueDate" label="Due date" noneLabel="None" minDate={form.values.date} />
          <DateField name="paidDate" label="Paid on" noneLabel="Not yet" />
        </FieldRow>
      )}
      {bill.kind === 'expense' && session.can('bills:edit') && (
        <FieldRow minWidth={120}>
          <MemberField name="submitter" label="Paid by" />
          <DateField name="paidDate" label="Reimbursed on" noneLabel="Not yet" />
        </FieldRow>
      )}
      <TextField name="description" label="Description" placeholder="What was it for?" />
    </FormDialog>
  );
}

export function ExpenseFormDialog({ onClose }: { onClose(): void }): ReactElement {
  return <BillFormDialog kind="expense" onClose={onClose} />;
}

import type { ReactElement } from 'react';
import { object, string } from 'yup';
import {
  calculateStockChange,
  MAX_STOCK_QUANTITY,
  STOCK_ADJUSTMENT_CAUSES,
  type StockAdjustmentCause,
} from '../../../server/src/domain/products.ts';
import { adjustStock, type Product } from '../../api/products';
import { ChipField } from '../../components/forms/ChipField';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatNumber } from '../../utils/numbers';
import { createIntegerRule, createTextRule } from '../../utils/validation';
import { CAUSE_PRESENTATIONS } from './stockLabels';

const CAUSE_OPTIONS = STOCK_ADJUSTMENT_CAUSES.map(cause => ({
  value: cause,
  label: CAUSE_PRESENTATIONS[cause].label,
}));

interface AdjustmentValues {
  cause: StockAdjustmentCause;
  qty: string;
  note: string;
}

const INITIAL_VALUES: AdjustmentValues = { cause: 'received', qty: '', note: '' };

const adjustmentSchema = object({
  cause: string<StockAdjustmentCause>().required(),
  qty: createIntegerRule(0, MAX_STOCK_QUANTITY)
    .required('Enter a quantity.')
    .when('cause', { is: 'counted', otherwise: rule => rule.min(1, 'Enter at least 1.') }),
  note: createTextRule(),
});

function describeOutcome(stock: number, { cause, qty }: AdjustmentValues): string {
  if (!/^\d+$/.test(qty)) {
    return `${formatNumber(stock)} in stock now.`;
  }
  const newStock = stock + calculateStockChange(stock, { cause, qty: Number(qty) });
  return `Stock goes from ${formatNumber(stock)} to ${formatNumber(newStock)}.`;
}

interface StockAdjustmentDialogProps {
  product: Product;
  onClose(): void;
}

export function StockAdjustmentDialog(props: StockAdjustmentDialogProps): ReactElement {
  const { product, onClose } = props;
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: INITIAL_VALUES,
    schema: adjustmentSchema,
    async onSubmit({ cause, qty, note }) {
      await sendRequest(adjustStock(product.id, { cause, qty, note: note ?? '' }));
      showToast('Stock updated');
      onClose();
    },
  });

  return (
    <FormDialog form={form} title="Adjust stock" subtitle={product.name} onClose={onClose}>
      <ChipField name="cause" label="What happened" options={CAUSE_OPTIONS} />
      <TextField
        name="qty"
        label={form.values.cause === 'counted' ? 'Counted on the shelf' : 'Quantity'}
        hint={describeOutcome(product.stock ?? 0, form.values)}
        inputMode="numeric"
        autoFocus
      />
      <TextField name="note" label="Note" placeholder="Delivery note number or reason" />
    </FormDialog>
  );
}

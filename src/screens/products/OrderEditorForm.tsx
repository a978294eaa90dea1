import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { object } from 'yup';
import type { Deal } from '../../api/deals';
import { RequestError, UserFacingError } from '../../api/errors';
import { createOrder, updateOrder, type Order } from '../../api/orders';
import { DateField } from '../../components/forms/DateField';
import { FormError } from '../../components/forms/FormError';
import { FormScreen, SubmitButton } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { FooterTotal } from '../../components/lines/FooterTotal';
import { LineEditor } from '../../components/lines/LineEditor';
import {
  createLineValues,
  LINES_RULE,
  parsePricedLine,
  type DefaultVat,
} from '../../components/lines/lineForm';
import { TotalsSummary } from '../../components/lines/TotalsSummary';
import { ProductPicker } from '../../components/products/ProductPicker';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import { useForm } from '../../hooks/useForm';
import { useLayout } from '../../hooks/useLayout';
import { useSendRequest } from '../../hooks/useSendRequest';
import { joinParts } from '../../utils/text';
import { createChoiceRule, createNoteRule } from '../../utils/validation';

const orderFormSchema = object({
  deliveryDate: createChoiceRule(),
  note: createNoteRule(),
  lines: LINES_RULE,
});

/** The form's rules pass any quantity, since only the server knows which lines are goods. */
function rethrowSaveError(error: unknown): never {
  const field = error instanceof RequestError ? error.failure.fieldErrors[0]?.field : undefined;
  const lineIndex = field?.match(/^lines\.(\d+)\.qty$/)?.[1];
  if (lineIndex === undefined) {
    throw error;
  }
  throw new UserFacingError(
    `Line ${Number(lineIndex) + 1}: goods are ordered in whole numbers, up to a million.`,
  );
}

interface OrderEditorFormProps {
  /** The order to edit; without it the form creates one for `deal`. */
  order?: Order;
  deal: Deal;
  defaultVat: DefaultVat;
  onSaved(orderId: string): void;
}

export function OrderEditorForm(props: OrderEditorFormProps): ReactElement {
  const { order, deal, defaultVat, onSaved } = props;
  const { currency, rateToBase } = order ?? deal;
  const { tw } = useTheme();
  const { isWide } = useLayout();
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: {
      deliveryDate: order?.deliveryDate ?? null,
      note: order?.note ?? '',
      lines: order?.lines.map(createLineValues) ?? [],
    },
    schema: orderFormSchema,
    async onSubmit(values, changes) {
      const savedOrder = await sendRequest(
        order ? updateOrder(order.id, changes) : createOrder({ dealId: deal.id, ...values }),
      ).catch(rethrowSaveError);
      showToast('Order saved');
      onSaved(savedOrder.id);
    },
  });
  const pricedLines = form.values.lines.map(parsePricedLine);
  const isDraft = !order || order.status === 'draft';
  const totalsCard = (
    <Card style={tw`gap-3 p-4`}>
      <TotalsSummary lines={pricedLines} currency={currency} />
      {isWide && (
        <>
          <FormError />
          <SubmitButton label="Save order" />
        </>
      )}
    </Card>
  );

  return (
    <FormScreen
      form={form}
      title={order ? `Order ${order.number}` : 'New order'}
      subtitle={joinParts([deal.accountName, deal.title])}
      submitLabel="Save order"
      footerContent={<FooterTotal lines={pricedLines} currency={currency} />}
      sidePanel={isWide && totalsCard}
    >
      {isDraft ? (
        <LineEditor
          currency={currency}
          defaultVat={defaultVat}
          renderProductPicker={addLine => (
            <ProductPicker currency={currency} rateToBase={rateToBase} onAdd={addLine} />
          )}
        />
      ) : (
        <Notice
          tone="info"
          icon={Lock}
          title="Only a draft’s lines can change"
          message="To order something else, cancel this order and create a new one."
        />
      )}
      <Card style={tw`gap-3.5 p-4`}>
        <DateField name="deliveryDate" label="Deliver by" noneLabel="No date" />
        <TextField
          name="note"
          label="Note to the customer"
          placeholder="Printed on the order"
          multiline
        />
      </Card>
      {!isWide && totalsCard}
    </FormScreen>
  );
}

import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { object } from 'yup';
import type { Deal } from '../../api/deals';
import { createOrder, updateOrder, type Order } from '../../api/orders';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { Columns } from '../../components/layout/Panes';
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
import { useSendRequest } from '../../hooks/useSendRequest';
import { joinParts } from '../../utils/text';
import { createChoiceRule, createNoteRule } from '../../utils/validation';

const orderFormSchema = object({
  deliveryDate: createChoiceRule(),
  note: createNoteRule(),
  lines: LINES_RULE,
});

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
      );
      showToast('Order saved');
      onSaved(savedOrder.id);
    },
  });
  const pricedLines = form.values.lines.map(parsePricedLine);
  const isDraft = !order || order.status === 'draft';

  return (
    <FormScreen
      form={form}
      title={order ? `Order ${order.number}` : 'New order'}
      subtitle={joinParts([deal.accountName, deal.title])}
      submitLabel="Save order"
      footerContent={<FooterTotal lines={pricedLines} currency={currency} />}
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
      <Columns
        main={
          <Card style={tw`grow gap-3.5 p-4`}>
            <DateField name="deliveryDate" label="Deliver by" noneLabel="No date" />
            <TextField
              name="note"
              label="Note to the customer"
              placeholder="Printed on the order"
              multiline
            />
          </Card>
        }
        side={
          <Card style={tw`grow justify-center p-4`}>
            <TotalsSummary lines={pricedLines} currency={currency} />
          </Card>
        }
      />
    </FormScreen>
  );
}

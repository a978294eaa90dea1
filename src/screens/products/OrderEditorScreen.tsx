import type { ReactElement } from 'react';
import { getAccountQuery } from '../../api/accounts';
import { getDealQuery } from '../../api/deals';
import { getOrderQuery } from '../../api/orders';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import type { ScreenProps } from '../../types/navigation';
import { OrderEditorForm } from './OrderEditorForm';

export function OrderEditorScreen({ route, navigation }: ScreenProps<'OrderEditor'>): ReactElement {
  const { orderId = '', dealId: newOrderDealId = '' } = route.params ?? {};
  const { workspace } = useSession();
  const orderQuery = useApiQuery(getOrderQuery(orderId), { enabled: Boolean(orderId) });
  const order = orderQuery.data;
  const dealId = order?.dealId ?? newOrderDealId;
  const dealQuery = useRecordQuery(getDealQuery(dealId), { enabled: Boolean(dealId) });
  const deal = dealQuery.data;
  const accountQuery = useRecordQuery(getAccountQuery(deal?.accountId ?? ''), {
    enabled: Boolean(deal),
  });
  const account = accountQuery.data;

  if (!deal || !account) {
    const sourceQuery = dealId ? dealQuery : orderQuery;
    return (
      <Screen title={orderId ? 'Edit order' : 'New order'}>
        <MissingDataView query={deal ? accountQuery : sourceQuery} subject="this order" />
      </Screen>
    );
  }

  function leaveEditor(savedOrderId: string): void {
    if (order && navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.replace('OrderDetail', { orderId: savedOrderId });
    }
  }

  const defaultVat = {
    vatPct: account.defaultVatPct ?? workspace.defaultVatPct,
    vatExemptionReason: account.vatExemptionReason,
  };
  return (
    <OrderEditorForm order={order} deal={deal} defaultVat={defaultVat} onSaved={leaveEditor} />
  );
}

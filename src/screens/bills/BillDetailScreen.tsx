import type { ReactElement } from 'react';
import { getBillQuery } from '../../api/bills';
import { BILL_KIND_APPEARANCES } from '../../components/bills/billLabels';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import type { ScreenProps } from '../../types/navigation';
import { BillDetail } from './BillDetail';

export function BillDetailScreen({ route }: ScreenProps<'BillDetail'>): ReactElement {
  const { billId } = route.params;
  const navigator = useNavigator();
  const kind = useRecordQuery(getBillQuery(billId)).data?.kind ?? 'bill';
  return (
    <Screen title={BILL_KIND_APPEARANCES[kind].label}>
      <FixedPage>
        <BillDetail billId={billId} onDeleted={() => leaveScreen(navigator)} />
      </FixedPage>
    </Screen>
  );
}

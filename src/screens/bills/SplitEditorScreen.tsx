import type { ReactElement } from 'react';
import { getBillQuery } from '../../api/bills';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import type { ScreenProps } from '../../types/navigation';
import { SplitEditor } from './SplitEditor';

export function SplitEditorScreen({ route }: ScreenProps<'BillSplits'>): ReactElement {
  const query = useRecordQuery(getBillQuery(route.params.billId));
  if (query.data) {
    return <SplitEditor key={query.data.id} bill={query.data} />;
  }
  return (
    <Screen title="Split bill">
      <FixedPage>
        <MissingDataView query={query} subject="this bill" />
      </FixedPage>
    </Screen>
  );
}

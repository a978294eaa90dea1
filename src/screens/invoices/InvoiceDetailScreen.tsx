import type { ReactElement } from 'react';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import type { ScreenProps } from '../../types/navigation';
import { InvoiceDetail } from './InvoiceDetail';

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactElement {
  const navigator = useNavigator();
  return (
    <Screen title="Invoice">
      <FixedPage>
        <InvoiceDetail
          invoiceId={route.params.invoiceId}
          onDeleted={() => leaveScreen(navigator)}
        />
      </FixedPage>
    </Screen>
  );
}

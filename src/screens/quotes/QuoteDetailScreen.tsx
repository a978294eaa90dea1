import type { ReactElement } from 'react';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import type { ScreenProps } from '../../types/navigation';
import { QuoteDetail } from './QuoteDetail';

export function QuoteDetailScreen({ route }: ScreenProps<'QuoteDetail'>): ReactElement {
  const { quoteId } = route.params;
  const navigator = useNavigator();
  return (
    <Screen title="Quote">
      <FixedPage>
        <QuoteDetail key={quoteId} quoteId={quoteId} onDeleted={() => leaveScreen(navigator)} />
      </FixedPage>
    </Screen>
  );
}

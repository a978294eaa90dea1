import type { ReactElement } from 'react';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import type { ScreenProps } from '../../types/navigation';
import { AccountDetail } from './AccountDetail';

export function AccountDetailScreen({ route }: ScreenProps<'AccountDetail'>): ReactElement {
  const navigator = useNavigator();
  return (
    <Screen title="Account">
      <FixedPage>
        <AccountDetail
          accountId={route.params.accountId}
          onDeleted={() => leaveScreen(navigator)}
        />
      </FixedPage>
    </Screen>
  );
}

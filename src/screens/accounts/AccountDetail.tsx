import type { ReactElement } from 'react';
import { getAccountQuery } from '../../api/accounts';
import { ScrollPage } from '../../components/layout/Page';
import { QueryView } from '../../components/states/QueryView';
import { useContributions } from '../../hooks/useContributions';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { AccountSummary } from './AccountSummary';

export function AccountDetail({
  accountId,
  onDeleted,
}: {
  accountId: string;
  onDeleted(): void;
}): ReactElement {
  const query = useRecordQuery(getAccountQuery(accountId));
  const sections = useContributions('accountSections');
  return (
    <QueryView query={query} subject="this account">
      {account => (
        <ScrollPage isPane>
          <AccountSummary account={account} onDeleted={onDeleted} />
          {sections.map(({ component: Section, order }) => (
            <Section key={order} account={account} />
          ))}
        </ScrollPage>
      )}
    </QueryView>
  );
}

import type { ReactElement } from 'react';
import { ScrollPage } from '../../components/layout/Page';
import { useSession } from '../../context/session';
import { AccountingCard } from './AccountingCard';
import { ListsCard } from './ListsCard';
import { WorkspaceCard } from './WorkspaceCard';

export function ExportPage(): ReactElement {
  const { can } = useSession();
  return (
    <ScrollPage isPane>
      {can('costs:read') && <AccountingCard />}
      {can('settings:edit') && <WorkspaceCard />}
      <ListsCard />
    </ScrollPage>
  );
}

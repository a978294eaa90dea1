import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { getDashboardQuery } from '../../api/dashboard';
import { ScrollPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { QueryView } from '../../components/states/QueryView';
import { ActionSheet } from '../../components/ui/ActionMenu';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { CompanyOverview } from './CompanyOverview';
import { PersonalOverview } from './PersonalOverview';
import { useCreateActions } from './useCreateActions';

export function DashboardScreen(): ReactElement {
  const { workspace, can } = useSession();
  const today = useToday();
  const query = useApiQuery(getDashboardQuery());
  const { actions, dialog } = useCreateActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const Overview = can('invoices:read') ? CompanyOverview : PersonalOverview;

  // "This month" and "overdue" change at midnight although no row does.
  const { refetch } = query;
  const isOutdated = query.data !== undefined && query.data.today < today;
  useEffect(() => {
    if (isOutdated) {
      void refetch();
    }
  }, [isOutdated, refetch]);

  return (
    <Screen
      title="Dashboard"
      subtitle={joinParts([workspace.name, formatDate(today, 'EEEE d MMMM')])}
      primaryAction={
        actions.length > 0 && { label: 'New', icon: Plus, onPress: () => setIsMenuOpen(true) }
      }
    >
      <ScrollPage>
        <QueryView query={query} subject="the dashboard">
          {dashboard => <Overview dashboard={dashboard} currency={workspace.baseCurrency} />}
        </QueryView>
      </ScrollPage>
      {isMenuOpen && (
        <ActionSheet title="New" actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
      {dialog}
    </Screen>
  );
}

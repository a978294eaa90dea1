import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { getCashPlanQuery, type FixedCost } from '../../api/cashPlan';
import { ScrollPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { QueryView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLayout } from '../../hooks/useLayout';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { FixedCostFormDialog } from './FixedCostFormDialog';
import { OpeningBalanceFormDialog } from './OpeningBalanceFormDialog';

export function CashPlanScreen(): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const { isCompact } = useLayout();
  const query = useApiQuery(getCashPlanQuery());
  const [costForm, setCostForm] = useState<{ row?: FixedCost }>();
  const [isBalanceFormOpen, setIsBalanceFormOpen] = useState(false);

  function renderAmount(amount: string): ReactElement {
    return <Text variant="strong">{formatMoney(amount, baseCurrency)}</Text>;
  }

  function renderCost(row: FixedCost): ReactElement {
    const startText = `From ${formatDate(row.start)}`;
    return (
      <ListRow
        key={row.id}
        title={row.name}
        subtitle={joinParts([startText, row.end && `until ${formatDate(row.end)}`], ' ')}
        leading={!isCompact && <IconTile icon={Repeat} tone="neutral" />}
        trailing={renderAmount(row.amount)}
        hasChevron
        onPress={() => setCostForm({ row })}
      />
    );
  }

  return (
    <Screen
      title="Cash plan"
      subtitle="Used by the cash flow report"
      primaryAction={{ label: 'Add fixed cost', icon: Plus, onPress: () => setCostForm({}) }}
    >
      <ScrollPage>
        <QueryView query={query} subject="the balance and fixed costs">
          {({ openingBalance, fixedCosts }) => (
            <>
              <Card>
                <ListRow
                  title="Opening balance"
                  subtitle={
                    openingBalance
                      ? `At the start of ${formatDate(openingBalance.date)}`
                      : 'Not entered yet'
                  }
                  leading={!isCompact && <IconTile icon={Landmark} />}
                  trailing={openingBalance && renderAmount(openingBalance.amount)}
                  isFirst
                  hasChevron
                  onPress={() => setIsBalanceFormOpen(true)}
                />
              </Card>
              <Card>
                <CardHeader
                  title="Fixed monthly costs"
                  subtitle="Only what you don’t record as bills"
                />
                {fixedCosts.map(renderCost)}
                {fixedCosts.length === 0 && (
                  <StateMessage
                    icon={Repeat}
                    title="No fixed costs yet"
                    message="Add salaries, rent and other costs that repeat every month."
                  />
                )}
              </Card>
            </>
          )}
        </QueryView>
      </ScrollPage>
      {costForm && <FixedCostFormDialog {...costForm} onClose={() => setCostForm(undefined)} />}
      {isBalanceFormOpen && (
        <OpeningBalanceFormDialog
          row={query.data?.openingBalance}
          onClose={() => setIsBalanceFormOpen(false)}
        />
      )}
    </Screen>
  );
}

import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { sumAmounts } from '../../../server/src/domain/money.ts';
import { getCashPlanQuery, type CashPlan } from '../../api/cashPlan';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNavigator } from '../../hooks/useNavigator';
import { useToday } from '../../hooks/useToday';
import { formatShortDate } from '../../utils/dates';
import { formatWholeMoney } from '../../utils/numbers';

function describePlan(
  { openingBalance, fixedCosts }: CashPlan,
  today: string,
  currency: string,
): string {
  if (!openingBalance) {
    return 'Enter your bank balance to see what is left each month';
  }
  const currentCosts = fixedCosts.filter(
    ({ start, end }) => start <= today && (end ?? today) >= today,
  );
  const monthlyAmount = sumAmounts(currentCosts.map(cost => cost.amount)).toFixed();
  const balanceText = formatWholeMoney(openingBalance.amount, currency);
  const dateText = formatShortDate(openingBalance.date, today);
  return `${balanceText} on ${dateText} · ${formatWholeMoney(monthlyAmount, currency)} a month`;
}

export function CashPlanCard(): ReactElement {
  const navigator = useNavigator();
  const { baseCurrency } = useSession().workspace;
  const today = useToday();
  const { data: plan } = useApiQuery(getCashPlanQuery());
  return (
    <Card>
      <ListRow
        title="Opening balance and fixed costs"
        subtitle={plan && describePlan(plan, today, baseCurrency)}
        leading={<IconTile icon={Landmark} />}
        isFirst
        hasChevron
        onPress={() => navigator.navigate('CashPlan')}
      />
    </Card>
  );
}

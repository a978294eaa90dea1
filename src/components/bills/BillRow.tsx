import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Bill } from '../../api/bills';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import type { LocalRow } from '../../types/api';
import { formatShortDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { Badge, PendingBadge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { BillIcon } from './BillIcon';
import { describeProjects, getBillBadge } from './billLabels';
import { sumProjectSplits } from './splitRows';

interface BillRowProps {
  bill: LocalRow<Bill>;
  /** Shows this project's share instead of the whole amount. */
  projectId?: string;
  isSelected?: boolean;
  onPress(): void;
}

export function BillRow({ bill, projectId, isSelected, onPress }: BillRowProps): ReactElement {
  const { tw } = useTheme();
  const { member } = useSession();
  const today = useToday();
  const isColleagueExpense = bill.kind === 'expense' && bill.submitterId !== member.id;
  const amount = projectId ? sumProjectSplits(bill, projectId, 'amount') : bill.amount;
  return (
    <ListRow
      leading={<BillIcon kind={bill.kind} />}
      title={bill.supplier}
      subtitle={joinParts([
        formatShortDate(bill.date, today),
        isColleagueExpense ? bill.submitterName : describeProjects(bill),
      ])}
      trailing={
        <View style={tw`items-end gap-0.5`}>
          <Text variant="strong">{formatMoney(amount, bill.currency)}</Text>
          {bill.isPending ? <PendingBadge /> : <Badge {...getBillBadge(bill, today)} />}
        </View>
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

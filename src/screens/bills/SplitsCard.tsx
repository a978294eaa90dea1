import SplitIcon from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Bill } from '../../api/bills';
import { getSplitBadge, OVERHEAD_LABEL } from '../../components/bills/billLabels';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { formatShareOfTotal } from './shares';
import { useEditRestriction } from './useBillActions';

export function SplitsCard({ bill }: { bill: Bill }): ReactElement {
  const { tw } = useTheme();
  const navigator = useNavigator();
  const editRestriction = useEditRestriction(bill);

  function openProject(projectId: string): void {
    navigator.navigate('ProjectDetail', { projectId, tab: 'Finances' });
  }

  return (
    <Card>
      <CardHeader
        title="Projects"
        trailing={
          <Button
            label={bill.splits.length > 1 ? 'Edit split' : 'Split'}
            icon={SplitIcon}
            variant="link"
            disabledReason={editRestriction}
            onPress={() => navigator.navigate('BillSplits', { billId: bill.id })}
          />
        }
      />
      {bill.splits.length === 0 && (
        <ListRow title={OVERHEAD_LABEL} subtitle="No project carries this cost." />
      )}
      {bill.splits.map(split => {
        const { projectId } = split;
        return (
          <ListRow
            key={split.id}
            title={split.projectName ?? OVERHEAD_LABEL}
            subtitle={joinParts([split.accountName, formatShareOfTotal(split.amount, bill.amount)])}
            trailing={
              <View style={tw`items-end gap-0.5`}>
                <Text variant="strong">{formatMoney(split.amount, bill.currency)}</Text>
                {split.accountName ? <Badge {...getSplitBadge(split)} /> : null}
              </View>
            }
            onPress={projectId ? () => openProject(projectId) : undefined}
          />
        );
      })}
    </Card>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getBillListQuery, type Bill } from '../../api/bills';
import type { Project } from '../../api/projects';
import { BillFormDialog } from '../../components/bills/BillFormDialog';
import { BillIcon } from '../../components/bills/BillIcon';
import { getSplitBadge } from '../../components/bills/billLabels';
import { sumProjectSplits } from '../../components/bills/splitRows';
import { SectionCard } from '../../components/states/SectionCard';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import type { LocalRow } from '../../types/api';
import { formatShortDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

/** Shows the project's share before VAT, which is what its cost includes. */
function ProjectBillRow({
  bill,
  projectId,
}: {
  bill: LocalRow<Bill>;
  projectId: string;
}): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const navigator = useNavigator();
  const today = useToday();
  const net = sumProjectSplits(bill, projectId, 'net');
  const firstSplit = bill.splits.find(split => split.projectId === projectId);
  return (
    <ListRow
      leading={<BillIcon kind={bill.kind} />}
      title={bill.supplier}
      subtitle={joinParts([formatShortDate(bill.date, today), bill.description])}
      trailing={
        <View style={tw.style(isCompact ? 'items-end gap-0.5' : 'flex-row-reverse items-center')}>
          <Text variant="strong" style={tw.style('text-right', !isCompact && 'min-w-28')}>
            {formatMoney(net, bill.currency)}
          </Text>
          {bill.isPending ? (
            <PendingBadge />
          ) : (
            firstSplit && <Badge {...getSplitBadge(firstSplit)} />
          )}
        </View>
      }
      onPress={() => navigator.navigate('BillDetail', { billId: bill.id })}
    />
  );
}

export function ProjectBillsCard({ project }: { project: Project }): ReactElement {
  const { can } = useSession();
  const bills = usePagedQuery(getBillListQuery({ projectId: project.id }, useToday()));
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <SectionCard
        title={can('bills:edit') ? 'Bills and expenses' : 'Your expenses'}
        query={bills}
        emptyMessage="Nothing has been put on this project yet."
        addAction={{ label: 'Add expense', onPress: () => setIsAdding(true) }}
        renderItem={bill => <ProjectBillRow bill={bill} projectId={project.id} />}
      />
      {isAdding && (
        <BillFormDialog kind="expense" project={project} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}

import Big from 'big.js';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Deal } from '../../api/deals';
import { getPipelineListQuery } from '../../api/pipelines';
import { getDealBadge } from '../../components/deals/dealLabels';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Facts } from '../../components/ui/Facts';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { LocalRow } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { ConvertDealDialog } from './ConvertDealDialog';
import { DealActions, type DealDialog } from './DealActions';
import { LoseDealDialog } from './LoseDealDialog';
import { StageBar } from './StageBar';

// The top bar truncates a longer title on a phone.
const MAX_TOP_BAR_TITLE_LENGTH = 24;

interface DealSummaryProps {
  deal: LocalRow<Deal>;
  onEdit(): void;
}

export function DealSummary({ deal, onEdit }: DealSummaryProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { can, workspace } = useSession();
  const { baseCurrency } = workspace;
  const pipelines = usePagedQuery(getPipelineListQuery('sales'));
  const pipeline = pipelines.data?.find(({ id }) => id === deal.pipelineId);
  const stage = pipeline?.stages.find(({ id }) => id === deal.stageId);
  const baseValue = new Big(deal.value).times(deal.rateToBase);
  const isOpen = deal.status === 'open';
  // Not in DealActions, which remounts when a rotation moves it.
  const [openDialog, setOpenDialog] = useState<DealDialog | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const actions = <DealActions deal={deal} onOpenDialog={setOpenDialog} />;

  function describeWeightedValue(probability: number): string {
    const weightedValue = baseValue.times(probability).div(100).toFixed();
    return `${formatMoney(weightedValue, baseCurrency)} at ${probability}%`;
  }

  const facts = [
    { label: 'Title', value: deal.title.length > MAX_TOP_BAR_TITLE_LENGTH && deal.title },
    { label: 'Owner', value: deal.ownerName },
    { label: 'Pipeline', value: pipeline?.name },
    {
      label: `Value in ${baseCurrency}`,
      value: deal.currency !== baseCurrency && formatMoney(baseValue.toFixed(), baseCurrency),
    },
    {
      label: 'Weighted value',
      value: isOpen && !deal.isLead && stage && describeWeightedValue(stage.probability),
    },
    {
      label: 'Expected close',
      value: isOpen && deal.expectedClose && formatDate(deal.expectedClose),
    },
    {
      label: deal.status === 'won' ? 'Won on' : 'Lost on',
      value: deal.closedDate && formatDate(deal.closedDate),
    },
    { label: 'Reason', value: deal.lostReason },
  ];

  return (
    <Card style={tw`gap-3.5 p-4`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1`}>
          <Text variant="metric">{formatMoney(deal.value, deal.currency)}</Text>
          <Badge {...getDealBadge(deal)} />
          {deal.isPending && <PendingBadge />}
        </View>
        {can('sales:edit') && (
          <Button label="Edit" icon={Pencil} isLabelHidden={isCompact} onPress={onEdit} />
        )}
        {!isCompact && actions}
      </View>
      {pipeline && <StageBar deal={deal} stages={pipeline.stages} />}
      <Facts facts={facts} />
      {deal.note ? (
        <View>
          <Text variant="caption">Notes</Text>
          <Text selectable>{deal.note}</Text>
        </View>
      ) : null}
      {isCompact && actions}
      {openDialog === 'lose' && <LoseDealDialog deal={deal} onClose={closeDialog} />}
      {openDialog === 'convert' && <ConvertDealDialog deal={deal} onClose={closeDialog} />}
    </Card>
  );
}

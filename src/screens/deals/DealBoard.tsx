import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sumAmounts } from '../../../server/src/domain/money.ts';
import { getStageDealsQuery, moveDeal, type Deal, type PipelineSummary } from '../../api/deals';
import type { Pipeline } from '../../api/pipelines';
import { Board } from '../../components/board/Board';
import type { CardMove } from '../../components/board/types';
import { Avatar } from '../../components/ui/Avatar';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { useSyncEngine } from '../../sync/SyncProvider';
import type { LocalRow } from '../../types/api';
import { formatWholeMoney } from '../../utils/numbers';
import { getNextActivityBadge } from './nextActivity';

function DealCardBody({ deal }: { deal: LocalRow<Deal> }): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      <View style={tw`flex-row items-center gap-2`}>
        <Text variant="heading" numberOfLines={1} style={tw`flex-1`}>
          {formatWholeMoney(deal.value, deal.currency)}
        </Text>
        <Avatar name={deal.ownerName} size={26} />
      </View>
      <View style={tw`flex-row`}>
        {deal.isPending ? <PendingBadge /> : <Badge {...getNextActivityBadge(deal, new Date())} />}
      </View>
    </>
  );
}

interface DealBoardProps {
  pipeline: Pipeline;
  summary: PipelineSummary | undefined;
  ownerId?: string;
  initialStageId?: string;
}

export function DealBoard(props: DealBoardProps): ReactElement {
  const { pipeline, summary, ownerId, initialStageId } = props;
  const { can, workspace } = useSession();
  const { queue } = useSyncEngine();
  const navigator = useNavigator();

  const columns = pipeline.stages.map(({ id, name, probability }) => {
    const totals = summary?.stages.find(stage => stage.id === id);
    return {
      id,
      title: name,
      caption: `${probability}%`,
      count: totals?.dealCount,
      total: totals && formatWholeMoney(totals.total, workspace.baseCurrency),
    };
  });

  function formatTotal(deals: Deal[]): string {
    const total = sumAmounts(deals.map(deal => new Big(deal.value).times(deal.rateToBase)));
    return formatWholeMoney(total.toFixed(), workspace.baseCurrency);
  }

  function moveCard(deal: Deal, { column, ...position }: CardMove): Promise<void> {
    const destination = { stageId: column.id, stageName: column.title, ...position };
    return queue.enqueueChange(moveDeal(deal, destination));
  }

  return (
    <Board
      columns={columns}
      initialColumnId={initialStageId}
      cardNoun="deal"
      getColumnQuery={stageId => getStageDealsQuery(stageId, ownerId)}
      getCardTitle={deal => deal.title}
      getCardSubtitle={deal => deal.accountName}
      renderCardBody={deal => <DealCardBody deal={deal} />}
      formatTotal={formatTotal}
      onOpenCard={deal => navigator.navigate('DealDetail', { dealId: deal.id })}
      onMoveCard={can('sales:edit') ? moveCard : undefined}
    />
  );
}

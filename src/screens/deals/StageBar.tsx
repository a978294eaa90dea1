import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { moveDeal, type Deal } from '../../api/deals';
import type { Stage } from '../../api/pipelineSettings';
import { getInsertPosition } from '../../components/board/geometry';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useSyncEngine } from '../../sync/SyncProvider';

const REACHED_COLORS = { open: 'chart-1', won: 'success', lost: 'danger' };

/** Shows how far the deal has come. A tap on a stage moves an open deal there. */
export function StageBar({ deal, stages }: { deal: Deal; stages: Stage[] }): ReactElement {
  const { tw } = useTheme();
  const { can } = useSession();
  const { queue } = useSyncEngine();
  const currentIndex = stages.findIndex(({ id }) => id === deal.stageId);
  const isMovable = can('sales:edit') && deal.status === 'open';

  function moveToStage({ id: stageId, name: stageName }: Stage): Promise<void> {
    return queue.enqueueChange(moveDeal(deal, { stageId, stageName, ...getInsertPosition([], 0) }));
  }

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={tw`grow`}>
      <View role="radiogroup" aria-label="Stage" style={tw`grow flex-row gap-1`}>
        {stages.map((stage, index) => {
          const isCurrent = index === currentIndex;
          const isReached = index <= currentIndex || deal.status === 'won';
          const color = isReached ? REACHED_COLORS[deal.status] : 'border';
          return (
            <Touchable
              key={stage.id}
              role="radio"
              label={stage.name}
              aria-checked={isCurrent}
              disabled={!isMovable}
              onPress={() => (isCurrent ? undefined : moveToStage(stage))}
              style={tw`min-h-11 min-w-16 max-w-full grow gap-1.5 pt-2`}
            >
              <View style={tw`h-2 rounded-full bg-${color}`} />
              <Text
                variant={isCurrent ? 'label' : 'caption'}
                color={isCurrent ? 'primary' : 'secondary'}
                numberOfLines={1}
              >
                {stage.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

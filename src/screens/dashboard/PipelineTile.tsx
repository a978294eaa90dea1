import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ui/ActionMenu';
import { MetricCard } from '../../components/ui/MetricCard';
import { useNavigator } from '../../hooks/useNavigator';
import { formatCount, formatWholeMoney } from '../../utils/numbers';
import type { CardProps } from './cardProps';
import { listPipelinesWithDeals } from './pipelineGroups';

/** The board shows one pipeline at a time, so a value from several first lists its parts. */
export function PipelineTile({
  dashboard: { pipeline },
  currency,
}: CardProps): ReactElement | null {
  const navigator = useNavigator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!pipeline) {
    return null;
  }
  const groups = listPipelinesWithDeals(pipeline);

  function openPipeline(pipelineId: string | undefined): void {
    navigator.navigate('Pipelines', { pipelineId });
  }

  return (
    <>
      <MetricCard
        label="Pipeline value"
        value={formatWholeMoney(pipeline.value, currency)}
        caption={
          pipeline.dealCount === 0
            ? 'No open deals'
            : `Weighted, ${formatCount(pipeline.dealCount, 'open deal')}`
        }
        icon={SquareKanban}
        onPress={() => (groups.length > 1 ? setIsSheetOpen(true) : openPipeline(groups[0]?.id))}
      />
      {isSheetOpen && (
        <ActionSheet
          title="Pipeline value"
          actions={groups.map(({ id, name, value }) => ({
            label: `${name} · ${formatWholeMoney(value, currency)}`,
            icon: SquareKanban,
            onPress: () => openPipeline(id),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

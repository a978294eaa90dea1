import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarList } from '../../components/charts/BarList';
import { DealFormDialog } from '../../components/deals/DealFormDialog';
import { StateMessage } from '../../components/states/StateMessage';
import { Card, CardHeader } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import { formatCount, formatWholeMoney } from '../../utils/numbers';
import type { CardProps } from './cardProps';
import { listPipelinesWithDeals } from './pipelineGroups';

export function PipelineCard({ dashboard, currency }: CardProps): ReactElement | null {
  const { tw } = useTheme();
  const { can } = useSession();
  const navigator = useNavigator();
  const [selectedId, setSelectedId] = useState<string>();
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!dashboard.pipeline) {
    return null;
  }
  const groups = listPipelinesWithDeals(dashboard.pipeline);
  const group = groups.find(({ id }) => id === selectedId) ?? groups[0];

  return (
    <Card>
      <CardHeader title="Pipeline by stage" subtitle={group && `${group.name}, weighted`} />
      {group && groups.length > 1 && (
        <View style={tw`px-4`}>
          <ChipGroup
            label="Pipeline"
            options={groups.map(({ id, name }) => ({ value: id, label: name }))}
            value={group.id}
            onChange={setSelectedId}
          />
        </View>
      )}
      {group ? (
        <BarList
          rows={group.stages.map(({ id, name, dealCount, value }) => ({
            key: id,
            label: name,
            caption: formatCount(dealCount, 'deal'),
            value: Number(value),
            valueText: formatWholeMoney(value, currency),
            onPress: () => navigator.navigate('Pipelines', { pipelineId: group.id, stageId: id }),
          }))}
        />
      ) : (
        <StateMessage
          icon={SquareKanban}
          title="No open deals"
          message="Each deal counts here by the probability of its stage."
          action={
            can('sales:edit') && {
              label: dashboard.firstUse.hasDeal ? 'Add deal' : 'Add first deal',
              icon: Plus,
              onPress: () => setIsFormOpen(true),
            }
          }
        />
      )}
      {isFormOpen && <DealFormDialog onClose={() => setIsFormOpen(false)} />}
    </Card>
  );
}

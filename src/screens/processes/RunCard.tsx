import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ProcessRun } from '../../api/processes';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { describeRunPeriod, getRunBadge } from './processLabels';
import { RunStep } from './RunStep';
import { useRunActions } from './useRunActions';

export function RunCard({ run }: { run: ProcessRun }): ReactElement {
  const { tw } = useTheme();
  const actions = useRunActions(run);
  const [isExpanded, setIsExpanded] = useState(run.status === 'running');
  return (
    <Card style={tw`mb-3 gap-3 p-4`}>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <View style={tw`flex-row flex-wrap items-center gap-x-2.5`}>
            <Text variant="heading" role="heading" style={tw`shrink`}>
              {run.name}
            </Text>
            <Badge {...getRunBadge(run)} />
          </View>
          <Text variant="caption">{describeRunPeriod(run)}</Text>
        </View>
        <IconButton
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={`${isExpanded ? 'Hide' : 'Show'} steps of ${run.name}`}
          variant="plain"
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <ActionMenu title={run.name} label={`Actions for ${run.name}`} actions={actions} />
      </View>
      {isExpanded && (
        <View>
          {run.steps.map((step, index) => (
            <RunStep key={index} run={run} step={step} index={index} />
          ))}
        </View>
      )}
    </Card>
  );
}

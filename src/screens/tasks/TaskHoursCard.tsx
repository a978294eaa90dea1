import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import type { Project } from '../../api/projects';
import type { Task } from '../../api/tasks';
import { calculateUsedFraction } from '../../components/projects/hours';
import { TimerButton } from '../../components/timer/TimerButton';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { formatNumber } from '../../utils/numbers';

function describePlan({ trackedMinutes, plannedHours }: Task): string {
  if (plannedHours === null) {
    return 'No hours planned';
  }
  const remainingMinutes = Math.round(Number(plannedHours) * 60) - trackedMinutes;
  const relation = remainingMinutes < 0 ? 'over the' : 'left of';
  return `${formatMinutes(Math.abs(remainingMinutes))} ${relation} ${formatNumber(plannedHours)} h planned`;
}

interface TaskHoursCardProps {
  task: Task;
  project: Project | undefined;
}

export function TaskHoursCard({ task, project }: TaskHoursCardProps): ReactElement {
  const { tw } = useTheme();
  const fraction = calculateUsedFraction(task.trackedMinutes, task.plannedHours);
  const isExceeded = fraction !== null && fraction > 1;
  return (
    <Card style={tw`gap-2 p-4`}>
      <View style={tw`flex-row items-center`}>
        <View style={tw`flex-1`}>
          <Text variant="label">Time tracked</Text>
          <Text variant="metric">{formatMinutes(task.trackedMinutes)}</Text>
        </View>
        {project?.status !== 'archived' && (
          <TimerButton
            project={project ?? { id: task.projectId, name: task.projectName }}
            task={task}
          />
        )}
      </View>
      {fraction !== null && (
        <ProgressBar
          label="Planned hours used"
          fraction={fraction}
          color={isExceeded ? 'danger' : 'chart-1'}
        />
      )}
      <Text variant="caption" color={isExceeded ? 'danger' : 'secondary'}>
        {describePlan(task)}
      </Text>
    </Card>
  );
}

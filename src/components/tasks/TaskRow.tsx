import type { ReactElement } from 'react';
import { View } from 'react-native';
import { updateTask, type Task } from '../../api/tasks';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { useSyncEngine } from '../../sync/SyncProvider';
import type { LocalRow } from '../../types/api';
import { formatShortDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { formatUsedHours } from '../projects/hours';
import { HoursProgress } from '../projects/HoursProgress';
import { TimerButton } from '../timer/TimerButton';
import type { TimerProject } from '../timer/timerTarget';
import { Badge, PendingBadge } from '../ui/Badge';
import { Checkbox } from '../ui/Checkbox';
import { ListRow } from '../ui/ListRow';
import { isTaskOverdue } from './taskLabels';

interface TaskRowProps {
  task: LocalRow<Task>;
  /** Leads the subtitle: the assignee in a project's list, the project in a member's list. */
  context: string;
  /** The task's project, when time can be tracked on it. */
  timerProject?: TimerProject;
  isFirst?: boolean;
  onPress(): void;
}

export function TaskRow({
  task,
  context,
  timerProject,
  isFirst,
  onPress,
}: TaskRowProps): ReactElement {
  const { title, end, done, trackedMinutes, plannedHours } = task;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { queue } = useSyncEngine();
  const { showToast } = useFeedback();
  const today = useToday();
  const isOverdue = isTaskOverdue(task, today);
  const hasHours = trackedMinutes > 0 || plannedHours !== null;

  async function setDone(isDone: boolean): Promise<void> {
    await queue.enqueueChange(updateTask(task, { done: isDone }));
    showToast(isDone ? 'Task done' : 'Task reopened');
  }

  const dueText = end && `Due ${formatShortDate(end, today)}`;
  const hoursText = hasHours && formatUsedHours(trackedMinutes, plannedHours);
  const subtitle = isCompact
    ? joinParts([context, joinParts([dueText, !isOverdue && hoursText])], '\n')
    : joinParts([context, dueText]);
  return (
    <ListRow
      isFirst={isFirst}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
      leadingControl={<Checkbox label={`Done: ${title}`} isChecked={done} onChange={setDone} />}
      trailing={
        <>
          {task.isPending && <PendingBadge />}
          {isOverdue && !task.isPending && <Badge label="Overdue" tone="danger" />}
          {!isCompact && task.columnName !== '' && (
            <View style={tw`max-w-36`}>
              <Badge label={task.columnName} />
            </View>
          )}
          {!isCompact && (
            <View style={tw`ml-2 w-36`}>{hasHours && <HoursProgress {...task} />}</View>
          )}
        </>
      }
      trailingControl={timerProject && !done && <TimerButton project={timerProject} task={task} />}
    />
  );
}

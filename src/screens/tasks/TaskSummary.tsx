import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getBoardColumnListQuery } from '../../api/boards';
import { moveTask, updateTask, type Task } from '../../api/tasks';
import { isTaskOverdue, SHARING_HINT, SHARING_LABEL } from '../../components/tasks/taskLabels';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { Chip } from '../../components/ui/Chip';
import { Facts } from '../../components/ui/Facts';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import { useSyncEngine } from '../../sync/SyncProvider';
import type { LocalRow } from '../../types/api';
import { formatDate } from '../../utils/dates';

function ColumnChips({ task }: { task: Task }): ReactElement {
  const { tw } = useTheme();
  const { queue } = useSyncEngine();
  const { data: columns } = usePagedQuery(getBoardColumnListQuery(task.projectId));
  return (
    <View
      role="radiogroup"
      aria-label="Column"
      style={tw`min-h-11 flex-row flex-wrap items-center gap-x-1.5`}
    >
      {!columns && task.columnName !== '' && <Badge label={task.columnName} />}
      {columns?.map(column => (
        <Chip
          key={column.id}
          role="radio"
          label={column.name}
          isSelected={column.id === task.columnId}
          onPress={() => column.id !== task.columnId && queue.enqueueChange(moveTask(task, column))}
        />
      ))}
    </View>
  );
}

interface TaskSummaryProps {
  task: LocalRow<Task>;
  /** False on an internal project, which has no customer. */
  canShare: boolean;
}

export function TaskSummary({ task, canShare }: TaskSummaryProps): ReactElement {
  const { title, description, start, end } = task;
  const { tw } = useTheme();
  const { queue } = useSyncEngine();
  const { isCompact } = useLayout();
  const today = useToday();
  const facts = [
    { label: 'Project', value: isCompact && task.projectName },
    { label: 'Assignee', value: task.assigneeName ?? 'Unassigned' },
    { label: 'Start', value: start && formatDate(start) },
    { label: 'Due', value: end ? formatDate(end) : 'No date' },
  ];

  return (
    <Card>
      <View style={tw`flex-row items-center gap-1 pl-1.5 pr-4 pt-2`}>
        <Checkbox
          label={`Done: ${title}`}
          isChecked={task.done}
          onChange={done => queue.enqueueChange(updateTask(task, { done }))}
        />
        <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
          <Text variant="title" role="heading" selectable style={tw`shrink`}>
            {title}
          </Text>
          {task.isPending ? (
            <PendingBadge />
          ) : (
            isTaskOverdue(task, today) && <Badge label="Overdue" tone="danger" />
          )}
        </View>
      </View>
      <View style={tw`gap-3 px-4 pb-4 pt-1`}>
        <Text selectable color={description ? 'primary' : 'secondary'}>
          {description || 'No description yet.'}
        </Text>
        <ColumnChips task={task} />
        <Facts facts={facts} />
      </View>
      {canShare && (
        <View style={tw`border-t border-border px-4 py-2.5`}>
          <SwitchRow
            label={SHARING_LABEL}
            description={SHARING_HINT}
            isOn={task.shared}
            onChange={shared => queue.enqueueChange(updateTask(task, { shared }))}
          />
        </View>
      )}
    </Card>
  );
}

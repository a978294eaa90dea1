import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../api/projects';
import { getTaskListQuery } from '../../api/tasks';
import { PagedList } from '../../components/states/PagedList';
import { TaskFormDialog } from '../../components/tasks/TaskFormDialog';
import { TaskRow } from '../../components/tasks/TaskRow';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const VIEWS = [
  { value: 'open', label: 'Open' },
  { value: 'mine', label: 'Mine' },
  { value: 'done', label: 'Done' },
] as const;

const EMPTY_TEXTS = {
  open: {
    title: 'No open tasks',
    message: 'Split the work into tasks to assign it and track time against a plan.',
  },
  mine: { title: 'Nothing assigned to you', message: 'Your open tasks in this project show here.' },
  done: { title: 'Nothing done yet', message: 'Tick a task off and it moves here.' },
};

export function TasksTab({ project }: { project: Project }): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const navigator = useNavigator();
  const { member } = useSession();
  const [view, setView] = useState<keyof typeof EMPTY_TEXTS>('open');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const tasks = usePagedQuery(
    getTaskListQuery({
      projectId: project.id,
      assigneeId: view === 'mine' ? member.id : undefined,
      done: String(view === 'done'),
    }),
  );
  const addAction = { label: 'Add task', icon: Plus, onPress: () => setIsFormOpen(true) };
  const firstAction = project.taskCount === 0 && { ...addAction, label: 'Add first task' };

  return (
    <View style={tw`flex-1 gap-3`}>
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <ChipGroup label="Tasks shown" options={VIEWS} value={view} onChange={setView} />
        <Button variant="secondary" isLabelHidden={isCompact} {...addAction} />
      </View>
      <Card style={tw`flex-1`}>
        <PagedList
          query={tasks}
          subject="tasks"
          empty={{ icon: ListChecks, ...EMPTY_TEXTS[view], action: view !== 'done' && firstAction }}
          renderItem={(task, index) => (
            <TaskRow
              task={task}
              context={task.assigneeName ?? 'Unassigned'}
              timerProject={project.status === 'active' ? project : undefined}
              isFirst={index === 0}
              onPress={() => navigator.navigate('TaskDetail', { taskId: task.id })}
            />
          )}
        />
      </Card>
      {isFormOpen && (
        <TaskFormDialog
          project={project}
          assignee={view === 'mine' ? member : undefined}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </View>
  );
}

import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getTaskListQuery, type Task } from '../../api/tasks';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/states/PagedList';
import { TaskFormDialog } from '../../components/tasks/TaskFormDialog';
import { TaskRow } from '../../components/tasks/TaskRow';
import { Card, GroupHeader } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { SearchInput } from '../../components/ui/Input';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useListExportAction } from '../../hooks/useExportAction';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/navigation';
import { getDueGroupTitle } from './dueGroups';

const VIEWS = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
] as const;

const EMPTY_TEXTS = {
  open: {
    title: 'Nothing on your list',
    message: 'Tasks assigned to you in any active project show here.',
  },
  done: { title: 'Nothing done yet', message: 'Tick a task off and it moves here.' },
};

export function MyTasksScreen({ navigation }: ScreenProps<'MyTasks'>): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { member } = useSession();
  const today = useToday();
  const { inputProps, search } = useSearch();
  const [view, setView] = useState<keyof typeof EMPTY_TEXTS>('open');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const done = String(view === 'done');
  const filter = { assigneeId: member.id, done, projectStatus: 'active', search } as const;
  const tasks = usePagedQuery(getTaskListQuery(filter), { keepsPreviousData: true });
  const exportAction = useListExportAction('tasks', filter);
  const createAction = { label: 'New task', icon: Plus, onPress: () => setIsFormOpen(true) };

  function renderTask(task: Task, index: number): ReactElement {
    const previousTask = tasks.data?.[index - 1];
    const groupTitle = getDueGroupTitle(task.end, today);
    const startsGroup =
      !task.done && (!previousTask || getDueGroupTitle(previousTask.end, today) !== groupTitle);
    return (
      <View>
        {startsGroup && <GroupHeader title={groupTitle} />}
        <TaskRow
          task={task}
          context={task.projectName}
          timerProject={{ id: task.projectId, name: task.projectName }}
          isFirst={index === 0 || startsGroup}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
      </View>
    );
  }

  return (
    <Screen
      title="My tasks"
      subtitle="Across your projects"
      primaryAction={createAction}
      menuActions={[exportAction]}
    >
      <FixedPage>
        <View style={tw`flex-row items-center justify-between gap-3`}>
          <ChipGroup label="Tasks shown" options={VIEWS} value={view} onChange={setView} />
          <View style={tw.style(isCompact ? 'flex-1' : 'w-70')}>
            <SearchInput placeholder="Search tasks" {...inputProps} />
          </View>
        </View>
        <Card style={tw`flex-1`}>
          <PagedList
            query={tasks}
            subject="tasks"
            search={search}
            empty={{
              icon: ListChecks,
              ...EMPTY_TEXTS[view],
              action: view === 'open' && { ...createAction, label: 'Add a task' },
            }}
            renderItem={renderTask}
          />
        </Card>
      </FixedPage>
      {isFormOpen && <TaskFormDialog assignee={member} onClose={() => setIsFormOpen(false)} />}
    </Screen>
  );
}

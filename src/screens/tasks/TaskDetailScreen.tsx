import Kanban from 'lucide-react-native/icons/kanban';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { getProjectQuery } from '../../api/projects';
import { getTaskQuery, type Task } from '../../api/tasks';
import { ScrollPage } from '../../components/layout/Page';
import { Columns } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { TaskFormDialog } from '../../components/tasks/TaskFormDialog';
import { useTaskDeletion } from '../../components/tasks/useTaskDeletion';
import { useLayout } from '../../hooks/useLayout';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import type { LocalRow } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { CommentsCard } from './CommentsCard';
import { FilesCard } from './FilesCard';
import { TaskHoursCard } from './TaskHoursCard';
import { TaskSummary } from './TaskSummary';

function TaskDetail({ task }: { task: LocalRow<Task> }): ReactElement {
  const { projectId } = task;
  const navigator = useNavigator();
  const { isWide } = useLayout();
  const [isEditing, setIsEditing] = useState(false);
  const { data: project } = useRecordQuery(getProjectQuery(projectId));
  const closeScreen = (): void => leaveScreen(navigator);
  const confirmDeletion = useTaskDeletion(closeScreen);

  const sideCards = (
    <>
      <TaskHoursCard task={task} project={project} />
      <FilesCard taskId={task.id} />
    </>
  );
  const mainCards = (
    <>
      <TaskSummary task={task} canShare={project?.accountId !== null} />
      {!isWide && sideCards}
      <CommentsCard task={task} />
    </>
  );

  return (
    <Screen
      title="Task"
      subtitle={task.projectName}
      primaryAction={{ label: 'Edit task', icon: Pencil, onPress: () => setIsEditing(true) }}
      menuActions={[
        {
          label: 'Open the project’s board',
          icon: Kanban,
          onPress: () => navigator.navigate('ProjectDetail', { projectId, tab: 'Board' }),
        },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => confirmDeletion(task) },
      ]}
    >
      <ScrollPage>
        <Columns main={mainCards} side={isWide && sideCards} />
      </ScrollPage>
      {isEditing && (
        <TaskFormDialog row={task} onDeleted={closeScreen} onClose={() => setIsEditing(false)} />
      )}
    </Screen>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const { taskId } = route.params;
  const query = useRecordQuery(getTaskQuery(taskId));
  if (!query.data) {
    return (
      <Screen title="Task">
        <MissingDataView query={query} subject="this task" />
      </Screen>
    );
  }
  return <TaskDetail key={taskId} task={query.data} />;
}

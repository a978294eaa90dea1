import ListChecks from 'lucide-react-native/icons/list-checks';
import { getTaskListQuery } from '../../api/tasks';
import type { AppFeature } from '../../types/feature';
import { MyTasksScreen } from './MyTasksScreen';
import { TaskDetailScreen } from './TaskDetailScreen';

export const tasksFeature: AppFeature = {
  screens: [
    { name: 'MyTasks', component: MyTasksScreen, path: 'tasks' },
    { name: 'TaskDetail', component: TaskDetailScreen, path: 'tasks/:taskId' },
  ],
  sidebarItems: [
    { route: 'MyTasks', label: 'My tasks', icon: ListChecks, section: 'Work', order: 15 },
  ],
  getPrefetchQueries: ({ member }) => [
    getTaskListQuery({ assigneeId: member.id, done: 'false', projectStatus: 'active' }),
  ],
};

import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { getBoardColumnListQuery } from '../../api/boards';
import { getPipelineListQuery } from '../../api/pipelines';
import { getProjectListQuery } from '../../api/projects';
import { addDetailQueries } from '../../api/queries';
import { getTaskListQuery } from '../../api/tasks';
import { TaskFormDialog } from '../../components/tasks/TaskFormDialog';
import type { AppFeature } from '../../types/feature';
import { PlanTab } from './PlanTab';
import { ProjectDetailScreen } from './ProjectDetailScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import { ProjectsScreen } from './ProjectsScreen';
import { ProjectsSection } from './ProjectsSection';
import { TasksTab } from './TasksTab';

export const projectsFeature: AppFeature = {
  screens: [
    { name: 'Projects', component: ProjectsScreen, path: 'projects' },
    { name: 'ProjectDetail', component: ProjectDetailScreen, path: 'projects/:projectId/:tab?' },
    {
      name: 'ProjectForm',
      component: ProjectFormScreen,
      path: 'project-form',
      permission: 'projects:edit',
    },
  ],
  sidebarItems: [
    { route: 'Projects', label: 'Projects', icon: FolderKanban, section: 'Work', order: 10 },
  ],
  createActions: [
    {
      label: 'Project',
      icon: FolderKanban,
      route: 'ProjectForm',
      permission: 'projects:edit',
      order: 30,
    },
    { label: 'Task', icon: ListChecks, dialog: TaskFormDialog, order: 35 },
  ],
  projectTabs: [
    { name: 'Plan', component: PlanTab, order: 10 },
    { name: 'Tasks', component: TasksTab, order: 20 },
  ],
  accountSections: [{ component: ProjectsSection, order: 30 }],
  rowEditors: { tasks: TaskFormDialog },
  getPrefetchQueries: () => [
    addDetailQueries(getProjectListQuery({ status: 'active' }), ({ id }) => [
      getBoardColumnListQuery(id),
    ]),
    getTaskListQuery({ done: 'false', projectStatus: 'active' }),
    getPipelineListQuery('project'),
  ],
};

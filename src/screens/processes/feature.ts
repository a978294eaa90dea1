import Workflow from 'lucide-react-native/icons/workflow';
import { getProcessRunListQuery, getProcessTemplateListQuery } from '../../api/processes';
import type { AppFeature } from '../../types/feature';
import { ProcessesTab } from './ProcessesTab';
import { ProcessReportScreen } from './ProcessReportScreen';
import { TemplatesPage } from './TemplatesPage';

export const processesFeature: AppFeature = {
  screens: [{ name: 'ProcessReport', component: ProcessReportScreen, path: 'process-report' }],
  projectTabs: [{ name: 'Processes', component: ProcessesTab, order: 35 }],
  settingsItems: [
    {
      key: 'processes',
      group: 'Sales and projects',
      label: 'Process templates',
      description: 'Steps that projects repeat',
      icon: Workflow,
      component: TemplatesPage,
      permission: 'settings:edit',
      order: 38,
    },
  ],
  getPrefetchQueries: () => [getProcessTemplateListQuery(), getProcessRunListQuery({})],
};

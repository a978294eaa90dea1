import Columns from 'lucide-react-native/icons/columns-3';
import Handshake from 'lucide-react-native/icons/handshake';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { getDealListQuery } from '../../api/deals';
import { getPipelineListQuery } from '../../api/pipelines';
import { hasPermission } from '../../../server/src/domain/permissions.ts';
import { DEAL_SOURCE } from '../../components/deals/DealField';
import { DealFormDialog } from '../../components/deals/DealFormDialog';
import type { AppFeature } from '../../types/feature';
import { DealDetailScreen } from './DealDetailScreen';
import { DealsSection } from './DealsSection';
import { PipelinePrefetch } from './PipelinePrefetch';
import { ProjectStatusesPage, SalesPipelinesPage } from './PipelineSettings';
import { PipelinesScreen } from './PipelinesScreen';

const permission = 'sales:read';

export const dealsFeature: AppFeature = {
  screens: [
    { name: 'Pipelines', component: PipelinesScreen, path: 'pipelines', permission },
    { name: 'DealDetail', component: DealDetailScreen, path: 'deals/:dealId', permission },
  ],
  sidebarItems: [
    {
      route: 'Pipelines',
      label: 'Pipelines',
      icon: SquareKanban,
      section: 'Sales',
      order: 10,
      permission,
    },
  ],
  settingsItems: [
    {
      key: 'pipelines',
      group: 'Sales and projects',
      label: 'Pipelines',
      description: 'Sales stages and their probabilities',
      icon: SquareKanban,
      component: SalesPipelinesPage,
      permission: 'settings:edit',
      order: 11,
    },
    {
      key: 'project-statuses',
      group: 'Sales and projects',
      label: 'Project statuses',
      description: 'The columns of the project pipeline',
      icon: Columns,
      component: ProjectStatusesPage,
      permission: 'settings:edit',
      order: 12,
    },
  ],
  createActions: [
    { label: 'Deal', icon: Handshake, dialog: DealFormDialog, permission: 'sales:edit', order: 10 },
  ],
  accountSections: [{ component: DealsSection, order: 20, permission }],
  backgroundComponents: [{ component: PipelinePrefetch, order: 11, permission }],
  rowEditors: { deals: DealFormDialog },
  // Offline, the lists of leads and closed deals filter these cached rows.
  getPrefetchQueries: ({ member }) =>
    hasPermission(member.role, permission)
      ? [getPipelineListQuery('sales'), DEAL_SOURCE.getQuery(''), getDealListQuery({ limit: 200 })]
      : [],
};

import Plug from 'lucide-react-native/icons/plug';
import { hasPermission } from '../../../server/src/domain/permissions.ts';
import { getIntegrationListQuery } from '../../api/integrations';
import type { AppFeature } from '../../types/feature';
import { IntegrationsPage } from './IntegrationsPage';

export const integrationsFeature: AppFeature = {
  settingsItems: [
    {
      key: 'integrations',
      group: 'Data',
      label: 'Integrations',
      description: 'Send updates to the other apps you use',
      icon: Plug,
      component: IntegrationsPage,
      permission: 'settings:edit',
      order: 77,
    },
  ],
  getPrefetchQueries: ({ member }) =>
    hasPermission(member.role, 'settings:edit') ? [getIntegrationListQuery()] : [],
};

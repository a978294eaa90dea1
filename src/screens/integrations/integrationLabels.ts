import type { IntegrationCategory } from '../../../server/src/domain/integrations.ts';
import type { Integration } from '../../api/integrations';
import { formatInstant } from '../../utils/dates';
import { joinParts } from '../../utils/text';

export const CATEGORY_LABELS: Record<IntegrationCategory, string> = {
  chat: 'Team chat',
  automation: 'Automation',
  accounting: 'Accounting',
  payments: 'Payments and shops',
  marketing: 'Sales and marketing',
  support: 'Customer support',
  projects: 'Project tools',
  documents: 'Documents',
  calendar: 'Calendar and mail',
  data: 'Sheets and databases',
  custom: 'Your own',
};

const REACH_LABELS: Record<Integration['reach'], string> = {
  direct: 'Connects directly',
  automation: 'Through an automation service',
};

export function describeIntegration(integration: Integration): string {
  const { enabled, isConnected, isFailing, lastSync, reach } = integration;
  const lastSyncText = lastSync && `Last sync: ${formatInstant(lastSync)}`;
  if (!enabled) {
    return isConnected ? joinParts(['Off', lastSyncText]) : REACH_LABELS[reach];
  }
  if (!isConnected) {
    return 'On, not connected yet';
  }
  if (isFailing) {
    return joinParts(['On, but the last update didn’t arrive', lastSyncText]);
  }
  return joinParts(['On', lastSyncText ?? 'Nothing sent yet']);
}

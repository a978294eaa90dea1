import Plug from 'lucide-react-native/icons/plug';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import {
  INTEGRATION_CATEGORIES,
  type IntegrationCategory,
} from '../../../server/src/domain/integrations.ts';
import type { Integration } from '../../api/integrations';
import { StateMessage } from '../../components/states/StateMessage';
import { GroupHeader } from '../../components/ui/Card';
import { CATEGORY_LABELS } from './integrationLabels';
import { IntegrationRow } from './IntegrationRow';

export type IntegrationFilter = 'all' | 'enabled' | IntegrationCategory;

interface IntegrationGroupsProps {
  integrations: Integration[];
  filter: IntegrationFilter;
  search: string;
}

function matchesFilter({ enabled, category }: Integration, filter: IntegrationFilter): boolean {
  return filter === 'enabled' ? enabled : filter === 'all' || filter === category;
}

function matchesSearch({ name, category }: Integration, search: string): boolean {
  return `${name} ${CATEGORY_LABELS[category]}`.toLowerCase().includes(search.toLowerCase());
}

function NoMatchMessage({ hasSearch }: { hasSearch: boolean }): ReactElement {
  return hasSearch ? (
    <StateMessage
      icon={SearchX}
      tone="neutral"
      title="No app matches"
      message="Try another name or category. Apps that aren’t listed can often be reached through Zapier, Make or n8n."
    />
  ) : (
    <StateMessage
      icon={Plug}
      title="Nothing is on yet"
      message="Choose All and switch on the apps that your team uses."
    />
  );
}

export function IntegrationGroups({
  integrations,
  filter,
  search,
}: IntegrationGroupsProps): ReactNode {
  const matches = integrations.filter(
    integration => matchesFilter(integration, filter) && matchesSearch(integration, search),
  );
  if (matches.length === 0) {
    return <NoMatchMessage hasSearch={search !== ''} />;
  }

  return INTEGRATION_CATEGORIES.map(category => {
    const rows = matches.filter(integration => integration.category === category);
    const enabledCount = rows.filter(integration => integration.enabled).length;
    return (
      rows.length > 0 && (
        <Fragment key={category}>
          <GroupHeader
            title={CATEGORY_LABELS[category]}
            value={enabledCount > 0 ? `${enabledCount} on` : undefined}
          />
          {rows.map(integration => (
            <IntegrationRow key={integration.id} integration={integration} />
          ))}
        </Fragment>
      )
    );
  });
}

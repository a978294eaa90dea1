import Info from 'lucide-react-native/icons/info';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { INTEGRATION_CATEGORIES } from '../../../server/src/domain/integrations.ts';
import { getIntegrationListQuery, type Integration } from '../../api/integrations';
import { ScrollPage } from '../../components/layout/Page';
import { QueryView } from '../../components/states/QueryView';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChipGroup, type ChoiceProps } from '../../components/ui/Chip';
import { Icon, IconTile } from '../../components/ui/Icon';
import { SearchInput } from '../../components/ui/Input';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSearch } from '../../hooks/useSearch';
import { IntegrationGroups, type IntegrationFilter } from './IntegrationGroups';
import { CATEGORY_LABELS } from './integrationLabels';

function buildFilterOptions(
  integrations: Integration[],
): ChoiceProps<IntegrationFilter>['options'] {
  const categories = INTEGRATION_CATEGORIES.filter(category =>
    integrations.some(integration => integration.category === category),
  );
  return [
    { value: 'all', label: 'All' },
    { value: 'enabled', label: 'Switched on' },
    ...categories.map(category => ({ value: category, label: CATEGORY_LABELS[category] })),
  ];
}

export function IntegrationsPage(): ReactElement {
  const { tw } = useTheme();
  const { inputProps, search } = useSearch();
  const [filter, setFilter] = useState<IntegrationFilter>('all');
  const query = usePagedQuery(getIntegrationListQuery());

  return (
    <ScrollPage isPane>
      <Card>
        <View style={tw`gap-2 p-3`}>
          <SearchInput placeholder="Search apps" {...inputProps} />
          <ChipGroup
            label="Show"
            options={buildFilterOptions(query.data ?? [])}
            value={filter}
            onChange={setFilter}
          />
          <View style={tw`flex-row items-center gap-2 px-1`}>
            <Icon icon={Info} size={15} />
            <Text variant="caption" style={tw`flex-1`}>
              An app that is on gets updates such as won deals and paid invoices, once whoever runs
              your Millrace server has connected it.
            </Text>
          </View>
        </View>
        <QueryView query={query} subject="integrations">
          {integrations => (
            <IntegrationGroups integrations={integrations} filter={filter} search={search} />
          )}
        </QueryView>
        {query.hasMore && (
          <Button
            label="Show more"
            variant="link"
            onPress={query.loadMore}
            style={tw`rounded-none border-t border-border`}
          />
        )}
      </Card>
      <Card>
        <ListRow
          isFirst
          leading={<IconTile icon={Puzzle} tone="info" size={36} />}
          title="Add-ons"
          subtitle="Add-ons are set up on your firm’s server. Nothing is sold in this app."
        />
      </Card>
    </ScrollPage>
  );
}

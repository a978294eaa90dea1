import Settings from 'lucide-react-native/icons/settings';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { getProcessTemplateListQuery } from '../../api/processes';
import { ScrollPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { QueryView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { ChipGroup } from '../../components/ui/Chip';
import { useSession } from '../../context/session';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../types/navigation';
import { TemplateReport } from './TemplateReport';

export function ProcessReportScreen({
  navigation,
  route,
}: ScreenProps<'ProcessReport'>): ReactElement {
  const { can } = useSession();
  const query = usePagedQuery(getProcessTemplateListQuery());
  const selectedTemplate =
    query.data?.find(template => template.id === route.params?.templateId) ?? query.data?.[0];
  const settingsAction = can('settings:edit') && {
    label: 'Set up templates',
    icon: Settings,
    onPress: () => navigation.navigate('Settings', { page: 'processes' }),
  };

  return (
    <Screen title="Process report" subtitle="Where the time goes, in calendar time">
      <QueryView query={query} subject="processes">
        {templates =>
          selectedTemplate ? (
            <ScrollPage>
              <ChipGroup
                label="Process"
                options={templates.map(({ id, name }) => ({ value: id, label: name }))}
                value={selectedTemplate.id}
                onChange={templateId => navigation.setParams({ templateId })}
              />
              <TemplateReport key={selectedTemplate.id} templateId={selectedTemplate.id} />
            </ScrollPage>
          ) : (
            <StateMessage
              icon={Workflow}
              title="Nothing to measure yet"
              message="Once a process template has run on a project, its step times show here."
              action={settingsAction}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { getProjectQuery, type Project } from '../../api/projects';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { formatProjectDates, getProjectBadge } from '../../components/projects/projectLabels';
import { MissingDataView } from '../../components/states/QueryView';
import { useLayout } from '../../hooks/useLayout';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/navigation';
import { joinParts } from '../../utils/text';
import { ProjectTabs } from './ProjectTabs';
import { useInvoiceAction } from './useInvoiceAction';
import { useProjectActions } from './useProjectActions';

function ProjectDetail({ project, tab }: { project: Project; tab?: string }): ReactElement {
  const { isCompact } = useLayout();
  const today = useToday();
  const menuActions = useProjectActions(project);
  const invoiceAction = useInvoiceAction(project);

  return (
    <Screen
      title={project.name}
      subtitle={joinParts([
        project.accountName ?? 'Internal',
        !isCompact && formatProjectDates(project, today),
        getProjectBadge(project).label,
      ])}
      primaryAction={invoiceAction}
      menuActions={menuActions}
    >
      <FixedPage>
        <ProjectTabs project={project} tabName={tab} />
      </FixedPage>
    </Screen>
  );
}

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>): ReactElement {
  const { projectId, tab } = route.params;
  const query = useRecordQuery(getProjectQuery(projectId));
  if (!query.data) {
    return (
      <Screen title="Project">
        <MissingDataView query={query} subject="this project" />
      </Screen>
    );
  }
  return <ProjectDetail key={projectId} project={query.data} tab={tab} />;
}

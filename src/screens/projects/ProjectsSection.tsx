import type { ReactElement } from 'react';
import type { Account } from '../../api/accounts';
import { getProjectListQuery } from '../../api/projects';
import { formatUsedHours } from '../../components/projects/hours';
import { BILLING_TYPE_LABELS, getProjectBadge } from '../../components/projects/projectLabels';
import { SectionCard } from '../../components/states/SectionCard';
import { Badge } from '../../components/ui/Badge';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinParts } from '../../utils/text';

export function ProjectsSection({ account }: { account: Account }): ReactElement {
  const { can } = useSession();
  const navigator = useNavigator();
  const projects = usePagedQuery(getProjectListQuery({ accountId: account.id }));
  const addAction = can('projects:edit') && {
    label: 'Add project',
    onPress: () => navigator.navigate('ProjectForm', { accountId: account.id }),
  };
  return (
    <SectionCard
      title="Projects"
      query={projects}
      emptyMessage="No projects yet."
      addAction={addAction}
      renderItem={project => (
        <ListRow
          title={project.name}
          subtitle={joinParts([
            BILLING_TYPE_LABELS[project.billingType],
            formatUsedHours(project.trackedMinutes, project.budgetHours),
          ])}
          trailing={<Badge {...getProjectBadge(project)} />}
          hasChevron
          onPress={() => navigator.navigate('ProjectDetail', { projectId: project.id })}
        />
      )}
    />
  );
}

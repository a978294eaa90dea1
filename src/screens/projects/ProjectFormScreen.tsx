import type { ReactElement } from 'react';
import { getAccountQuery } from '../../api/accounts';
import { getProjectQuery } from '../../api/projects';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import type { ScreenProps } from '../../types/navigation';
import { ProjectForm } from './ProjectForm';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>): ReactElement {
  const { projectId = '', accountId = '' } = route.params ?? {};
  const project = useRecordQuery(getProjectQuery(projectId), { enabled: projectId !== '' });
  const account = useRecordQuery(getAccountQuery(accountId), { enabled: accountId !== '' });

  if (projectId && !project.data) {
    return (
      <Screen title="Edit project">
        <MissingDataView query={project} subject="this project" />
      </Screen>
    );
  }
  if (accountId && !account.data) {
    return (
      <Screen title="New project">
        <MissingDataView query={account} subject="the account" />
      </Screen>
    );
  }
  return <ProjectForm project={project.data} account={account.data} />;
}

import type { ReactElement } from 'react';
import { getAccountQuery } from '../../api/accounts';
import { getProjectQuery } from '../../api/projects';
import { createReference } from '../../components/forms/RecordField';
import { Screen } from '../../components/layout/Screen';
import { MissingDataView } from '../../components/states/QueryView';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import type { ScreenProps } from '../../types/navigation';
import { InvoiceCreatorForm } from './InvoiceCreatorForm';

export function InvoiceCreatorScreen({ route }: ScreenProps<'InvoiceCreator'>): ReactElement {
  const { accountId, projectId } = route.params ?? {};
  const accountQuery = useRecordQuery(getAccountQuery(accountId ?? ''), {
    enabled: Boolean(accountId),
  });
  const projectQuery = useRecordQuery(getProjectQuery(projectId ?? ''), {
    enabled: Boolean(projectId),
  });
  const project = projectQuery.data;
  const account = accountQuery.data;

  if (projectId ? !project : accountId && !account) {
    return (
      <Screen title="New invoice">
        <MissingDataView
          query={projectId ? projectQuery : accountQuery}
          subject={projectId ? 'this project' : 'this account'}
        />
      </Screen>
    );
  }
  return (
    <InvoiceCreatorForm
      key={projectId ?? accountId}
      initialAccount={
        project
          ? createReference(project.accountId, project.accountName)
          : createReference(account?.id, account?.name)
      }
      initialProject={createReference(project?.id, project?.name)}
    />
  );
}

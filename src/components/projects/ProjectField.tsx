import type { ReactElement } from 'react';
import { getProjectListQuery, type Project } from '../../api/projects';
import { RecordField, type RecordFieldProps } from '../forms/RecordField';
import type { RecordSource } from '../forms/RecordPicker';

/** Offers the active projects. */
export const PROJECT_SOURCE: RecordSource<Project> = {
  subject: 'projects',
  getQuery: search => getProjectListQuery({ search, status: 'active' }),
  getLabel: project => project.name,
  getDescription: project => project.accountName ?? 'Internal',
};

interface ProjectFieldProps extends RecordFieldProps<Project> {
  /** Offers this account's projects instead, including the done ones. */
  accountId?: string;
}

export function ProjectField({ accountId, ...props }: ProjectFieldProps): ReactElement {
  const accountSource: RecordSource<Project> = {
    ...PROJECT_SOURCE,
    getQuery: search => getProjectListQuery({ search, accountId }),
  };
  return <RecordField source={accountId ? accountSource : PROJECT_SOURCE} {...props} />;
}

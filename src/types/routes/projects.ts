export interface ProjectRoutes {
  Projects: { layout?: 'list' | 'pipeline' } | undefined;
  /** `tab` is the name of a project tab, such as `Tasks`. */
  ProjectDetail: { projectId: string; tab?: string };
  /** Edits `projectId`; without it, creates a project, by default for `accountId`. */
  ProjectForm: { projectId?: string; accountId?: string } | undefined;
}

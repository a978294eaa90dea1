export interface ProjectRoutes {
  Projects: undefined;
  ProjectDetail: { projectId: string; tab?: string };
}

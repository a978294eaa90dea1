export interface TaskRoutes {
  MyTasks: undefined;
  TaskDetail: { taskId: string };
}

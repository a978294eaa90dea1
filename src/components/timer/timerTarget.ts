import type { TimerTarget } from '../../hooks/useTimerActions';
import type { Schemas } from '../../types/api';

/** A task's row has only its project's id and name. */
export type TimerProject = Pick<Schemas['Project'], 'id' | 'name'> &
  Partial<Pick<Schemas['Project'], 'accountId' | 'accountName' | 'billingType'>>;

export type TimerTask = Pick<Schemas['Task'], 'id' | 'title'>;

export function createTimerTarget(project: TimerProject, task?: TimerTask | null): TimerTarget {
  return {
    projectId: project.id,
    projectName: project.name,
    accountId: project.accountId,
    accountName: project.accountName,
    billable: project.billingType && project.billingType === 'hourly',
    taskId: task?.id,
    taskTitle: task?.title,
  };
}

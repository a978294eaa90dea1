import type { Project } from '../../api/projects';
import type { Task } from '../../api/tasks';
import type { TimerTarget } from '../../hooks/useTimerActions';
import { createTimerTarget } from './timerTarget';

const GROUPS = ['Recent', 'Your tasks', 'Projects', 'Other tasks'] as const;

export interface TimerOption {
  /** The id of the task or the project. */
  id: string;
  group: (typeof GROUPS)[number];
  title: string;
  subtitle: string;
  target: TimerTarget;
}

/** The picker's rows, in group order. */
export function listTimerOptions(
  projects: Project[],
  tasks: Task[],
  { memberId, recentIds }: { memberId: string; recentIds: string[] },
): TimerOption[] {
  const projectsById = new Map(projects.map(project => [project.id, project]));
  const options = [
    ...projects.map((project): TimerOption => ({
      id: project.id,
      group: 'Projects',
      title: project.name,
      subtitle: project.accountName ?? 'Internal',
      target: createTimerTarget(project),
    })),
    ...tasks.map((task): TimerOption => ({
      id: task.id,
      group: task.assigneeId === memberId ? 'Your tasks' : 'Other tasks',
      title: task.title,
      subtitle: task.projectName,
      target: createTimerTarget(
        projectsById.get(task.projectId) ?? { id: task.projectId, name: task.projectName },
        task,
      ),
    })),
  ];
  const recentOptions = recentIds
    .flatMap(id => options.find(option => option.id === id) ?? [])
    .map((option): TimerOption => ({ ...option, group: 'Recent' }));
  const allOptions = [...recentOptions, ...options.filter(({ id }) => !recentIds.includes(id))];
  return GROUPS.flatMap(group => allOptions.filter(option => option.group === group));
}

import type { Task } from '../../api/tasks';

export const SHARING_LABEL = 'Show to the customer';
export const SHARING_HINT = 'They see the card and its comments, never hours or files.';

export function isTaskOverdue({ done, end }: Task, today: string): boolean {
  return !done && end !== null && end < today;
}

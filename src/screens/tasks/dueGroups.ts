import { countDaysBetween } from '../../utils/dates';

const UPCOMING_DAY_COUNT = 7;

export function getDueGroupTitle(end: string | null, today: string): string {
  if (end === null) {
    return 'No due date';
  }
  const dayCount = countDaysBetween(today, end);
  if (dayCount < 0) {
    return 'Overdue';
  }
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount <= UPCOMING_DAY_COUNT ? `Next ${UPCOMING_DAY_COUNT} days` : 'Later';
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ACTIVITY_TYPE_LABELS } from '../../../server/src/domain/activities.ts';
import type { Deal } from '../../api/deals';
import { ACTIVITY_TYPE_STYLES } from '../../components/activities/activityTypes';
import type { BadgeProps } from '../../components/ui/Badge';
import { convertToDate, countDaysBetween, formatDate, formatTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';

const DAYS_PER_WEEK = 7;

function describeDueTime(dueAt: string, now: Date): BadgeProps {
  const dayCount = countDaysBetween(convertToDate(now), convertToDate(new Date(dueAt)));
  if (dayCount < 0) {
    return { label: `${formatCount(-dayCount, 'day')} late`, tone: 'danger' };
  }
  if (dayCount === 0) {
    const isLate = new Date(dueAt) < now;
    return { label: `today ${formatTime(dueAt)}`, tone: isLate ? 'danger' : 'success' };
  }
  if (dayCount === 1) {
    return { label: 'tomorrow' };
  }
  return { label: formatDate(dueAt, dayCount < DAYS_PER_WEEK ? 'EEEE' : 'd MMM') };
}

export function getNextActivityBadge(
  deal: Pick<Deal, 'nextActivityType' | 'nextActivityDueAt'>,
  now: Date,
): BadgeProps {
  const { nextActivityType: type, nextActivityDueAt: dueAt } = deal;
  if (!type || !dueAt) {
    return { label: 'Nothing planned', tone: 'warning', icon: TriangleAlert };
  }
  const { label, tone } = describeDueTime(dueAt, now);
  const { icon } = ACTIVITY_TYPE_STYLES[type];
  return { label: `${ACTIVITY_TYPE_LABELS[type]} ${label}`, tone, icon };
}

import { countElapsedMinutes } from '../../../server/src/domain/processes.ts';
import type { ProcessRun, ProcessTemplate } from '../../api/processes';
import type { BadgeProps } from '../../components/ui/Badge';
import { formatDate } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MIN_ROUNDED_DAY_COUNT = 10;

/** Calendar time in its largest unit: `45 min`, `3.5 h`, `2 days`. */
export function formatElapsedTime(minutes: number): string {
  if (minutes < MINUTES_PER_HOUR) {
    return `${minutes} min`;
  }
  if (minutes < MINUTES_PER_DAY) {
    return `${formatNumber(minutes / MINUTES_PER_HOUR, 1)} h`;
  }
  const dayCount = minutes / MINUTES_PER_DAY;
  const dayText = formatNumber(dayCount, dayCount < MIN_ROUNDED_DAY_COUNT ? 1 : 0);
  return dayText === '1' ? '1 day' : `${dayText} days`;
}

export function formatMedian(minutes: number | null): string {
  return minutes === null ? '–' : formatElapsedTime(minutes);
}

export function getRunBadge({ status, stepIndex, steps }: ProcessRun): BadgeProps {
  const badgesByStatus: Record<ProcessRun['status'], BadgeProps> = {
    running: { label: `Step ${stepIndex + 1} of ${steps.length}`, tone: 'info' },
    finished: { label: 'Finished', tone: 'success' },
    cancelled: { label: 'Cancelled', tone: 'neutral' },
  };
  return badgesByStatus[status];
}

export function describeRunPeriod({ startedAt, finishedAt }: ProcessRun): string {
  return joinParts([
    `Started ${formatDate(startedAt)}`,
    finishedAt && `took ${formatElapsedTime(countElapsedMinutes(startedAt, finishedAt))}`,
  ]);
}

export function describeTemplate({ steps }: ProcessTemplate): string {
  return `${formatCount(steps.length, 'step')}: ${steps.map(step => step.name).join(', ')}`;
}

import type { BillingType, ProjectStatus } from '../../../server/src/domain/projects.ts';
import type { Project } from '../../api/projects';
import { formatShortDate } from '../../utils/dates';
import type { BadgeProps } from '../ui/Badge';

export const BILLING_TYPE_LABELS: Record<BillingType, string> = {
  hourly: 'Hourly',
  fixed: 'Fixed',
  retainer: 'Retainer',
  internal: 'Internal',
};

export function getProjectBadge({ status, stageName }: Project): BadgeProps {
  const badges: Record<ProjectStatus, BadgeProps> = {
    active: { label: stageName, tone: 'info' },
    done: { label: 'Done', tone: 'success' },
    archived: { label: 'Archived', tone: 'neutral' },
  };
  return badges[status];
}

/** `2 Nov – 26 Feb`, `From 2 Nov`, `Until 26 Feb`, or null without dates. */
export function formatProjectDates({ start, end }: Project, today: string): string | null {
  const [startText, endText] = [start, end].map(date => date && formatShortDate(date, today));
  if (!startText) {
    return endText ? `Until ${endText}` : null;
  }
  return endText ? `${startText} – ${endText}` : `From ${startText}`;
}

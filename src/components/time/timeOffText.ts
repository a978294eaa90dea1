import type { TimeOffType } from '../../../server/src/domain/capacity.ts';
import type { Period } from '../../../server/src/domain/workingDays.ts';
import type { TimeOff } from '../../api/timeOff';
import { formatShortDate } from '../../utils/dates';

export const TIME_OFF_LABELS: Record<TimeOffType, string> = {
  vacation: 'Vacation',
  sick: 'Sick leave',
  other: 'Other leave',
};

/** A holiday's name, the type of an absence, or "Away" where the type is private. */
export function getTimeOffTitle({ memberId, type, note }: TimeOff): string {
  if (memberId === null) {
    return note || 'Holiday';
  }
  return type ? TIME_OFF_LABELS[type] : 'Away';
}

/** `11 Jan – 15 Jan`, or one date for a single day. */
export function formatPeriod({ start, end }: Period, today: string): string {
  const startText = formatShortDate(start, today);
  return start === end ? startText : `${startText} – ${formatShortDate(end, today)}`;
}

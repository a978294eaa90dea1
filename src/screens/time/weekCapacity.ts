import { calculateCapacity, type Availability } from '../../../server/src/domain/capacity.ts';
import { getTimeOffListQuery } from '../../api/timeOff';
import { useSession } from '../../context/session';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { Week } from './weeks';

export function calculateWeekCapacity(availability: Availability, { from, to }: Week): number {
  return calculateCapacity(availability, { start: from, end: to });
}

/** The signed-in member's availability. Until the week's time off has loaded, it has none. */
export function useOwnAvailability(week: Week): Availability {
  const { member } = useSession();
  const timeOff = usePagedQuery(getTimeOffListQuery({ ...week, memberId: member.id })).data;
  return { hoursPerDay: member.hoursPerDay, timeOff: timeOff ?? [] };
}

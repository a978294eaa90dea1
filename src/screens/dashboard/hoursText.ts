import { formatMinutes } from '../../../server/src/domain/duration.ts';

export function formatHours(minutes: number): string {
  return `${formatMinutes(minutes)} h`;
}

export function describeBillableShare(minutes: number, billableMinutes: number): string {
  return minutes === 0
    ? 'No time tracked yet'
    : `${Math.round((billableMinutes / minutes) * 100)}% billable`;
}

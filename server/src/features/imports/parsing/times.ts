import { TZDate, tzOffset } from '@date-fns/tz';

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 86_400;
export const MILLISECONDS_PER_SECOND = 1000;

const CLOCK_TIME =
  /^(?<hour>\d{1,2})(?:[:.](?<minute>[0-5]\d)(?:[:.](?<second>[0-5]\d)(?:[.,]\d+)?)?)?\s*(?:(?<period>[ap])\.?m\.?)?\s*(?<zone>Z|UTC|GMT|[-+]\d{2}(?::?\d{2})?)?$/i;
const CLOCK_DURATION = /^(\d+):([0-5]\d)(?::([0-5]\d))?\s*h?$/;
const UNIT_DURATION =
  /^(?:(\d+(?:[.,]\d+)?)\s*h(?:ours?|rs?)?)?\s*(?:(\d+)\s*m(?:inutes?|ins?)?)?\s*(?:(\d+)\s*s(?:econds?|ecs?)?)?$/i;

export interface ClockTime {
  secondsOfDay: number;
  /** Absent for a time in the workspace's zone. */
  offsetMinutes?: number;
}

function sumSeconds(hours: string | number = 0, minutes = '0', seconds = '0'): number {
  return Number(hours) * SECONDS_PER_HOUR + Number(minutes) * SECONDS_PER_MINUTE + Number(seconds);
}

function parseOffsetMinutes(zone: string): number {
  const [hours, minutes] = zone.match(/\d{2}/g) ?? [];
  return ((zone.startsWith('-') ? -1 : 1) * sumSeconds(hours, minutes)) / SECONDS_PER_MINUTE;
}

export function parseClockTime(text: string): ClockTime | undefined {
  const { hour, minute, second, period, zone } = CLOCK_TIME.exec(text)?.groups ?? {};
  if (!hour || (period && Number(hour) > 12)) {
    return undefined;
  }
  const periodStartHour = period?.toLowerCase() === 'p' ? 12 : 0;
  const secondsOfDay = sumSeconds(
    period ? (Number(hour) % 12) + periodStartHour : hour,
    minute,
    second,
  );
  if (secondsOfDay > SECONDS_PER_DAY) {
    return undefined;
  }
  return { secondsOfDay, offsetMinutes: zone ? parseOffsetMinutes(zone) : undefined };
}

/** The seconds of `1:30`, `01:30:20` or `1h 30m`. A bare number is not handled here. */
export function parseDurationSeconds(text: string): number | undefined {
  const match = CLOCK_DURATION.exec(text) ?? UNIT_DURATION.exec(text);
  return match ? sumSeconds(match[1]?.replace(',', '.'), match[2], match[3]) : undefined;
}

export type InstantConverter = (date: string, time: ClockTime) => number;

/** Converts local times in `timeZone` to epoch milliseconds. */
export function createInstantConverter(timeZone: string): InstantConverter {
  // Zone look-ups are slow, so each date's offset is kept. It is null near a change of offset.
  const offsetsByDate = new Map<string, number | null>();

  function getStableOffset(date: string): number | null {
    if (!offsetsByDate.has(date)) {
      const [earlierOffset, laterOffset] = [-1, 2].map(dayCount =>
        tzOffset(
          timeZone,
          new Date(Date.parse(date) + dayCount * SECONDS_PER_DAY * MILLISECONDS_PER_SECOND),
        ),
      );
      offsetsByDate.set(date, earlierOffset === laterOffset ? (earlierOffset ?? null) : null);
    }
    return offsetsByDate.get(date) ?? null;
  }

  return (date, { secondsOfDay, offsetMinutes }) => {
    const offset = offsetMinutes ?? getStableOffset(date);
    if (offset === null) {
      const day = new Date(date);
      return new TZDate(
        day.getUTCFullYear(),
        day.getUTCMonth(),
        day.getUTCDate(),
        0,
        0,
        secondsOfDay,
        timeZone,
      ).getTime();
    }
    return (
      Date.parse(date) + (secondsOfDay - offset * SECONDS_PER_MINUTE) * MILLISECONDS_PER_SECOND
    );
  };
}

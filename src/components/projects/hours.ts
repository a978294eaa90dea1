import Big from 'big.js';
import { string, type StringSchema } from 'yup';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import { parseDuration } from '../../utils/durations';
import { formatNumber } from '../../utils/numbers';

const MAX_HOURS = 1_000_000;

function convertToHours(text: string): string {
  const minutes = parseDuration(text);
  return minutes === null || minutes > MAX_HOURS * 60
    ? 'invalid'
    : new Big(minutes).div(60).round(2).toFixed();
}

/** Casts a typed duration to decimal hours, and empty text to null. */
export function createHoursRule(): StringSchema<string | null> {
  return string()
    .trim()
    .transform((text: string | null) => (text ? convertToHours(text) : null))
    .nullable()
    .defined()
    .test('hours', 'Enter hours, such as 8 or 1:30.', hours => hours !== 'invalid');
}

/** Tracked time as a fraction of `plannedHours`, or null when nothing is planned. */
export function calculateUsedFraction(
  trackedMinutes: number,
  plannedHours: string | null,
): number | null {
  return Number(plannedHours) > 0 ? trackedMinutes / 60 / Number(plannedHours) : null;
}

/** `12:30 of 40 h`, or `12:30 tracked` when nothing is planned. */
export function formatUsedHours(trackedMinutes: number, plannedHours: string | null): string {
  const planText = plannedHours ? `of ${formatNumber(plannedHours)} h` : 'tracked';
  return `${formatMinutes(trackedMinutes)} ${planText}`;
}

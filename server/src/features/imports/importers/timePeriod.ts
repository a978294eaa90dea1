import { getDateInTimeZone } from '../../../clock.ts';
import { calculateMinutes } from '../../../domain/duration.ts';
import type { ImportField } from '../../../domain/imports.ts';
import { splitDateTime } from '../parsing/dates.ts';
import type { RowReader } from '../parsing/rowReader.ts';
import {
  MILLISECONDS_PER_SECOND,
  parseClockTime,
  parseDurationSeconds,
  SECONDS_PER_DAY,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  type ClockTime,
} from '../parsing/times.ts';

type Field = ImportField<'timeEntries'>;
type Reader = RowReader<Field>;

export type TimePeriod = { workDate: string; start: string; end: string; minutes: number };

const DEFAULT_START_TIME: ClockTime = { secondsOfDay: 9 * SECONDS_PER_HOUR };
// Only an entry with both a start and an end may last longer than a day.
const MAX_PERIOD_SECONDS = 31 * SECONDS_PER_DAY;

/** Reads a date and a time of day, each of which may be in either column. */
function readDateTime(
  reader: Reader,
  dateField: Field,
  timeField: Field,
): { date: string | null; time: ClockTime | null } {
  const timeCell = reader.readScalar(timeField) ?? '';
  // A time alone may lack the colon that `splitDateTime` looks for: `9.30`, `9 AM`.
  const cellParts = parseClockTime(timeCell)
    ? { dateText: '', timeText: timeCell }
    : splitDateTime(timeCell);
  const date =
    reader.readDate(dateField) ?? (cellParts.dateText ? reader.readDate(timeField) : null);
  if (date && reader.readScalar(dateField) && timeCell && !cellParts.timeText) {
    reader.refuseField('invalid_time', timeField, 'a time of day');
  }
  const timeText = cellParts.timeText || splitDateTime(reader.readScalar(dateField) ?? '').timeText;
  const time = timeText
    ? (parseClockTime(timeText) ??
      reader.refuseField('invalid_time', timeCell ? timeField : dateField, 'a time of day'))
    : null;
  return { date, time };
}

function readDurationSeconds(reader: Reader): number | null {
  const text = reader.readScalar('duration');
  if (text === null) {
    const minutes = reader.readDecimal('minutes');
    return minutes === null ? null : Math.round(Number(minutes) * SECONDS_PER_MINUTE);
  }
  if (/^-?[\d.,]+$/.test(text)) {
    return Math.round(
      Number(reader.readDecimal('duration', { fractionDigits: 6 })) * SECONDS_PER_HOUR,
    );
  }
  return (
    parseDurationSeconds(text) ??
    reader.refuseField('invalid_duration', 'duration', 'hours such as 1:30 or 1.5')
  );
}

/** The seconds from `startMs` to the row's end, if the row states one. */
function readElapsedSeconds(
  reader: Reader,
  startDate: string,
  startMs: number,
  durationSeconds: number | null,
): number | null {
  const { date, time } = readDateTime(reader, 'endDate', 'endTime');
  if (date && date < startDate) {
    reader.refuseField(
      'ends_before_start',
      reader.getCell('endDate') ? 'endDate' : 'endTime',
      'an end at or after the start',
    );
  }
  if (!time) {
    return null;
  }
  const seconds =
    (reader.format.convertToInstant(date ?? startDate, time) - startMs) / MILLISECONDS_PER_SECOND;
  // Without an end date, only a matching duration shows that the entry crosses midnight.
  const crossesMidnight =
    !date &&
    durationSeconds !== null &&
    Math.abs(seconds + SECONDS_PER_DAY - durationSeconds) <= SECONDS_PER_HOUR;
  if (seconds < 0 && !crossesMidnight) {
    reader.refuseField('ends_before_start', 'endTime', 'an end at or after the start');
  }
  return seconds;
}

/** A stated duration outranks the end, since it may leave out a break. */
export function readTimePeriod(reader: Reader): TimePeriod {
  const { convertToInstant, timeZone } = reader.format;
  const { date, time } = readDateTime(reader, 'date', 'startTime');
  const startDate = date ?? reader.refuseEmptyField('date');
  const startMs = convertToInstant(startDate, time ?? DEFAULT_START_TIME);
  const durationSeconds = readDurationSeconds(reader);
  const elapsedSeconds = time && readElapsedSeconds(reader, startDate, startMs, durationSeconds);
  const seconds = durationSeconds ?? elapsedSeconds ?? reader.refuseEmptyField('duration');
  const maxSeconds = elapsedSeconds === null ? SECONDS_PER_DAY : MAX_PERIOD_SECONDS;
  if (seconds > maxSeconds) {
    reader.refuseField(
      'out_of_range',
      'duration',
      `at most ${maxSeconds / SECONDS_PER_HOUR} hours`,
    );
  }

  const start = new Date(startMs).toISOString();
  const end = new Date(startMs + seconds * MILLISECONDS_PER_SECOND).toISOString();
  const workDate =
    time?.offsetMinutes === undefined ? startDate : getDateInTimeZone(start, timeZone);
  return { workDate, start, end, minutes: calculateMinutes(start, end) };
}

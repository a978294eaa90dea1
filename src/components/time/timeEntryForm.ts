import { boolean, object, string, type InferType } from 'yup';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import type { TimeEntry } from '../../api/timeEntries';
import { parseDuration } from '../../utils/durations';
import { createNoteRule } from '../../utils/validation';
import { createReference, createReferenceRule, type Reference } from '../forms/RecordField';
import { getTimeInTimeZone, parseClockTime, type PeriodInput } from './entryPeriod';

const DEFAULT_START_TIME = '09:00';
const MAX_HOURS = 999;

export interface TimeEntryFormValues extends PeriodInput {
  member: Reference | null;
  project: Reference | null;
  task: Reference | null;
  billable: boolean;
  note: string;
  /** A running entry may be saved without an end. */
  isRunning: boolean;
}

export const timeEntryFormSchema = object({
  member: createReferenceRule().required('Choose a person.'),
  project: createReferenceRule().required('Choose a project.'),
  task: createReferenceRule(),
  date: string().required('Choose a date.'),
  mode: string<PeriodInput['mode']>().required(),
  duration: string()
    .defined()
    .when('mode', {
      is: 'duration',
      then: rule =>
        rule
          .test('format', 'Enter a duration such as 1:30, 1.5 or 90m.', text =>
            Boolean(parseDuration(text)),
          )
          .test(
            'max',
            `Enter at most ${MAX_HOURS} hours.`,
            text => (parseDuration(text) ?? 0) <= MAX_HOURS * 60,
          ),
    }),
  startTime: string()
    .defined()
    .test('format', 'Enter a time such as 09:30.', text => parseClockTime(text) !== null),
  endTime: string()
    .trim()
    .defined()
    .test('format', 'Enter a time such as 17:00.', (text, { parent }) => {
      const isOptional = parent.mode === 'duration' || (parent.isRunning && text === '');
      return isOptional || parseClockTime(text) !== null;
    }),
  billable: boolean().required(),
  note: createNoteRule(),
});

export type ParsedTimeEntryForm = InferType<typeof timeEntryFormSchema>;

export function createEntryValues(entry: TimeEntry, timeZone: string): TimeEntryFormValues {
  return {
    member: createReference(entry.memberId, entry.memberName),
    project: createReference(entry.projectId, entry.projectName),
    task: createReference(entry.taskId, entry.taskTitle),
    date: entry.workDate,
    mode: entry.minutes > 0 ? 'duration' : 'range',
    duration: formatMinutes(entry.minutes),
    startTime: getTimeInTimeZone(entry.start, timeZone),
    endTime: entry.end ? getTimeInTimeZone(entry.end, timeZone) : '',
    billable: entry.billable,
    note: entry.note,
    isRunning: entry.end === null,
  };
}

export function createBlankValues(
  defaults: Pick<TimeEntryFormValues, 'member' | 'project' | 'date' | 'billable'>,
  template?: TimeEntry,
): TimeEntryFormValues {
  return {
    ...defaults,
    task: null,
    mode: 'duration',
    duration: '',
    startTime: DEFAULT_START_TIME,
    endTime: '',
    note: '',
    isRunning: false,
    ...(template && {
      project: createReference(template.projectId, template.projectName),
      task: createReference(template.taskId, template.taskTitle),
      billable: template.billable,
    }),
  };
}

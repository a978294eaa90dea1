import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { calculateMinutes, formatMinutes } from '../../../server/src/domain/duration.ts';
import { useSession } from '../../context/session';
import { getDateInTimeZone } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/Field';
import { TextField } from '../forms/TextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { calculatePeriod, getTimeInTimeZone, parseClockTime } from './entryPeriod';
import type { TimeEntryFormValues } from './timeEntryForm';

const MODE_OPTIONS = [
  { value: 'duration', label: 'Duration' },
  { value: 'range', label: 'Start and end' },
] as const;

const INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
  selectTextOnFocus: true,
} as const;

/** The date with either a duration or a start and an end. */
export function PeriodFields(): ReactElement {
  const { timeZone } = useSession().workspace;
  const { values, initialValues, setValues } = useFormikContext<TimeEntryFormValues>();
  const period = calculatePeriod(values, timeZone);
  const duration = period?.end ? formatMinutes(calculateMinutes(period.start, period.end)) : '';
  const now = new Date();
  const deviceTime = now.toTimeString().slice(0, 5);
  const isOtherTimeZone = getTimeInTimeZone(now, timeZone) !== deviceTime;

  function changeMode(mode: TimeEntryFormValues['mode']): void {
    // The start field is hidden in duration mode, so it must not keep an invalid value.
    const startTime = parseClockTime(values.startTime) ?? initialValues.startTime;
    const endTime = period?.end ? getTimeInTimeZone(period.end, timeZone) : '';
    void setValues({ ...values, mode, startTime, endTime, duration });
  }

  function getEndHint(): string | undefined {
    if (!period?.end) {
      return values.isRunning ? 'Empty keeps it running' : undefined;
    }
    const isNextDay = getDateInTimeZone(period.end, timeZone) !== values.date;
    return joinParts([`Lasts ${duration}`, isNextDay && 'next day']);
  }

  return (
    <>
      {!values.isRunning && (
        <SegmentedControl
          label="How to enter the time"
          options={MODE_OPTIONS}
          value={values.mode}
          onChange={changeMode}
        />
      )}
      {values.mode === 'duration' ? (
        <FieldRow>
          <DateField name="date" label="Date" />
          <TextField name="duration" label="Duration" hint="1:30, 1.5 or 90m" {...INPUT_PROPS} />
        </FieldRow>
      ) : (
        <FieldRow minWidth={220}>
          <DateField name="date" label="Date" />
          <FieldRow minWidth={100}>
            <TextField
              name="startTime"
              label="Start"
              hint={
                isOtherTimeZone ? `${timeZone.replace(/.*\//, '').replace(/_/g, ' ')} time` : ''
              }
              {...INPUT_PROPS}
            />
            <TextField name="endTime" label="End" hint={getEndHint()} {...INPUT_PROPS} />
          </FieldRow>
        </FieldRow>
      )}
    </>
  );
}

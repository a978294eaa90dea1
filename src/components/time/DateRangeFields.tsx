import { useFormikContext } from 'formik';
import { useEffect, type ReactElement } from 'react';
import { countWorkingDays, type Period } from '../../../server/src/domain/workingDays.ts';
import { formatCount } from '../../utils/numbers';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/Field';

/** The form's `start` and `end` dates, with the number of working days between them. */
export function DateRangeFields(): ReactElement {
  const { values, setFieldValue } = useFormikContext<Period>();

  // A start after the end moves the end with it.
  useEffect(() => {
    if (values.end < values.start) {
      void setFieldValue('end', values.start);
    }
  }, [values.start, values.end, setFieldValue]);

  return (
    <FieldRow>
      <DateField name="start" label="First day" />
      <DateField
        name="end"
        label="Last day"
        minDate={values.start}
        hint={formatCount(countWorkingDays(values), 'working day')}
      />
    </FieldRow>
  );
}

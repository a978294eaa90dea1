import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { countWorkingDays, type Period } from '../../../server/src/domain/workingDays.ts';
import { formatCount } from '../../utils/numbers';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/Field';

/** The form's `start` and `end` dates, with the number of working days between them. */
export function DateRangeFields(): ReactElement {
  const { values } = useFormikContext<Period>();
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

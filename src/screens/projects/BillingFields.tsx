import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { DecimalField } from '../../components/forms/TextField';
import { CurrencyFields } from '../../components/rates/CurrencyFields';
import type { ProjectFormValues } from './projectFormValues';

/** Tracked time stores its rate in the project's currency, so `hasTime` fixes the currency. */
export function BillingFields({ hasTime }: { hasTime: boolean }): ReactElement {
  const { values, initialValues } = useFormikContext<ProjectFormValues>();
  const { billingType, currency } = values;
  const isHourly = billingType === 'hourly';

  return (
    <>
      <FieldRow>
        {billingType === 'fixed' && (
          <DecimalField name="fixedPrice" label="Price" suffix={currency} hint="Before VAT." />
        )}
        {billingType !== 'internal' && (
          <DecimalField
            name="billRate"
            label="Hourly rate"
            suffix={currency}
            hint={isHourly ? 'Leave empty to use each person’s rate.' : 'For billable extra work.'}
          />
        )}
      </FieldRow>
      {!hasTime && <CurrencyFields />}
      {hasTime && values.billRate !== initialValues.billRate && (
        <DateField
          name="repriceFrom"
          label="Apply the new rate from"
          noneLabel="New time only"
          hint="Choose a date to reprice time that hasn’t been invoiced."
        />
      )}
    </>
  );
}

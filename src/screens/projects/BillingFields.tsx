import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { SelectField } from '../../components/forms/SelectField';
import { DecimalField } from '../../components/forms/TextField';
import { useSession } from '../../context/session';
import { CURRENCY_OPTIONS } from '../../utils/regions';
import { getCurrencyValues, type ProjectFormValues } from './projectFormValues';

/** Tracked time stores its rate in the project's currency, so `hasTime` fixes the currency. */
export function BillingFields({ hasTime }: { hasTime: boolean }): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const { values, initialValues, setValues } = useFormikContext<ProjectFormValues>();
  const { billingType, currency } = values;
  const isHourly = billingType === 'hourly';

  function setCurrency(newCurrency: string | null): void {
    if (newCurrency && newCurrency !== currency) {
      void setValues({ ...values, ...getCurrencyValues(newCurrency, baseCurrency) });
    }
  }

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
        {!hasTime && (
          <SelectField
            name="currency"
            label="Currency"
            options={CURRENCY_OPTIONS}
            onChange={setCurrency}
          />
        )}
        {currency !== baseCurrency && (
          <DecimalField
            name="rateToBase"
            label="Exchange rate"
            suffix={baseCurrency}
            hint={`The value of 1 ${currency}.`}
          />
        )}
      </FieldRow>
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

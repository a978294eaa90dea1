import type { ReactElement } from 'react';
import { object } from 'yup';
import { describeError } from '../../api/errorMessages';
import { getTimeZonesQuery } from '../../api/workspace';
import { FormDialog } from '../../components/forms/FormDialog';
import { SelectField } from '../../components/forms/SelectField';
import { useSession } from '../../context/session';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useForm } from '../../hooks/useForm';
import { CURRENCY_OPTIONS } from '../../utils/regions';
import { createChoiceRule } from '../../utils/validation';
import { useSaveWorkspace } from './useSaveWorkspace';

const regionFormSchema = object({
  baseCurrency: createChoiceRule().required('Choose a currency.'),
  timeZone: createChoiceRule().required('Choose a time zone.'),
});

/** `America / New York` */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').replace(/\//g, ' / ');
}

export function RegionFormDialog({ onClose }: { onClose(): void }): ReactElement {
  const { baseCurrency, timeZone } = useSession().workspace;
  const saveWorkspace = useSaveWorkspace();
  const { data, error } = useApiQuery(getTimeZonesQuery());
  const timeZones = [...new Set([timeZone, ...(data?.timeZones ?? [])])];
  const form = useForm({
    initialValues: { baseCurrency, timeZone },
    schema: regionFormSchema,
    onSubmit: (_values, changes) => saveWorkspace(changes).then(onClose),
  });
  return (
    <FormDialog form={form} title="Currency and time zone" width={440} onClose={onClose}>
      <SelectField
        name="baseCurrency"
        label="Base currency"
        hint="Can change only until you enter a rate, a deal, a project or an invoice."
        options={CURRENCY_OPTIONS}
      />
      <SelectField
        name="timeZone"
        label="Time zone"
        hint={error ? describeError(error) : 'Decides when a day and a month begin.'}
        options={timeZones.map(value => ({ value, label: formatTimeZone(value) }))}
      />
    </FormDialog>
  );
}

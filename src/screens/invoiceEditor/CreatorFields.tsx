import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import type { TimeGrouping } from '../../../server/src/domain/timeLines.ts';
import type { UninvoicedWork } from '../../api/invoices';
import { AccountField } from '../../components/accounts/AccountField';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { createReference } from '../../components/forms/RecordField';
import { SelectField, type Option } from '../../components/forms/SelectField';
import { DecimalField } from '../../components/forms/TextField';
import { ProjectField } from '../../components/projects/ProjectField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useSession } from '../../context/session';
import type { CreatorValues } from './useInvoiceCreator';

const CONTENT_OPTIONS = [
  { value: 'time', label: 'Tracked time' },
  { value: 'empty', label: 'Empty invoice' },
] as const;

const GROUPING_OPTIONS: Option<TimeGrouping>[] = [
  { value: 'project', label: 'Project' },
  { value: 'task', label: 'Task' },
  { value: 'member', label: 'Person' },
  { value: 'entry', label: 'Time entry' },
];

export function CreatorFields({ work }: { work: UninvoicedWork | undefined }): ReactElement {
  const { values, setFieldValue } = useFormikContext<CreatorValues>();
  const { baseCurrency } = useSession().workspace;
  const currencies = work ? [work.currency, ...work.otherCurrencies].sort() : [];

  function resetCurrency(): void {
    void setFieldValue('currency', null);
    void setFieldValue('rateToBase', '');
  }

  return (
    <>
      <SegmentedControl
        label="Start from"
        options={CONTENT_OPTIONS}
        value={values.content}
        onChange={content => void setFieldValue('content', content)}
      />
      <FieldRow minWidth={220}>
        <AccountField
          name="account"
          label="Account"
          onChange={() => {
            void setFieldValue('project', null);
            resetCurrency();
          }}
        />
        <ProjectField
          name="project"
          label="Project"
          noneLabel={values.content === 'time' ? 'All projects' : 'No project'}
          accountId={values.account?.id}
          onChange={project => {
            if (project) {
              void setFieldValue(
                'account',
                createReference(project.accountId, project.accountName),
              );
            }
            resetCurrency();
          }}
        />
      </FieldRow>
      {values.content === 'time' && (
        <FieldRow minWidth={130}>
          <DateField name="until" label="Time up to" />
          <SelectField name="groupBy" label="One line per" options={GROUPING_OPTIONS} />
        </FieldRow>
      )}
      {work && (currencies.length > 1 || values.currency !== null) && (
        <SelectField
          name="currency"
          label="Currency"
          hint={`This account has time in several currencies. This invoice takes the time in ${work.currency}.`}
          noneLabel="The account’s currency"
          options={currencies.map(currency => ({ value: currency, label: currency }))}
          onChange={() => void setFieldValue('rateToBase', '')}
        />
      )}
      {work && work.currency !== baseCurrency && (
        <DecimalField
          name="rateToBase"
          label={`Value of 1 ${work.currency}`}
          suffix={baseCurrency}
          hint="Leave empty to use the project’s exchange rate."
        />
      )}
    </>
  );
}

import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import type { UninvoicedWork } from '../../api/invoices';
import { AccountField } from '../../components/accounts/AccountField';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { createReference } from '../../components/forms/RecordField';
import { SelectField } from '../../components/forms/SelectField';
import { DecimalField } from '../../components/forms/TextField';
import { ProjectField } from '../../components/projects/ProjectField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useSession } from '../../context/session';
import { formatDecimalInput } from '../../utils/numbers';
import { GROUPING_OPTIONS } from './groupingOptions';
import type { CreatorValues } from './creatorValues';

const CONTENT_OPTIONS = [
  { value: 'work', label: 'Uninvoiced work' },
  { value: 'empty', label: 'Empty invoice' },
] as const;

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
          noneLabel={values.content === 'work' ? 'All projects' : 'No project'}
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
      {values.content === 'work' && (
        <FieldRow minWidth={130}>
          <DateField name="until" label="Work up to" />
          <SelectField name="groupBy" label="One line per" options={GROUPING_OPTIONS} />
        </FieldRow>
      )}
      {work && (currencies.length > 1 || values.currency !== null) && (
        <SelectField
          name="currency"
          label="Currency"
          hint={`This account has work in several currencies. This invoice takes the work in ${work.currency}.`}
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
          hint={
            work.rateToBase
              ? `Leave empty to use ${formatDecimalInput(work.rateToBase)}.`
              : 'Your rate table has no current rate. Enter one by hand.'
          }
        />
      )}
    </>
  );
}

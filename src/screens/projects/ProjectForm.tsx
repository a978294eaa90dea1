import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BILLING_TYPES, type BillingType } from '../../../server/src/domain/projects.ts';
import type { Account } from '../../api/accounts';
import { AccountField } from '../../components/accounts/AccountField';
import { ChipField } from '../../components/forms/ChipField';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { DecimalField, TextField } from '../../components/forms/TextField';
import { Columns } from '../../components/layout/Panes';
import { BILLING_TYPE_LABELS } from '../../components/projects/projectLabels';
import { Card, CardHeader } from '../../components/ui/Card';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { BillingFields } from './BillingFields';
import { TeamField } from './TeamField';
import { useProjectForm, type ProjectFormSubject } from './useProjectForm';

const BILLING_OPTIONS = BILLING_TYPES.map(value => ({ value, label: BILLING_TYPE_LABELS[value] }));

const BILLING_HINTS: Record<BillingType, string> = {
  hourly: 'Tracked time is invoiced by the hour.',
  fixed: 'You invoice an agreed price, whatever the hours.',
  retainer: 'A recurring invoice covers the work.',
  internal: 'Your own work: no account and no invoices.',
};

export function ProjectForm({ project, account }: ProjectFormSubject): ReactElement {
  const { tw } = useTheme();
  const { can, workspace } = useSession();
  const form = useProjectForm({ project, account });
  const { billingType, start } = form.values;

  function adoptCurrency(chosenAccount: Account | null): void {
    if (!project && chosenAccount) {
      void form.setFieldValue('currency', chosenAccount.currency);
    }
  }

  const main = (
    <Card style={tw`gap-3.5 p-4`}>
      <FieldRow minWidth={220}>
        <TextField name="name" label="Name" autoFocus={!project} />
        {billingType !== 'internal' && (
          <AccountField name="account" label="Account" onChange={adoptCurrency} />
        )}
      </FieldRow>
      <ChipField
        name="billingType"
        label="Billing"
        options={BILLING_OPTIONS}
        hint={BILLING_HINTS[billingType]}
      />
      <BillingFields hasTime={Boolean(project?.trackedMinutes)} />
      <TextField
        name="requirements"
        label="Requirements"
        placeholder="What has to be delivered?"
        multiline
        style={tw`min-h-40`}
      />
    </Card>
  );
  const side = (
    <>
      <Card>
        <CardHeader title="Schedule and budget" />
        <View style={tw`gap-3.5 px-4 pb-4`}>
          <FieldRow minWidth={130}>
            <DateField name="start" label="Start" noneLabel="No date" />
            <DateField name="end" label="End" noneLabel="No date" minDate={start} />
          </FieldRow>
          <FieldRow minWidth={130}>
            <DecimalField name="budgetHours" label="Hour budget" suffix="h" />
            {can('costs:edit') && (
              <DecimalField name="budgetCost" label="Cost budget" suffix={workspace.baseCurrency} />
            )}
          </FieldRow>
        </View>
      </Card>
      <TeamField name="team" />
    </>
  );

  return (
    <FormScreen
      form={form}
      title={project ? 'Edit project' : 'New project'}
      subtitle={project?.name}
      submitLabel={project ? 'Save' : 'Create project'}
    >
      <Columns main={main} side={side} />
    </FormScreen>
  );
}

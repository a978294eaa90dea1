import type { ReactElement } from 'react';
import type { Account } from '../../api/accounts';
import { getPipelineListQuery, type Pipeline } from '../../api/pipelines';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { joinParts } from '../../utils/text';
import { AccountField } from '../accounts/AccountField';
import { DateField } from '../forms/DateField';
import { FieldRow } from '../forms/Field';
import { FormDialog } from '../forms/FormDialog';
import { SelectField, type Option } from '../forms/SelectField';
import { SwitchField } from '../forms/SwitchField';
import { DecimalField, TextField } from '../forms/TextField';
import { MemberField } from '../members/MemberField';
import { CurrencyFields } from '../rates/CurrencyFields';
import { MissingDataView } from '../states/QueryView';
import { Dialog } from '../ui/Dialog';
import { ConcurrentEditNotice } from './ConcurrentEditNotice';
import { useDealForm, type DealFormProps } from './useDealForm';

function getStageOptions(pipelines: Pipeline[]): Option<string>[] {
  return pipelines.flatMap(pipeline =>
    pipeline.stages.map(stage => ({
      value: stage.id,
      label: joinParts([stage.name, pipelines.length > 1 && pipeline.name]),
      description: `${stage.probability}% probability`,
    })),
  );
}

function DealForm(props: DealFormProps & { title: string; pipelines: Pipeline[] }): ReactElement {
  const { row, title, pipelines, onClose } = props;
  const stages = pipelines.flatMap(pipeline => pipeline.stages);
  const form = useDealForm(props, stages);
  const isOpen = !row || row.status === 'open';

  function applyAccountCurrency(account: Account | null): void {
    if (account && !row && form.values.value === '') {
      void form.setFieldValue('currency', account.currency);
    }
  }

  return (
    <FormDialog form={form} title={title} onClose={onClose}>
      {row && <ConcurrentEditNotice dealId={row.id} />}
      <TextField name="title" label="Title" autoFocus={!row} />
      <FieldRow minWidth={200}>
        <AccountField name="account" label="Account" onChange={applyAccountCurrency} />
        <MemberField name="owner" label="Owner" />
      </FieldRow>
      {/* The key keeps another member's change of currency from resetting their rate. */}
      <CurrencyFields key={form.initialValues.currency}>
        <DecimalField name="value" label="Value" placeholder="0" />
      </CurrencyFields>
      <FieldRow>
        {isOpen && (
          <SelectField name="stageId" label="Stage" options={getStageOptions(pipelines)} />
        )}
        <DateField name="expectedClose" label="Expected close" noneLabel="No date" />
      </FieldRow>
      {isOpen && (
        <SwitchField
          name="isLead"
          label="Lead"
          hint="Left out of the pipeline value until it is qualified"
        />
      )}
      <TextField name="note" label="Notes" multiline />
    </FormDialog>
  );
}

export function DealFormDialog(props: DealFormProps): ReactElement {
  const pipelines = usePagedQuery(getPipelineListQuery('sales'));
  const noun = (props.row ?? props).isLead ? 'lead' : 'deal';
  const title = `${props.row ? 'Edit' : 'New'} ${noun}`;
  if (!pipelines.data) {
    return (
      <Dialog title={title} onClose={props.onClose}>
        <MissingDataView query={pipelines} subject="the pipeline" />
      </Dialog>
    );
  }
  return <DealForm {...props} title={title} pipelines={pipelines.data} />;
}

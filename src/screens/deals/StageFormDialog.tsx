import type { ReactElement } from 'react';
import { object } from 'yup';
import type { Pipeline } from '../../api/pipelines';
import { replaceStages, type Stage } from '../../api/pipelineSettings';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createIntegerRule, createTextRule } from '../../utils/validation';
import { PIPELINE_NOUNS } from './pipelineNouns';

const stageSchema = object({
  name: createTextRule().required('Enter a name.'),
  probability: createIntegerRule(0, 100).required('Enter a probability.'),
});

interface StageFormDialogProps {
  pipeline: Pipeline;
  /** The stage to edit; without it the form appends one. */
  stage?: Stage;
  onClose(): void;
}

export function StageFormDialog({ pipeline, stage, onClose }: StageFormDialogProps): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: {
      name: stage?.name ?? '',
      probability: String((stage ?? pipeline.stages.at(-1))?.probability ?? 0),
    },
    schema: stageSchema,
    async onSubmit(values, changes) {
      const stages = stage
        ? pipeline.stages.map(other => (other.id === stage.id ? { ...other, ...changes } : other))
        : [...pipeline.stages, values];
      await sendRequest(replaceStages(pipeline.id, stages));
      showToast(`${values.name} ${stage ? 'saved' : 'added'}`);
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={`${stage ? 'Edit' : 'New'} ${PIPELINE_NOUNS[pipeline.kind].stage}`}
      subtitle={pipeline.name}
      width={440}
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoFocus={!stage} />
      {pipeline.kind === 'sales' && (
        <TextField
          name="probability"
          label="Probability"
          hint="The share of a deal’s value that counts towards the pipeline value."
          suffix="%"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      )}
    </FormDialog>
  );
}

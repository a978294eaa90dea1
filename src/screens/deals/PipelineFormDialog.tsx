import type { ReactElement } from 'react';
import { object } from 'yup';
import type { Pipeline } from '../../api/pipelines';
import { createPipeline, renamePipeline } from '../../api/pipelineSettings';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createTextRule } from '../../utils/validation';

const STARTER_STAGES = [
  { name: 'Qualified', probability: 20 },
  { name: 'Proposal', probability: 50 },
  { name: 'Negotiation', probability: 80 },
];

const pipelineSchema = object({ name: createTextRule().required('Enter a name.') });

interface PipelineFormDialogProps {
  /** The pipeline to rename; without it the form creates a sales pipeline. */
  pipeline?: Pipeline;
  onClose(): void;
}

export function PipelineFormDialog({ pipeline, onClose }: PipelineFormDialogProps): ReactElement {
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: { name: pipeline?.name ?? '' },
    schema: pipelineSchema,
    async onSubmit({ name }) {
      await sendRequest(
        pipeline
          ? renamePipeline(pipeline.id, name)
          : createPipeline({ kind: 'sales', name, stages: STARTER_STAGES }),
      );
      showToast(pipeline ? 'Pipeline renamed' : 'Pipeline added');
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={pipeline ? 'Rename pipeline' : 'New pipeline'}
      width={440}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Name"
        hint={pipeline ? undefined : 'It starts with three stages, which you can change.'}
        autoFocus
      />
    </FormDialog>
  );
}

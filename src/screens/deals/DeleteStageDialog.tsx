import type { ReactElement } from 'react';
import { object } from 'yup';
import type { Pipeline } from '../../api/pipelines';
import { deleteStage, type Stage } from '../../api/pipelineSettings';
import { FormDialog } from '../../components/forms/FormDialog';
import { SelectField } from '../../components/forms/SelectField';
import { useFeedback } from '../../context/feedback';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { createChoiceRule } from '../../utils/validation';
import { PIPELINE_NOUNS } from './pipelineNouns';

const deletionSchema = object({ moveToStageId: createChoiceRule().required('Choose one.') });

interface DeleteStageDialogProps {
  pipeline: Pipeline;
  stage: Stage;
  onClose(): void;
}

export function DeleteStageDialog(props: DeleteStageDialogProps): ReactElement {
  const { pipeline, stage, onClose } = props;
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const nouns = PIPELINE_NOUNS[pipeline.kind];
  const otherStages = pipeline.stages.filter(({ id }) => id !== stage.id);
  const form = useForm({
    initialValues: { moveToStageId: otherStages[Math.max(0, stage.order - 1)]?.id ?? null },
    schema: deletionSchema,
    async onSubmit({ moveToStageId }) {
      await sendRequest(deleteStage(stage.id, moveToStageId));
      showToast(`${stage.name} deleted`);
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={`Delete ${stage.name}?`}
      submitLabel={`Delete ${nouns.stage}`}
      isDestructive
      width={440}
      onClose={onClose}
    >
      <SelectField
        name="moveToStageId"
        label={`Move its ${nouns.cards} to`}
        hint={`No ${nouns.cards} are deleted.`}
        options={otherStages.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </FormDialog>
  );
}

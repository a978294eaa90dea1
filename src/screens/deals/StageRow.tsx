import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Pipeline } from '../../api/pipelines';
import { replaceStages, type Stage } from '../../api/pipelineSettings';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { IconButton } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { useSendRequest } from '../../hooks/useSendRequest';
import { PIPELINE_NOUNS } from './pipelineNouns';

interface StageRowProps {
  pipeline: Pipeline;
  stage: Stage;
  onEdit(): void;
  onDelete(): void;
}

export function StageRow({ pipeline, stage, onEdit, onDelete }: StageRowProps): ReactElement {
  const sendRequest = useSendRequest();
  const { stages, kind } = pipeline;
  const noun = PIPELINE_NOUNS[kind].stage;
  const index = stages.indexOf(stage);

  function moveToIndex(targetIndex: number): Promise<unknown> {
    const reorderedStages = stages.filter(other => other !== stage);
    reorderedStages.splice(targetIndex, 0, stage);
    return sendRequest(replaceStages(pipeline.id, reorderedStages));
  }

  const deleteAction = {
    label: 'Delete',
    icon: Trash,
    isDestructive: true,
    disabledReason: stages.length === 1 ? `At least one ${noun} is needed.` : undefined,
    onPress: onDelete,
  };
  return (
    <ListRow
      title={stage.name}
      subtitle={kind === 'sales' ? `${stage.probability}% probability` : null}
      onPress={onEdit}
      trailingControl={
        <>
          <IconButton
            icon={ChevronUp}
            label={`Move ${stage.name} up`}
            variant="plain"
            disabledReason={index === 0 ? `This is the first ${noun}.` : undefined}
            onPress={() => moveToIndex(index - 1)}
          />
          <IconButton
            icon={ChevronDown}
            label={`Move ${stage.name} down`}
            variant="plain"
            disabledReason={index === stages.length - 1 ? `This is the last ${noun}.` : undefined}
            onPress={() => moveToIndex(index + 1)}
          />
          <ActionMenu
            title={stage.name}
            label={`Actions for ${stage.name}`}
            isPlain
            actions={[{ label: 'Edit', icon: Pencil, onPress: onEdit }, deleteAction]}
          />
        </>
      }
    />
  );
}

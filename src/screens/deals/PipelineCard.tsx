import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { hasErrorCode, UserFacingError } from '../../api/errors';
import type { Pipeline } from '../../api/pipelines';
import { deletePipeline, type Stage } from '../../api/pipelineSettings';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import { useSendRequest } from '../../hooks/useSendRequest';
import { DeleteStageDialog } from './DeleteStageDialog';
import { PipelineFormDialog } from './PipelineFormDialog';
import { PIPELINE_NOUNS } from './pipelineNouns';
import { StageFormDialog } from './StageFormDialog';
import { StageRow } from './StageRow';

type OpenDialog =
  { name: 'rename' } | { name: 'stage'; stage?: Stage } | { name: 'deleteStage'; stage: Stage };

interface PipelineCardProps {
  pipeline: Pipeline;
  isOnlyPipeline: boolean;
}

export function PipelineCard({ pipeline, isOnlyPipeline }: PipelineCardProps): ReactElement {
  const { tw } = useTheme();
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const nouns = PIPELINE_NOUNS[pipeline.kind];
  const dialogProps = { pipeline, onClose: () => setDialog(null) };

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${pipeline.name}?`,
      message: `Only a pipeline without ${nouns.cards} can be deleted.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await sendRequest(deletePipeline(pipeline.id)).catch(error => {
      throw hasErrorCode(error, 'record_in_use')
        ? new UserFacingError(`${pipeline.name} still has open or closed ${nouns.cards}.`)
        : error;
    });
    showToast('Pipeline deleted');
  }

  const actions = [
    { label: 'Rename', icon: Pencil, onPress: () => setDialog({ name: 'rename' }) },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      disabledReason: isOnlyPipeline ? 'At least one pipeline is needed.' : undefined,
      onPress: confirmDeletion,
    },
  ];

  return (
    <Card style={tw`shrink-0`}>
      <CardHeader
        title={pipeline.name}
        subtitle={`In the order that ${nouns.cards} pass through`}
        trailing={
          <ActionMenu
            title={pipeline.name}
            label={`Actions for ${pipeline.name}`}
            actions={actions}
          />
        }
      />
      {pipeline.stages.map(stage => (
        <StageRow
          key={stage.id}
          pipeline={pipeline}
          stage={stage}
          onEdit={() => setDialog({ name: 'stage', stage })}
          onDelete={() => setDialog({ name: 'deleteStage', stage })}
        />
      ))}
      <Button
        label={`Add ${nouns.stage}`}
        icon={Plus}
        variant="link"
        onPress={() => setDialog({ name: 'stage' })}
        style={tw`min-h-12 justify-start rounded-none border-t border-border px-4`}
      />
      {dialog?.name === 'rename' && <PipelineFormDialog {...dialogProps} />}
      {dialog?.name === 'stage' && <StageFormDialog {...dialogProps} stage={dialog.stage} />}
      {dialog?.name === 'deleteStage' && (
        <DeleteStageDialog {...dialogProps} stage={dialog.stage} />
      )}
    </Card>
  );
}

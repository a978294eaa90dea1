import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  cancelProcessRun,
  deleteProcessRun,
  undoLastStep,
  type ProcessRun,
} from '../../api/processes';
import type { OptionalActions } from '../../components/ui/ActionMenu';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';

export function useRunActions(run: ProcessRun): OptionalActions {
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();

  async function undoStep(): Promise<void> {
    await sendRequest(undoLastStep(run));
    showToast('Step reopened');
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Cancel ${run.name}?`,
      message: 'It can’t be continued, and its steps are left out of the report.',
      confirmLabel: 'Cancel process',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(cancelProcessRun(run.id));
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${run.name}?`,
      message: 'It is removed from this project for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteProcessRun(run.id));
    }
  }

  if (run.status === 'cancelled') {
    return [{ label: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion }];
  }
  return [
    run.stepIndex > 0 && { label: 'Undo last step', icon: Undo2, onPress: undoStep },
    run.status === 'running' && {
      label: 'Cancel process',
      icon: Ban,
      isDestructive: true,
      onPress: confirmCancellation,
    },
  ];
}

import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building-complex';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ProjectStatus } from '../../../server/src/domain/projects.ts';
import { deleteProject, getProjectUsage, updateProject, type Project } from '../../api/projects';
import type { OptionalActions } from '../../components/ui/ActionMenu';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { leaveScreen, useNavigator } from '../../hooks/useNavigator';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

const STATUS_MESSAGES: Record<ProjectStatus, string> = {
  active: 'Project reopened',
  done: 'Project marked done',
  archived: 'Project archived',
};

export function useProjectActions({ id, name, status, accountId }: Project): OptionalActions {
  const { askConfirmation, showToast } = useFeedback();
  const { can } = useSession();
  const navigator = useNavigator();
  const sendRequest = useSendRequest();

  async function setStatus(newStatus: ProjectStatus): Promise<void> {
    await sendRequest(updateProject(id, { status: newStatus }));
    showToast(STATUS_MESSAGES[newStatus]);
  }

  async function offerArchiving(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `${name} can only be archived`,
      message:
        'It has tracked work, bills or invoices. Archiving keeps that history and hides the project from lists.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      await setStatus('archived');
    }
  }

  async function confirmDeletion(): Promise<void> {
    const { isDeletable, taskCount } = await sendRequest(getProjectUsage(id));
    if (!isDeletable) {
      await offerArchiving();
      return;
    }
    const dependents = taskCount > 0 && `Deleted with it: ${formatCount(taskCount, 'task')}.`;
    const isConfirmed = await askConfirmation({
      title: `Delete ${name}?`,
      message: joinParts([dependents, 'This can’t be undone.'], ' '),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteProject(id));
      showToast('Project deleted');
      leaveScreen(navigator);
    }
  }

  const editActions: OptionalActions = [
    {
      label: 'Edit project',
      icon: Pencil,
      onPress: () => navigator.navigate('ProjectForm', { projectId: id }),
    },
    status === 'active'
      ? { label: 'Mark done', icon: CircleCheck, onPress: () => setStatus('done') }
      : { label: 'Reopen', icon: RotateCcw, onPress: () => setStatus('active') },
    status !== 'archived' && {
      label: 'Archive',
      icon: Archive,
      onPress: () => setStatus('archived'),
    },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  return [
    accountId !== null && {
      label: 'Open account',
      icon: Building,
      onPress: () => navigator.navigate('AccountDetail', { accountId }),
    },
    ...(can('projects:edit') ? editActions : []),
  ];
}

import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { canManageChannel } from '../../../server/src/domain/chat.ts';
import { deleteChannel, setChannelMuted, type Channel } from '../../api/chat';
import type { OptionalActions } from '../../components/ui/ActionMenu';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useSendRequest } from '../../hooks/useSendRequest';
import { ChannelFormDialog } from './ChannelFormDialog';

export function useChannelActions(
  channel: Channel,
  onDeleted: () => void,
): { actions: OptionalActions; dialog: ReactNode } {
  const { id, name, kind, projectId, muted } = channel;
  const { member } = useSession();
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const openRecord = useOpenRecord();
  const [isEditing, setIsEditing] = useState(false);
  const canManage = kind === 'topic' && canManageChannel(channel, member);

  async function toggleMuted(): Promise<void> {
    await sendRequest(setChannelMuted(id, !muted));
    showToast(muted ? 'Channel unmuted' : 'Muted. Mentions still reach you.');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${name}?`,
      message: 'Its messages and files are removed for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteChannel(id));
      showToast('Channel deleted');
      onDeleted();
    }
  }

  return {
    actions: [
      projectId !== null && {
        label: 'Open project',
        icon: FolderKanban,
        onPress: () => openRecord('project', projectId),
      },
      { label: muted ? 'Unmute' : 'Mute', icon: muted ? Bell : BellOff, onPress: toggleMuted },
      canManage && { label: 'Edit channel', icon: Pencil, onPress: () => setIsEditing(true) },
      canManage && {
        label: 'Delete channel',
        icon: Trash,
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ],
    dialog: isEditing && (
      <ChannelFormDialog channel={channel} onClose={() => setIsEditing(false)} />
    ),
  };
}

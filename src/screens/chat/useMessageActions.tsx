import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { deleteMessage, type Message } from '../../api/chat';
import { ActionSheet } from '../../components/ui/ActionMenu';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import { joinParts } from '../../utils/text';
import { MessageFormDialog } from './MessageFormDialog';

/** Editing and deleting the member's own messages. Render `dialogs` once. */
export function useMessageActions(): {
  openActions(message: Message): void;
  dialogs: ReactElement;
} {
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  const [editedMessage, setEditedMessage] = useState<Message>();

  async function confirmDeletion(message: Message): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this message?',
      message: joinParts(
        ['It’s removed for everyone.', message.file && `${message.file.name} goes with it.`],
        ' ',
      ),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteMessage(message));
      showToast('Message deleted');
    }
  }

  const dialogs = (
    <>
      {selectedMessage && (
        <ActionSheet
          title="Your message"
          actions={[
            {
              label: 'Edit message',
              icon: Pencil,
              onPress: () => setEditedMessage(selectedMessage),
            },
            {
              label: 'Delete message',
              icon: Trash,
              isDestructive: true,
              onPress: () => confirmDeletion(selectedMessage),
            },
          ]}
          onClose={() => setSelectedMessage(undefined)}
        />
      )}
      {editedMessage && (
        <MessageFormDialog message={editedMessage} onClose={() => setEditedMessage(undefined)} />
      )}
    </>
  );
  return { openActions: setSelectedMessage, dialogs };
}

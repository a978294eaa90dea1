import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { deleteTaskComment, type TaskComment } from '../../api/taskComments';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatInstant } from '../../utils/dates';
import { CommentFormDialog } from './CommentFormDialog';

export function CommentRow({ comment }: { comment: TaskComment }): ReactElement {
  const { authorId, authorName } = comment;
  const { tw } = useTheme();
  const { can, member } = useSession();
  const { askConfirmation } = useFeedback();
  const sendRequest = useSendRequest();
  const [isEditing, setIsEditing] = useState(false);
  const isOwn = authorId === member.id;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: isOwn ? 'Delete your comment?' : `Delete the comment by ${authorName}?`,
      message: 'It is removed for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteTaskComment(comment.id));
    }
  }

  const actions = [
    isOwn && { label: 'Edit', icon: Pencil, onPress: () => setIsEditing(true) },
    (isOwn || can('settings:edit')) && {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <View style={tw`flex-row items-start border-t border-border pr-1`}>
      <View style={tw`flex-1 flex-row gap-3 py-3 pl-4 pr-2`}>
        <Avatar name={authorName} size={32} />
        <View style={tw`flex-1 gap-0.5`}>
          <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
            <Text variant="strong">{authorName}</Text>
            {authorId === null && <Badge label="Customer" tone="info" />}
            <Text variant="caption">{formatInstant(comment.createdAt)}</Text>
          </View>
          <Text selectable>{comment.body}</Text>
        </View>
      </View>
      <ActionMenu
        title="Comment"
        label={`Options for the comment by ${authorName}`}
        actions={actions}
        isPlain
      />
      {isEditing && <CommentFormDialog comment={comment} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

import { usePreventRemove } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../server/src/domain/limits.ts';
import { createTaskComment } from '../../api/taskComments';
import { IconButton } from '../../components/ui/Button';
import { Input } from '../../components/ui/Input';
import { useTheme } from '../../context/theme';
import { useDiscardConfirmation } from '../../hooks/useForm';
import { useNavigator } from '../../hooks/useNavigator';
import { useSendRequest } from '../../hooks/useSendRequest';

export function CommentComposer({ taskId }: { taskId: string }): ReactElement {
  const { tw } = useTheme();
  const navigator = useNavigator();
  const sendRequest = useSendRequest();
  const confirmDiscard = useDiscardConfirmation();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  usePreventRemove(hasText, ({ data }) => {
    void confirmDiscard().then(isConfirmed => isConfirmed && navigator.dispatch(data.action));
  });

  async function sendComment(): Promise<void> {
    await sendRequest(createTaskComment(taskId, text));
    // Keeps what was typed while the request was in flight.
    setText(currentText => currentText.replace(text, ''));
  }

  return (
    <View style={tw`flex-row items-end gap-2 px-4 pb-4`}>
      <View style={tw`flex-1`}>
        <Input
          label="Write a comment"
          placeholder="Write a comment"
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={text}
          onChangeText={setText}
          style={tw`max-h-48 min-h-16`}
        />
      </View>
      <IconButton
        icon={Send}
        label="Send comment"
        variant="tinted"
        disabledReason={hasText ? undefined : 'Write a comment first.'}
        onPress={sendComment}
      />
    </View>
  );
}

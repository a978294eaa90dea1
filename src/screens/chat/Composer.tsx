import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../server/src/domain/limits.ts';
import type { Channel } from '../../api/chat';
import { Button, IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Input } from '../../components/ui/Input';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useStoreSelector } from '../../store/store';
import { AttachButton } from './AttachButton';
import { AttachmentDraft } from './AttachmentDraft';
import { MentionSuggestions } from './MentionSuggestions';
import { useComposer } from './useComposer';

const OFFLINE_MESSAGE = 'Chat needs a connection. Your text is kept here.';

export function Composer({ channel }: { channel: Channel }): ReactElement {
  const { tw } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const isOnline = useStoreSelector(state => state.connection.isOnline);
  const composer = useComposer(channel.id);
  const { text, attachment, isSending, failureMessage } = composer;

  function getDisabledReason(): string | undefined {
    if (!isOnline) {
      return OFFLINE_MESSAGE;
    }
    return text.trim() === '' && !attachment ? 'Write a message or attach a file.' : undefined;
  }

  function applyMention(completedText: string): void {
    composer.setText(completedText);
    inputRef.current?.focus();
  }

  return (
    <View style={tw`gap-2`}>
      {!isOnline && (
        <View style={tw`flex-row items-center gap-2 px-1`}>
          <Icon icon={CloudOff} color="warning" size={15} />
          <Text variant="label" color="warning" style={tw`flex-1`}>
            {OFFLINE_MESSAGE}
          </Text>
        </View>
      )}
      {isOnline && failureMessage ? (
        <View style={tw`flex-row items-center gap-2 rounded-control bg-danger-tint pl-3 pr-1`}>
          <Icon icon={CircleAlert} color="danger" size={16} />
          <Text role="alert" variant="label" color="danger" style={tw`flex-1 py-1`}>
            Not sent. {failureMessage}
          </Text>
          <Button label="Try again" variant="link" onPress={composer.sendMessage} />
        </View>
      ) : null}
      <MentionSuggestions text={text} onComplete={applyMention} />
      {attachment && (
        <AttachmentDraft
          file={attachment.file}
          uploadFraction={composer.uploadFraction}
          onRemove={isSending ? undefined : composer.removeAttachment}
        />
      )}
      <View style={tw`flex-row items-end gap-2`}>
        <AttachButton
          disabledReason={isSending ? 'Wait until this message is sent.' : undefined}
          onAttach={composer.attachFile}
        />
        <View style={tw`flex-1`}>
          <Input
            ref={inputRef}
            label="Message"
            placeholder="Write a message"
            multiline
            maxLength={MAX_NOTE_LENGTH}
            value={text}
            onChangeText={composer.setText}
            style={tw`max-h-32 min-h-11`}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label="Send"
          variant="primary"
          isBusy={isSending}
          disabledReason={getDisabledReason()}
          onPress={composer.sendMessage}
          style={tw`mb-px`}
        />
      </View>
    </View>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Message } from '../../api/chat';
import { Gradient } from '../../components/ui/Gradient';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useDeviceServices } from '../../context/deviceServices';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { usePressHandler } from '../../hooks/usePressHandler';
import type { ColorName } from '../../theme/palette';
import { splitBody, type BodySegment } from './messageText';

// Extends a one-line bubble to a 44-point touch target.
const BUBBLE_HIT_SLOP = 2;

function LinkText({ url, color }: { url: string; color: ColorName }): ReactElement {
  const { tw } = useTheme();
  const { sharing } = useDeviceServices();
  const { handlePress } = usePressHandler(() => sharing.openUrl(url));
  return (
    <Text role="link" color={color} onPress={handlePress} style={tw`underline`}>
      {url}
    </Text>
  );
}

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  onOpenActions(): void;
}

export function MessageBubble({ message, isOwn, onOpenActions }: MessageBubbleProps): ReactElement {
  const { tw } = useTheme();
  const { member } = useSession();
  const mentionsReader = message.mentions.some(mention => mention.id === member.id);
  const highlightColor = isOwn ? 'on-gradient' : 'accent';
  const shape = tw`max-w-120 shrink overflow-hidden rounded-[18px] px-3.5 py-2.5`;

  function renderSegment({ text, mention, isLink }: BodySegment, index: number): ReactNode {
    if (isLink) {
      return <LinkText key={index} url={text} color={highlightColor} />;
    }
    return mention ? (
      <Text key={index} color={highlightColor} style={tw`font-bold`}>
        {text}
      </Text>
    ) : (
      text
    );
  }

  const content = (
    <Text color={isOwn ? 'on-gradient' : 'primary'} selectable={!isOwn}>
      {splitBody(message).map(renderSegment)}
      {message.editedAt ? (
        <Text variant="caption" color={isOwn ? 'on-gradient' : 'secondary'}>
          {' (edited)'}
        </Text>
      ) : null}
    </Text>
  );

  return (
    <View style={tw`max-w-full flex-row`}>
      {isOwn ? (
        <Touchable
          label={message.body}
          accessibilityHint="Edit or delete your message"
          hitSlop={BUBBLE_HIT_SLOP}
          onPress={onOpenActions}
          onLongPress={onOpenActions}
          style={[shape, tw`rounded-tr-md`]}
        >
          <Gradient />
          {content}
        </Touchable>
      ) : (
        <View
          style={[
            shape,
            tw.style('rounded-tl-md', mentionsReader ? 'bg-accent-tint' : 'bg-neutral-tint'),
          ]}
        >
          {content}
        </View>
      )}
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileCheck from 'lucide-react-native/icons/file-check';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Notification } from '../../api/notifications';
import { IconTile } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../context/theme';
import type { Tone } from '../../theme/palette';
import { formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';

const STYLES_BY_KIND: Record<Notification['kind'], { icon: LucideIcon; tone: Tone }> = {
  quoteSubmitted: { icon: FileCheck, tone: 'warning' },
  quoteApproved: { icon: CircleCheck, tone: 'success' },
  quoteRejected: { icon: CircleX, tone: 'danger' },
  customerResponse: { icon: Handshake, tone: 'accent' },
  assignment: { icon: UserCheck, tone: 'info' },
  mention: { icon: AtSign, tone: 'info' },
  customerComment: { icon: MessageSquare, tone: 'accent' },
  invoice: { icon: ReceiptText, tone: 'accent' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress(): unknown;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { tw } = useTheme();
  const { kind, title, body, read, createdAt } = notification;
  return (
    <Touchable
      label={joinParts([title, body, !read && 'unread'], ', ')}
      onPress={onPress}
      style={tw`min-h-15 flex-row items-center gap-3 border-t border-border px-4 py-2.5`}
    >
      <IconTile {...STYLES_BY_KIND[kind]} size={36} />
      <View style={tw`flex-1`}>
        <Text variant={read ? 'body' : 'strong'} numberOfLines={2}>
          {title}
        </Text>
        {body ? (
          <Text variant="caption" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
      </View>
      <Text variant="caption">{formatTime(createdAt)}</Text>
      <View style={tw.style('h-2 w-2 rounded-full', !read && 'bg-accent')} />
    </Touchable>
  );
}

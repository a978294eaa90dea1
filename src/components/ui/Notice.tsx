import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import type { Tone } from '../../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A tinted message within a screen; `children` are its buttons. */
export function Notice({
  title,
  message,
  tone = 'danger',
  icon = CircleAlert,
  children,
}: NoticeProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={tw`gap-2 rounded-control p-3.5 bg-${tone}-tint`}
    >
      <View style={tw`flex-row items-center gap-2.5`}>
        <Icon icon={icon} color={tone} />
        <Text variant="strong" color={tone} style={tw`flex-1`}>
          {title}
        </Text>
      </View>
      {message ? <Text>{message}</Text> : null}
      {children}
    </View>
  );
}

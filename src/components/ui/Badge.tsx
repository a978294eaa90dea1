import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import type { Tone } from '../../theme/palette';
import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw`min-h-5.5 max-w-full flex-row items-center gap-1 rounded-full px-2 bg-${tone}-tint`}
    >
      {icon && <Icon icon={icon} color={tone} size={12} />}
      <Text variant="label" color={tone} numberOfLines={1} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}

/** Marks a row whose change the server has not confirmed. */
export function PendingBadge(): ReactElement {
  return <Badge label="Pending" tone="warning" icon={Clock} />;
}

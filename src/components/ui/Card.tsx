import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../../context/theme';
import { SHADOWS } from '../../theme/theme';
import { Text } from './Text';

/** Has no padding, so that rows reach its edges. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`overflow-hidden rounded-card border border-border bg-surface`,
        SHADOWS.card,
        style,
      ]}
      {...props}
    />
  );
}

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function CardHeader({ title, subtitle, trailing }: CardHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-13 flex-row items-center gap-3 px-4 py-1`}>
      <View style={tw`flex-1 py-2`}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

/** The muted strip above a group of rows. */
export function GroupHeader({ title, value }: { title: string; value?: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center justify-between bg-surface-muted px-4 py-2.5`}>
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {value ? <Text variant="label">{value}</Text> : null}
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import type { Tone } from '../../theme/palette';
import { joinParts } from '../../utils/text';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A longer figure would not fit half a phone's width in the metric size.
const MAX_METRIC_LENGTH = 9;

interface MetricCardProps {
  label: string;
  value: string;
  caption?: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress?: () => unknown;
}

export function MetricCard({
  label,
  value,
  caption,
  icon,
  tone,
  onPress,
}: MetricCardProps): ReactElement {
  const { tw } = useTheme();
  const content = (
    <Card style={tw`grow p-4`}>
      <View style={tw`flex-row items-center justify-between gap-2`}>
        <Text variant="label" style={tw`shrink`}>
          {label}
        </Text>
        <IconTile icon={icon} tone={tone} />
      </View>
      <Text
        variant={value.length > MAX_METRIC_LENGTH ? 'title' : 'metric'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={tw`leading-8`}
      >
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable label={joinParts([label, value, caption], ', ')} onPress={onPress} style={tw`grow`}>
      {content}
    </Touchable>
  );
}

/** Lays metric cards out in one row, or two to a row on a phone. */
export function MetricGrid({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const { isCompact, gap } = useLayout();
  return (
    <View style={[tw`flex-row flex-wrap`, { gap }]}>
      {Children.map(
        children,
        card =>
          card && <View style={{ flexGrow: 1, flexBasis: isCompact ? '40%' : 150 }}>{card}</View>,
      )}
    </View>
  );
}

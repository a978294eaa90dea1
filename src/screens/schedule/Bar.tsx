import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import type { Tone } from '../../theme/palette';
import type { BarFrame } from './geometry';

const MIN_WIDTH_WITH_ICON = 100;
const MIN_LABEL_WIDTH = 60;

interface BarProps {
  label: string;
  tone: Tone;
  frame: BarFrame;
  scrollX: SharedValue<number>;
  icon?: LucideIcon;
  isOutlined?: boolean;
  hasHandles?: boolean;
  isActive?: boolean;
}

/** Fills its lane. A clipped end is square. */
export function Bar(props: BarProps): ReactElement {
  const { label, tone, frame, scrollX, icon, isOutlined, hasHandles, isActive } = props;
  const { tw } = useTheme();
  const { left, width } = frame;
  // Keeps the label in view while the bar's start is scrolled behind the name column.
  const labelStyle = useAnimatedStyle(() => {
    const offset = Math.min(scrollX.get() - left, width - MIN_LABEL_WIDTH);
    return { transform: [{ translateX: Math.max(0, offset) }] };
  }, [scrollX, left, width]);
  const handleClasses = isActive
    ? 'absolute h-full w-2 bg-accent'
    : `absolute mx-1 h-3.5 w-0.5 rounded-full bg-${tone} opacity-40`;
  return (
    <View
      style={tw.style(
        'my-1 flex-1 flex-row items-center overflow-hidden',
        isOutlined ? 'border border-border-strong bg-surface' : `bg-${tone}-tint`,
        !frame.isStartClipped && 'ml-0.5 rounded-l-[10px]',
        !frame.isEndClipped && 'mr-0.5 rounded-r-[10px]',
        isActive && 'my-0.5 border-2 border-accent',
      )}
    >
      <Animated.View style={[tw`flex-1 flex-row items-center gap-1.5 pl-3 pr-2`, labelStyle]}>
        {icon && width >= MIN_WIDTH_WITH_ICON && <Icon icon={icon} color={tone} size={14} />}
        <Text variant="label" color={tone} numberOfLines={1} selectable={false} style={tw`flex-1`}>
          {label}
        </Text>
      </Animated.View>
      {hasHandles && !frame.isStartClipped && <View style={tw.style(handleClasses, 'left-0')} />}
      {hasHandles && !frame.isEndClipped && <View style={tw.style(handleClasses, 'right-0')} />}
    </View>
  );
}
